import FolderDown from 'lucide-react-native/icons/folder-down';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ActionRow } from './ActionRow';

export function ExportActions({ backupExport, onClose }) {
  const { t } = useTranslation();
  const { plan, job, savedFileCount, isFileSaved, isFinished, saving, makeNextFile } = backupExport;
  const getSavingProps = destination => ({
    isBusy: saving.isPending && saving.variables === destination,
    isDisabled: saving.isPending && saving.variables !== destination,
    onPress: () => saving.mutate(destination),
  });
  const shareProps = getSavingProps('share');
  const saveProps = getSavingProps('files');

  if (job.isActive) {
    return <Button label={t('common.cancel')} variant="secondary" onPress={job.cancel} />;
  }
  if (job.state === 'cancelled' || job.state === 'failed') {
    return (
      <ActionRow>
        {savedFileCount === 0 ? (
          <Button label={t('common.close')} variant="secondary" onPress={onClose} />
        ) : null}
        <Button label={t('common.tryAgain')} onPress={makeNextFile} />
      </ActionRow>
    );
  }
  const shareButton = job.result ? (
    <Button label={t('backup.export.share')} variant="secondary" {...shareProps} />
  ) : null;
  if (job.result && !isFileSaved) {
    return (
      <ActionRow>
        {shareButton}
        <Button label={t('backup.export.save')} icon={FolderDown} {...saveProps} />
      </ActionRow>
    );
  }
  const nextFile = { fileNumber: savedFileCount + 1, fileCount: plan.files.length };
  return (
    <ActionRow>
      {shareButton}
      <Button
        label={isFinished ? t('common.done') : t('backup.export.makeFile', nextFile)}
        isDisabled={saving.isPending}
        onPress={isFinished ? onClose : makeNextFile}
      />
    </ActionRow>
  );
}
