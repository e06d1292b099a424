// The real files of earlier releases, which also guard against a PGlite that can no longer read them.
import { hash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { extract } from 'tar';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sample } from '../demo/cast.ts';
import { allItems, ok, postgresUrl, startTestServer } from '../testing/index.ts';
import { prepareServe, runCli, scratchFolder } from '../testing/process.ts';
import { rowsOf, tableToday } from '../testing/releases.ts';
import { openFolder } from './folder.ts';
import { openPostgres } from './postgres.ts';

async function unpack(version) {
  const archive = fileURLToPath(new URL(`../testing/files-${version}.tar.zst`, import.meta.url));
  const cwd = scratchFolder();
  await extract({ file: archive, cwd, preserveOwner: false });
  return { cwd, facts: JSON.parse(readFileSync(join(cwd, 'facts.json'), 'utf8')) };
}

async function expectWhole(database, { now, token, code, lists, photos, rowCounts }, onProgress) {
  const server = await startTestServer({ database, onProgress });
  onTestFinished(server.close);
  server.clock.set(now);
  for (const [table, count] of Object.entries(rowCounts))
    if (tableToday(table)) expect.soft(await rowsOf(server.db, tableToday(table)), table).toHaveLength(count);
  const ana = server.callerFor(token);
  // Alerts are worded as they are read, and now say when a package was collected or a battery changed.
  for (const alert of lists['/alerts']) {
    if (alert.type === 'package_arrived') delete alert.body;
    if (alert.type !== 'remote_battery_low') continue;
    delete alert.title;
    delete alert.record;
    alert.body = expect.stringContaining(/“.*?\)/.exec(alert.body)[0]);
  }
  for (const [path, items] of Object.entries(lists))
    expect.soft(await allItems(ana, path), path).toMatchObject(items);
  for (const [path, digest] of Object.entries(photos))
    expect(hash('sha256', await ok(ana.get(path)))).toBe(digest);
  const validate = `/condominiums/${sample.condominiumId}/passes/validate`;
  expect(await ok(server.provider.post(validate, { code }))).toMatchObject({ valid: true });
}

describe.each(['1.0.0', '1.1.0'])('release %s', (version) => {
  test.skipIf(postgresUrl)('a data folder that it wrote opens whole', async () => {
    const { cwd, facts } = await unpack(version);
    const progress = [];
    await expectWhole(await openFolder(join(cwd, 'folder')), facts, (line) => progress.push(line));
    expect(progress[0]).toMatch(/^Upgrading the database: step 1 of/);
    if (version === '1.0.0') expect(progress.at(-1)).toBe('Pairing visits again: 100%.');
  });

  test('a backup that it wrote is restored whole', { timeout: 300_000 }, async () => {
    const { cwd, facts } = await unpack(version);
    const file = join(cwd, 'backup.tar.gz');
    writeFileSync(file, gzipSync(readFileSync(join(cwd, 'backup.tar')), { level: 1 }));
    const target = postgresUrl ? (await prepareServe()).settings : { CONCIERGE_DATA_DIR: scratchFolder() };
    expect(await runCli(['restore', file], target).ended).toMatchObject({
      code: 0,
      output: expect.stringMatching(
        /^Upgrading the database: step 1 of (\d+)\.\n.*step \1 of \1\.\nRestored/s,
      ),
    });
    await expectWhole(
      postgresUrl ? openPostgres(target.DATABASE_URL) : await openFolder(target.CONCIERGE_DATA_DIR),
      facts,
    );
  });
});
