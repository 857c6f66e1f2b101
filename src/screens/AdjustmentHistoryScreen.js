import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '../components/CardGrid';
import { EmptyState } from '../components/EmptyState';
import { PendingScreen, Screen } from '../components/Screen';
import { TimelineRow } from '../components/TimelineRow';
import { useHorse } from '../data/hooks/horses';
import { useAdjustmentHistory } from '../data/hooks/visits';
import { formatDate, formatSaddle, joinDetails } from '../i18n/format';

export function AdjustmentHistoryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { horseId } = route.params;
  const horse = useHorse(horseId).data;
  const adjustmentQuery = useAdjustmentHistory(horseId);
  const adjustments = adjustmentQuery.data;
  const header = { title: t('adjustmentHistory.title'), subtitle: horse?.name };
  if (!adjustments) {
    return <PendingScreen queries={[adjustmentQuery]} {...header} />;
  }
  if (adjustments.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={Wrench}
          title={t('adjustmentHistory.emptyTitle')}
          message={t('adjustmentHistory.emptyMessage')}
        />
      </Screen>
    );
  }

  const renderAdjustment = (adjustment, index) => {
    const title = joinDetails([t(`adjustmentKinds.${adjustment.kind}`), formatSaddle(adjustment)]);
    return (
      <TimelineRow
        date={adjustment.performedAt}
        newerDate={adjustments[index - 1]?.performedAt}
        title={title}
        subtitle={adjustment.description}
        aria-label={[formatDate(adjustment.performedAt), title, adjustment.description].join(', ')}
        onPress={() => navigation.navigate('Visit', { visitId: adjustment.visitId })}
      />
    );
  };

  return (
    <Screen isScrollable={false} {...header}>
      <CardGrid items={adjustments} renderCard={renderAdjustment} />
    </Screen>
  );
}
