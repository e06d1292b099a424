import { sql } from 'kysely';
import type { Db } from './tables.ts';

/** A `jsonb` parameter, sent the same way by both drivers. With `jsonb_to_recordset` it carries a set of rows. */
export const jsonb = (value: unknown) => sql<string>`${JSON.stringify(value)}::text::jsonb`;

/** Makes other transactions that lock the same name wait for this one, on every server. */
export async function lockName(tx: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
}

/** Whether the database refused a write because of the named constraint. */
export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && 'constraint' in error && error.constraint === constraint;
}
