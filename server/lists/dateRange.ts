import { addDays, anyDayField, type Day, dayOf, supportedDays } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import { startOfDay } from '../time/zones.ts';
import { invalid } from '../http/errors.ts';
import { readCursor, timeAndId } from './paging.ts';

export const dateRangeQuery = z.object({
  from: anyDayField.optional().describe('The first local day. Left out, since history starts'),
  to: anyDayField.optional().describe('The last local day, included. Left out, today'),
});

export interface DateRange {
  from: Day;
  to: Day;
  start: Date;
  /** The first instant after the range. */
  end: Date;
}

/** Programs write an open end as year 1 or 9999, where nothing is stored. */
const clamp = (day: Day, first: Day) =>
  day < first ? first : day > supportedDays.last ? supportedDays.last : day;

/** The days that a query asks for, cut to begin no earlier than `earliest`. The cut may leave none. */
export function resolveRange(
  query: z.output<typeof dateRangeQuery>,
  zone: string,
  now: Date,
  earliest: Day = supportedDays.first,
): DateRange {
  const last = query.to ?? dayOf(now, zone);
  if (query.from && query.from > last)
    throw invalid({
      from: { pt: 'O início não pode vir depois do fim.', en: 'The start must not be after the end.' },
    });
  const from = clamp(query.from ?? earliest, earliest);
  const to = clamp(last, supportedDays.first);
  return { from, to, start: startOfDay(from, zone), end: startOfDay(addDays(to, 1), zone) };
}

/**
 * Keeps the rows whose time column is in the range. With the cursor of `newestFirst`, the range ends there, or the
 * index scan would begin at the range's end and pass over every earlier page.
 */
export function withinRange(
  column: string,
  { start, end }: Pick<DateRange, 'start' | 'end'>,
  cursor?: string,
) {
  const last = new Date(end.getTime() - 1);
  const [reached = last] = readCursor(cursor, timeAndId) ?? [];
  return sql<boolean>`${sql.ref(column)} between ${start} and least(${last}::timestamptz, ${reached}::timestamptz)`;
}
