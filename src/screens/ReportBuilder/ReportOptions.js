import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useFitterProfile } from '../../data/hooks/settings';
import { PAPER_SIZES } from '../../domain/validation/enums';
import { spacing } from '../../theme';

const OPTION_NAMES = [
  'includePhotos',
  'includeNotes',
  'includeAdjustments',
  'includeTrueSizePages',
];

export function ReportOptions({ values, setValue, onEditLetterhead }) {
  const { t } = useTranslation();
  const fitterName = useFitterProfile().data?.name;
  return (
    <Stack gap="lg" style={styles.container}>
      <Section title={t('reportBuilder.paper')}>
        <SegmentedControl
          label={t('reportBuilder.paper')}
          options={PAPER_SIZES.map(value => ({ value, label: t(`reportBuilder.papers.${value}`) }))}
          value={values.paper}
          onChange={paper => setValue('paper', paper)}
        />
      </Section>
      <Section title={t('reportBuilder.include')}>
        <CardList>
          {OPTION_NAMES.map(name => (
            <SwitchRow
              key={name}
              title={t(`reportBuilder.options.${name}.title`)}
              subtitle={t(`reportBuilder.options.${name}.subtitle`)}
              isOn={values[name]}
              onChange={isOn => setValue(name, isOn)}
            />
          ))}
        </CardList>
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('reportBuilder.privacyNote')}
        </Text>
      </Section>
      <Section title={t('reportBuilder.letterhead')}>
        <CardList>
          <ListRow
            title={fitterName || t('reportBuilder.noLetterhead')}
            subtitle={t(
              fitterName ? 'reportBuilder.editLetterhead' : 'reportBuilder.noLetterheadHint',
            )}
            onPress={onEditLetterhead}
          />
        </CardList>
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Level with the heading of the column beside it.
  container: { paddingTop: spacing.lg },
  note: { paddingHorizontal: spacing.xs },
});
