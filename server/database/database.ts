import type { Readable } from 'node:stream';
import type { ConstructorOptions } from 'pg-boss';
import type { Db } from './tables.ts';

export interface Listener {
  onMessage(payload: string): void;
  /** Messages may be missed: called as the connection is lost, while it stays away, and once it is back. */
  onGap(): void;
}

/** What the server needs of a database, embedded or not. */
export interface Database {
  db: Db;
  /** The same data, for panics. It never waits in line behind `db`. */
  urgentDb: Db;
  /** Where the job scheduler keeps its own tables. */
  jobStore: ConstructorOptions;
  listen(channel: string, listener: Listener): Promise<void>;
  /** Vacuums the embedded database. PostgreSQL does that by itself. */
  upkeep?(): Promise<void>;
  /** Called often on a database in a folder, so that no checkpoint has much to write. */
  checkpointIfDue?(): Promise<void>;
  /** The database as a `.tar.gz`, if it is in a folder. Undefined while another backup is being read. */
  backUp?(): Readable | undefined;
  close(): Promise<void>;
}

const [int8, date, timestamptz, numeric] = [20, 1082, 1184, 1700];

/** Both drivers read these types the same way. Sessions run in UTC. */
export const columnParsers: Record<number, (text: string) => unknown> = {
  [int8]: Number,
  [numeric]: Number,
  [date]: (text) => text,
  [timestamptz]: (text) => new Date(text).toISOString(),
};
