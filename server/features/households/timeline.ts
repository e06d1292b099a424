// The past of one unit, and where a resident's view of it starts.
import type { Selectable } from 'kysely';
import type { Tables } from '../../database/tables.ts';
import { startOfDay } from '../../time/zones.ts';

/** A residency with the time zone of its unit. One that is not stored yet has no id. */
export type Residency = Omit<Selectable<Tables['residencies']>, 'id'> & { id?: number; time_zone: string };

export const departureColumns = [
  'id',
  'unit_id',
  'recorded_at',
  'household_ended_at',
  'last_residency_id',
] as const;
export type DepartureRow = Pick<Selectable<Tables['departures']>, (typeof departureColumns)[number]>;

/** Both lists are in the order of recording. */
export interface Timeline {
  residencies: Residency[];
  departures: DepartureRow[];
}

export const isOpen = (residency: Residency) => residency.left_at === null;

/** False for a residency that was entered as already over. */
export const wasEverOpen = (residency: Residency) => isOpen(residency) || residency.departure_id !== null;

export const isHandover = (departure: DepartureRow) => departure.household_ended_at !== null;

export const leaversOf = (departure: DepartureRow, { residencies }: Timeline) =>
  residencies.filter(({ departure_id }) => departure_id === departure.id);

export const firstDayStart = ({ moved_in_on, time_zone }: Residency) =>
  startOfDay(moved_in_on, time_zone).toISOString();

const inOrder = (instants: (string | null)[]) => instants.filter((instant) => instant !== null).sort();
export const earliest = (instants: (string | null)[]) => inOrder(instants).at(0) ?? null;
export const latest = (instants: (string | null)[]) => inOrder(instants).at(-1) ?? null;

export const lastHouseholdEnd = ({ departures }: Timeline) =>
  latest(departures.map(({ household_ended_at }) => household_ended_at));

/** A history starts with the first day, but never before the unit's last household ended. */
export function historyStartOf(residency: Residency): string {
  const { closed_until, backdated } = residency;
  const dayStart = firstDayStart(residency);
  return closed_until && !backdated && closed_until > dayStart ? closed_until : dayStart;
}
