/** Globals that Hermes lacks and that a dependency uses only in code that the app never runs. */
export const REVIEWED_GLOBALS = [
  // React reports errors through `window.dispatchEvent` only if `window.ErrorEvent` exists.
  { packageName: 'react', names: ['dispatchEvent'] },
  { packageName: 'react-native', names: ['dispatchEvent'] },
  { packageName: 'react-reconciler', names: ['dispatchEvent'] },
  // `isNativeBufferWeb`, which only the web implementation calls.
  {
    packageName: '@shopify/react-native-skia',
    names: [
      'HTMLCanvasElement',
      'HTMLImageElement',
      'HTMLVideoElement',
      'ImageBitmap',
      'OffscreenCanvas',
      'SVGImageElement',
    ],
  },
  // Listeners are added only if `window.addEventListener` exists.
  { packageName: '@tanstack/query-core', names: ['removeEventListener'] },
  // The asynchronous API. The app and three call only `zipSync` and `unzipSync`.
  { packageName: 'fflate', names: ['postMessage', 'Worker'] },
  // The `list` and `relativetime` formats, which no string uses.
  { packageName: 'i18next', names: ['Intl.ListFormat', 'Intl.RelativeTimeFormat'] },
  // Fields registered with a DOM element.
  { packageName: 'react-hook-form', names: ['HTMLFormElement'] },
  // `JSReanimated`, the web implementation of sensors.
  {
    packageName: 'react-native-reanimated',
    names: ['AbsoluteOrientationSensor', 'Accelerometer', 'GravitySensor', 'Gyroscope', 'location'],
  },
  // The WebGL renderer, file and image loading, and its copy of fflate. The app only parses bytes.
  {
    packageName: 'three',
    names: [
      'document',
      'DOMParser',
      'FinalizationRegistry',
      'ImageData',
      'postMessage',
      'ProgressEvent',
      'Worker',
      'XRWebGLLayer',
    ],
  },
];
