import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useHorseComparisons } from '../../data/hooks/comparisons';
import { formatMm } from '../../domain/geometry';
import { formatDate, formatLocation } from '../../i18n/format';

function describeComparison(t, { visitDates, visualOnly, peakGapMm, meanGapMm, isTracingEdited }) {
  const dates = [...visitDates].sort().map(date => formatDate(date));
  return [
    t('horseDetail.dateRange', { from: dates[0], to: dates.at(-1) }),
    visualOnly
      ? t('geometry.visualOnly')
      : t('horseDetail.gaps', { peak: formatMm(peakGapMm), mean: formatMm(meanGapMm) }),
    ...(isTracingEdited ? [t('geometry.editedSinceSaved')] : []),
  ].join('\n');
}

export function SavedComparisons({ horseId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: comparisons = [], error } = useHorseComparisons(horseId);
  if (comparisons.length === 0) {
    return <ErrorBanner error={error} />;
  }
  return (
    <Section title={t('horseDetail.savedComparisons')}>
      <CardList>
        {comparisons.map(comparison => (
          <ListRow
            key={comparison.id}
            icon={Layers}
            title={formatLocation(comparison)}
            subtitle={describeComparison(t, comparison)}
            onPress={() => navigation.navigate('Compare', { horseId, comparisonId: comparison.id })}
          />
        ))}
      </CardList>
    </Section>
  );
}
