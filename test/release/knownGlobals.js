const splitNames = text => text.trim().split(/\s+/);

// From `Object.getOwnPropertyNames(globalThis)` on Hermes 250829098.0.17.
const HERMES_GLOBALS = splitNames(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean
  DataView Date Error EvalError Float32Array Float64Array Function Infinity
  Int16Array Int32Array Int8Array JSON Map Math NaN Number Object Promise Proxy
  RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError
  TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape eval globalThis
  isFinite isNaN parseFloat parseInt undefined unescape
`);

const REACT_NATIVE_GLOBALS = splitNames(`
  AbortController AbortSignal Blob File FileReader FormData HTMLElement Headers
  Request Response URL URLSearchParams XMLHttpRequest __d __r
  cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch nativeFabricUIManager nativePerformanceNow
  navigator performance queueMicrotask requestAnimationFrame
  requestIdleCallback setImmediate setInterval setTimeout window
`);

// Installed by platform/polyfills.js.
const POLYFILLED_GLOBALS = ['TextDecoder'];

const DEFINED_GLOBALS = new Set([
  ...HERMES_GLOBALS,
  ...REACT_NATIVE_GLOBALS,
  ...POLYFILLED_GLOBALS,
]);

// Names that a library defines itself, or reads only on the web, in tests or in
// a feature that the app does not use.
const EXEMPT_GLOBALS_BY_PACKAGE = {
  '@exodus/bytes': ['SharedArrayBuffer', 'TransformStream'],
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  axios: ['ReadableStream'],
  diff: ['MessageChannel'],
  'onnxruntime-common': ['Image', 'OffscreenCanvas'],
  'react-hook-form': ['HTMLFormElement'],
  'react-native': ['VirtualViewMode', 'VirtualViewRenderState', 'document'],
  'react-native-reanimated': [
    'MutationObserver',
    'document',
    'getComputedStyle',
    'jest',
    'location',
    'structuredClone',
  ],
};

export const isKnownGlobal = ({name, sourcePath}) =>
  DEFINED_GLOBALS.has(name) ||
  Object.entries(EXEMPT_GLOBALS_BY_PACKAGE).some(
    ([packageName, names]) =>
      names.includes(name) &&
      sourcePath.includes(`node_modules/${packageName}/`),
  );

// Members that Node and Chromium have, and Hermes with React Native lacks.
export const MISSING_MEMBER_PATTERN =
  /\.(toSorted|toBase64|throwIfAborted)\(|\b(Object|Map)\.groupBy|Array\.from(Async|Base64)|AbortSignal\.(abort|any|timeout)/;
