import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openInMemory } from '../database/embedded.ts';
import { openPostgres } from '../database/postgres.ts';

/** When set, tests run on this PostgreSQL server, each on a database of its own. Otherwise they run on PGlite. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** Creating a PGlite cluster takes seconds, so one empty cluster is kept beside the installed PGlite. */
export async function emptyCluster() {
  const folder = fileURLToPath(new URL('../node_modules/.cache', import.meta.url));
  const { dependencies } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
  const file = `${folder}/pglite-${dependencies['@electric-sql/pglite']}.tar`;
  if (!existsSync(file)) {
    const database = await openInMemory();
    const dump = await database.pglite.dumpDataDir('none');
    await database.close();
    mkdirSync(folder, { recursive: true });
    const draft = `${file}.${randomUUID()}`;
    writeFileSync(draft, Buffer.from(await dump.arrayBuffer()));
    renameSync(draft, file);
  }
  return file;
}

/** An empty database that is gone once it is closed. */
export async function openTestDatabase() {
  if (!postgresUrl) return openInMemory(new Blob([readFileSync(await emptyCluster())]));
  const { url, drop } = await createPostgresDatabase();
  const database = openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}
