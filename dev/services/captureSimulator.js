import { AppError } from '../../src/domain/AppError';

const TICK_MS = 60;
const SHOTS_PER_PASS = 24;
const PROGRESS_STEP_COUNT = 20;
const STALLED_PROGRESS = 0.4;

/**
 * Steps through the stages of Object Capture, and calls `writeModel(outputPath)` at the end.
 * `scenario` is null, `noObject`, `dark`, `stalled` or a rejection code of the Swift module.
 */
export function createCaptureSimulator(scenario, writeModel) {
  let status = null;
  let publishStatus = null;
  let progressStep = 0;

  function updateStatus(changes) {
    status = { ...status, ...changes };
    publishStatus(status);
  }

  function takeShot() {
    if (scenario === 'captureFailed') {
      throw new AppError(scenario);
    }
    if (scenario === 'dark') {
      updateStatus({ feedback: 'tooDark' });
    } else if (!status.isPassComplete) {
      const shotCount = status.shotCount + 1;
      updateStatus({ shotCount, isPassComplete: shotCount % SHOTS_PER_PASS === 0 });
    }
  }

  function advanceReconstruction() {
    if (scenario === 'reconstructionFailed') {
      throw new AppError(scenario);
    }
    if (scenario !== 'stalled' || status.progress < STALLED_PROGRESS) {
      progressStep++;
      updateStatus({ progress: progressStep / PROGRESS_STEP_COUNT });
    }
  }

  const advanceByStage = {
    initializing: () => updateStatus({ stage: 'ready' }),
    capturing: takeShot,
    finishing: () => updateStatus({ stage: 'reconstructing' }),
    reconstructing: advanceReconstruction,
  };

  return {
    async captureModel({ outputPath, onStatus, signal }) {
      if (scenario === 'captureCameraDenied' || scenario === 'storageFull') {
        throw new AppError(scenario);
      }
      publishStatus = onStatus;
      progressStep = 0;
      updateStatus({ stage: 'initializing', shotCount: 0, isPassComplete: false, progress: 0 });
      while (status.progress < 1) {
        await new Promise(resolve => setTimeout(resolve, TICK_MS));
        if (signal.aborted) {
          return false;
        }
        advanceByStage[status.stage]?.();
      }
      await writeModel(outputPath);
      return true;
    },
    async startDetecting() {
      const hasObject = scenario !== 'noObject';
      if (hasObject) {
        updateStatus({ stage: 'detecting' });
      }
      return hasObject;
    },
    resetDetection: () => updateStatus({ stage: 'ready' }),
    startCapturing: () => updateStatus({ stage: 'capturing' }),
    beginScanPass: () => updateStatus({ isPassComplete: false }),
    finishCapture: () => updateStatus({ stage: 'finishing' }),
  };
}
