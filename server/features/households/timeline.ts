// What follows from the stays of one unit: who arrived when, where a history starts, and when a household has left.
import { addDays, dayOf } from '@concierge/rules';
import type { Selectable } from 'kysely';
import type { Tables } from '../../database/tables.ts';
import { startOfDay } from '../../time/zones.ts';

/** A stay with the time zone of its unit. One that is not stored yet has no id. */
export type Stay = Omit<Selectable<Tables['stays']>, 'id'> & { id?: number; time_zone: string };

/** Every open stay has a unit. */
export type UnitStay = Stay & { unit_id: string };

/** Offices record a move-out up to this long after the next household has arrived. */
export const lateRecordingDays = 60;

export const isOpen = (stay: Stay): stay is UnitStay => stay.left_at === null;

const dayStartOf = ({ moved_in_on, time_zone }: Stay) => startOfDay(moved_in_on, time_zone).toISOString();

const isOnFirstDay = (stay: Stay, instant: string) =>
  instant >= dayStartOf(stay) && dayOf(instant, stay.time_zone) === stay.moved_in_on;

/** A resident arrives at the start of their first day, or when they were added if that was on the same day. */
export const arrivalOf = (stay: Stay) =>
  isOnFirstDay(stay, stay.added_at) ? stay.added_at : dayStartOf(stay);

/**
 * A history starts at the beginning of the first day. On a day of handover, the earlier hours belong to the household
 * that left, so it starts at the best known time of the change.
 */
function historyStartOf(stay: Stay, unitStays: Stay[]): string {
  const dayStart = dayStartOf(stay);
  const handovers = unitStays
    .filter((other) => other.handover && other.resident_id !== stay.resident_id)
    .flatMap(({ left_at }) => (left_at && left_at >= dayStart ? left_at : []));
  if (handovers.length === 0) return dayStart;
  if (isOnFirstDay(stay, stay.added_at)) return stay.added_at;
  const handoversThatDay = handovers.filter((instant) => isOnFirstDay(stay, instant));
  const arrivalsThatDay = unitStays
    .filter((other) => other.moved_in_on === stay.moved_in_on && isOnFirstDay(other, other.added_at))
    .map(({ added_at }) => added_at);
  return handoversThatDay.sort().at(-1) ?? arrivalsThatDay.sort().at(0) ?? dayStart;
}

/** Each present resident of a unit, with the instant from which they may see its past. */
export const historyStarts = (unitStays: Stay[]) =>
  unitStays.filter(isOpen).map((stay) => [stay.resident_id, historyStartOf(stay, unitStays)] as const);

/** A household has left a unit. What the next one already has there is kept. */
export interface Handover {
  unit_id: string;
  newcomer_ids: string[];
  /** The first newcomer's arrival, if there is one. */
  arrived_at: string | null;
}

/**
 * Gives the handover when these leavers were the unit's whole household, which means that everyone who remains is a
 * newcomer. People added in the same call, such as the next tenants in a roster, never count as remaining.
 */
export function findHandover(leavers: Stay[], unitStays: Stay[], now: Date): Handover | undefined {
  const [leaver] = leavers.toSorted(
    (one, other) => Date.parse(arrivalOf(one)) - Date.parse(arrivalOf(other)),
  );
  if (!leaver?.unit_id) return undefined;
  const earliestNewcomerDay = addDays(dayOf(now, leaver.time_zone), -lateRecordingDays);
  const isNewcomer = (stay: Stay) =>
    arrivalOf(stay) > now.toISOString() ||
    (arrivalOf(stay) > arrivalOf(leaver) && stay.moved_in_on >= earliestNewcomerDay);

  const remaining = unitStays.filter(isOpen);
  if (remaining.some((stay) => stay.id !== undefined && !isNewcomer(stay))) return undefined;
  const [arrived_at = null] = remaining.filter(isNewcomer).map(arrivalOf).sort();
  const newcomers = unitStays.filter(
    (stay) => arrived_at && arrivalOf(stay) >= arrived_at && !leavers.includes(stay),
  );
  const newcomer_ids = newcomers.map(({ resident_id }) => resident_id);
  return { unit_id: leaver.unit_id, newcomer_ids, arrived_at };
}
