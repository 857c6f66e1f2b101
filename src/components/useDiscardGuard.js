import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './ConfirmProvider';

/**
 * While `hasChanges`, leaving the screen asks Keep editing or Discard, and Discard first awaits
 * `onDiscard`. Returns `allowLeaving`: call it before navigating away after a save or delete.
 */
export function useDiscardGuard(hasChanges, onDiscard) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      const isDiscarded = await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
      if (!isDiscarded) {
        return;
      }
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
