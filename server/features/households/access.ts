// Who lives where, and what each of them may see. Features ask here, and never read a resident's dates themselves.
import type { Day } from '@concierge/rules';
import { type Expression, sql } from 'kysely';
import type { z } from 'zod';
import type { CurrentResident } from '../../context.ts';
import { type DateRange, type dateRangeQuery, resolveRange } from '../../http/dateRange.ts';
import { startOfDay } from '../../time/zones.ts';

/** Keeps the `residents` who have not left. Someone whose move-in is still to come can already sign in. */
export const hasAccess = sql<boolean>`not residents.moved_out`;

/** Keeps the `residents` who live in their unit now and may see what happened there at an instant, which is not ahead. */
export const livesThereSince = (instant: Date | Expression<unknown>) =>
  sql<boolean>`${hasAccess} and residents.moved_in_on <= (
    select (${instant}::timestamptz at time zone time_zone)::date
    from units join condominiums on condominiums.id = units.condominium_id where units.id = residents.unit_id
  )`;

/** What a query on `residents` selects for the functions below. */
export const stayColumns = ['residents.moved_in_on'] as const;

/** The instant from which a resident may see the unit's past. */
export const historyStart = ({ moved_in_on, time_zone }: CurrentResident) =>
  startOfDay(moved_in_on, time_zone);

/** The local day of `historyStart`, for telling people where their history begins. */
export const firstDay = (resident: CurrentResident): Day => resident.moved_in_on;

/** Until then a resident can sign in, and sees nothing of the unit but what they registered themselves. */
export const hasMovedIn = (resident: CurrentResident, now: Date) => historyStart(resident) <= now;

/** The days that a query asks for, cut to the resident's history. On a day of handover, `start` is not midnight. */
export function visibleRange(
  query: z.output<typeof dateRangeQuery>,
  resident: CurrentResident,
  now: Date,
): DateRange {
  const range = resolveRange(query, resident.time_zone, now, firstDay(resident));
  const since = historyStart(resident);
  return range.start < since ? { ...range, start: since } : range;
}

/** Keeps the unit's `visitors` who can still get in, and the past ones of the resident's own time there. */
export function visitorsSeenBy(resident: CurrentResident, now: Date) {
  const inUnit = sql`visitors.unit_id = ${resident.unit_id}`;
  if (!hasMovedIn(resident, now)) return sql<boolean>`${inUnit} and visitors.created_by = ${resident.id}`;
  const since = historyStart(resident);
  return sql<boolean>`${inUnit} and (
    (visitors.status <> 'cancelled' and visitors.valid_until > ${now})
    or visitors.created_by = ${resident.id}
    or least(visitors.valid_until, visitors.cancelled_at - interval '24 hours' * visitors.host_left::int) > ${since}
    or (select max(arrived_at) from visits where visits.visitor_id = visitors.id) >= ${since}
  )`;
}

/** Keeps the `vehicles` that the resident registered in the unit, and those of their household in their own time there. */
export const vehiclesSeenBy = (resident: CurrentResident, now: Date) =>
  sql<boolean>`vehicles.unit_id = ${resident.unit_id} and (vehicles.created_by = ${resident.id} or (
    ${hasMovedIn(resident, now)} and not vehicles.left_behind
    and (vehicles.status = 'active' or vehicles.removal_requested_at >= ${historyStart(resident)})
  ))`;
