import { defineStrings } from './strings';

const { en, pt } = defineStrings('sample', {
  en: { visits_one: '1 visit', visits_other: '{{count}} visits', card: { greeting: 'Hello, {{name}}' } },
  pt: { visits_one: '1 visita', visits_other: '{{count}} visitas', card: { greeting: 'Olá, {{name}}' } },
});

test('only one is singular, in Portuguese too', () => {
  expect([0, 1, 2, 1_000_000].map((count) => pt('visits', { count }))).toEqual([
    '0 visitas',
    '1 visita',
    '2 visitas',
    '1000000 visitas',
  ]);
  expect(en('visits', { count: 1 })).toBe('1 visit');
});

test.each(["D'Ávila & <filhos>", '{{name}}', '$t(visits_one)', '$& $1'])('the name %s stays text', (name) => {
  expect(pt('card.greeting', { name })).toBe(`Olá, ${name}`);
});
