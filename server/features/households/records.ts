import type { Day } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { hasAccess } from './access.ts';
import { historyStartOf, isOpen, type Stay } from './timeline.ts';

/** Residents as the API shows them, with the first day of their latest stay and whether it has ended. */
export const residentRecords = (db: Db) =>
  db
    .selectFrom('residents')
    .selectAll('residents')
    .select([
      sql<Day>`(select moved_in_on from stays where resident_id = residents.id order by id desc limit 1)`.as(
        'moved_in_on',
      ),
      sql<boolean>`not ${hasAccess}`.as('moved_out'),
    ]);

/** Stays in the order of recording. One without a unit takes the time zone of its resident's present one. */
export const allStays = (db: Db) =>
  db
    .selectFrom('stays')
    .innerJoin('residents', 'residents.id', 'stays.resident_id')
    .innerJoin('units', (join) => join.on('units.id', '=', sql`coalesce(stays.unit_id, residents.unit_id)`))
    .innerJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .selectAll('stays')
    .select('condominiums.time_zone')
    .orderBy('stays.id');

/** Stores new stays, in the order given, and the changes to stored ones. */
export async function saveStays(tx: Db, stays: Stay[]) {
  const rows = (stored: boolean) =>
    sql`jsonb_populate_recordset(null::stays, ${jsonb(stays.filter(({ id }) => (id !== undefined) === stored))})`;
  await sql`
    update stays set (moved_in_on, date_given, added_at, left_at, handover) =
      (given.moved_in_on, given.date_given, given.added_at, given.left_at, given.handover)
    from ${rows(true)} as given where stays.id = given.id`.execute(tx);
  await sql`
    insert into stays (resident_id, unit_id, moved_in_on, date_given, imported, added_at, left_at, handover)
    select resident_id, unit_id, moved_in_on, date_given, imported, added_at, left_at, handover
    from ${rows(false)}`.execute(tx);
}

/**
 * Keeps `residents.history_from` in step with all the stays of some units, so that a request's checks need no join.
 * Gives the residents whose value changed.
 */
export async function saveHistoryStarts(tx: Db, stays: Stay[], leaverIds: string[] = []) {
  const starts = new Map<string, string | null>(leaverIds.map((id) => [id, null]));
  for (const unitStays of Map.groupBy(stays, ({ unit_id }) => unit_id).values())
    for (const stay of unitStays.filter(isOpen))
      starts.set(stay.resident_id, historyStartOf(stay, unitStays));
  const given = [...starts].map(([id, history_from]) => ({ id, history_from }));
  const { rows } = await sql<{ id: string; unit_id: string }>`
    update residents set history_from = given.history_from
    from jsonb_to_recordset(${jsonb(given)}) as given (id uuid, history_from timestamptz)
    where residents.id = given.id and residents.history_from is distinct from given.history_from
    returning residents.id, unit_id`.execute(tx);
  return rows;
}

/** Days start at other instants once a condominium's time zone is corrected. Call it under `lockRoster`. */
export async function followTimeZone(tx: Db, condominiumId: string) {
  await saveHistoryStarts(tx, await allStays(tx).where('units.condominium_id', '=', condominiumId).execute());
}
