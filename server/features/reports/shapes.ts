import {
  accessMethods,
  attendances,
  checkReasons,
  idField,
  visitorStatuses,
  visitStates,
} from '@concierge/rules';
import { z } from 'zod';
import { dateRangeQuery } from '../../lists/dateRange.ts';
import { nameSearchField } from '../../lists/nameSearch.ts';
import { day, id, instant } from '../../http/shapes.ts';
import { visitorShape } from '../visitors/shapes.ts';

const visitorId = idField.describe("Covers all of that person's registrations. It takes a `person_id` too");

export const filterQuery = dateRangeQuery.extend({ visitor_id: visitorId.optional(), q: nameSearchField });
export const statementQuery = dateRangeQuery.extend({ visitor_id: visitorId });

export const exportQuery = filterQuery.extend({
  format: z.enum(['csv', 'pdf']).default('csv'),
  view: z
    .enum(['visits', 'visitors', 'statement'])
    .default('visits')
    .describe('A statement needs `visitor_id`'),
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
  days_to_check: z.int().describe('Days that leave a doubt, counted once for each person'),
};

export const summaryShape = z
  .object({
    ...counts,
    visitors: z.int().describe('People with visits'),
    median_minutes: z.int().nullable().describe('Of whole stays'),
    total_minutes: totalMinutes,
    inside_now: z.int().describe('People inside at this moment, whatever the range'),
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
      .describe(
        'Active while any registration is; otherwise that of the latest. For a past range, as of its end',
      ),
    attendance: z
      .enum(attendances)
      .describe('`no_exit`: they entered before the range, at `last_arrived_at`, and no exit is recorded'),
    dates_end_at: instant
      .nullable()
      .describe('When their dates end, if that is in the range and still to come'),
    ...counts,
    days: z.int().describe('Days on which a visit began, or with a lone exit and no visit'),
    inside_now: z.int().describe('1 while they are inside, if the range includes today'),
    minutes: totalMinutes,
    last_arrived_at: instant.nullable(),
    last_left_at: instant.nullable().describe('The exit of the visit that began at `last_arrived_at`'),
    last_lone_exit_at: instant.nullable(),
    inside_since: instant.nullable(),
  })
  .meta({ id: 'VisitorTotals' });
export type PersonRow = z.infer<typeof personShape>;

const check = z.array(z.enum(checkReasons)).describe('Why the day is to check; empty when it is not');

export const dayToCheckShape = z
  .object({ person_id: personId, name: z.string(), date: day, check })
  .meta({ id: 'DayToCheck' });
export type DayToCheck = z.infer<typeof dayToCheckShape>;

const statementDayShape = z
  .object({
    date: day,
    counted: z.boolean().describe("It is one of the statement's `days`"),
    minutes: totalMinutes,
    check,
    visits: z.array(visitShape).describe('Those whose `day` this is, oldest first'),
    lone_exits: z.array(instant).describe('Exits with no entry'),
    name_only: z
      .array(z.object({ name: z.string(), at: instant }).meta({ id: 'EntryByName' }))
      .describe('Entries that an operator recorded under a name that may be theirs'),
    long_stay_left_at: instant.nullable().describe('The exit of a stay over 24 hours whose last day this is'),
  })
  .meta({ id: 'StatementDay' });
export type StatementDay = z.infer<typeof statementDayShape>;

export const statementShape = z
  .object({
    ...personShape.pick({
      person_id: true,
      name: true,
      days: true,
      minutes: true,
      days_to_check: true,
      long_stay_minutes: true,
      inside_since: true,
    }).shape,
    ...summaryShape.pick({ from: true, to: true, history_from: true, cut_by_history: true }).shape,
    visitor: visitorShape
      .nullable()
      .describe('An active registration of theirs, or else the one that ended last'),
    last_visit_on: day.nullable().describe('The last day that the gate read them, whatever the range'),
    earlier_visit_on: day.nullable().describe('The last such day before the range'),
    later_visit_on: day.nullable().describe('The first such day after the range'),
    rows: z.array(statementDayShape).describe('The days on which they came or may have, oldest first'),
  })
  .meta({ id: 'VisitorStatement' });
export type Statement = z.infer<typeof statementShape>;
