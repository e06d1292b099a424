import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { ok, postgresUrl, testProviderKey } from '../testing/index.ts';
import { listenForTest } from '../testing/network.ts';
import { formOf, picture } from '../testing/photos.ts';
import { byPhone, prepareServe, runCli, scratchFolder, startServe } from '../testing/process.ts';

const refusal = (pattern) => ({ code: 1, output: expect.stringMatching(new RegExp(`^.*${pattern}.*\n$`)) });
const backUp = (file, CONCIERGE_URL) =>
  runCli(['backup', file], { CONCIERGE_URL, CONCIERGE_PROVIDER_KEY: testProviderKey });
const restore = (file, CONCIERGE_DATA_DIR) => runCli(['restore', file], { CONCIERGE_DATA_DIR }).ended;

test.skipIf(postgresUrl)(
  'a backup brings back sign-ins and photos, and nothing is overwritten or half restored',
  { timeout: 300_000 },
  async () => {
    const setup = await prepareServe();
    const server = await startServe(setup);
    const { api, resident } = await server.addHome({ resident: byPhone() });
    const photos = await Promise.all(
      ['red', 'blue'].map((colour) => picture(800, 600, colour).jpeg().toBuffer()),
    );
    const fields = { type: 'complaint', subject: 'Vazamento', body: 'Água na garagem.', photos };
    const occurrence = await ok(api.post('/occurrences', formOf(fields)));
    const photosAt = (caller) => Promise.all(occurrence.photos.map((path) => ok(caller.get(path))));

    const file = join(scratchFolder(), 'backup.tar.gz');
    expect(await backUp(file, server.url).ended).toMatchObject({ code: 0 });
    expect(statSync(file).mode & 0o077).toBe(0);
    const saved = readFileSync(file);
    expect(await backUp(file, server.url).ended).toEqual(refusal('already exists'));
    expect(await backUp(join(file, 'inside'), server.url).ended).toEqual(refusal('was not saved'));
    expect(await restore(file, setup.settings.CONCIERGE_DATA_DIR)).toEqual(
      refusal('in use by another process'),
    );

    const folder = scratchFolder();
    const withBitFlipped = Buffer.from(saved);
    withBitFlipped[saved.length - 6] ^= 1;
    const withoutItsEnd = gzipSync(gunzipSync(saved).subarray(0, -2048), { level: 1 });
    for (const bytes of ['Unidade;Nome', saved.subarray(0, 100_000), withBitFlipped, withoutItsEnd]) {
      writeFileSync(`${file}.damaged`, bytes);
      expect(await restore(`${file}.damaged`, folder)).toEqual(refusal('was not restored'));
      expect(readdirSync(folder)).toEqual(['lock']);
    }

    // What a restore that was killed halfway leaves behind.
    mkdirSync(join(folder, 'postgres.partial/base'), { recursive: true });
    expect(await restore(file, folder)).toMatchObject({ code: 0 });
    expect(await restore(file, folder)).toEqual(refusal('already holds a database'));
    const restored = await startServe({
      ...setup,
      settings: { ...setup.settings, CONCIERGE_DATA_DIR: folder },
    });
    const again = restored.callerFor(resident.token);
    expect((await ok(again.get('/occurrences'))).items).toEqual([occurrence]);
    expect(await photosAt(again)).toEqual(await photosAt(api));
  },
);

test.skipIf(postgresUrl).each([
  ['is cut', (response) => response.destroy()],
  ['ends early', (response) => response.end()],
  ['is interrupted', (_response, command) => command.stop('SIGINT')],
])('a backup that %s leaves no file', async (_name, end) => {
  let pending;
  const halfway = createServer((_request, response) =>
    (pending = response)
      .setHeader('content-type', 'application/gzip')
      .write(gzipSync('data').subarray(0, 12)),
  );
  const folder = scratchFolder();
  const command = backUp(join(folder, 'backup.tar.gz'), `http://127.0.0.1:${await listenForTest(halfway)}`);
  await expect.poll(() => readdirSync(folder)).toEqual([expect.stringMatching(/\.partial$/)]);
  end(pending, command);
  expect((await command.ended).code).toBe(1);
  expect(readdirSync(folder)).toEqual([]);
});

test.skipIf(postgresUrl)('a backup ends while three clients keep writing', async () => {
  const server = await startServe(await prepareServe());
  const condominium = await server.addCondominium();
  const download = server.provider.get('/backup');
  let [writes, isOver] = [0, false];
  void download.finally(() => (isOver = true));
  const write = async () => {
    while (!isOver) await server.addUnit(condominium, { label: `Apto ${writes++}` });
  };
  await Promise.all([write(), write(), write()]);
  expect((await download).status).toBe(200);
  // A backup that waits behind the writers for each of its thousand files lets several thousand pass.
  expect(writes).toBeLessThan(1_000);
});

test.runIf(postgresUrl)("on PostgreSQL, backup points to PostgreSQL's own tool", async () => {
  const server = await startServe(await prepareServe());
  expect(await backUp(join(scratchFolder(), 'backup.tar.gz'), server.url).ended).toEqual(refusal('pg_dump'));
});
