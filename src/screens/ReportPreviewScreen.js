import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { ErrorState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { useDeleteConfirmation } from '../components/useDeleteConfirmation';
import { useHorse } from '../data/hooks/horses';
import { useReportPdf } from '../data/hooks/reportPdf';
import { useDeleteReport, useReport } from '../data/hooks/reports';
import { joinDetails } from '../i18n/format';
import { ReportProgress } from './ReportPreview/ReportProgress';
import { ReportViewer } from './ReportPreview/ReportViewer';

export function ReportPreviewScreen({ route, navigation }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const report = useReport(reportId).data;
  const horseName = useHorse(report?.horseId).data?.name;
  const { query, progress } = useReportPdf(reportId);
  const deleteReport = useDeleteReport();
  const confirmDelete = useDeleteConfirmation();

  async function handleDelete() {
    const isDeleted = await confirmDelete({
      title: t('reportPreview.deleteTitle'),
      onDelete: () => deleteReport.mutateAsync(reportId),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  const screenProps = {
    title: t('reportPreview.title'),
    subtitle: joinDetails([horseName, report && t(`reportBuilder.papers.${report.paper}`)]),
    actions: <IconButton icon={Trash} label={t('reportPreview.delete')} onPress={handleDelete} />,
  };
  if (query.data) {
    return <ReportViewer file={query.data} {...screenProps} />;
  }
  return (
    <Screen {...screenProps}>
      {query.isError ? (
        <ErrorState
          title={t('reportPreview.failedTitle')}
          error={query.error}
          onRetry={query.refetch}
        />
      ) : (
        <ReportProgress progress={progress} onCancel={() => navigation.goBack()} />
      )}
    </Screen>
  );
}
