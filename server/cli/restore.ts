import { accessSync, constants, existsSync } from 'node:fs';
import { join } from 'node:path';
import { extract } from 'tar';
import { labelFile } from '../database/archive.ts';
import { openEmbedded } from '../database/embedded.ts';
import { claimFolder, clusterIn, createCluster } from '../database/folder.ts';
import { migrate } from '../database/migrate.ts';
import { blame, StartupError } from '../startupError.ts';
import { allSettings, readSettings } from './settings.ts';

/** Unpacks the backup and opens it once, which proves that this release can use it. */
async function unpack(file: string, draft: string): Promise<void> {
  await extract({
    file,
    cwd: draft,
    strict: true,
    preserveOwner: false,
    filter: (_path, { type }) => type === 'File' || type === 'Directory',
  });
  if (![labelFile, 'PG_VERSION'].every((name) => existsSync(join(draft, name))))
    throw new Error('it is not a whole backup');
  const database = await openEmbedded({ dataDir: draft });
  await migrate(database.db).finally(() => database.close());
}

export async function restore(file: string): Promise<void> {
  const { CONCIERGE_DATA_DIR: folder, DATABASE_URL } = readSettings(
    allSettings.pick({ CONCIERGE_DATA_DIR: true, DATABASE_URL: true }),
  );
  if (DATABASE_URL)
    throw new StartupError('DATABASE_URL: this command fills a data folder. On PostgreSQL, use pg_restore.');
  try {
    accessSync(file, constants.R_OK);
    const unlock = claimFolder(folder);
    if (existsSync(clusterIn(folder)))
      throw new StartupError(
        `CONCIERGE_DATA_DIR: ${folder} already holds a database. Choose an empty folder.`,
      );
    await createCluster(folder, (draft) => unpack(file, draft)).finally(unlock);
  } catch (error) {
    throw blame(`${file} was not restored`, error);
  }
  console.log(`Restored ${file} into ${folder}.`);
}
