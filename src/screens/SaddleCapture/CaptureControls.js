import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useServices } from '../../services';

/** Fewer photos than this cannot be reconstructed. */
const MIN_SHOT_COUNT = 10;

/** `step` is a capture stage, or `passComplete`. */
export function CaptureControls({ step, shotCount, onDetect }) {
  const { t } = useTranslation();
  const { resetDetection, startCapturing, beginScanPass, finishCapture } = useServices().usdzViewer;

  if (step === 'initializing' || step === 'ready') {
    return (
      <Button
        label={t('saddleCapture.continue')}
        isDisabled={step === 'initializing'}
        onPress={onDetect}
      />
    );
  }
  if (step === 'detecting') {
    return (
      <>
        <Button label={t('saddleCapture.aimAgain')} variant="tonal" onPress={resetDetection} />
        <Button label={t('saddleCapture.startCapturing')} onPress={startCapturing} />
      </>
    );
  }
  return (
    <>
      {step === 'passComplete' ? (
        <Button label={t('saddleCapture.anotherPass')} variant="tonal" onPress={beginScanPass} />
      ) : null}
      <Button
        label={t('saddleCapture.finish')}
        variant={step === 'capturing' ? 'tonal' : 'primary'}
        isDisabled={shotCount < MIN_SHOT_COUNT}
        isBusy={step === 'finishing'}
        onPress={finishCapture}
      />
    </>
  );
}
