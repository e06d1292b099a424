// Whether a departure hands the unit over to another household, and when the old one ended.
import { addDays, dayOf } from '@concierge/rules';
import { startOfDay } from '../../time/zones.ts';
import {
  type DepartureRow,
  earliest,
  firstDayStart,
  isOpen,
  latest,
  leaversOf,
  type Residency,
  type Timeline,
} from './timeline.ts';

/** Offices record a move-out up to this long after the next household has arrived. */
export const lateRecordingDays = 60;

const dayAdded = ({ added_at, time_zone }: Residency) => dayOf(added_at, time_zone);

/** The hour of a move-in is known when someone with that first day was added during it. */
const knownArrival = ({ moved_in_on }: Residency, present: Residency[]) =>
  earliest(
    present
      .filter((other) => other.moved_in_on === moved_in_on && dayAdded(other) === moved_in_on)
      .map(({ added_at }) => added_at),
  );

function areOneHousehold(one: Residency, other: Residency) {
  if (one.moved_in_on === other.moved_in_on) return true;
  const loadedTogether = one.imported && other.imported && one.added_at === other.added_at;
  // A row with no date is someone who lives there already, which a row with a date still to come is not.
  const datesDiffer =
    [one, other].every(({ date_source }) => date_source === 'given') ||
    [one, other].some((residency) => residency.moved_in_on > dayAdded(residency));
  return loadedTogether && !datesDiffer;
}

/** An owner who takes the unit back is often added with the day on which they bought it. */
const hasStaleDate = (residency: Residency, leaver: Residency) =>
  dayAdded(residency) > dayAdded(leaver) &&
  addDays(residency.moved_in_on, lateRecordingDays) < dayAdded(residency);

export interface Handover {
  household_ended_at: string;
  /** What they registered is kept. */
  newcomer_ids: string[];
  /** When the first of them arrived, if that was before the departure. The gate's visitors since then are theirs. */
  arrived_at: string | null;
}

/** Gives the handover, if this departure is one. `said` is the word of the staff, who may have said nothing. */
export function findHandover(
  departure: DepartureRow,
  timeline: Timeline,
  said: boolean | undefined,
): Handover | undefined {
  const { recorded_at } = departure;
  const leavers = leaversOf(departure, timeline);
  const remaining = timeline.residencies.filter(isOpen);
  const statedArrival = (residency: Residency) =>
    knownArrival(residency, [residency, ...leavers, ...remaining]) ?? firstDayStart(residency);
  const leaver = leavers.reduce((one, other) => (statedArrival(other) < statedArrival(one) ? other : one));
  const arrivalOf = (residency: Residency) =>
    hasStaleDate(residency, leaver) ? residency.added_at : statedArrival(residency);

  const dayStart = (day: string, daysOn: number) =>
    startOfDay(addDays(day, daysOn), leaver.time_zone).toISOString();
  const today = dayOf(recorded_at, leaver.time_zone);
  const isRecent = (instant: string) => instant >= dayStart(today, -lateRecordingDays);
  const cameLater = (residency: Residency) => arrivalOf(residency) > arrivalOf(leaver);
  const foundItEmpty = (residency: Residency) =>
    leavers.every(({ leaves_on }) => leaves_on !== null && dayStart(leaves_on, 0) <= arrivalOf(residency));
  const isNewcomer = (residency: Residency) =>
    residency.id === undefined ||
    (!areOneHousehold(residency, leaver) &&
      (arrivalOf(residency) > recorded_at ||
        foundItEmpty(residency) ||
        (cameLater(residency) && isRecent(arrivalOf(residency)))));
  if (remaining.length > 0 && !(said ?? remaining.every(isNewcomer))) return undefined;

  // Someone who is due today, and was added ahead of time, may not be there yet.
  const hasArrived = (residency: Residency) =>
    arrivalOf(residency) < recorded_at && arrivalOf(residency) !== dayStart(today, 0);
  const arrived = remaining.filter(
    (residency) => (cameLater(residency) || isRecent(arrivalOf(residency))) && hasArrived(residency),
  );
  const onRecord = arrived.filter(({ added_at }) => added_at <= recorded_at);
  const endWithoutDate = earliest(onRecord.map(arrivalOf).filter(isRecent)) ?? recorded_at;
  const ends = timeline.residencies.flatMap((residency) => {
    if (residency.departure_id && residency.leaves_on)
      return earliest([dayStart(residency.leaves_on, 1), residency.left_at]);
    return leavers.includes(residency) ? endWithoutDate : [];
  });

  const arrived_at = earliest(arrived.map(arrivalOf));
  // One of the new household may have left again already.
  const cameWithThem = (residency: Residency) =>
    arrived_at !== null && arrivalOf(residency) >= arrived_at && cameLater(residency);
  const newcomers = timeline.residencies.filter(
    (residency) => isOpen(residency) || (!leavers.includes(residency) && cameWithThem(residency)),
  );
  return {
    household_ended_at: latest(ends) ?? recorded_at,
    newcomer_ids: newcomers.map(({ resident_id }) => resident_id),
    arrived_at,
  };
}

/** A departure with all that `applyDepartures` needs. */
export type PlannedDeparture = DepartureRow &
  Partial<Omit<Handover, 'household_ended_at'>> & { resident_ids: string[] };

/** Notes on the timeline whether the departure is a handover, and if so closes the past to those who remain. */
export function settleDeparture(
  departure: DepartureRow,
  timeline: Timeline,
  handover: Handover | undefined,
): PlannedDeparture {
  departure.household_ended_at = handover?.household_ended_at ?? null;
  for (const residency of timeline.residencies.filter(isOpen))
    residency.closed_until = latest([residency.closed_until, departure.household_ended_at]);
  const resident_ids = leaversOf(departure, timeline).map(({ resident_id }) => resident_id);
  return { ...departure, ...handover, resident_ids };
}
