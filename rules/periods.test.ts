import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from './calendar.ts';
import { bucketDays } from './periodBuckets.ts';
import { formatPeriod, readPeriod, stepPeriod, widerPreset } from './periods.ts';

const today = '2024-03-10';
const span = (text) => {
  const [from, to = from] = text.split(' ');
  return { from, to };
};
const periods = fc
  .tuple(fc.nat(3000), fc.oneof(fc.nat(40), fc.nat(2000)))
  .map(([back, length]) => ({ from: addDays(today, -back - length), to: addDays(today, -back) }));

describe('reading a route', () => {
  test.each([
    ['today', '2024-03-10'],
    ['7-days', '2024-03-04 2024-03-10'],
    ['30-days', '2024-02-10 2024-03-10'],
    ['this-month', '2024-03-01 2024-03-31'],
    ['last-month', '2024-02-01 2024-02-29'],
  ])('%s is %s, by name or by its dates', (preset, dates) => {
    expect(readPeriod({ period: preset }, today)).toEqual({ ...span(dates), preset });
    expect(readPeriod(span(dates), today)).toEqual({ ...span(dates), preset });
  });

  test('a missing end means the start of history, or today', () => {
    expect(readPeriod({ period: 'all' }, today)).toEqual({ to: today, preset: 'all' });
    expect(readPeriod({ to: '2023-01-05' }, today)).toEqual({ to: '2023-01-05' });
    expect(readPeriod({ from: '2023-01-05' }, today)).toEqual({ from: '2023-01-05', to: today });
  });

  test.each([
    {},
    { period: 'ever' },
    span('2023-02-30'),
    span('2024-03-02 2024-03-01'),
    { to: 'x' },
    { from: '' },
  ])('%j gives the last 30 days', (choice) => expect(readPeriod(choice, today).preset).toBe('30-days'));
});

describe('stepping', () => {
  test.each([
    ['2024-03-01', '2024-02-29'],
    ['2024-03-04 2024-03-10', '2024-02-26 2024-03-03'],
    ['2024-03-01 2024-03-31', '2024-02-01 2024-02-29'],
    ['2024-01-01 2024-03-31', '2023-10-01 2023-12-31'],
    ['2018-11-05', '2018-11-04'],
  ])('before %s comes %s, and back again', (later, earlier) => {
    expect(stepPeriod(span(later), -1, today)).toEqual(span(earlier));
    expect(stepPeriod(span(earlier), 1, today)).toEqual(span(later));
  });

  test('stops at today, at the earliest date and for a period with no start', () => {
    expect(stepPeriod(span(today), 1, today)).toBeUndefined();
    expect(stepPeriod(span('1970-01-01'), -1, today)).toBeUndefined();
    expect(stepPeriod({ to: today }, -1, today)).toBeUndefined();
  });

  test('leaves no gap and no overlap', async () => {
    const adjoins = (period) => addDays(stepPeriod(period, -1, today).to, 1) === period.from;
    await fc.assert(fc.property(periods, adjoins), { seed: 3 });
  });
});

test('an empty period offers one that holds it', () => {
  expect(widerPreset(span('2024-03-04 2024-03-10'), today)).toBe('30-days');
  expect(widerPreset(span('2024-02-10 2024-03-10'), today)).toBe('all');
  expect(widerPreset(span('2020-01-01'), today)).toBe('all');
  expect(widerPreset({ to: today }, today)).toBeUndefined();
});

test.each([
  ['2024-03-08', 'Friday, 8 March 2024', 'sexta, 8 de março de 2024'],
  ['2024-02-01 2024-02-29', 'February 2024', 'fevereiro de 2024'],
  ['2024-01-01 2024-03-31', 'January – March 2024', 'janeiro – março de 2024'],
  ['2024-03-04 2024-03-10', '4 – 10 March 2024', '4 – 10 de março de 2024'],
  ['2024-02-10 2024-03-10', '10 Feb – 10 Mar 2024', '10 fev – 10 mar 2024'],
  ['2023-12-08 2024-01-06', '8 Dec 2023 – 6 Jan 2024', '8 dez 2023 – 6 jan 2024'],
])('%s reads as %s', (dates, en, pt) => {
  expect([formatPeriod(span(dates), 'en'), formatPeriod(span(dates), 'pt')]).toEqual([en, pt]);
});

describe('chart bars', () => {
  test.each([
    ['2024-01-01 2024-01-31', 'day', 31],
    ['2024-01-01 2024-02-01', 'week', 5],
    ['2023-01-15 2024-03-10', 'month', 15],
    ['2018-06-01 2024-03-10', 'year', 7],
  ])('%s goes by %s', (dates, size, count) => {
    expect(bucketDays(span(dates), [])).toMatchObject({ size, buckets: { length: count } });
  });

  test('begin at the first visit when the period has no start', () => {
    expect(bucketDays({ to: today }, [{ date: '2024-03-09', visits: 2 }]).buckets).toEqual([
      { ...span('2024-03-09'), count: 2 },
      { ...span(today), count: 0 },
    ]);
  });

  test('cover the period exactly and count each visit once', async () => {
    const property = fc.property(periods, (period) => {
      const days = [];
      for (let date = period.from; date <= period.to; date = addDays(date, 3)) days.push({ date, visits: 2 });
      const { buckets } = bucketDays(period, days);
      expect([...buckets.map(({ from }) => from), addDays(period.to, 1)]).toEqual([
        period.from,
        ...buckets.map(({ to }) => addDays(to, 1)),
      ]);
      expect(buckets.reduce((sum, { count }) => sum + count, 0)).toBe(days.length * 2);
      expect(buckets.length).toBeLessThanOrEqual(37);
    });
    await fc.assert(property, { seed: 3 });
  });
});
