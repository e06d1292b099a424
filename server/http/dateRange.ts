import { addDays, type Day, dayField, dayOf } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import { startOfDay } from '../time/zones.ts';
import { invalid } from './errors.ts';
import { readCursor, timeAndId } from './paging.ts';

export const dateRangeQuery = z.object({
  from: dayField.optional().describe('The first local day. Left out, since history starts'),
  to: dayField.optional().describe('The last local day, included. Left out, today'),
});

export interface DateRange {
  from: Day;
  to: Day;
  start: Date;
  /** The first instant after the range. */
  end: Date;
}

/** The days that a query asks for, cut to begin no earlier than `earliest`. The cut may leave none. */
export function resolveRange(
  query: z.output<typeof dateRangeQuery>,
  zone: string,
  now: Date,
  earliest: Day = '1970-01-01',
): DateRange {
  const to = query.to ?? dayOf(now, zone);
  if (query.from && query.from > to)
    throw invalid({
      from: { pt: 'O início não pode vir depois do fim.', en: 'The start must not be after the end.' },
    });
  const from = query.from && query.from > earliest ? query.from : earliest;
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
