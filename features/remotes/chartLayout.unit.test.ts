import { dayMs } from '@concierge/rules';
import { layOutChart } from './chartLayout';

const day = (count) => new Date(count * dayMs).toISOString();
const layOut = (...readings) =>
  layOutChart(
    {
      from: day(0),
      to: day(90),
      readings: readings.map(([at, level]) => ({
        at: day(at),
        battery_pct: typeof level === 'number' ? level : null,
        low: level === 'low',
      })),
    },
    350,
  );

test('the period spans the plot, and 0 to 100 its height', () => {
  const { points, plot } = layOut([0, 100], [90, 0]);
  expect(points).toMatchObject([
    { x: plot.left, y: plot.top },
    { x: plot.right, y: plot.bottom },
  ]);
});

test('the line breaks across a silence of over two weeks', () => {
  expect(layOut([0, 90], [14, 80], [29, 70]).runs.map((run) => run.length)).toEqual([2, 1]);
});

test('flags lie under the scale, and never on the line', () => {
  const { runs, flags, plot } = layOut([1, 50], [2, 'ok'], [3, 'low']);
  expect(runs.flat()).toHaveLength(1);
  expect(flags[0].y).toBeGreaterThan(plot.bottom);
  expect(flags[1].y).toBeGreaterThan(flags[0].y);
});
