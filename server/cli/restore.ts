import { accessSync, constants, existsSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { extract } from 'tar';
import { labelFile } from '../database/archive.ts';
import { copyDatabase, listTables } from '../database/copy.ts';
import type { Database } from '../database/database.ts';
import { openEmbedded } from '../database/embedded.ts';
import { claimFolder, clusterIn, createCluster } from '../database/folder.ts';
import { migrate } from '../database/migrate.ts';
import { blame, StartupError } from '../startupError.ts';
import { connect } from './connect.ts';
import { removeOnExit } from './removeOnExit.ts';
import { allSettings, readSettings } from './settings.ts';

/** Unpacks the backup and upgrades it, which proves that this release can use it. */
async function openBackup(file: string, folder: string): Promise<Database> {
  await extract({
    file,
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (_path, { type }) => type === 'File' || type === 'Directory',
  });
  if (![labelFile, 'PG_VERSION'].every((name) => existsSync(join(folder, name))))
    throw new Error('it is not a whole backup');
  const database = await openEmbedded({ dataDir: folder });
  await migrate(database.db, { onProgress: console.log });
  return database;
}

async function restoreToFolder(file: string, folder: string): Promise<void> {
  const unlock = claimFolder(folder);
  if (existsSync(clusterIn(folder)))
    throw new StartupError(`CONCIERGE_DATA_DIR: ${folder} already holds a database. Choose an empty folder.`);
  await createCluster(folder, async (draft) => (await openBackup(file, draft)).close()).finally(unlock);
}

/** All in one transaction, so a restore that fails leaves the database empty. */
async function restoreToPostgres(file: string, url: string): Promise<void> {
  const postgres = await connect(url);
  if ((await listTables(postgres.db)).length > 0)
    throw new StartupError('DATABASE_URL: the database already holds tables. Choose an empty one.');
  const scratch = mkdtempSync(join(tmpdir(), 'concierge-restore-'));
  removeOnExit(scratch);
  const backup = await openBackup(file, scratch);
  await postgres.db.transaction().execute(async (target) => {
    await migrate(target);
    await backup.db.transaction().execute((source) => copyDatabase(source, target));
  });
  await Promise.all([backup.close(), postgres.close()]);
}

export async function restore(file: string): Promise<void> {
  const { CONCIERGE_DATA_DIR: folder, DATABASE_URL: url } = readSettings(
    allSettings.pick({ CONCIERGE_DATA_DIR: true, DATABASE_URL: true }),
  );
  try {
    accessSync(file, constants.R_OK);
    await (url ? restoreToPostgres(file, url) : restoreToFolder(file, folder));
  } catch (error) {
    throw blame(`${file} was not restored`, error);
  }
  console.log(`Restored ${file} into ${url ? 'the database at DATABASE_URL' : folder}.`);
}
