import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { useCaptureSaddleModel } from '../../data/hooks/saddleModelFiles';
import { getToday } from '../../domain/validation/calendarDate';
import { formatDate } from '../../i18n/format';

const STAGES_WITH_PHOTOS = ['capturing', 'finishing', 'reconstructing'];

/** Asks before the screen is left. Returns true from the question until the fitter declines. */
function useStopConfirmation(isEnabled) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [isStopping, setIsStopping] = useState(false);
  usePreventRemove(isEnabled, async ({ data }) => {
    setIsStopping(true);
    const isConfirmed = await requestConfirmation({
      title: t('saddleCapture.stopTitle'),
      message: t('saddleCapture.stopMessage'),
      confirmLabel: t('saddleCapture.stop'),
      cancelLabel: t('saddleCapture.keepGoing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    } else {
      setIsStopping(false);
    }
  });
  return isStopping;
}

/**
 * Runs a guided capture, and replaces the screen with the saved model. Leaving the screen cancels
 * it. `status` is the module's latest capture status, or null before the first.
 */
export function useSaddleCapture() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const capture = useCaptureSaddleModel();
  const [status, setStatus] = useState(null);
  const abortController = useRef(null);
  const savedModelId = capture.data?.id;

  const isStopping = useStopConfirmation(
    capture.isPending && STAGES_WITH_PHOTOS.includes(status?.stage),
  );
  useEffect(() => () => abortController.current?.abort(), []);
  useEffect(() => {
    if (savedModelId && !isStopping) {
      navigation.replace('SavedModel', { modelId: savedModelId });
      showSuccess(t('saddleCapture.saved'));
    }
  }, [savedModelId, isStopping, navigation, showSuccess, t]);

  function startCapture() {
    abortController.current = new AbortController();
    setStatus(null);
    capture.mutate({
      name: t('saddleCapture.defaultName', { date: formatDate(getToday()) }),
      onStatus: setStatus,
      signal: abortController.current.signal,
    });
  }

  return { status, error: capture.error, isStarting: capture.isPending, startCapture };
}
