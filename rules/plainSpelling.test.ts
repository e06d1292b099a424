import { expect, test } from 'vitest';
import {
  blankable,
  codeField,
  documentField,
  emailField,
  identifierField,
  phoneField,
  plateField,
  serialField,
} from './index.ts';

const invisible = [...'\u2068\u2069\u00ad\u200b\u200e\u2060\ufeff\u034f\u3164\ufe0f\u{e0020}'];
const dashes = [...'\u2010\u2011\u2013\u2014\u2212\u2e3a\ufe63\uff0d'];
const spaces = [...'\t\n\u0085\u00a0\u2009\u202f\u3000'];

test.each([
  ['(11) 98765-4321', '+5511987654321', phoneField],
  ['+55 11 98765-4321', '+5511987654321', identifierField],
  ['ana-lima@example.com ', 'ana-lima@example.com', identifierField],
  [' ana-lima@example.com', 'ana-lima@example.com', emailField],
  ['123 456 789-00', '12345678900', documentField],
  ['abc - 1234', 'ABC1234', plateField],
  ['RC-10 1', 'RC-10 1', serialField],
  ['12-34 56', '123456', codeField],
])('whatever looks like %j is %s', (typed, stored, field) => {
  const pasted = [
    ...invisible.map((unseen) => unseen + [...typed].join(unseen) + unseen),
    ...dashes.map((dash) => typed.replaceAll('-', dash)),
    ...spaces.map((space) => typed.replaceAll(' ', space)),
  ];
  expect(pasted.map((text) => field.safeParse(text).data)).toEqual(pasted.map(() => stored));
});

test('an optional field that looks empty is empty', () => {
  expect(blankable(phoneField).parse('\u2068 \u2069')).toBeNull();
});
