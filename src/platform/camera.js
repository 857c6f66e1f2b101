import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { check, openSettings, PERMISSIONS, request } from 'react-native-permissions';
import { Camera, getDefaultCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { AppError } from '../domain/AppError';
import { rethrowWriteError } from './storageErrors';

/** The default container is HEIC on iOS. The default resolution is about 12 megapixels at 4:3. */
const PHOTO_OPTIONS = { containerFormat: 'jpeg', quality: 0.95 };

/** A shutter sound can startle a horse. The system still plays it where the law requires it. */
const CAPTURE_SETTINGS = { flashMode: 'off', enableShutterSound: false };

function getCameraPermission() {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

/** Fills its parent with the whole frame of `device`, so that overlays line up with the photo. */
function CameraPreview({ ref, device, isActive, onRunningChange, onInterruptionChange, onError }) {
  const cameraRef = useRef(null);
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      try {
        const { filePath } = await photoOutput.capturePhotoToFile(CAPTURE_SETTINGS, {});
        return { path: filePath };
      } catch (error) {
        return rethrowWriteError(new AppError('photoNotTaken', {}, error));
      }
    },
    focusAt: point => cameraRef.current.focusTo(point),
    // The `torchMode` prop is applied before the session runs, which Android reports as an error.
    setTorchOn: async isOn => cameraRef.current.controller.setTorchMode(isOn ? 'on' : 'off'),
  }));

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      // The photo's 4:3 format takes priority over the preview's preference for the screen's shape.
      constraints={[{ resolutionBias: photoOutput }]}
      // The physical orientation is arbitrary while the phone is held flat over a sheet.
      orientationSource="interface"
      resizeMode="contain"
      // A TextureView, unlike the default SurfaceView, is clipped and animated with its parent.
      implementationMode="compatible"
      onStarted={() => onRunningChange(true)}
      onStopped={() => onRunningChange(false)}
      onInterruptionStarted={() => onInterruptionChange(true)}
      onInterruptionEnded={() => onInterruptionChange(false)}
      onError={onError}
    />
  );
}

/**
 * A permission status is `granted`, `denied` (it can be requested), `blocked` (only the system
 * settings can grant it) or `unavailable`. On Android only `requestPermission` returns `blocked`.
 */
export function createCamera() {
  return {
    checkPermission: () => check(getCameraPermission()),
    requestPermission: () => request(getCameraPermission()),
    openSettings: () => openSettings('application'),
    /** Resolves to the rear camera, with `hasTorch` and `supportsFocusMetering`, or to null. */
    findDevice: async () => (await getDefaultCameraDevice('back')) ?? null,
    CameraPreview,
  };
}
