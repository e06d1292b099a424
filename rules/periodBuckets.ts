import { addDays, type Day, daysBetween, monthEnd, weekdayOf } from './calendar.ts';
import type { Period } from './periods.ts';

export type BucketSize = 'day' | 'week' | 'month' | 'year';

/** One bar of a chart. The first and the last are cut to the period, so a bar counts exactly its own days. */
export interface Bucket extends Required<Period> {
  count: number;
}

const lastDayOf: Record<BucketSize, (day: Day) => Day> = {
  day: (day) => day,
  // Weeks end on Saturday, as the calendar's rows do.
  week: (day) => addDays(day, 6 - weekdayOf(day)),
  month: monthEnd,
  year: (day) => `${day.slice(0, 4)}-12-31`,
};

/** The finest size whose bars are still wide enough to tap. */
function sizeFor(days: number): BucketSize {
  if (days <= 31) return 'day';
  if (days <= 26 * 7) return 'week';
  return days <= 3 * 365 ? 'month' : 'year';
}

/** Adds up days' visits into bars that cover the period. One without a start begins at the first visit. */
export function bucketDays(period: Period, days: readonly { date: Day; visits: number }[]) {
  const start = period.from ?? days[0]?.date ?? period.to;
  const size = sizeFor(daysBetween(start, period.to) + 1);
  const buckets: Bucket[] = [];
  for (let from = start; from <= period.to;) {
    const end = lastDayOf[size](from);
    const to = end < period.to ? end : period.to;
    const count = days.reduce((sum, day) => sum + (from <= day.date && day.date <= to ? day.visits : 0), 0);
    buckets.push({ from, to, count });
    from = addDays(to, 1);
  }
  return { size, buckets };
}
