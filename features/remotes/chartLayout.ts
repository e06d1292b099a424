import { silentAfterMs } from '@concierge/rules';

export interface Reading {
  at: string;
  battery_pct: number | null;
  low: boolean;
}

export interface History {
  from: string;
  to: string;
  readings: Reading[];
  alerts: string[];
  replacements: string[];
}

export interface Point {
  x: number;
  y: number;
  reading: Reading;
}

/** Where everything on the battery chart goes, in points from its top left corner. */
export function layOutChart(history: History, width: number) {
  const readings = [...history.readings].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const hasLevels = readings.some(({ battery_pct }) => battery_pct !== null);
  const hasFlags = readings.some(({ battery_pct }) => battery_pct === null);

  const plot = { left: 40, right: width - 10, top: 30, bottom: hasLevels ? 160 : 30 };
  // A flag has no percentage, so flags get two lanes of their own under the scale.
  const lanes = { ok: plot.bottom + (hasLevels ? 20 : 8), low: plot.bottom + (hasLevels ? 40 : 44) };
  const floor = hasFlags ? lanes.low + 10 : plot.bottom;

  const from = Date.parse(history.from);
  const span = Math.max(Date.parse(history.to) - from, 1);
  const x = (at: string) =>
    plot.left + Math.min(Math.max((Date.parse(at) - from) / span, 0), 1) * (plot.right - plot.left);
  const y = (pct: number) => plot.bottom - (pct / 100) * (plot.bottom - plot.top);

  const points = readings.map((reading): Point => {
    const lane = reading.low ? lanes.low : lanes.ok;
    return { reading, x: x(reading.at), y: reading.battery_pct === null ? lane : y(reading.battery_pct) };
  });

  const runs: Point[][] = [];
  for (const point of points.filter(({ reading }) => reading.battery_pct !== null)) {
    const run = runs.at(-1);
    const last = run?.at(-1);
    // The line stops across a long silence, since nothing is known of it.
    if (run && last && Date.parse(point.reading.at) - Date.parse(last.reading.at) <= silentAfterMs)
      run.push(point);
    else runs.push([point]);
  }

  const ticks = [0, 1, 2, 3].map((third) => new Date(from + (span * third) / 3).toISOString());
  const flags = points.filter(({ reading }) => reading.battery_pct === null);
  return { plot, lanes, floor, height: floor + 24, hasLevels, x, y, points, runs, flags, ticks };
}

export type ChartLayout = ReturnType<typeof layOutChart>;

export function nearestPoint(points: Point[], x: number): Point | undefined {
  return [...points].sort((a, b) => Math.abs(a.x - x) - Math.abs(b.x - x))[0];
}
