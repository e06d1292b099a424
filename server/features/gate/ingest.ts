import { searchKey } from '@concierge/rules';
import { type Selectable, sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { jsonb, storeInSlices } from '../../database/sqlParts.ts';
import type { Db, Tables } from '../../database/tables.ts';
import { Batch, type BatchReply } from '../../http/batch.ts';
import { idFromText } from '../../http/idempotency.ts';
import { clockToleranceMs } from '../../http/pastInstant.ts';
import { inSlices } from '../../time/turns.ts';
import { condominiumInPath } from '../buildings/lookups.ts';
import { pairAround } from './pairing.ts';
import { eventRow } from './shapes.ts';

const compiledRow = z.compile(eventRow);

type AccessLog = Selectable<Tables['access_logs']>;

/** For those of the ids that are a unit, or a visitor, in the condominium: the unit. */
async function unitsOf(db: Db, condominiumId: string, kind: 'units' | 'visitors', given: (string | null)[]) {
  const ids = [...new Set(given)].filter((id) => id !== null);
  const unit = kind === 'units' ? sql`given.id` : sql`(select unit_id from visitors where id = given.id)`;
  const found = new Map<string, string>();
  for await (const slice of inSlices(ids)) {
    const { rows } = await sql<{ id: string; unit_id: string | null }>`
      select given.id, (select id from units where id = ${unit} and condominium_id = ${condominiumId}) as unit_id
      from unnest(${slice}::uuid[]) as given (id)`.execute(db);
    for (const { id, unit_id } of rows) if (unit_id) found.set(id, unit_id);
  }
  return found;
}

/** Stores events and the visits that follow from them. Returns how many were new. */
async function record(tx: Db, logs: AccessLog[]): Promise<number> {
  // Batches about the same unit take turns, so each pairs the events of the one before. Locks and inserts each go in
  // one order, so none deadlock.
  const unitIds = [...new Set(logs.map(({ unit_id }) => unit_id))];
  await sql`select from units where id = any(${unitIds}::uuid[]) order by id for no key update`.execute(tx);
  const { rows } = await sql<{ id: string }>`
    insert into access_logs select * from jsonb_populate_recordset(null::access_logs, ${jsonb(logs)}) order by id
    on conflict do nothing returning id`.execute(tx);
  const stored = new Set(rows.map(({ id }) => id));
  await pairAround(
    tx,
    logs.flatMap(({ id, visitor_id, at }) => (visitor_id && stored.has(id) ? { visitor_id, at } : [])),
  );
  return stored.size;
}

/** Keeps each visitor's events together and in time order, so that a slice pairs few stretches. */
const sortKey = ({ unit_id, visitor_id, at }: AccessLog) => `${unit_id}${visitor_id}${at}`;

export async function ingestEvents(
  { db, clock }: Context,
  condominiumId: string,
  rows: unknown[],
): Promise<BatchReply> {
  const batch = new Batch(rows);
  const { time_zone } = await condominiumInPath(db, condominiumId);
  const events = await batch.read(compiledRow, {
    zone: time_zone,
    now: clock.now(),
    maxAheadMs: clockToleranceMs,
  });
  const units = await unitsOf(
    db,
    condominiumId,
    'units',
    events.map(({ unit_id }) => unit_id),
  );
  const hosts = await unitsOf(
    db,
    condominiumId,
    'visitors',
    events.map(({ visitor_id }) => visitor_id),
  );

  const logs = new Map<string, AccessLog>();
  for await (const slice of inSlices(events))
    for (const { index, visitor_id, ...event } of slice) {
      const id = idFromText(`${condominiumId} ${event.id}`);
      const unit_id = visitor_id ? hosts.get(visitor_id) : event.unit_id;
      const person_name = visitor_id ? null : event.person_name;
      if (!units.has(event.unit_id)) batch.reject(index, 'unit_id: No such unit in this condominium.');
      else if (!unit_id) batch.reject(index, 'visitor_id: No such visitor in this condominium.');
      else if (!logs.has(id))
        logs.set(id, {
          ...event,
          id,
          unit_id,
          visitor_id,
          person_name,
          person_key: person_name && searchKey(person_name),
        });
    }

  const sorted = [...logs.values()]
    .map((log) => ({ log, key: sortKey(log) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ log }) => log);
  return batch.reply(await storeInSlices(db, sorted, record));
}
