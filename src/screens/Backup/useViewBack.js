import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmProvider';

/**
 * Makes every kind of back navigation call `onClose` instead of leaving the Backup screen. With a
 * `confirmationKey`, it first asks the question under that catalogue key.
 */
export function useViewBack(onClose, confirmationKey = null) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(true, async () => {
    const isConfirmed =
      confirmationKey === null ||
      (await requestConfirmation({
        title: t(`${confirmationKey}.leaveTitle`),
        message: t(`${confirmationKey}.leaveMessage`),
        confirmLabel: t(`${confirmationKey}.leaveConfirm`),
        cancelLabel: t('backup.keepGoing'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      onClose();
    }
  });
}
