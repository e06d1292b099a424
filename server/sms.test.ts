import { expect, test } from 'vitest';
import { oneSms, toGsm7 } from './sms.ts';

test.each([
  ['Conceição D’Ávila – 1º andar', "Conceicao D'Avila - 1o andar"],
  ['José está à porta', 'José esta à porta'],
  ['Joa\u0303o [B] 🚨 €5', 'Joao ?B? ? ?5'],
])('%s is sent as %s', (text, sent) => {
  expect(toGsm7(text)).toBe(sent);
});

test('the longest name is cut to fit one SMS, and the sentence and short names stay whole', () => {
  const text = oneSms((place, unit) => `Atenção: ${place}, ${unit}. Ligue.`, 'ã'.repeat(300), 'B 304');
  expect(text).toBe(`Atencao: ${'a'.repeat(136)}, B 304. Ligue.`);
  expect(text).toHaveLength(160);
});
