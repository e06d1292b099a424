import { accessMethods, attendances, idField, visitorStatuses, visitStates } from '@concierge/rules';
import { z } from 'zod';
import { dateRangeQuery } from '../../http/dateRange.ts';
import { nameSearchField } from '../../http/nameSearch.ts';
import { day, id, instant } from '../../http/shapes.ts';

export const filterQuery = dateRangeQuery.extend({
  visitor_id: idField
    .optional()
    .describe("Covers all of that person's registrations. It takes a `person_id` too"),
  q: nameSearchField,
});

export const exportQuery = filterQuery.extend({
  format: z.enum(['csv', 'pdf']).default('csv'),
  view: z.enum(['visits', 'visitors']).default('visits'),
});

const personId = id.describe(
  'Finds this person as a `visitor_id` filter, whatever becomes of their registrations',
);

export const visitShape = z
  .object({
    id,
    visitor_id: id,
    person_id: personId,
    visitor_name: z.string().describe('The name that the entry was recorded under'),
    arrived_at: instant,
    left_at: instant.nullable(),
    state: z.enum(visitStates),
    minutes: z
      .int()
      .nullable()
      .describe('The whole stay, between its two times without seconds; null without an exit'),
    minutes_in_range: z.int().nullable().describe('The part of `minutes` that lies inside the range'),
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

const totalMinutes = z.int().describe('Of stays of up to 24 hours, and only the part inside the range');

const counts = {
  visits: z.int(),
  began_earlier: z.int().describe('Visits that began before the range'),
  cut_visits: z.int().describe('Closed visits that have minutes outside the range'),
  still_inside: z.int().describe("The range's visits that are in progress. They have no minutes yet"),
  no_exit: z.int().describe('Visits with no exit recorded. They have no minutes'),
  lone_exits: z.int().describe('Exits with no entry. They are not visits, but the person came'),
  long_stays: z.int().describe('Stays over 24 hours'),
  long_stay_minutes: z.int().describe('Their minutes inside the range'),
  inside_now: z.int().describe('People inside at this moment, whatever the range'),
};

export const summaryShape = z
  .object({
    ...counts,
    visitors: z.int().describe('People with visits'),
    median_minutes: z.int().nullable().describe('Of whole stays'),
    total_minutes: totalMinutes,
    inside: z
      .array(
        z
          .object({ visitor_id: id, person_id: personId, name: z.string(), arrived_at: instant })
          .meta({ id: 'VisitorInside' }),
      )
      .describe('Who `inside_now` counts, the last to arrive first'),
    name_only: z
      .int()
      .describe('People whom an operator let in by name alone. They are only in `/access-logs`'),
    from: day.describe(
      'The first day covered, never before `history_from`; after `to` when the cut leaves no day',
    ),
    to: day,
    history_from: day.describe('The day the resident moved in'),
    cut_by_history: z.boolean().describe('The range that was asked for begins before the history does'),
    days: z
      .array(z.object({ date: day, visits: z.int() }).meta({ id: 'VisitDay' }))
      .describe('Only days with visits, oldest first'),
    stay_days: z.array(day).describe('Every day of the range that a visit touches, oldest first'),
    lone_exit_days: z.array(day),
  })
  .meta({ id: 'VisitSummary' });
export type Summary = z.infer<typeof summaryShape>;

export const personShape = z
  .object({
    visitor_id: id.describe("The person's latest registration, or `person_id` when none is left"),
    person_id: personId,
    name: z.string().describe('The name on their latest registration'),
    status: z
      .enum(visitorStatuses)
      .describe('Active while any registration is; otherwise that of the latest'),
    attendance: z
      .enum(attendances)
      .describe('`no_exit`: they entered before the range, at `last_arrived_at`, and no exit is recorded'),
    ...counts,
    days: z.int().describe('Days of the range on which they arrived'),
    minutes: totalMinutes,
    last_arrived_at: instant.nullable(),
    last_lone_exit_at: instant.nullable(),
    inside_since: instant.nullable(),
  })
  .meta({ id: 'VisitorTotals' });
export type PersonRow = z.infer<typeof personShape>;
