import { sql } from 'kysely';
import { inSlices } from '../time/turns.ts';
import type { Db, Tx } from './tables.ts';

/** A `jsonb` parameter, sent the same way by both drivers. With `jsonb_to_recordset` it carries a set of rows. */
export const jsonb = (value: unknown) => sql<string>`${JSON.stringify(value)}::text::jsonb`;

/** Makes other transactions that lock the same name wait for this one, on every server. */
export async function lockName(tx: Tx, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
}

/** Whether the database refused a write because of the named constraint. */
export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && 'constraint' in error && error.constraint === constraint;
}

/** Stores rows in one transaction a slice, and adds up the counts that `store` returns. */
export async function storeInSlices<Row>(
  db: Db,
  rows: Row[],
  store: (tx: Tx, slice: Row[]) => Promise<number>,
) {
  // PostgreSQL holds up nobody while it works, so it can take more rows for each commit.
  const sliceRows = db.getExecutor().adapter.supportsMultipleConnections ? 250 : undefined;
  let stored = 0;
  for await (const slice of inSlices(rows, sliceRows))
    stored += await db.transaction().execute((tx) => store(tx, slice));
  return stored;
}
