// Node.js and Chromium have these APIs, so no test would fail on one. The list follows the sources of Hermes
// 250829098, which React Native 0.86 ships, less what React Native and Expo polyfill.

const MISSING_GLOBALS = ['Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'WebAssembly', 'crypto'];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

// formatToParts is missing from NumberFormat on iOS.
const MISSING_METHODS = ['formatRange', 'formatRangeToParts', 'formatToParts', 'toBase64', 'toHex', 'toSorted'];

const SUPPORTED_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const message = 'Hermes, the engine on the phone, lacks it.';

/** The options of ESLint's `no-restricted-*` rules. */
module.exports = {
  globals: MISSING_GLOBALS.map((name) => ({ name, message })),
  properties: [
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message })),
    { object: 'Intl', allowProperties: SUPPORTED_INTL_MEMBERS, message },
  ],
  syntax: [{ selector: 'Literal[regex.flags=/v/]', message: 'Hermes, the engine on the phone, lacks the v flag.' }],
};
