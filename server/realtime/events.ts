import { EventEmitter } from 'node:events';
import type { TicketFrame, Topic } from '@concierge/rules';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Db, Tx } from '../database/tables.ts';
import { reviewSample } from '../features/reviewer/sampleIds.ts';

/** The lists under `/provider` that staff act on. */
type StaffList = 'occurrences' | 'panic-events' | 'reservations' | 'residents' | 'vehicles' | 'visitors';

/** Who can see a change: the residents of some units, or of a whole condominium. */
export type Viewers = { unitIds: string[] } | { condominiumId: string };

/** What servers tell each other. A payload holds at most 8,000 bytes, so events carry ids. */
export interface Events {
  alerts_raised: { ids: string[] };
  records_changed: { topics: Topic[]; viewers: Viewers };
  /** For the sockets of one resident record. */
  resident_frame: { residentId: string; frame: TicketFrame };
  /** The sign-ins made with these e-mails or phones, or the residents that they reach, changed. */
  accounts_changed: { identifiers: string[] };
  condominium_changed: { id: string };
  /** For the provider's console: a record in one of the lists that staff act on is new or changed. */
  staff_list_changed: { list: StaffList; id: string };
  /** Local to one server: it has lost the database, and may be missing events. */
  gap: undefined;
}

export type EventBus = EventEmitter<{ [Name in keyof Events]: [Events[Name]] }>;

const channel = 'concierge';

/** Tells every server, this one included, when the transaction commits, and nobody if it rolls back. */
export async function publish<Name extends keyof Events>(
  db: Db,
  name: Name,
  ...events: Events[Name][]
): Promise<void> {
  if (events.length === 0) return;
  const payloads = events.map((event) => JSON.stringify([name, event]));
  await sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
}

/** Tells the provider's consoles, on commit, that these records are new or changed, unless they are the store reviewer's. */
export async function tellStaff(tx: Tx, list: StaffList, ...records: { id: string }[]): Promise<void> {
  if (records.length === 0) return;
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${records.map(({ id }) => id)}::uuid[]) as id
    where id not in (select id from ${sql.table(list.replace('-', '_'))} where unit_id = ${reviewSample.unitId})
  `.execute(tx);
  await publish(tx, 'staff_list_changed', ...rows.map(({ id }) => ({ list, id })));
}

/** As many ids as fit in one event. */
export const idsPerEvent = 190;

/** Tells the open apps of these units, on commit, what to fetch again. Each unit gets one frame a call. */
export async function tellUnits(db: Db, topics: Topic[], unitIds: Iterable<string>): Promise<void> {
  const ids = [...new Set(unitIds)];
  for (let start = 0; start < ids.length; start += idsPerEvent)
    await publish(db, 'records_changed', {
      topics,
      viewers: { unitIds: ids.slice(start, start + idsPerEvent) },
    });
}

/** The same for every unit of a condominium. */
export function tellCondominium(tx: Tx, topics: Topic[], condominiumId: string): Promise<void> {
  return publish(tx, 'records_changed', { topics, viewers: { condominiumId } });
}

export function relayEvents(database: Database, bus: EventBus): Promise<void> {
  return database.listen(channel, {
    onMessage: (payload) => (bus as EventEmitter).emit(...(JSON.parse(payload) as [string, unknown])),
    onGap: () => bus.emit('gap', undefined),
  });
}
