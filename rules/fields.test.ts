import { afterEach, expect, test, vi } from 'vitest';
import { explainFields, nameField, paragraph, searchKey, serialField } from './index.ts';

const accents = (count) => `a${'\u0301\u0316'.repeat(count / 2)}`;
const refusal = (field, text) => explainFields(field.safeParse(text).error.issues).body.en;

afterEach(() => vi.restoreAllMocks());

test('a long run of accents is refused, or searched for, without being normalised whole', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  expect(refusal(nameField, accents(30_000))).toBe('Use at most 120 characters.');
  expect(refusal(serialField, accents(30_000))).toBe('Use at most 64 characters.');
  expect(refusal(paragraph(2_000), accents(1_000))).toBe('One letter has too many accents.');
  expect(searchKey(accents(1_000))).toBe('a');
  expect(normalize.mock.contexts.filter((text) => text.length > 1)).toEqual([]);
});

test('accents that were typed apart from their letters count as part of them', () => {
  expect(nameField.parse('e\u0323\u0302'.repeat(120))).toBe('ệ'.repeat(120));
});
