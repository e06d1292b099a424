import { expect, test } from 'vitest';
import {
  addDays,
  canGetSms,
  codeField,
  documentField,
  explainFields,
  formatDay,
  formatDocument,
  formatMinutes,
  identifierField,
  instantField,
  lineField,
  monthEnd,
  monthStart,
  normalizePhone,
  phoneField,
  pickLanguage,
  plateField,
  serialField,
  unitSchema,
  wallClock,
} from './index.ts';

test.each([
  ['(11) 98765-4321', '+5511987654321'],
  ['0 21 11 98765-4321', '+5511987654321'],
  ['+55 011 98765-4321', '+5511987654321'],
  ['\u202a+55 11 98765\u20114321\u202c', '+5511987654321'],
  ['11 8765-4321', '+5511987654321'],
  ['(11) 6765-4321', '+5511967654321'],
  ['+55 21 7654-3210', '+5521976543210'],
  ['11 5765-4321', '+551157654321'],
  ['5532221234', '+555532221234'],
  ['+351 912 345 678', '+351912345678'],
  ['98765-4321', undefined],
  ['11 98765-4321 / 11 3222-1234', undefined],
])('the phone %j is %s', (typed, stored) => expect(normalizePhone(typed)).toBe(stored));

test.each([
  ['(11) 98765-4321', true],
  ['(11) 6765-4321', true],
  ['+351 912 345 678', true],
  ['(11) 3456-7890', false],
  ['(11) 5765-4321', false],
  ['0800 777 1234', false],
])('%s can get an SMS: %s', (typed, can) => expect(canGetSms(phoneField.parse(typed))).toBe(can));

test.each([
  ['123.456.789-00', '12345678900'],
  [' 12.345.678-x', '12345678X'],
  ['1.234', undefined],
  ['1'.repeat(21), undefined],
  ['12345é', undefined],
])('the document %j is %s', (typed, stored) => expect(documentField.safeParse(typed).data).toBe(stored));

test.each([
  ['2026-03-10T22:30', true],
  ['2026-03-10 22:30:00.123456-0300', true],
  ['2026-02-29T10:00Z', false],
  ['2026-03-10T24:00Z', false],
  ['2026-03-10', false],
  ['0001-01-01T00:00Z', false],
])('the instant %s is readable: %s', (text, readable) =>
  expect(instantField.safeParse(text).success).toBe(readable),
);

test.each([
  ['１２３．４５６．７８９－００', '12345678900', documentField],
  ['（１１）\u3000９８７６５－４３２１', '+5511987654321', phoneField],
  ['ａｎａ１＠example.com', 'ana1@example.com', identifierField],
  ['１２３ ４５６', '123456', codeField],
  ['ａｂｃ－１２３４', 'ABC1234', plateField],
  ['ＲＣ－１０１', 'RC-101', serialField],
  ['１º andar １０１', '1º andar 101', unitSchema.shape.label],
])('the full-width %s is %s', (typed, stored, field) => expect(field.parse(typed)).toBe(stored));

test('a line folds white space, composes accents and explains what it refuses', () => {
  expect(lineField(20).parse(' Joa\u0303o\n Silva ')).toBe('João Silva');
  const why = (text) =>
    explainFields(lineField(5).safeParse(text, { reportInput: true }).error.issues).body.en;
  expect([undefined, ' ', 'abcdef', 'a\0', '\ud800'].map(why)).toEqual([
    'Fill in this field.',
    'Fill in this field.',
    'Use at most 5 characters.',
    'Remove the control characters.',
    'Remove the control characters.',
  ]);
});

test("days and times are the condominium's", () => {
  expect(wallClock('2026-03-11T01:30Z', 'America/Sao_Paulo')).toEqual({ day: '2026-03-10', time: '22:30' });
  expect(wallClock('2026-03-11T04:00Z', 'America/Manaus')).toEqual({ day: '2026-03-11', time: '00:00' });
  expect([addDays('2028-03-01', -1), monthStart('2026-03-31', -1), monthEnd('2026-12-05')]).toEqual([
    '2028-02-29',
    '2026-02-01',
    '2026-12-31',
  ]);
});

test('a CPF is shown with its punctuation, which the field drops again', () => {
  const stored = ['52998224725', '339027481', 'FZ123456789', '529982247250'];
  const shown = stored.map(formatDocument);
  expect(shown).toEqual(['529.982.247-25', ...stored.slice(1)]);
  expect(shown.map((text) => documentField.parse(text))).toEqual(stored);
});

test('dates and lengths are worded in both languages', () => {
  expect(formatDay('2026-03-10', 'pt', { weekday: true })).toBe('terça-feira, 10 de março de 2026');
  expect(formatDay('2026-03-10', 'en', { short: true, year: false })).toBe('10 Mar');
  expect([45, 240, 1565].map(formatMinutes)).toEqual(['45 min', '4 h', '26 h 5 min']);
  expect(['en-US,pt;q=0.5', 'es, pt-BR', 'fr', undefined].map(pickLanguage)).toEqual([
    'en',
    'pt',
    'pt',
    'pt',
  ]);
});
