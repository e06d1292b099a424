import { sql } from 'kysely';
import type { Db, Tx } from './tables.ts';

const batchBytes = 4 * 1024 * 1024;
const maxBatchRows = 5_000;

interface Table {
  name: string;
  columns: string;
  bytes: number;
}

const inOurSchema = (column: string) => sql`${sql.ref(column)} = current_schema()::regnamespace`;

/** The product's tables. The job scheduler keeps its own in another schema, and sets them up again. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name, pg_table_size(oid) as bytes, (
      select string_agg(quote_ident(attname), ', ') from pg_attribute
      where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
    ) as columns
    from pg_class where relkind = 'r' and ${inOurSchema('relnamespace')}`.execute(db);
  return rows;
}

/** Rows travel in PostgreSQL's text form, which keeps every type exactly. */
async function copyTable(source: Tx, target: Tx, { name, columns, bytes }: Table): Promise<void> {
  const table = sql.table(name);
  const counted = await sql<{ count: number }>`select count(*) from ${table}`.execute(source);
  const fitting = Math.ceil(((counted.rows[0]?.count ?? 0) * batchBytes) / (bytes + 1));
  const batchRows = Math.min(Math.max(fitting, 1), maxBatchRows);
  await sql`declare copied cursor for select whole::text from ${table} as whole`.execute(source);
  for (;;) {
    const { rows } = await sql<{ whole: string }>`fetch ${sql.lit(batchRows)} from copied`.execute(source);
    if (rows.length === 0) break;
    await sql`
      insert into ${table} (${sql.raw(columns)}) overriding system value
      select ${sql.raw(columns)} from unnest(${rows.map(({ whole }) => whole)}::${table}[])`.execute(target);
  }
  await sql`close copied`.execute(source);
}

/** Makes `target` hold exactly the rows of `source`. Both must have had the same migrations. */
export async function copyDatabase(source: Tx, target: Tx): Promise<void> {
  // Without foreign keys the tables can be filled in any order. Adding them back checks every row.
  const { rows: foreignKeys } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and ${inOurSchema('connamespace')}`.execute(target);
  for (const { drop } of foreignKeys) await sql.raw(drop).execute(target);
  for (const table of await listTables(source)) {
    // Migrations leave rows of their own.
    await sql`truncate ${sql.table(table.name)}`.execute(target);
    await copyTable(source, target, table);
    await sql`analyze ${sql.table(table.name)}`.execute(target);
  }
  for (const { add } of foreignKeys) await sql.raw(add).execute(target);

  const { rows: sequences } = await sql<{ name: string; value: number }>`
    select quote_ident(sequencename) as name, last_value as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(source);
  for (const { name, value } of sequences) await sql`select setval(${name}, ${value})`.execute(target);
}
