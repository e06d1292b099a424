import fs, { createWriteStream, readdirSync } from 'node:fs';
import { once } from 'node:events';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { postgresUrl } from '../testing/index.ts';
import { runCli, scratchFolder } from '../testing/process.ts';
import { openFolder } from './folder.ts';

async function open(folder) {
  const database = await openFolder(folder);
  onTestFinished(database.close);
  const ask = async (query) => (await database.pglite.exec(query)).at(-1).rows[0];
  return { ...database, ask };
}

const lastCheckpoint = 'select checkpoint_lsn from pg_control_checkpoint()';

test.skipIf(postgresUrl)(
  'a new folder is synced whole, and upkeep vacuums, analyses and checkpoints it',
  async () => {
    const folder = scratchFolder();
    const fsync = vi.spyOn(fs, 'fsyncSync');
    const { ask, upkeep, checkpointIfDue } = await open(folder);
    expect(fsync.mock.calls.length).toBeGreaterThan(
      readdirSync(join(folder, 'postgres/base'), { recursive: true }).length,
    );
    fsync.mockRestore();

    await ask(`
    create table busy as select generate_series(1, 1000) as n;
    create table calm as select 1 as n;
    delete from busy where n > 400`);
    const before = await ask(lastCheckpoint);
    await upkeep();
    const statsOf = (table) =>
      ask(
        `select n_live_tup, n_dead_tup, vacuum_count, analyze_count from pg_stat_user_tables where relname = '${table}'`,
      );
    expect(await statsOf('busy')).toEqual({
      n_live_tup: 400,
      n_dead_tup: 0,
      vacuum_count: 1,
      analyze_count: 1,
    });
    expect(await statsOf('calm')).toMatchObject({ vacuum_count: 0 });
    const afterUpkeep = await ask(lastCheckpoint);
    expect(afterUpkeep).not.toEqual(before);

    // Between upkeeps, only a large write brings a checkpoint.
    await ask('insert into calm values (2)');
    await checkpointIfDue();
    expect(await ask(lastCheckpoint)).toEqual(afterUpkeep);
    await ask(`create table bulk as select repeat('x', 1000) from generate_series(1, 20000)`);
    await checkpointIfDue();
    expect(await ask(lastCheckpoint)).not.toEqual(afterUpkeep);
  },
);

test.skipIf(postgresUrl)(
  'a backup holds what was written while it was read, and one that is dropped blocks no other',
  async () => {
    const { ask, upkeep, backUp } = await open(scratchFolder());
    await ask('create table notes (n int primary key); insert into notes select generate_series(1, 1000)');

    const dropped = backUp();
    await once(dropped, 'readable');
    expect(backUp()).toBeUndefined();
    dropped.destroy();
    const archive = await vi.waitUntil(backUp, { timeout: 15_000 });

    await once(archive, 'readable');
    await ask('delete from notes where n > 10; insert into notes select generate_series(2001, 50000)');
    await upkeep();
    await ask('create table later as select * from notes');
    const file = join(scratchFolder(), 'backup.tar.gz');
    await pipeline(archive, createWriteStream(file));

    const CONCIERGE_DATA_DIR = scratchFolder();
    expect(await runCli(['restore', file], { CONCIERGE_DATA_DIR }).ended).toMatchObject({ code: 0 });
    const restored = await open(CONCIERGE_DATA_DIR);
    expect(await restored.ask('select count(*) from notes join later using (n)')).toEqual({ count: 48_010 });
  },
);
