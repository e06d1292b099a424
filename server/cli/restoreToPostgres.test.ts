import { createWriteStream, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { listTables } from '../database/copy.ts';
import { openFolder } from '../database/folder.ts';
import { openPostgres } from '../database/postgres.ts';
import { addSampleData } from '../demo/addSampleData.ts';
import { sample } from '../demo/cast.ts';
import { ok, postgresUrl, startTestServer } from '../testing/index.ts';
import { folderWithCluster, prepareServe, runCli, scratchFolder } from '../testing/process.ts';
import { rowsOf } from '../testing/releases.ts';

async function contentsOf(db) {
  const contents = {};
  for (const { name } of await listTables(db))
    contents[name] = (await rowsOf(db, name)).map((row) => JSON.stringify(row)).sort();
  const sequences = sql`select sequencename, last_value from pg_sequences where schemaname = 'public' order by 1`;
  const keys = sql`
    select conname from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace order by 1`;
  return { contents, sequences: (await sequences.execute(db)).rows, keys: (await keys.execute(db)).rows };
}

test.runIf(postgresUrl)(
  'a backup moves to an empty PostgreSQL whole, with its photos and sign-ins, or not at all',
  { timeout: 300_000 },
  async () => {
    const embedded = await startTestServer({ database: await openFolder(await folderWithCluster()) });
    onTestFinished(embedded.close);
    await addSampleData(embedded, embedded.clock);
    const token = await embedded.signIn(sample.ana.email);
    const { items } = await ok(embedded.callerFor(token).get('/occurrences'));
    const photos = items.flatMap((occurrence) => occurrence.photos);
    expect(photos).not.toEqual([]);
    const file = join(scratchFolder(), 'backup.tar.gz');
    await pipeline(embedded.context.backUp(), createWriteStream(file));

    const { DATABASE_URL } = (await prepareServe()).settings;
    const TMPDIR = scratchFolder();
    const restore = (path) => runCli(['restore', path], { DATABASE_URL, TMPDIR }).ended;
    const database = openPostgres(DATABASE_URL);

    writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, 100_000));
    expect(await restore(`${file}.cut`)).toEqual({
      code: 1,
      output: expect.stringMatching(/was not restored/),
    });
    expect(await listTables(database.db)).toEqual([]);

    expect(await restore(file)).toMatchObject({ code: 0 });
    expect(readdirSync(TMPDIR)).toEqual([]);
    const [moved, original] = [await contentsOf(database.db), await contentsOf(embedded.db)];
    expect([moved.contents, moved.keys]).toEqual([original.contents, original.keys]);
    // Recovery may skip some numbers, but must never hand one out again.
    for (const [index, { last_value }] of original.sequences.entries())
      expect(moved.sequences[index].last_value ?? 0).toBeGreaterThanOrEqual(last_value ?? 0);
    expect(await restore(file)).toEqual({ code: 1, output: expect.stringMatching(/already holds tables/) });

    const postgres = await startTestServer({ database });
    onTestFinished(postgres.close);
    for (const path of ['/me', '/occurrences', ...photos])
      expect(await ok(postgres.callerFor(token).get(path))).toEqual(
        await ok(embedded.callerFor(token).get(path)),
      );
    await ok(postgres.callerFor(await postgres.signIn(sample.ana.email)).post('/panic'));
  },
);
