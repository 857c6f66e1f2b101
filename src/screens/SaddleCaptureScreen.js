import { CaptureFailure } from './SaddleCapture/CaptureFailure';
import { CaptureIntro } from './SaddleCapture/CaptureIntro';
import { CaptureViewfinder } from './SaddleCapture/CaptureViewfinder';
import { ReconstructionProgress } from './SaddleCapture/ReconstructionProgress';
import { useSaddleCapture } from './SaddleCapture/useSaddleCapture';

export function SaddleCaptureScreen({ navigation }) {
  const { status, error, isStarting, startCapture } = useSaddleCapture();
  if (error) {
    return <CaptureFailure error={error} onRetry={startCapture} />;
  }
  if (!status) {
    return <CaptureIntro isBusy={isStarting} onStart={startCapture} />;
  }
  if (status.stage === 'reconstructing') {
    return (
      <ReconstructionProgress progress={status.progress} onCancel={() => navigation.goBack()} />
    );
  }
  return <CaptureViewfinder status={status} />;
}
