// JavaScript that Node and Chromium run, so that every test passes, and that would crash on a phone. The list follows the
// source of the Hermes that React Native ships (branch 260318099.0.0-stable); check it when React Native is upgraded.
const message = 'Hermes, which runs the app on phones, lacks this.';

const methods = [
  'toSorted',
  'getOrInsert',
  'getOrInsertComputed',
  'toBase64',
  'toHex',
  'transferToFixedLength',
  'formatRange',
  'formatRangeToParts',
];
const functions = [
  'Array.fromAsync',
  'JSON.rawJSON',
  'Math.f16round',
  'Uint8Array.fromBase64',
  'Uint8Array.fromHex',
];
const globals = ['AsyncDisposableStack', 'Atomics', 'DisposableStack', 'SharedArrayBuffer', 'Temporal'];
const syntax = [
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
  'Literal[regex.flags=/v/]',
];

export const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...methods.map((property) => ({ property, message })),
    ...functions.map((name) => name.split('.')).map(([object, property]) => ({ object, property, message })),
  ],
  'no-restricted-globals': ['error', ...globals.map((name) => ({ name, message }))],
  'no-restricted-syntax': ['error', ...syntax.map((selector) => ({ selector, message }))],
};
