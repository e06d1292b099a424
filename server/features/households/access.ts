// Who lives where, and what each of them may see. Features ask here, and never read residencies themselves.
import { type Day, dayOf } from '@concierge/rules';
import { type Expression, sql } from 'kysely';
import type { z } from 'zod';
import type { CurrentResident } from '../../context.ts';
import { type DateRange, type dateRangeQuery, resolveRange } from '../../lists/dateRange.ts';

/** Keeps the `residents` who have not left. Someone whose move-in is still to come can already sign in. */
export const hasAccess = sql<boolean>`(residents.history_from is not null)`;

/** Keeps the current `residents` whose history had started by this instant. The instant must not be in the future. */
export const livesThereSince = (instant: Date | Expression<unknown>) =>
  sql<boolean>`residents.history_from <= ${instant}`;

/** The columns of `residents` that the functions below need in a `CurrentResident`. */
export const accessColumns = ['residents.history_from', 'residents.person_id'] as const;

/** The instant from which a resident may see the unit's past. */
export const historyStart = (resident: CurrentResident) => new Date(resident.history_from);

/** The local day of `historyStart`, for telling people where their history begins. */
export const firstDay = (resident: CurrentResident): Day => dayOf(resident.history_from, resident.time_zone);

/** Before moving in, a resident can sign in but sees only what they registered themselves. */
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

/**
 * Whether a visitor or vehicle belongs to a household that has left, and one of these residents was part of it. What was
 * registered between their household's end and its late recording is the next one's.
 */
function leftWith(table: 'visitors' | 'vehicles', residentIds: Expression<unknown>) {
  const row = sql.table(table);
  return sql<boolean>`exists (
    select from residencies join departures on departures.id = departure_id
    where resident_id = any(${residentIds}) and residencies.unit_id = ${row}.unit_id
      and ${row}.created_at <= least(left_at, household_ended_at) and left_at <= ${row}.household_left_at
  )`;
}

/** Only a household's own members see the visitors and vehicles that it left, should they come back. */
const ofOwnHousehold = (table: 'visitors' | 'vehicles', resident: CurrentResident) =>
  sql`(${sql.table(table)}.household_left_at is null or ${leftWith(table, sql`array[${resident.id}::uuid]`)})`;

/** Keeps the unit's `visitors` who can still get in, and the past ones of the resident's own time and household. */
export function visitorsSeenBy(resident: CurrentResident, now: Date) {
  const inUnit = sql`visitors.unit_id = ${resident.unit_id}`;
  if (!hasMovedIn(resident, now)) return sql<boolean>`${inUnit} and visitors.created_by = ${resident.id}`;
  const since = historyStart(resident);
  return sql<boolean>`${inUnit} and (
    (visitors.status <> 'cancelled' and visitors.valid_until > ${now})
    or visitors.created_by = ${resident.id}
    or (${ofOwnHousehold('visitors', resident)} and (
      least(visitors.valid_until, visitors.cancelled_at) > ${since}
      or exists (
        select from visits
        where visits.person_id = visitors.person_id and arrived_at >= ${since} and visitor_id = visitors.id offset 0
      )
    ))
  )`;
}

/** Keeps the unit's `vehicles` that the resident registered, and their household's unless removed before they came. */
export const vehiclesSeenBy = (resident: CurrentResident, now: Date) =>
  sql<boolean>`vehicles.unit_id = ${resident.unit_id} and (vehicles.created_by = ${resident.id} or (
    ${hasMovedIn(resident, now)} and ${ofOwnHousehold('vehicles', resident)}
    and (vehicles.status = 'active' or vehicles.removal_requested_at >= ${historyStart(resident)})
  ))`;

/** Keeps the `alerts` that the resident got in their present residency, and can still open. */
export const alertsSeenBy = (resident: CurrentResident) =>
  sql<boolean>`alerts.resident_id = ${resident.id} and alerts.unit_id = ${resident.unit_id}
    and alerts.created_at >= ${historyStart(resident)} and not alerts.withdrawn`;

/** Keeps the other `residents` who see the unit today. */
export const housematesOf = (resident: CurrentResident, now: Date) =>
  sql<boolean>`residents.unit_id = ${resident.unit_id} and residents.id <> ${resident.id} and ${livesThereSince(now)}`;

/**
 * The ids of this record and of the same person's past records in the condominium. A roster makes a new record for
 * someone who changes unit.
 */
const ownRecordIds = (resident: CurrentResident) =>
  sql<string[]>`(${resident.id}::uuid || array(
    select residents.id from residents join units on units.id = residents.unit_id
    where person_id = ${resident.person_id} and not ${hasAccess} and condominium_id = ${resident.condominium_id}
  ))`;

/** Keeps the `occurrences` that this person opened in this condominium, from whichever unit. */
export const occurrencesSeenBy = (resident: CurrentResident) =>
  sql<boolean>`occurrences.resident_id = any(${ownRecordIds(resident)})
    and (select condominium_id from units where units.id = occurrences.unit_id) = ${resident.condominium_id}`;

/** Keeps the `photos` that this person sent. */
export const photosSeenBy = (resident: CurrentResident) =>
  sql<boolean>`photos.resident_id = any(${ownRecordIds(resident)})`;

/** Keeps the `vehicles` that this person left in another unit of the condominium, and may bring to their present one. */
export const vehiclesLeftBy = (resident: CurrentResident) =>
  sql<boolean>`vehicles.condominium_id = ${resident.condominium_id} and vehicles.unit_id <> ${resident.unit_id}
    and (vehicles.created_by = any(${ownRecordIds(resident)}) or ${leftWith('vehicles', ownRecordIds(resident))})`;
