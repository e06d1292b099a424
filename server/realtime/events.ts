import { EventEmitter } from 'node:events';
import type { TicketFrame } from '@concierge/rules';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Db } from '../database/tables.ts';

/** The lists under `/provider` that staff act on. */
type StaffList = 'occurrences' | 'panic-events' | 'reservations' | 'residents' | 'vehicles' | 'visitors';

/** What servers tell each other. A payload holds at most 8,000 bytes, so events carry ids. */
export interface Events {
  alerts_raised: { ids: string[] };
  /** For the sockets of one resident record. */
  resident_frame: { residentId: string; frame: TicketFrame };
  /** What these identifiers reach, or their sessions, changed. */
  accounts_changed: { identifiers: string[] };
  condominium_changed: { id: string };
  /** For the provider's console: a record in one of the lists that staff act on is new or changed. */
  staff_list_changed: { list: StaffList; id: string };
  /** Never published: this server lost the database for a while and may have missed events. */
  gap: undefined;
}

export type EventBus = EventEmitter<{ [Name in keyof Events]: [Events[Name]] }>;

const channel = 'concierge';

/** Tells every server, this one included, when the transaction commits, and nobody if it rolls back. */
export async function publish<Name extends keyof Events>(
  tx: Db,
  name: Name,
  event: Events[Name],
): Promise<void> {
  await sql`select pg_notify(${channel}, ${JSON.stringify([name, event])})`.execute(tx);
}

/** Tells the provider's consoles, on commit, that these records are new or changed. */
export async function tellStaff(tx: Db, list: StaffList, ...records: { id: string }[]): Promise<void> {
  for (const { id } of records) await publish(tx, 'staff_list_changed', { list, id });
}

export function relayEvents(database: Database, bus: EventBus): Promise<void> {
  return database.listen(channel, {
    onMessage: (payload) => (bus as EventEmitter).emit(...(JSON.parse(payload) as [string, unknown])),
    onGap: () => bus.emit('gap', undefined),
  });
}
