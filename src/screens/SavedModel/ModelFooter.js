import FileUp from 'lucide-react-native/icons/file-up';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useToast } from '../../components/ToastProvider';
import { useExportSaddleModel, useShowModelInAr } from '../../data/hooks/saddleModelFiles';

/** The main action is AR where the device has it, and otherwise Export. */
export function ModelFooter({ model, hasAr }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const exportModel = useExportSaddleModel();
  const showInAr = useShowModelInAr();

  function handleExported(isSaved) {
    if (isSaved) {
      showSuccess(t('savedModel.exported'));
    }
  }

  return (
    <>
      <Button
        label={t('savedModel.export')}
        icon={FileUp}
        variant={hasAr ? 'tonal' : 'primary'}
        isBusy={exportModel.isPending}
        onPress={() => exportModel.mutate(model, { onSuccess: handleExported, onError: showError })}
      />
      {hasAr ? (
        <Button
          label={t('savedModel.viewInAr')}
          icon={Rotate3d}
          isBusy={showInAr.isPending}
          onPress={() => showInAr.mutate(model, { onError: showError })}
        />
      ) : null}
    </>
  );
}
