// Reads and stores residencies and departures.
import type { Day, Topic } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Db, Tx } from '../../database/tables.ts';
import { tellUnits } from '../../realtime/events.ts';
import { carryOutDepartures } from './departure.ts';
import type { AskedResidency } from './planMove.ts';
import { planResidencies, type ResidencyPlan } from './planResidencies.ts';
import {
  departureColumns,
  type DepartureRow,
  historyStartOf,
  isHandover,
  type Residency,
} from './timeline.ts';

/** In the order of recording. */
export const allResidencies = (db: Db) =>
  db
    .selectFrom('residencies')
    .innerJoin('units', 'units.id', 'residencies.unit_id')
    .innerJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .selectAll('residencies')
    .select('condominiums.time_zone')
    .orderBy('residencies.id');

type AskedOfPerson = AskedResidency & { person_id: string };

async function personalResidencies(tx: Tx, asked: AskedOfPerson[]) {
  const { rows } = await sql<{ person_id: string; id: number; moved_in_on: Day }>`
    select person_id, residencies.id, moved_in_on
    from residents join residencies on resident_id = residents.id join units on units.id = residents.unit_id
    where person_id = any(${asked.map(({ person_id }) => person_id)}::uuid[])
      and condominium_id = (select condominium_id from units where id = ${asked[0]?.unit_id})`.execute(tx);
  const byPerson = Map.groupBy(rows, ({ person_id }) => person_id);
  return new Map(asked.map(({ id, person_id }) => [id, byPerson.get(person_id) ?? []]));
}

/** Plans for residents of one condominium. `locked` is what `lockHouseholds` selected for them. */
export async function prepareResidencies(
  tx: Tx,
  asked: AskedOfPerson[],
  locked: { id: string }[],
  timeZone: string,
  now: Date,
) {
  const unitIds = sql`(
    select unnest(${[...new Set(asked.map(({ unit_id }) => unit_id))]}::uuid[])
    union select unit_id from residencies where resident_id = any(${locked.map(({ id }) => id)}::uuid[])
  )`;
  const inUnits = sql<boolean>`unit_id in ${unitIds}`;
  const residencies = await allResidencies(tx).where(inUnits).execute();
  const departures = await tx
    .selectFrom('departures')
    .select(departureColumns)
    .where(inUnits)
    .orderBy('serial')
    .execute();
  const presentDates = new Map(residencies.map(({ resident_id, moved_in_on }) => [resident_id, moved_in_on]));
  const withNewDate = asked.filter(({ id, moved_in_on, default_moved_in_on }) => {
    const day = moved_in_on ?? default_moved_in_on;
    return day && day !== presentDates.get(id);
  });
  const personal = await personalResidencies(tx, withNewDate);
  return planResidencies(asked, { residencies, departures, personal, timeZone, now });
}

async function saveDepartures(tx: Tx, departures: DepartureRow[]) {
  if (departures.length === 0) return;
  const columns = sql.join(departureColumns.map((column) => sql.ref(column)));
  await sql`
    insert into departures (${columns})
    select ${columns} from jsonb_populate_recordset(null::departures, ${jsonb(departures)})
    on conflict (id) do update set household_ended_at = excluded.household_ended_at`.execute(tx);
}

const changing: (keyof Residency)[] = [
  'moved_in_on',
  'date_source',
  'added_at',
  'closed_until',
  'backdated',
  'leaves_on',
  'hands_over',
  'left_at',
  'departure_id',
  'undone_at',
  'mistaken',
];

/** Updates those that have an id, and inserts the others in the order given. */
async function saveResidencies(tx: Tx, residencies: Residency[]) {
  const { added, changed } = Object.groupBy(residencies, ({ id }) =>
    id === undefined ? 'added' : 'changed',
  );
  const columns = sql.join(changing.map((column) => sql.ref(column)));
  const values = sql.join(changing.map((column) => sql.ref(`given.${column}`)));
  if (changed)
    await sql`
      update residencies set (${columns}) = (${values})
      from jsonb_populate_recordset(null::residencies, ${jsonb(changed)}) as given
      where residencies.id = given.id`.execute(tx);
  if (added)
    await sql`
      insert into residencies (resident_id, unit_id, imported, ${columns})
      select resident_id, unit_id, imported, ${values}
      from jsonb_populate_recordset(null::residencies, ${jsonb(added)}) as given`.execute(tx);
}

/** Copies history starts to `residents`, so that a request's checks need no join. Gives the units where one moved. */
async function saveHistoryStarts(tx: Tx, starts: Iterable<readonly [string, string | null]>) {
  const given = Array.from(starts, ([id, history_from]) => ({ id, history_from }));
  const { rows } = await sql<{ unit_id: string; history_from: string | null }>`
    update residents set history_from = given.history_from
    from jsonb_to_recordset(${jsonb(given)}) as given (id uuid, history_from timestamptz)
    where residents.id = given.id and residents.history_from is distinct from given.history_from
    returning unit_id, given.history_from`.execute(tx);
  return rows.flatMap(({ unit_id, history_from }) => (history_from ? unit_id : []));
}

/** What an open app must fetch again when a history starts at another instant. */
const historyTopics: Topic[] = [
  'alerts',
  'messages',
  'packages',
  'passages',
  'remotes',
  'vehicles',
  'visitors',
];

/** Stores a plan, once its residents are stored, and carries out its departures. */
export async function carryOutResidencies(tx: Tx, plan: ResidencyPlan, now: Date) {
  const { departures, redone, toDelete } = plan;
  await saveDepartures(tx, [...redone, ...departures]);
  if (toDelete.length > 0) await tx.deleteFrom('residencies').where('id', 'in', toDelete).execute();
  await saveResidencies(tx, plan.toStore);
  const movedStarts = await saveHistoryStarts(tx, plan.historyStarts);
  const effects = await carryOutDepartures(tx, departures, redone, now);
  const changedHands = [...redone, ...departures.filter(isHandover)].map(({ unit_id }) => unit_id);
  await tellUnits(tx, historyTopics, [...movedStarts, ...changedHands]);
  return effects;
}

/** Days start at other instants once a condominium's time zone is corrected. Call it under `lockRoster`. */
export async function followTimeZone(tx: Tx, condominiumId: string) {
  const open = await allResidencies(tx)
    .where('units.condominium_id', '=', condominiumId)
    .where('left_at', 'is', null)
    .execute();
  const starts = open.map((residency) => [residency.resident_id, historyStartOf(residency)] as const);
  await tellUnits(tx, historyTopics, await saveHistoryStarts(tx, starts));
}
