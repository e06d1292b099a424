import { hash } from 'node:crypto';
import { sql } from 'kysely';
import * as migrations from '../database/migrations/index.ts';

export const releasesFolder = new URL('releases/', import.meta.url);

export const migrationHashes = Object.fromEntries(
  Object.keys(migrations)
    .sort()
    .map((name) => [name, hash('sha256', migrations[name])]),
);

export async function rowsOf(db, table) {
  const { rows } = await sql`select to_jsonb(t) as row from ${sql.table(table)} as t`.execute(db);
  return rows.map(({ row }) => row);
}
