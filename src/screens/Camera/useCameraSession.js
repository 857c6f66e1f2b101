import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useIsForeground } from './useIsForeground';

function getSessionStatus({ hasFailed, isInterrupted, isRunning }) {
  if (hasFailed) {
    return 'failed';
  }
  if (isInterrupted) {
    return 'interrupted';
  }
  return isRunning ? 'running' : 'starting';
}

/**
 * Runs `device` while the screen is in the foreground. `status` is 'starting', 'running',
 * 'interrupted' or 'failed'. The preview takes `previewProps`, and is unmounted while failed.
 */
export function useCameraSession(previewRef, device, { isTorchAllowed }) {
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const [isRunning, setIsRunning] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const status = getSessionStatus({ hasFailed, isInterrupted, isRunning: isRunning && isActive });

  // A session that stops turns the torch off, so it is set again each time the session runs.
  useEffect(() => {
    if (status === 'running' && device.hasTorch) {
      previewRef.current.setTorchOn(isTorchOn && isTorchAllowed).catch(() => setIsTorchOn(false));
    }
  }, [device, isTorchAllowed, isTorchOn, previewRef, status]);

  // iOS does not report the end of an interruption to a session that was stopped meanwhile.
  const handleRunningChange = useCallback(isNowRunning => {
    setIsRunning(isNowRunning);
    if (isNowRunning) {
      setIsInterrupted(false);
    }
  }, []);

  function restart() {
    setIsRunning(false);
    setIsInterrupted(false);
    setHasFailed(false);
  }

  return {
    status,
    restart,
    hasTorch: device.hasTorch,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(isOn => !isOn),
    canFocus: status === 'running' && device.supportsFocusMetering,
    // A later tap or a capture cancels a focus operation, which is not an error to the fitter.
    focusAt: point => previewRef.current.focusAt(point).catch(() => {}),
    previewProps: {
      ref: previewRef,
      device,
      isActive,
      onRunningChange: handleRunningChange,
      onInterruptionChange: setIsInterrupted,
      onError: () => setHasFailed(true),
    },
  };
}
