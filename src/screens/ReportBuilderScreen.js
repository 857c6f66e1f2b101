import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../components/Screen';
import { useHorseComparisons } from '../data/hooks/comparisons';
import { useHorse } from '../data/hooks/horses';
import { usePreference } from '../data/hooks/settings';
import { useHorseTimeline } from '../data/hooks/visits';
import { ReportForm } from './ReportBuilder/ReportForm';
import { PAPER_PREFERENCE_KEY } from './ReportBuilder/useReportForm';

export function ReportBuilderScreen({ route, navigation }) {
  const { horseId } = route.params;
  const { t } = useTranslation();
  const horseQuery = useHorse(horseId);
  const visitsQuery = useHorseTimeline(horseId);
  const comparisonsQuery = useHorseComparisons(horseId);
  const paperQuery = usePreference(PAPER_PREFERENCE_KEY);
  const queries = [horseQuery, visitsQuery, comparisonsQuery, paperQuery];

  if (!horseQuery.data || queries.some(query => query.data === undefined)) {
    return <PendingScreen queries={queries} title={t('reportBuilder.title')} />;
  }
  return (
    <ReportForm
      horse={horseQuery.data}
      visits={visitsQuery.data}
      comparisons={comparisonsQuery.data}
      lastPaper={paperQuery.data}
      onSaved={reportId => navigation.navigate('ReportPreview', { reportId })}
      onEditLetterhead={() => navigation.navigate('Letterhead')}
    />
  );
}
