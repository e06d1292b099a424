import { type Selectable, sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tables, Tx } from '../../database/tables.ts';
import { notFound } from '../../http/errors.ts';
import { tellUnits } from '../../realtime/events.ts';
import { lockUnits } from '../buildings/locks.ts';
import { deriveAround } from './deriveVisits.ts';

export interface NewPassage extends Omit<
  Selectable<Tables['access_logs']>,
  'voided_at' | 'standing' | 'shared_with' | 'standing_by_dates'
> {
  /** Release 1.0.0 made a passage's id from the gate's own `id`. This is that id, to recognise replays of those. */
  numbered_id: string | null;
}

/**
 * Stores the passages that are new, and the visits that follow from them. Takes them sorted by person and time, and
 * returns the new ones. A voided passage still counts as stored, so a replay does not bring it back.
 */
export async function storePassages(tx: Tx, passages: NewPassage[]): Promise<NewPassage[]> {
  await lockUnits(
    tx,
    passages.map(({ unit_id }) => unit_id),
  );
  // Inserting in the order of ids keeps two batches from deadlocking.
  const { rows } = await sql<{ id: string }>`
    insert into access_logs (id, unit_id, visitor_id, person_id, remote_id, person_name, person_key, direction, gate, method, at)
    select id, unit_id, visitor_id, person_id, remote_id, person_name, person_key, direction, gate, method, at
    from jsonb_to_recordset(${jsonb(passages)}) as given (
      id uuid, numbered_id uuid, unit_id uuid, visitor_id uuid, person_id uuid, remote_id uuid,
      person_name text, person_key text, direction text, gate text, method text, at timestamptz
    )
    where not exists (
      select from (select * from access_logs where unit_id = given.unit_id and at = given.at offset 0) as stored
      where stored.direction = given.direction and stored.gate = given.gate and (
        coalesce(stored.person_id::text, stored.remote_id::text, stored.person_key)
          = coalesce(given.person_id::text, given.remote_id::text, given.person_key)
        or stored.visitor_id = given.visitor_id
        or stored.id = given.numbered_id
      )
    )
    order by id on conflict do nothing returning id`.execute(tx);
  const ids = new Set(rows.map(({ id }) => id));
  const stored = passages.filter(({ id }) => ids.has(id));
  await deriveAround(
    tx,
    stored.flatMap(({ person_id, at }) => (person_id ? { person_id, at } : [])),
  );
  return stored;
}

/** Takes a wrong passage out of residents' lists and visits. Repeating it changes nothing. */
export async function voidPassage(tx: Tx, id: string, now: Date) {
  const find = () =>
    tx.selectFrom('access_logs').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
  await lockUnits(tx, [(await find()).unit_id]);
  const passage = await find();
  if (passage.voided_at) return passage;

  const { unit_id, person_id, at } = passage;
  await tx.updateTable('access_logs').set({ voided_at: now }).where('id', '=', id).execute();
  if (person_id) await deriveAround(tx, [{ person_id, at }]);
  await tellUnits(tx, ['passages'], [unit_id]);
  return { ...passage, voided_at: now.toISOString() };
}
