import { accessMethods, attendances, idField, visitorStatuses, visitStates } from '@concierge/rules';
import { z } from 'zod';
import { dateRangeQuery } from '../../http/dateRange.ts';
import { nameSearchField } from '../../http/nameSearch.ts';
import { day, id, instant } from '../../http/shapes.ts';

export const filterQuery = dateRangeQuery.extend({
  visitor_id: idField.optional().describe("Covers all of that person's registrations"),
  q: nameSearchField,
});

export const exportQuery = filterQuery.extend({
  format: z.enum(['csv', 'pdf']).default('csv'),
  view: z.enum(['visits', 'visitors']).default('visits'),
});

export const visitShape = z
  .object({
    id,
    visitor_id: id,
    visitor_name: z.string().describe("The person's latest name"),
    arrived_at: instant,
    left_at: instant.nullable(),
    state: z.enum(visitStates),
    minutes: z.int().nullable().describe('The whole stay, rounded down; null without an exit'),
    arrival_gate: z.string(),
    arrival_method: z.enum(accessMethods),
    departure_gate: z.string().nullable(),
    departure_method: z.enum(accessMethods).nullable(),
    day: day.describe("The day it counts on: that of the arrival, or the range's first if it began earlier"),
    began_before_range: z.boolean(),
    nights: z
      .int()
      .describe('How many midnights the stay ran past, so far if inside; 0 with no exit recorded'),
    over_24_hours: z.boolean().describe('So long that it may be two missed events'),
  })
  .meta({ id: 'VisitRecord' });

const openVisits = {
  inside_now: z.int(),
  no_exit: z.int().describe('Visits with no exit recorded. Durations leave out these and those inside now'),
};

export const summaryShape = z
  .object({
    visits: z.int(),
    visitors: z.int(),
    ...openVisits,
    median_minutes: z.int().nullable(),
    total_minutes: z.int(),
    from: day.describe(
      'The first day covered, never before `history_from`; after `to` when the cut leaves no day',
    ),
    to: day,
    history_from: day.describe('The day the resident moved in'),
    cut_by_history: z.boolean().describe('The `from` that was asked for is before `history_from`'),
    days: z
      .array(z.object({ date: day, visits: z.int() }).meta({ id: 'VisitDay' }))
      .describe('Only days with visits, oldest first'),
  })
  .meta({ id: 'VisitSummary' });
export type Summary = z.infer<typeof summaryShape>;

export const personShape = z
  .object({
    visitor_id: id.describe("The person's latest registration"),
    name: z.string(),
    status: z
      .enum(visitorStatuses)
      .describe('Active while any registration is; otherwise that of the latest'),
    attendance: z.enum(attendances).describe('Expected until the pass or the range ends'),
    visits: z.int(),
    days: z.int(),
    minutes: z.int(),
    ...openVisits,
    last_arrived_at: instant.nullable(),
  })
  .meta({ id: 'VisitorTotals' });
export type PersonRow = z.infer<typeof personShape>;
