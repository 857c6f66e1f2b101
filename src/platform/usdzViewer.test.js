import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createUsdzViewer } from './usdzViewer';

jest.unmock('react-native/Libraries/EventEmitter/NativeEventEmitter');

const STATUS_EVENT = 'captureStatusChanged';

function installModule(methods) {
  NativeModules.UsdzViewer = { addListener: jest.fn(), removeListeners: jest.fn(), ...methods };
  return NativeModules.UsdzViewer;
}

function startCapture(options) {
  const { signal } = new AbortController();
  const defaults = { outputPath: '/cache/a.usdz', onStatus: jest.fn(), signal };
  return createUsdzViewer().captureModel({ ...defaults, ...options });
}

afterEach(() => {
  delete NativeModules.UsdzViewer;
});

test('without the module there are no capabilities', async () => {
  await expect(createUsdzViewer().getCapabilities()).resolves.toEqual({
    hasViewer: false,
    hasAr: false,
    hasDepthOcclusion: false,
    hasCapture: false,
  });
});

test('with the module the capabilities are its own', async () => {
  installModule({ getCapabilities: async () => ({ hasViewer: true }) });
  await expect(createUsdzViewer().getCapabilities()).resolves.toEqual({ hasViewer: true });
});

test('a saved model opens in AR under a safe file name', async () => {
  const { showModelInAr } = installModule({ showModelInAr: jest.fn(async () => {}) });
  await createUsdzViewer().showModelInAr({ path: '/documents/a.usdz', title: '../GP 17/18' });
  expect(showModelInAr).toHaveBeenCalledWith('/documents/a.usdz', 'GP 17 18.usdz');
});

test('an illustration opens in AR by its resource name', async () => {
  const { showIllustrationInAr } = installModule({ showIllustrationInAr: jest.fn(async () => {}) });
  await createUsdzViewer().showIllustrationInAr({ name: 'horse', title: 'Horse' });
  expect(showIllustrationInAr).toHaveBeenCalledWith('horse', 'Horse.usdz');
});

test('a rejection becomes an AppError with the module’s code', async () => {
  installModule({ captureModel: () => Promise.reject({ code: 'captureCameraDenied' }) });
  await expect(startCapture()).rejects.toMatchObject({
    name: 'AppError',
    code: 'captureCameraDenied',
  });
});

test('a capture reports statuses until it ends', async () => {
  installModule({ captureModel: async () => true });
  const onStatus = jest.fn();
  const capture = startCapture({ onStatus });
  DeviceEventEmitter.emit(STATUS_EVENT, { stage: 'ready' });
  await capture;
  DeviceEventEmitter.emit(STATUS_EVENT, { stage: 'detecting' });
  expect(onStatus.mock.calls).toEqual([[{ stage: 'ready' }]]);
});

test('aborting cancels the running capture', async () => {
  const { cancelCapture } = installModule({
    captureModel: async () => false,
    cancelCapture: jest.fn(),
  });
  const abortController = new AbortController();
  const capture = startCapture({ signal: abortController.signal });
  abortController.abort();
  await capture;
  expect(cancelCapture).toHaveBeenCalledTimes(1);
});

test('aborting an ended capture cannot cancel a later one', async () => {
  const { cancelCapture } = installModule({
    captureModel: async () => true,
    cancelCapture: jest.fn(),
  });
  const abortController = new AbortController();
  await startCapture({ signal: abortController.signal });
  abortController.abort();
  expect(cancelCapture).not.toHaveBeenCalled();
});

test.each([
  ['modelLoad', 'onLoad'],
  ['modelError', 'onError'],
])('the view’s %s event calls %s', (eventName, propName) => {
  const { ModelView } = createUsdzViewer();
  const handler = jest.fn();
  render(<ModelView testID="view" path="/a.usdz" {...{ [propName]: handler }} />);
  fireEvent(screen.getByTestId('view'), eventName);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('the view passes its label in the prop that the native side reads', () => {
  const { ModelView } = createUsdzViewer();
  render(<ModelView testID="view" path="/a.usdz" aria-label="Saddle" />);
  expect(screen.getByTestId('view')).toHaveProp('accessibilityLabel', 'Saddle');
});
