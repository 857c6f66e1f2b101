import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { useHorseTracings, useSaveTracing } from '../../data/hooks/tracings';
import { useHorseTimeline } from '../../data/hooks/visits';
import { listUnconfirmedWork } from '../../domain/workbench/progress';
import { findPreviousTracing } from '../../domain/workbench/sites';
import { toTracingFields } from '../../domain/workbench/tracingDocument';
import { useServices } from '../../services';

/**
 * `save(document)` returns to the visit, or to the comparison that the tracing was opened from.
 * `saveAndCompare(document)` opens the comparison with `previousTracing`, if that is not null.
 */
export function useTracingSave(session, { history, lengthInput }, draft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useToast();
  const { photo, tracingId } = session;
  const { horseId } = photo;
  const saveTracing = useSaveTracing();
  const isSavingRef = useRef(false);
  const isOpenedFromCompare = useNavigationState(
    ({ routes, index }) => routes[index - 1]?.name === 'Compare',
  );
  const previousTracing = findPreviousTracing(
    useHorseTracings(horseId).data ?? [],
    useHorseTimeline(horseId).data ?? [],
    photo.visitId,
    history.present,
  );

  async function confirmUnconfirmedWork(document) {
    const workNames = listUnconfirmedWork(document, lengthInput);
    return (
      workNames.length === 0 ||
      requestConfirmation({
        title: t('workbench.save.unconfirmedTitle'),
        message: workNames.map(name => t(`workbench.save.unconfirmed.${name}`)).join(' '),
        confirmLabel: t('workbench.save.anyway'),
        cancelLabel: t('common.keepEditing'),
      })
    );
  }

  async function saveAndLeave(document, leaveScreen) {
    if (!(await confirmUnconfirmedWork(document)) || isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    try {
      await draft.flushDraft();
      await saveTracing.mutateAsync({
        ...toTracingFields(document),
        id: tracingId,
        photoId: photo.id,
      });
    } catch (error) {
      isSavingRef.current = false;
      showError(error);
      return;
    }
    haptics.triggerSuccess();
    showSuccess(t('workbench.save.done'));
    draft.allowLeaving();
    leaveScreen();
  }

  const returnToVisit = () => navigation.popTo('Visit', { visitId: photo.visitId });
  return {
    previousTracing: isOpenedFromCompare ? null : previousTracing,
    isSaving: saveTracing.isPending,
    save: document =>
      saveAndLeave(document, isOpenedFromCompare ? navigation.goBack : returnToVisit),
    saveAndCompare: document =>
      saveAndLeave(document, () =>
        navigation.replace('Compare', { horseId, tracingIds: [previousTracing.id, tracingId] }),
      ),
  };
}
