import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AppError } from '../../domain/AppError';

const STORAGE_ERROR_CODES = ['storageFull', 'backupLowStorage'];

/** Returns whether `error` was caused by the file's content, which a retry cannot change. */
function isContentError(error) {
  return error instanceof AppError && !STORAGE_ERROR_CODES.includes(error.code);
}

export function RestoreActions({ backupRestore }) {
  const { t } = useTranslation();
  const { checkJob, restoreJob, picking, start, close } = backupRestore;

  if (checkJob.isActive || restoreJob.isActive) {
    const cancelJob = checkJob.isActive ? close : restoreJob.cancel;
    return <Button label={t('common.cancel')} variant="secondary" onPress={cancelJob} />;
  }
  if (checkJob.state === 'failed' || isContentError(restoreJob.error)) {
    return (
      <Button
        label={t('backup.restore.chooseAnother')}
        isBusy={picking.isPending}
        onPress={() => picking.mutate()}
      />
    );
  }
  if (restoreJob.state === 'done') {
    return <Button label={t('common.done')} onPress={close} />;
  }
  const label =
    restoreJob.state === 'idle'
      ? t('backup.restore.start', { count: checkJob.result.length })
      : t('common.tryAgain');
  return <Button label={label} onPress={start} />;
}
