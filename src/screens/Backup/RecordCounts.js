import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { ARRAY_NAMES } from '../../domain/backup/backupFormat';

const CELL_WIDTH = 96;

/** A grid of the non-zero `counts`, which are keyed by array name. */
export function RecordCounts({ title, counts }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const arrayNames = ARRAY_NAMES.filter(arrayName => counts[arrayName] > 0);
  return (
    <Section title={title}>
      <Card style={styles.grid}>
        {arrayNames.map(arrayName => (
          <View key={arrayName} style={{ minWidth: CELL_WIDTH * fontScale }}>
            <Stat label={t(`backup.arrayNames.${arrayName}`)} value={counts[arrayName]} />
          </View>
        ))}
        {arrayNames.length === 0 ? (
          <Text color="textSecondary">{t('backup.restore.noRecords')}</Text>
        ) : null}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
