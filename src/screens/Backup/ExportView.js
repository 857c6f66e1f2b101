import Files from 'lucide-react-native/icons/files';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Columns, Stack } from '../../components/Stack';
import { formatByteSize, joinDetails } from '../../i18n/format';
import { getBackupErrorMessage } from '../../i18n/getBackupErrorMessage';
import { ExportActions } from './ExportActions';
import { ExportNotes } from './ExportNotes';
import { ExportSteps, SetFiles } from './ExportSteps';
import { JobCard } from './JobCard';
import { RecordCounts } from './RecordCounts';
import { useViewBack } from './useViewBack';

function describeSavedFile(t, { plan, job, savedFileCount, isFinished }) {
  const fileCount = plan.files.length;
  if (!isFinished) {
    return {
      title: t('backup.export.savedFileTitle', { fileNumber: savedFileCount }),
      message: t('backup.export.savedFileMessage', { count: fileCount - savedFileCount }),
    };
  }
  if (!plan.isComplete) {
    return {
      title: t('backup.export.savedSelectionTitle'),
      message: t('backup.export.selectionNote'),
    };
  }
  return {
    title: t('backup.export.savedBackupTitle'),
    message:
      fileCount > 1 ? t('backup.export.savedSetMessage', { count: fileCount }) : job.result.name,
  };
}

/** Returns the `title`, `message` and `icon` of the job card. */
function describeExport(t, backupExport) {
  const { plan, job, isFileSaved } = backupExport;
  if (job.state === 'idle') {
    return {
      icon: Files,
      title: t('backup.export.planTitle', { count: plan.files.length }),
      message: t('backup.export.planMessage'),
    };
  }
  if (isFileSaved) {
    return describeSavedFile(t, backupExport);
  }
  const title = t(`backup.export.states.${job.state}`);
  switch (job.state) {
    case 'done':
      return {
        icon: ShieldCheck,
        title,
        message: joinDetails([job.result.name, formatByteSize(job.result.byteSize)]),
      };
    case 'cancelled':
      return { title, message: t('backup.export.cancelledMessage') };
    case 'failed':
      return { title, message: getBackupErrorMessage(job.error) };
    default:
      return { title, message: t('backup.keepOpen') };
  }
}

export function ExportView({ backupExport, onFinish }) {
  const { t } = useTranslation();
  const { plan, job, fileIndex, savedFileCount, isFinished, saving } = backupExport;
  const fileCount = plan.files.length;
  const isSet = fileCount > 1;
  const hasProgress = job.isActive || job.state === 'done' || savedFileCount > 0;

  function closeView() {
    backupExport.close();
    if (isFinished) {
      onFinish();
    }
  }
  useViewBack(closeView, hasProgress && !isFinished ? 'backup.export' : null);

  return (
    <Screen
      title={t('backup.export.title')}
      subtitle={
        isSet && job.state !== 'idle'
          ? t('backup.fileOfSet', { fileNumber: fileIndex + 1, fileCount })
          : undefined
      }
      isWide
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <ExportActions backupExport={backupExport} onClose={closeView} />
        </>
      }
    >
      <Columns>
        <JobCard job={job} {...describeExport(t, backupExport)} />
        <Stack gap="lg">
          <ExportNotes plan={plan} file={job.result} />
          {isSet ? <SetFiles plan={plan} job={job} savedFileCount={savedFileCount} /> : null}
          {!job.result && !isSet ? <ExportSteps job={job} /> : null}
          {job.result ? (
            <RecordCounts title={t('backup.export.contentsSection')} counts={job.result.counts} />
          ) : null}
        </Stack>
      </Columns>
    </Screen>
  );
}
