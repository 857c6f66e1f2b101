import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { Camera, getDefaultCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { createCamera } from './camera';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ getFSInfo: async () => ({ freeSpace: 5e9 }) }));

const camera = createCamera();
const DEVICE = { id: 'back', hasTorch: true };

function renderPreview() {
  const photoOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/a.jpg' })) };
  const nativeCamera = { focusTo: jest.fn(), controller: { setTorchMode: jest.fn() } };
  const callbacks = {
    onRunningChange: jest.fn(),
    onInterruptionChange: jest.fn(),
    onError: jest.fn(),
  };
  const ref = createRef();
  usePhotoOutput.mockReturnValue(photoOutput);
  Camera.mockImplementation(props => {
    props.ref.current = nativeCamera;
    return null;
  });
  render(<camera.CameraPreview ref={ref} device={DEVICE} isActive {...callbacks} />);
  const nativeProps = Camera.mock.lastCall[0];
  return { preview: ref.current, photoOutput, nativeCamera, nativeProps, callbacks };
}

describe.each([
  ['checkPermission', check],
  ['requestPermission', request],
])('%s', (methodName, nativeCall) => {
  test.each([
    ['ios', 'ios.permission.CAMERA'],
    ['android', 'android.permission.CAMERA'],
  ])('names the %s permission', async (platform, permission) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await camera[methodName]();
    expect(nativeCall).toHaveBeenLastCalledWith(permission);
  });

  test.each(['granted', 'denied', 'blocked', 'unavailable'])('returns %s', async status => {
    nativeCall.mockResolvedValueOnce(status);
    expect(await camera[methodName]()).toBe(status);
  });
});

test('openSettings opens the settings of the app', async () => {
  await camera.openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});

test.each([
  [DEVICE, DEVICE],
  [undefined, null],
])('findDevice maps the rear camera %p to %p', async (nativeDevice, expectedDevice) => {
  getDefaultCameraDevice.mockResolvedValue(nativeDevice);
  expect(await camera.findDevice()).toBe(expectedDevice);
  expect(getDefaultCameraDevice).toHaveBeenLastCalledWith('back');
});

describe('CameraPreview', () => {
  test('shows the uncropped frame in the orientation of the screen', () => {
    const { nativeProps, photoOutput } = renderPreview();
    expect(nativeProps).toMatchObject({
      device: DEVICE,
      isActive: true,
      outputs: [photoOutput],
      constraints: [{ resolutionBias: photoOutput }],
      orientationSource: 'interface',
      resizeMode: 'contain',
    });
  });

  test('captures JPEG', () => {
    renderPreview();
    expect(usePhotoOutput).toHaveBeenLastCalledWith({ containerFormat: 'jpeg', quality: 0.95 });
  });

  test('captures without flash or sound and returns the path', async () => {
    const { preview, photoOutput } = renderPreview();
    expect(await preview.capturePhoto()).toEqual({ path: '/tmp/a.jpg' });
    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
      { flashMode: 'off', enableShutterSound: false },
      {},
    );
  });

  test('rejects a failed capture with photoNotTaken', async () => {
    const { preview, photoOutput } = renderPreview();
    photoOutput.capturePhotoToFile.mockRejectedValue(new Error('Camera is closed.'));
    await expect(preview.capturePhoto()).rejects.toMatchObject({ code: 'photoNotTaken' });
  });

  test('focuses at a point of the view', async () => {
    const { preview, nativeCamera } = renderPreview();
    await preview.focusAt({ x: 10, y: 20 });
    expect(nativeCamera.focusTo).toHaveBeenCalledWith({ x: 10, y: 20 });
  });

  test.each([
    [true, 'on'],
    [false, 'off'],
  ])('setTorchOn(%s) sets the torch mode %s', async (isOn, torchMode) => {
    const { preview, nativeCamera } = renderPreview();
    await preview.setTorchOn(isOn);
    expect(nativeCamera.controller.setTorchMode).toHaveBeenCalledWith(torchMode);
  });

  test.each([
    ['onStarted', 'onRunningChange', true],
    ['onStopped', 'onRunningChange', false],
    ['onInterruptionStarted', 'onInterruptionChange', true],
    ['onInterruptionEnded', 'onInterruptionChange', false],
  ])('reports %s as %s(%s)', (nativeName, callbackName, value) => {
    const { nativeProps, callbacks } = renderPreview();
    nativeProps[nativeName]();
    expect(callbacks[callbackName]).toHaveBeenCalledWith(value);
  });
});
