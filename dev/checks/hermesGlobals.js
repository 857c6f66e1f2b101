import globals from 'globals';

/** Hermes implements ES2021's globals except these. */
const MISSING_STANDARD_GLOBALS = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'];

const HERMES_GLOBALS = ['atob', 'btoa', 'HermesInternal', 'print', 'TextEncoder'];

const REACT_NATIVE_GLOBALS = `
  __DEV__ AbortController AbortSignal alert Blob cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console CustomEvent DOMRect Element ErrorUtils Event
  EventTarget fetch File FileReader FormData global Headers HTMLElement navigator Node performance
  PerformanceObserver process queueMicrotask Request requestAnimationFrame requestIdleCallback
  Response self setImmediate setInterval setTimeout URL URLSearchParams WebSocket window
  XMLHttpRequest
`
  .trim()
  .split(/\s+/);

/** Installed by `src/platform/polyfills.js`. */
const POLYFILLED_GLOBALS = ['crypto', 'TextDecoder'];

/** Every global that exists on the phone's JavaScript thread. */
export const PHONE_GLOBALS = new Set([
  ...Object.keys(globals.es2021).filter(name => !MISSING_STANDARD_GLOBALS.includes(name)),
  ...HERMES_GLOBALS,
  ...REACT_NATIVE_GLOBALS,
  ...POLYFILLED_GLOBALS,
]);

/** The globals that tests and the preview have. Others are defined by a library's native code. */
export const DESKTOP_GLOBALS = new Set(
  Object.keys({ ...globals.builtin, ...globals.browser, ...globals.nodeBuiltin }),
);

/** Globals that exist on the phone with only these members. */
export const PARTIAL_GLOBAL_MEMBERS = {
  AbortSignal: [],
  crypto: ['getRandomValues'],
  Intl: ['Collator', 'DateTimeFormat', 'getCanonicalLocales', 'NumberFormat', 'PluralRules'],
  navigator: ['product'],
  process: ['env'],
};

/** Methods that Node and Chromium have, and that Hermes or React Native's polyfills lack. */
export const MISSING_METHODS = [
  'fromAsync',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'throwIfAborted',
  'toSorted',
];
