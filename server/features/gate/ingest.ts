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
import { identifierFor, type Passer } from './identify.ts';
import { eventRow, type EventsReply, type GateEvent } from './shapes.ts';
import { type NewPassage, storeReads } from './storePassages.ts';

const compiledRow = z.compile(eventRow);

interface Unidentified {
  index: number;
  id: string | null;
  problem: string;
}

/** A read is one passage, or a copy for each unit that it may be about. */
export const toCopies = (
  id: string,
  { direction, gate, method, at }: Pick<NewPassage, 'direction' | 'gate' | 'method' | 'at'>,
  passers: Passer[],
): NewPassage[] =>
  passers.map(({ is_shared, ...passer }, copy) => ({
    ...passer,
    id: copy === 0 ? id : idFromText(`${id} ${passer.unit_id}`),
    shared_read_id: is_shared ? id : null,
    person_key: searchKey(passer.person_name),
    direction,
    gate,
    method,
    at,
  }));

async function toReads(db: Db, condominiumId: string, events: (GateEvent & { index: number })[]) {
  const identify = await identifierFor(db, condominiumId, events);
  const reads: NewPassage[][] = [];
  const unidentified: Unidentified[] = [];
  for await (const slice of inSlices(events))
    for (const event of slice) {
      const { index, direction, gate, at } = event;
      const { who, terms } = identify(event);
      const id = idFromText(JSON.stringify([condominiumId, terms, gate, direction, at]));
      if ('problem' in who) unidentified.push({ index, id: terms ? id : null, problem: who.problem });
      else reads.push(toCopies(id, event, who));
    }
  return { reads, unidentified };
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

/** Drops repeats, and sorts by person and time, so that each slice has a short stretch of few people's visits to derive. */
function inStoringOrder(reads: NewPassage[][]): NewPassage[][] {
  const passerOf = ({ unit_id, person_id, remote_id, person_key }: NewPassage) =>
    `${unit_id} ${person_id ?? remote_id ?? person_key}`;
  // Someone who is known to several units is sorted as one person.
  const sortedAs = new Map(
    reads
      .filter((copies) => copies.length > 1)
      .flatMap((copies) =>
        copies
          .map(passerOf)
          .sort()
          .map((passer, _, [first]) => [passer, first]),
      ),
  );
  function keyOf(passage: NewPassage) {
    const passer = passerOf(passage);
    return [sortedAs.get(passer) ?? passer, passage.at, passage.direction, passage.gate, passer].join('\n');
  }
  const byKey = Map.groupBy(reads, (copies) => copies.map(keyOf).join('\n'));
  return [...byKey].sort(([a], [b]) => (a < b ? -1 : 1)).flatMap(([, repeats]) => repeats.slice(0, 1));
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
  const { reads, unidentified } = await toReads(db, condominiumId, events);
  await rejectUnlessStored(db, batch, unidentified);

  const changedUnits: string[] = [];
  try {
    const accepted = await storeInSlices(db, inStoringOrder(reads), async (tx, slice) => {
      const stored = await storeReads(tx, condominiumId, slice);
      changedUnits.push(...stored.changedUnits);
      return stored.accepted;
    });
    return {
      ...batch.reply(accepted),
      ...(rejectedReadings.length > 0 && { rejected_readings: rejectedReadings }),
    };
  } finally {
    await tellUnits(db, ['passages'], changedUnits);
  }
}
