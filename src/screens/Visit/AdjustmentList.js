import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../components/Card';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../i18n/format';
import { spacing } from '../../theme';

/** An adjustment shows its date only if that is not `visitDate`. */
export function AdjustmentList({ adjustments, visitDate }) {
  const { t } = useTranslation();
  return adjustments.length > 0 ? (
    <Section title={t('visit.adjustments')}>
      <CardList>
        {adjustments.map(({ id, kind, description, performedAt }) => (
          <Stack key={id} gap="xs" style={styles.adjustment}>
            <Row isWrapping style={styles.header}>
              <Text variant="bodyStrong">{t(`adjustmentKinds.${kind}`)}</Text>
              {performedAt === visitDate ? null : (
                <Text variant="caption" color="textSecondary">
                  {formatDate(performedAt)}
                </Text>
              )}
            </Row>
            {description ? (
              <Text selectable color="textSecondary">
                {description}
              </Text>
            ) : null}
          </Stack>
        ))}
      </CardList>
    </Section>
  ) : null;
}

const styles = StyleSheet.create({
  adjustment: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { justifyContent: 'space-between' },
});
