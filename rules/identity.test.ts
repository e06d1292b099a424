import { expect, test } from 'vitest';
import { isPlaceholderDocument, isSamePerson } from './identity.ts';

test.each([
  ['Maria Souza', 'MARIA DA SILVA', true],
  ['Dona Maria', 'maria (diarista)', true],
  ['Sr.João', 'Seu Joao Pereira', true],
  ['Sra. Dra. Inês', 'Srª Ines', true],
  ["D'Ávila", 'D’avila Neto', true],
  ['Maria', 'Pedro', false],
  ['Maria', 'Mariana', false],
  ['Dona Maria', 'Dona Lúcia', false],
  ['Donato', 'Dona To', false],
  ['Dr.', 'Sr.', false],
  ['...', '---', false],
])('with one real document, %s and %s are one person: %s', (one, other, same) => {
  const document = '413368521';
  expect(isSamePerson({ name: one, document }, { name: other, document })).toBe(same);
});

test('with a placeholder the whole name counts, and another document is always another person', () => {
  const guest = (name, document = '00000') => ({ name, document });
  expect(isSamePerson(guest('João Lima'), guest('João Souza'))).toBe(false);
  expect(isSamePerson(guest('João Lima'), guest('Sr. JOAO LIMA'))).toBe(true);
  expect(isSamePerson(guest('João Lima'), guest('João Lima', '11111'))).toBe(false);
});

test('placeholders are told from real documents', () => {
  const placeholders = ['00000', '99999999999', '00001', '12345', '1234567890', '54321', 'XXXXX', 'NAOSEI'];
  const real = ['413368521', '12345678X', 'C01X00T47', '00012345', '52998224725'];
  expect([...placeholders, ...real].filter(isPlaceholderDocument)).toEqual(placeholders);
});
