import { NativeEventEmitter, NativeModules, requireNativeComponent } from 'react-native';
import { AppError } from '../domain/AppError';
import { getUsdzFileName } from '../domain/usdz/usdzFileNames';

const NO_CAPABILITIES = {
  hasViewer: false,
  hasAr: false,
  hasDepthOcclusion: false,
  hasCapture: false,
};

const NativeModelView = requireNativeComponent('UsdzModelView');
const NativeCaptureView = requireNativeComponent('UsdzCaptureView');

/** Unlike `View`, a native component does not map `aria-label` itself. */
function ModelView({ path, 'aria-label': label, onLoad, onError, ...props }) {
  return (
    <NativeModelView
      path={path}
      accessibilityLabel={label}
      onModelLoad={onLoad}
      onModelError={onError}
      {...props}
    />
  );
}

/** The module's rejection codes are AppError codes. */
function throwAppError(error) {
  throw new AppError(error.code, {}, error);
}

/** Resolves to true once a model is at `outputPath`, or to false if `signal` aborts. */
async function captureModel({ outputPath, onStatus, signal }) {
  const { UsdzViewer } = NativeModules;
  const subscription = new NativeEventEmitter(UsdzViewer).addListener(
    'captureStatusChanged',
    onStatus,
  );
  const cancelCapture = () => UsdzViewer.cancelCapture();
  signal.addEventListener('abort', cancelCapture);
  try {
    return await UsdzViewer.captureModel(outputPath).catch(throwAppError);
  } finally {
    signal.removeEventListener('abort', cancelCapture);
    subscription.remove();
  }
}

/** The Swift module in ios/Witherline/UsdzViewer. Android has no module and no capabilities. */
export function createUsdzViewer() {
  const { UsdzViewer } = NativeModules;
  return {
    ModelView,
    CaptureView: NativeCaptureView,
    getCapabilities: async () => (UsdzViewer ? UsdzViewer.getCapabilities() : NO_CAPABILITIES),
    showModelInAr: ({ path, title }) =>
      UsdzViewer.showModelInAr(path, getUsdzFileName(title)).catch(throwAppError),
    showIllustrationInAr: ({ name, title }) =>
      UsdzViewer.showIllustrationInAr(name, getUsdzFileName(title)).catch(throwAppError),
    captureModel,
    startDetecting: () => UsdzViewer.startDetecting(),
    resetDetection: () => UsdzViewer.resetDetection(),
    startCapturing: () => UsdzViewer.startCapturing(),
    beginScanPass: () => UsdzViewer.beginScanPass(),
    finishCapture: () => UsdzViewer.finishCapture(),
  };
}
