// Reads and stores stays.
import type { Day, Topic } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Db, Tx } from '../../database/tables.ts';
import { tellUnits } from '../../realtime/events.ts';
import { recordDepartures } from './departure.ts';
import { type AskedStay, planStays, type StayPlan } from './planStays.ts';
import { historyStarts, type Stay } from './timeline.ts';

/** In the order of recording. */
const allStays = (db: Db) =>
  db
    .selectFrom('stays')
    .leftJoin('units', 'units.id', 'stays.unit_id')
    .leftJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .selectAll('stays')
    .select(sql<string>`coalesce(condominiums.time_zone, 'UTC')`.as('time_zone'))
    .orderBy('stays.id');

async function staysByDocument(tx: Tx, asked: AskedStay[]) {
  const { rows } = await sql<{ document: string; id: number; moved_in_on: Day }>`
    select document, stays.id, moved_in_on
    from residents join stays on stays.resident_id = residents.id join units on units.id = residents.unit_id
    where document = any(${asked.map(({ document }) => document)}::text[])
      and condominium_id = (select condominium_id from units where id = ${asked[0]?.unit_id})`.execute(tx);
  return Map.groupBy(rows, ({ document }) => document);
}

/** Plans the stays of residents of one condominium. `locked` is what `lockHouseholds` selected for them. */
export async function prepareStays(
  tx: Tx,
  asked: AskedStay[],
  locked: { id: string; unit_id: string }[],
  timeZone: string,
  now: Date,
) {
  const unitIds = [...new Set([...asked, ...locked].map(({ unit_id }) => unit_id))];
  const stays = await allStays(tx)
    .where(
      sql<boolean>`(stays.unit_id = any(${unitIds}::uuid[]) or resident_id = any(${locked.map(({ id }) => id)}::uuid[]))`,
    )
    .execute();
  const presentDates = new Map(stays.map(({ resident_id, moved_in_on }) => [resident_id, moved_in_on]));
  const withNewDate = asked.filter(
    ({ id, moved_in_on, default_moved_in_on }) =>
      (moved_in_on ?? default_moved_in_on) !== presentDates.get(id),
  );
  return planStays(asked, { stays, byDocument: await staysByDocument(tx, withNewDate), timeZone, now });
}

/** Updates the stays that have an id, and inserts the others in the order given. */
async function saveStays(tx: Tx, stays: Stay[]) {
  const { added = [], changed = [] } = Object.groupBy(stays, ({ id }) =>
    id === undefined ? 'added' : 'changed',
  );
  await sql`
    update stays set (moved_in_on, date_given, added_at, left_at, handover) =
      (given.moved_in_on, given.date_given, given.added_at, given.left_at, given.handover)
    from jsonb_populate_recordset(null::stays, ${jsonb(changed)}) as given where stays.id = given.id`.execute(
    tx,
  );
  await sql`
    insert into stays (resident_id, unit_id, moved_in_on, date_given, imported, added_at, left_at, handover)
    select resident_id, unit_id, moved_in_on, date_given, imported, added_at, left_at, handover
    from jsonb_populate_recordset(null::stays, ${jsonb(added)})`.execute(tx);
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
export async function carryOutStays(
  tx: Tx,
  { toStore, leavers, handovers, historyStarts }: StayPlan,
  now: Date,
) {
  if (toStore.length === 0) return;
  await saveStays(tx, toStore);
  const movedStarts = await saveHistoryStarts(tx, historyStarts);
  await recordDepartures(tx, leavers, handovers, now);
  await tellUnits(tx, historyTopics, [...movedStarts, ...handovers.map(({ unit_id }) => unit_id)]);
}

/** Days start at other instants once a condominium's time zone is corrected. Call it under `lockRoster`. */
export async function followTimeZone(tx: Tx, condominiumId: string) {
  const stays = await allStays(tx).where('units.condominium_id', '=', condominiumId).execute();
  const byUnit = Map.groupBy(stays, ({ unit_id }) => unit_id);
  await tellUnits(
    tx,
    historyTopics,
    await saveHistoryStarts(tx, [...byUnit.values()].flatMap(historyStarts)),
  );
}
