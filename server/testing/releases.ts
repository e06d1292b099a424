import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { migrate } from '../database/migrate.ts';
import * as migrations from '../database/migrations/index.ts';
import { jsonb } from '../database/sqlParts.ts';
import { openTestDatabase } from './database.ts';

export const releasesFolder = new URL('releases/', import.meta.url);

/** A function's text depends on the compiler, so only a migration's SQL is hashed. */
const sqlOf = (steps) =>
  [steps]
    .flat()
    .filter((step) => typeof step === 'string')
    .join('');

export const migrationHashes = Object.fromEntries(
  Object.keys(migrations)
    .sort()
    .map((name) => [name, hash('sha256', sqlOf(migrations[name]))]),
);

/** A released table that has another name today, or none because what it held lives elsewhere. */
const renamed = { stays: 'residencies', battery_messages: null, saved_drafts: null };

export const tableToday = (table) => (table in renamed ? renamed[table] : table);

export async function rowsOf(db, table) {
  const { rows } = await sql`select to_jsonb(t) as row from ${sql.table(table)} as t`.execute(db);
  return rows.map(({ row }) => row);
}

/** What `npm run freeze` recorded of a release: its migrations' hashes, and the sample rows of each table. */
export function readRelease(version) {
  const [{ migrations }, ...records] = readFileSync(new URL(`${version}.jsonl`, releasesFolder), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const tables = {};
  for (const { table, row } of records) (tables[table] ??= []).push(row);
  return { migrations, tables };
}

/**
 * A database as that release left it, to pass to `startTestServer`, which upgrades it. `edit` gets the rows by table,
 * and may change them or add more.
 */
export async function openReleasedDatabase(version, edit = () => {}) {
  const { migrations, tables } = readRelease(version);
  edit(tables);
  const database = await openTestDatabase({ migrated: false });
  await migrate(database.db, { upTo: Object.keys(migrations).at(-1) });
  // Foreign keys are checked at the end of a statement, so in a single one the tables may come in any order.
  const inserts = Object.entries(tables).map(
    ([table, rows]) => sql`${sql.id(`fill_${table}`)} as (
      insert into ${sql.table(table)} overriding system value
      select * from jsonb_populate_recordset(null::${sql.table(table)}, ${jsonb(rows)}))`,
  );
  await sql`with ${sql.join(inserts)} select`.execute(database.db);
  await sql`
    select setval(oid, 1000000) from pg_class
    where relkind = 'S' and relnamespace = 'public'::regnamespace`.execute(database.db);
  return database;
}
