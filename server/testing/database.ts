import { hash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openInMemory } from '../database/embedded.ts';
import { migrate } from '../database/migrate.ts';
import { openPostgres } from '../database/postgres.ts';

/** When set, tests run on this PostgreSQL server, each on a database of its own. Otherwise they run on PGlite. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

const migrationsFolder = new URL('../database/migrations/', import.meta.url);

/** Tests copy one migrated database. Its name follows the migrations' source, so editing one makes a new template. */
const template = `test_template_${hash(
  'sha1',
  readdirSync(migrationsFolder)
    .map((name) => readFileSync(new URL(name, migrationsFolder), 'utf8'))
    .join(''),
)}`;

async function administer(work) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await work(client).finally(() => client.end());
}

export async function createPostgresDatabase(copyOf = 'template1') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer((client) => client.query(`create database ${name} template ${copyOf}`));
  const url = new URL(postgresUrl);
  url.pathname = name;
  const drop = () => administer((client) => client.query(`drop database ${name} with (force)`));
  return { name, url: url.href, drop };
}

async function postgresTemplate() {
  await administer(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [template]);
    if ((await client.query('select from pg_database where datname = $1', [template])).rowCount) return;
    const draft = await createPostgresDatabase();
    const database = openPostgres(draft.url);
    await migrate(database.db).finally(() => database.close());
    await client.query(`alter database ${draft.name} rename to ${template}`);
  });
  return template;
}

const openCluster = (file) => openInMemory(new Blob([readFileSync(file)]));

/** Creating a PGlite cluster takes seconds, so the one that `open` makes is kept beside the installed PGlite. */
async function keptCluster(name, open) {
  const folder = fileURLToPath(new URL('../node_modules/.cache', import.meta.url));
  const { dependencies } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
  const file = `${folder}/pglite-${dependencies['@electric-sql/pglite']}-${name}.tar`;
  if (!existsSync(file)) {
    const database = await open();
    // Without a checkpoint, each copy would replay the log as it opens.
    await database.pglite.exec('checkpoint');
    const dump = await database.pglite.dumpDataDir('none');
    await database.close();
    mkdirSync(folder, { recursive: true });
    const draft = `${file}.${randomUUID()}`;
    writeFileSync(draft, Buffer.from(await dump.arrayBuffer()));
    renameSync(draft, file);
  }
  return file;
}

export const emptyCluster = () => keptCluster('empty', openInMemory);

const migratedCluster = () =>
  keptCluster(template, async () => {
    const database = await openCluster(await emptyCluster());
    await migrate(database.db);
    return database;
  });

/** A database with no rows, which is gone once it is closed. With `migrated: false` it has no tables either. */
export async function openTestDatabase({ migrated = true } = {}) {
  if (!postgresUrl) return openCluster(await (migrated ? migratedCluster() : emptyCluster()));
  const { url, drop } = await createPostgresDatabase(migrated ? await postgresTemplate() : undefined);
  const database = openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}
