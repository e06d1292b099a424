import fs from 'node:fs';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { postgresUrl } from '../testing/index.ts';
import { runCli, prepareServe } from '../testing/process.ts';
import { openFolder } from './folder.ts';

test.skipIf(postgresUrl)(
  'a folder syncs each commit, and keeps a second process out until it is closed',
  async () => {
    const { settings } = await prepareServe();
    const { db, close } = await openFolder(settings.CONCIERGE_DATA_DIR);
    await sql`create table notes (text text)`.execute(db);

    const fsync = vi.spyOn(fs, 'fsyncSync');
    await sql`insert into notes values ('kept')`.execute(db);
    expect(fsync).toHaveBeenCalled();
    fsync.mockRestore();

    expect(await runCli(['serve'], settings).ended).toEqual({
      code: 1,
      output: expect.stringMatching(/^CONCIERGE_DATA_DIR: .* in use by another process.\n$/),
    });
    await close();
    const reopened = await openFolder(settings.CONCIERGE_DATA_DIR);
    expect((await sql`select * from notes`.execute(reopened.db)).rows).toEqual([{ text: 'kept' }]);
    await reopened.close();
  },
);
