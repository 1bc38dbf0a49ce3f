// What phones lack, though Node and browsers have it. Jest and Chromium would
// not notice its use, so ESLint looks for it in our code and `npm run bundle`
// in the libraries too.

/** Members of built-in objects. */
export const LACKED_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  globalThis: ['crypto'],
};

/** Methods, on whatever object. */
export const LACKED_METHODS = ['getOrInsert', 'toBase64', 'toHex', 'toSorted'];

const HERMES_GLOBALS = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean
  DataView Date Error EvalError Float32Array Float64Array Function Infinity
  Int16Array Int32Array Int8Array Intl JSON Map Math NaN Number Object Promise
  Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError
  TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape eval globalThis
  isFinite isNaN parseFloat parseInt undefined unescape`;

const METRO_GLOBALS = '__d __r global process regeneratorRuntime';

const REACT_NATIVE_GLOBALS = `
  AbortController AbortSignal Blob ErrorUtils File FileReader FormData Headers
  Request Response XMLHttpRequest cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console fetch nativeFabricUIManager
  nativePerformanceNow navigator performance queueMicrotask
  requestAnimationFrame requestIdleCallback self setImmediate setInterval
  setTimeout window`;

const EXPO_GLOBALS =
  'DOMException TextDecoder URL URLSearchParams structuredClone';

export const PHONE_GLOBALS = new Set(
  [HERMES_GLOBALS, METRO_GLOBALS, REACT_NATIVE_GLOBALS, EXPO_GLOBALS]
    .join(' ')
    .trim()
    .split(/\s+/),
);
