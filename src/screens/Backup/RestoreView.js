import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Columns, Stack } from '../../components/Stack';
import { getBackupErrorMessage } from '../../i18n/getBackupErrorMessage';
import { JobCard } from './JobCard';
import { RestoreActions } from './RestoreActions';
import { IncompleteSetNotes, RestoreFiles } from './RestoreFiles';
import { RestoreSummary } from './RestoreSummary';
import { useViewBack } from './useViewBack';

function describeOutcome(t, { checkJob, results }) {
  return results.length === 0
    ? t('backup.restore.nothingAdded')
    : t('backup.restore.partlyAdded', {
        restoredCount: results.length,
        fileCount: checkJob.result.length,
      });
}

/** Returns the props of the job card. */
function describeRestore(t, backupRestore) {
  const { checkJob, restoreJob } = backupRestore;
  if (checkJob.isActive) {
    return { job: checkJob, title: t('backup.restore.checking'), message: checkJob.fileName };
  }
  if (checkJob.state === 'failed') {
    const message = describeOutcome(t, backupRestore);
    return { job: checkJob, title: t('backup.restore.rejected'), message };
  }
  const job = restoreJob;
  if (job.state === 'idle') {
    const message = t('backup.restore.reviewMessage');
    return { job, icon: ArchiveRestore, title: t('backup.restore.reviewTitle'), message };
  }
  const title = t(`backup.restore.states.${job.state}`);
  if (job.state === 'done') {
    return { job, title, message: t('backup.restore.doneMessage') };
  }
  const message = job.isActive ? t('backup.keepOpen') : describeOutcome(t, backupRestore);
  return { job, title, message };
}

export function RestoreView({ backupRestore }) {
  const { t } = useTranslation();
  const { checkJob, restoreJob, results, picking, close } = backupRestore;
  const files = checkJob.result;
  const failedJob = [checkJob, restoreJob].find(job => job.state === 'failed');
  useViewBack(close, restoreJob.isActive ? 'backup.restore' : null);

  return (
    <Screen
      title={t('backup.restore.title')}
      isWide
      footer={<RestoreActions backupRestore={backupRestore} />}
    >
      <Columns>
        <JobCard {...describeRestore(t, backupRestore)} />
        <Stack gap="lg">
          <ErrorBanner error={picking.error} />
          {failedJob ? (
            <Banner
              tone="danger"
              title={failedJob.fileName}
              message={getBackupErrorMessage(failedJob.error)}
            />
          ) : null}
          {files && restoreJob.state === 'idle' ? <IncompleteSetNotes files={files} /> : null}
          {files && restoreJob.state !== 'done' ? (
            <RestoreFiles files={files} restoredCount={results.length} job={restoreJob} />
          ) : null}
          {results.length > 0 && !restoreJob.isActive ? <RestoreSummary results={results} /> : null}
        </Stack>
      </Columns>
    </Screen>
  );
}
