// Writes the archive that database/releasedFiles.test.ts opens: a data folder and a backup of the sample data, and what
// the server answered about them. Run it in a checkout of the release: `node server/testing/writeReleasedFiles.ts FILE`.
import { hash } from 'node:crypto';
import { createWriteStream, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createZstdCompress } from 'node:zlib';
import { sql } from 'kysely';
import { create } from 'tar';
import { openFolder } from '../database/folder.ts';
import { addSampleData } from '../demo/addSampleData.ts';
import { sample } from '../demo/cast.ts';
import { allItems, ok, startTestServer } from './index.ts';

const lists = [
  '/access-logs',
  '/alerts',
  '/incident-reports',
  '/messages',
  '/occurrences',
  '/packages',
  '/panic',
  '/remotes',
  '/reservations',
  '/vehicles',
  '/visit-records',
  '/visitors',
];

const scratch = mkdtempSync(join(tmpdir(), 'concierge-'));
const server = await startTestServer({ database: await openFolder(join(scratch, 'folder')) });
await addSampleData(server, server.clock);
const now = new Date();
server.clock.set(now);
const token = await server.signIn(sample.ana.email);
const ana = server.callerFor(token);
await ok(ana.post('/panic', { lat: -23.55, lng: -46.63 }));
const { items: visitors } = await ok(ana.get('/visitors?status=active'));
const guest = visitors.find(({ valid_from }) => new Date(valid_from) < now);
const { code } = await ok(ana.post(`/visitors/${guest.id}/passes`, {}));

const facts = { now, token, code, lists: {}, photos: {}, rowCounts: {} };
for (const path of lists) facts.lists[path] = await allItems(ana, path);
for (const path of facts.lists['/occurrences'].flatMap(({ photos }) => photos))
  facts.photos[path] = hash('sha256', await ok(ana.get(path)));
const tables = sql`select tablename from pg_tables where schemaname = 'public' and tablename !~ '^kysely_'`;
for (const { tablename } of (await tables.execute(server.db)).rows) {
  const { rows } = await sql`select count(*) from ${sql.table(tablename)}`.execute(server.db);
  facts.rowCounts[tablename] = rows[0].count;
}
writeFileSync(join(scratch, 'facts.json'), JSON.stringify(facts));

// The backup is kept unzipped, so that a wide window stores its files and the folder's only once.
await pipeline(server.context.backUp(), createGunzip(), createWriteStream(join(scratch, 'backup.tar')));
await server.close();
const params = { [constants.ZSTD_c_compressionLevel]: 19, [constants.ZSTD_c_windowLog]: 27 };
await pipeline(
  create({ cwd: scratch, portable: true }, ['facts.json', 'backup.tar', 'folder']),
  createZstdCompress({ params }),
  createWriteStream(process.argv[2]),
);
rmSync(scratch, { recursive: true });
