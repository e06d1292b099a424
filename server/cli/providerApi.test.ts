import { readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { testProviderKey } from '../testing/index.ts';
import { listenForTest } from '../testing/network.ts';
import { runCli, scratchFolder } from '../testing/process.ts';
import { serverForFile } from '../testing/suite.ts';

const server = await serverForFile();

const run = (args, CONCIERGE_URL) =>
  runCli(args, { CONCIERGE_URL, CONCIERGE_PROVIDER_KEY: testProviderKey }).ended;

function importInto(condominium, url) {
  const file = join(scratchFolder(), 'roster.csv');
  writeFileSync(file, 'Unidade\n101');
  return run(['import', file, '--condominium', condominium], url);
}

async function otherSite() {
  const site = createServer((_request, response) =>
    response.setHeader('content-type', 'text/html').end('Olá'),
  );
  return `http://127.0.0.1:${await listenForTest(site)}`;
}

test.each([
  ['ends in /provider', () => `${server.url}/provider`, 'there is no provider API at .*/provider/provider'],
  ["is another site's", otherSite, '.* answered 200, and not as this server does'],
])('import and backup blame an address that %s', async (_name, address, reason) => {
  const [url, folder, condominium] = [await address(), scratchFolder(), await server.addCondominium()];
  const refusal = { code: 1, output: expect.stringMatching(new RegExp(`^CONCIERGE_URL: ${reason}\\.\n$`)) };
  expect(await importInto(condominium.id, url)).toEqual(refusal);
  expect(await run(['backup', join(folder, 'backup.tar.gz')], url)).toEqual(refusal);
  expect(readdirSync(folder)).toEqual([]);
});

test.each(['Residencial Aurora', ''])(
  'at the right address, import blames the condominium "%s"',
  async (id) => {
    expect(await importInto(id, server.url)).toEqual({
      code: 1,
      output: `--condominium: the server has no condominium with the id "${id}".\n`,
    });
  },
);
