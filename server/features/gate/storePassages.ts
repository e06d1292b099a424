import { type RawBuilder, type Selectable, sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tables, Tx } from '../../database/tables.ts';
import { notFound } from '../../http/errors.ts';
import { tellUnits } from '../../realtime/events.ts';
import { lockUnits } from '../buildings/locks.ts';
import { unitInBody } from '../buildings/lookups.ts';
import { deriveAround } from './deriveVisits.ts';
import { findHolders } from './holders.ts';
import { settleSharedReads } from './settleSharedReads.ts';

type Passage = Selectable<Tables['access_logs']>;
export type NewPassage = Omit<Passage, 'voided_at' | 'standing'>;

const changedColumns = ['id', 'unit_id', 'person_id', 'at', 'standing', 'shared_read_id'] as const;
type Changed = Pick<Passage, (typeof changedColumns)[number]>;

const unitsOf = (rows: { unit_id: string }[]) => [...new Set(rows.map(({ unit_id }) => unit_id))];
const peopleOf = (rows: { person_id: string | null }[]) =>
  new Set(rows.flatMap(({ person_id }) => person_id ?? []));
const ofVisitors = (rows: Changed[]) =>
  rows.flatMap(({ person_id, ...row }) => (person_id ? { ...row, person_id } : []));

/** Runs `write` on these passages under their locks, and brings standings and visits up to date with what it changed. */
async function changePassages(
  tx: Tx,
  condominiumId: string,
  passages: NewPassage[],
  write: () => Promise<Changed[]>,
) {
  const people = peopleOf(passages);
  let holders = await findHolders(tx, condominiumId, people);
  await lockUnits(tx, unitsOf([...passages, ...holders]));
  const written = await write();
  const wasCorrectedMeanwhile = !peopleOf(written).isSubsetOf(people);
  if (wasCorrectedMeanwhile) holders = await findHolders(tx, condominiumId, peopleOf(written));

  const settled = await settleSharedReads(tx, holders, ofVisitors(written));
  const shown = written.filter(({ standing }) => standing !== 'explained');
  await deriveAround(tx, [...ofVisitors(shown), ...settled]);
  return { written, changedUnits: unitsOf([...shown, ...settled]) };
}

// The next three find the `given` passage among the stored ones. `offset 0` keeps each lookup on the index that fits it.

/** An event that names the unit is new even where a copy of the same read is stored, unless that copy is sure. */
const isStoredForVisitor = sql`exists (
  select from (
    select given.person_id union all select person_id from earlier_registrations where visitor_id = given.visitor_id
  ) as named, lateral (select * from access_logs where person_id = named.person_id and at = given.at offset 0) as stored
  where (direction, gate) = (given.direction, given.gate)
    and (stored.person_id = given.person_id or visitor_id = given.visitor_id)
    and (standing = 'sure' or voided_at is not null or given.shared_read_id is not null)
)`;

const isStoredAs = (remoteOrName: RawBuilder<unknown>) => sql`exists (
  select from (
    select * from access_logs
    where person_id is null and at = given.at
      and hashtextextended(unit_id::text || gate || coalesce(remote_id::text, person_key), 0)
        = hashtextextended(given.unit_id::text || given.gate || ${remoteOrName}, 0)
    offset 0
  ) as stored
  where (unit_id, gate, direction, coalesce(remote_id::text, person_key))
    = (given.unit_id, given.gate, given.direction, ${remoteOrName})
)`;

/** A press was stored under the person's name alone if its remote was not known then. */
const isStored = sql`case when given.person_id is null
  then ${isStoredAs(sql`given.person_key`)} or ${isStoredAs(sql`given.remote_id::text`)}
  else ${isStoredForVisitor} or exists (select from access_logs where id = given.shared_read_id offset 0) end`;

/** Inserting in the order of ids keeps two batches from deadlocking. */
const unlessStored = sql`
  where coalesce(shared_read_id, id) <> all(array(select coalesce(shared_read_id, id) from given where ${isStored}))
  order by id on conflict do nothing`;

const orUpdateStanding = sql`
  on conflict (id) do update set standing_by_dates = excluded.standing_by_dates,
    standing = case when excluded.standing_by_dates is null then 'sure' else access_logs.standing end`;

/** A copy that leaves doubt counts for nothing until it is settled. */
async function insertPassages(tx: Tx, passages: NewPassage[], lastClauses: RawBuilder<unknown>) {
  const asGiven = sql`id, unit_id, visitor_id, remote_id, person_name, person_key, direction, gate, method, at,
    shared_read_id, standing_by_dates`;
  const { rows } = await sql<Changed>`
    with given as (select * from jsonb_populate_recordset(null::access_logs, ${jsonb(passages)}))
    insert into access_logs (${asGiven}, person_id, standing)
    select ${asGiven}, (select coalesce(corrected_to, id) from people where id = person_id),
      case when standing_by_dates is null then 'sure' else 'explained' end
    from given ${lastClauses} returning ${sql.raw(changedColumns.join())}`.execute(tx);
  return rows;
}

/**
 * Stores the reads that are new, each given as its copies, and the visits that follow from them. A voided passage still
 * counts as stored, so a replay does not bring it back.
 */
export async function storeReads(tx: Tx, condominiumId: string, reads: NewPassage[][]) {
  const passages = reads.flat();
  const { written, changedUnits } = await changePassages(tx, condominiumId, passages, () =>
    insertPassages(tx, passages, unlessStored),
  );
  return { accepted: new Set(written.map((copy) => copy.shared_read_id ?? copy.id)).size, changedUnits };
}

/** Adds copies to stored reads, gives their other copies a new `standing_by_dates`, and stores the visits that follow. */
export async function reviseCopies(tx: Tx, condominiumId: string, copies: NewPassage[]): Promise<void> {
  const { changedUnits } = await changePassages(tx, condominiumId, copies, () =>
    insertPassages(tx, copies, orUpdateStanding),
  );
  await tellUnits(tx, ['passages'], changedUnits);
}

/** Takes a wrong passage, and any other unit's copy of it, out of residents' lists and visits. Safe to repeat. */
export async function voidPassage(tx: Tx, id: string, now: Date) {
  const passages = tx.selectFrom('access_logs').selectAll();
  const find = () => passages.where('id', '=', id).executeTakeFirstOrThrow(notFound);
  const passage = await find();
  const { unit_id, shared_read_id } = passage;
  const copies = shared_read_id
    ? await passages.where('shared_read_id', '=', shared_read_id).execute()
    : [passage];
  const ids = copies.map((copy) => copy.id);
  const { condominium_id } = await unitInBody(tx, unit_id);
  const { changedUnits } = await changePassages(tx, condominium_id, copies, () =>
    tx
      .updateTable('access_logs')
      .set({ voided_at: now })
      .where('id', 'in', ids)
      .where('voided_at', 'is', null)
      .returning(changedColumns)
      .execute(),
  );
  await tellUnits(tx, ['passages'], changedUnits);
  return find();
}
