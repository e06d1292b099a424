import { searchKey } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { storeInSlices } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { Batch } from '../../http/batch.ts';
import { idFromText } from '../../http/idempotency.ts';
import { clockToleranceMs } from '../../http/pastInstant.ts';
import { tellUnits } from '../../realtime/events.ts';
import { inSlices } from '../../time/turns.ts';
import { condominiumInPath } from '../buildings/lookups.ts';
import { ingestReadingsInEvents } from '../remotes/ingest.ts';
import { identifierFor } from './identify.ts';
import { eventRow, type EventsReply, type GateEvent } from './shapes.ts';
import { type NewPassage, storePassages } from './storePassages.ts';

const compiledRow = z.compile(eventRow);

interface Unidentified {
  index: number;
  id: string | null;
  problem: string;
}

async function toPassages(db: Db, condominiumId: string, events: (GateEvent & { index: number })[]) {
  const identify = await identifierFor(db, condominiumId, events);
  const passages: NewPassage[] = [];
  const unidentified: Unidentified[] = [];
  for await (const slice of inSlices(events))
    for (const event of slice) {
      const { index, direction, gate, method, at } = event;
      const { who, terms } = identify(event);
      const id = idFromText(JSON.stringify([condominiumId, terms, gate, direction, at]));
      if ('problem' in who) unidentified.push({ index, id: terms ? id : null, problem: who.problem });
      else {
        const numbered_id = event.id == null ? null : idFromText(`${condominiumId} ${event.id}`);
        const person_key = searchKey(who.person_name);
        passages.push({ ...who, id, numbered_id, person_key, direction, gate, method, at });
      }
    }
  return { passages, unidentified };
}

/** Rejects the events that identify nobody, except replays: their document or remote may have changed hands since. */
async function rejectUnlessStored(db: Db, batch: Batch, unidentified: Unidentified[]) {
  for await (const slice of inSlices(unidentified)) {
    const ids = slice.flatMap(({ id }) => id ?? []);
    const stored = await db
      .selectFrom('access_logs')
      .select('id')
      .where(sql<boolean>`id = any(${ids}::uuid[])`)
      .execute();
    for (const { index, id, problem } of slice)
      if (!stored.some((row) => row.id === id)) batch.reject(index, problem);
  }
}

/** Drops repeats, and sorts by person and time, so that each slice has few people's visits to derive. */
function inStoringOrder(passages: NewPassage[]): NewPassage[] {
  const byKey = new Map<string, NewPassage>();
  for (const passage of passages) {
    const { unit_id, person_id, remote_id, person_key, at, direction, gate } = passage;
    const key = [unit_id, person_id ?? remote_id ?? person_key, at, direction, gate].join('\n');
    if (!byKey.has(key)) byKey.set(key, passage);
  }
  return [...byKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, passage]) => passage);
}

export async function ingestEvents(
  context: Context,
  condominiumId: string,
  rows: unknown[],
): Promise<EventsReply> {
  const { db, clock } = context;
  const batch = new Batch(rows);
  const { time_zone } = await condominiumInPath(db, condominiumId);
  const rejectedReadings = await ingestReadingsInEvents(context, condominiumId, rows);

  const events = await batch.read(compiledRow, {
    zone: time_zone,
    now: clock.now(),
    maxAheadMs: clockToleranceMs,
  });
  const { passages, unidentified } = await toPassages(db, condominiumId, events);
  await rejectUnlessStored(db, batch, unidentified);

  const changedUnits: string[] = [];
  try {
    const accepted = await storeInSlices(db, inStoringOrder(passages), async (tx, slice) => {
      const stored = await storePassages(tx, slice);
      changedUnits.push(...stored.map(({ unit_id }) => unit_id));
      return new Set(stored.map(({ id }) => id)).size;
    });
    return {
      ...batch.reply(accepted),
      ...(rejectedReadings.length > 0 && { rejected_readings: rejectedReadings }),
    };
  } finally {
    await tellUnits(db, ['passages'], changedUnits);
  }
}
