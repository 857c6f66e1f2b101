import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { PendingScreen, Screen } from '../components/Screen';
import { useHorseComparisons } from '../data/hooks/comparisons';
import { useHorse } from '../data/hooks/horses';
import { useHorseTracings } from '../data/hooks/tracings';
import {
  findComparisonOf,
  orderTracingIds,
  selectLatestTracings,
} from '../domain/tracingSelection';
import { ComparisonEditor } from './Compare/ComparisonEditor';

/** Requested `tracingIds` that are already saved as a comparison open it, with its observation. */
export function CompareScreen({ route }) {
  const { t } = useTranslation();
  const { horseId, comparisonId, tracingIds } = route.params;
  const queries = [useHorse(horseId), useHorseTracings(horseId), useHorseComparisons(horseId)];
  const [horse, horseTracings, comparisons] = queries.map(query => query.data);
  const savedComparison = comparisonId
    ? comparisons?.find(({ id }) => id === comparisonId)
    : findComparisonOf(comparisons ?? [], tracingIds ?? []);
  if (!horse || !horseTracings || !comparisons || (comparisonId && !savedComparison)) {
    return <PendingScreen queries={queries} title={t('compare.title')} />;
  }

  const requestedIds = tracingIds ?? selectLatestTracings(horseTracings).map(({ id }) => id);
  const initialTracingIds =
    savedComparison?.tracingIds ?? orderTracingIds(horseTracings, requestedIds);
  if (initialTracingIds.length < 2) {
    return (
      <Screen title={t('compare.title')} subtitle={horse.name}>
        <EmptyState
          icon={Layers}
          title={t('compare.emptyTitle')}
          message={t('compare.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <ComparisonEditor
      horse={horse}
      horseTracings={horseTracings}
      savedComparison={savedComparison}
      initialTracingIds={initialTracingIds}
    />
  );
}
