// While a departure has a visitor cancelled, their reads that name no unit go to the other units that know them. Undoing
// the departure shares those reads as if it had never happened.
import { sql } from 'kysely';
import type { Tx } from '../../database/tables.ts';
import { lockUnits } from '../buildings/locks.ts';
import { type Candidate, candidateFinder } from '../visitors/atGate.ts';
import { findHolders, idsByPerson } from './holders.ts';
import { toPassers } from './identify.ts';
import { toCopies } from './ingest.ts';
import { type NewPassage, reviseCopies } from './storePassages.ts';

interface CancelledVisitor {
  visitor_id: string;
  person_id: string;
  condominium_id: string;
  cancelled_at: string;
}

const byCondominium = (visitors: CancelledVisitor[]) =>
  Map.groupBy(visitors, ({ condominium_id }) => condominium_id);
const peopleOf = (visitors: CancelledVisitor[]) => new Set(visitors.map(({ person_id }) => person_id));

/** The visitors of these units whom a departure cancelled, the earliest cancelled first. */
export async function cancelledByDepartures(tx: Tx, unitIds: string[]): Promise<CancelledVisitor[]> {
  if (unitIds.length === 0) return [];
  const { rows } = await sql<CancelledVisitor>`
    select visitors.id as visitor_id, person_id, condominium_id, cancelled_at
    from visitors join units on units.id = unit_id
    where unit_id = any(${unitIds}::uuid[]) and cancel_reason in ('handover', 'host_left')
    order by cancelled_at`.execute(tx);
  return rows;
}

/** Locks these units in one step with all that know these visitors. Two steps could deadlock with a gate's batch. */
export async function lockUnitsWithHolders(tx: Tx, unitIds: string[], visitors: CancelledVisitor[]) {
  const all = [...unitIds];
  for (const [condominiumId, own] of byCondominium(visitors))
    for (const { unit_id } of await findHolders(tx, condominiumId, peopleOf(own))) all.push(unit_id);
  await lockUnits(tx, all);
}

/** These people's shared reads by id, each with all of its copies. The one that has the read's id comes first. */
async function sharedReadsSince(tx: Tx, personIds: string[], since: string) {
  const { rows } = await sql<NewPassage & { shared_read_id: string; visitor_id: string; person_id: string }>`
    select * from access_logs where shared_read_id = any(array(
      select shared_read_id from access_logs
      where person_id = any(${personIds}::uuid[]) and at >= ${since} and voided_at is null
    )) order by id <> shared_read_id`.execute(tx);
  return Map.groupBy(rows, ({ shared_read_id }) => shared_read_id);
}

/** Only the restored visitors join a read: someone who was registered after it arrived takes no day from another unit. */
async function shareReadsWith(tx: Tx, condominiumId: string, restored: CancelledVisitor[]) {
  const holders = await findHolders(tx, condominiumId, peopleOf(restored));
  const documents = holders.map(({ document }) => document);
  const candidatesAmong = await candidateFinder(tx, condominiumId, documents);
  for (const personIds of idsByPerson(holders)) {
    const own = restored.filter(({ person_id }) => personIds.includes(person_id));
    if (!own[0] || personIds.length === 1) continue;
    const reads = await sharedReadsSince(tx, personIds, own[0].cancelled_at);
    const revised = [...reads].flatMap(([id, copies]) => {
      const read = copies[0]!;
      // Each stored copy keeps its place, and so its id, even if its dates no longer fit.
      const stored = copies.map((copy): Candidate => ({
        ...copy,
        name: copy.person_name,
        covers: false,
        is_shared: true,
      }));
      const candidates = [...stored, ...candidatesAmong([...copies, ...own], read.at)];
      const ofUnit = new Map(candidates.map((candidate) => [candidate.unit_id, candidate]));
      return toCopies(id, read, toPassers([...ofUnit.values()]));
    });
    if (revised.length > 0) await reviseCopies(tx, condominiumId, revised);
  }
}

/** Gives their reads back to those of these visitors who are no longer cancelled. Call it holding `lockUnitsWithHolders`. */
export async function restoreReads(tx: Tx, visitors: CancelledVisitor[]): Promise<void> {
  if (visitors.length === 0) return;
  const ids = visitors.map(({ visitor_id }) => visitor_id);
  const { rows } = await sql<{ id: string }>`
    select id from visitors where id = any(${ids}::uuid[]) and status <> 'cancelled'`.execute(tx);
  const restoredIds = new Set(rows.map(({ id }) => id));
  const restored = visitors.filter(({ visitor_id }) => restoredIds.has(visitor_id));
  for (const [condominiumId, own] of byCondominium(restored)) await shareReadsWith(tx, condominiumId, own);
}
