import { useEffect, useImperativeHandle, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppError } from '../../src/domain/AppError';
import { renderCameraFrame } from './cameraFrames';

/** Per `?camera=` value: the status of a check, and the answers to successive requests. */
const PERMISSION_SCRIPTS = {
  unasked: { status: 'denied', answers: ['granted'] },
  denied: { status: 'denied', answers: ['denied', 'blocked'] },
  blocked: { status: 'blocked', answers: [] },
};

const imageStyle = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

function useFrameUrl() {
  const { width, height } = useWindowDimensions();
  const isPortrait = width <= height;
  const [frameUrls, setFrameUrls] = useState({});
  useEffect(() => {
    renderCameraFrame(isPortrait).then(url =>
      setFrameUrls(urls => ({ ...urls, [isPortrait]: url })),
    );
  }, [isPortrait]);
  return frameUrls[isPortrait];
}

/**
 * The `camera` service, showing a sample sheet. `?camera=` is a key of PERMISSION_SCRIPTS, `none`
 * or `basic` (no torch or focus). Flows read `state`, set `state.isCaptureFailing`, and raise
 * session events through `state.listeners`. Opening the settings grants the permission.
 */
export function createCamera(fileSystem, searchParams) {
  const mode = searchParams.get('camera');
  const permission = { status: 'granted', ...structuredClone(PERMISSION_SCRIPTS[mode]) };
  const device = { hasTorch: mode !== 'basic', supportsFocusMetering: mode !== 'basic' };
  const state = { isRunning: false, isTorchOn: false, focusPoint: null, captureSha256: null };

  async function writeCapture(frameUrl) {
    if (state.isCaptureFailing || !state.isRunning) {
      throw new AppError('photoNotTaken');
    }
    const path = `${fileSystem.cacheDirectory}/capture-${crypto.randomUUID()}.jpg`;
    await fileSystem.appendBase64(path, frameUrl.split(',')[1]);
    state.captureSha256 = await fileSystem.computeSha256(path);
    return { path };
  }

  function CameraPreview({ ref, isActive, onRunningChange, onInterruptionChange, onError }) {
    const frameUrl = useFrameUrl();
    const isRunning = isActive && Boolean(frameUrl);
    useEffect(() => {
      Object.assign(state, { isRunning, isTorchOn: false });
      onRunningChange(isRunning);
    }, [isRunning, onRunningChange]);
    useEffect(() => {
      state.listeners = { onInterruptionChange, onError };
    });
    useImperativeHandle(ref, () => ({
      capturePhoto: () => writeCapture(frameUrl),
      async focusAt(point) {
        state.focusPoint = point;
      },
      async setTorchOn(isOn) {
        state.isTorchOn = isOn;
      },
    }));
    return isRunning ? <img alt="" src={frameUrl} style={imageStyle} /> : null;
  }

  return {
    state,
    CameraPreview,
    checkPermission: async () => permission.status,
    async requestPermission() {
      const answer = permission.answers.shift() ?? 'blocked';
      // As on Android, a check does not reveal that a request was blocked.
      if (answer === 'granted') {
        permission.status = answer;
      }
      return answer;
    },
    async openSettings() {
      permission.status = 'granted';
    },
    findDevice: async () => (mode === 'none' ? null : device),
  };
}
