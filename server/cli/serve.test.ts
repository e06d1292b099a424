import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import tls from 'node:tls';
import { sql } from 'kysely';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { openFolder } from '../database/folder.ts';
import { migrate } from '../database/migrate.ts';
import { openPostgres } from '../database/postgres.ts';
import { StartupError } from '../startupError.ts';
import { makeCertificate } from '../testing/certificate.ts';
import { ok, openSocket, postgresUrl } from '../testing/index.ts';
import { deadPort, listenForTest } from '../testing/network.ts';
import {
  byPhone,
  folderWithCluster,
  prepareServe,
  runCli,
  scratchFolder,
  startServe,
} from '../testing/process.ts';
import { callProvider } from './providerApi.ts';
import { serve } from './serve.ts';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

/** The one line that a command fails with under these settings. */
async function refusalOf(command, settings) {
  for (const [name, value] of Object.entries({ DATABASE_URL: '', HOST: '', ...settings }))
    vi.stubEnv(name, value);
  const error = await command().catch((error) => error);
  expect(error).toBeInstanceOf(StartupError);
  expect(error.message).not.toMatch(/\n|hunter2/);
  return error.message;
}

function fileWith(text) {
  const file = join(scratchFolder(), 'file');
  writeFileSync(file, text);
  return file;
}

function folderWithRemains() {
  const folder = scratchFolder();
  mkdirSync(join(folder, 'postgres/base'), { recursive: true });
  return folder;
}

const withCertificate = (changes) => ({ ...makeCertificate(), ...changes });

describe.skipIf(postgresUrl)('start-up', () => {
  test.each([
    ['CONCIERGE_PROVIDER_KEY: set it', () => ({ CONCIERGE_PROVIDER_KEY: '' })],
    ['CONCIERGE_PROVIDER_KEY: set it', () => ({ CONCIERGE_PROVIDER_KEY: 'hunter2' })],
    ['PORT: use a whole number', () => ({ PORT: 'eighty' })],
    ['PORT: use a whole number', () => ({ PORT: '70000' })],
    ['CONCIERGE_SMTP_URL, CONCIERGE_SMS_URL: set at least one', () => ({ CONCIERGE_SMS_URL: '' })],
    ['CONCIERGE_SMTP_URL: use an address', () => ({ CONCIERGE_SMTP_URL: 'mail.invalid' })],
    ['CONCIERGE_SMTP_URL: write //', () => ({ CONCIERGE_SMTP_URL: 'smtp://ana:hunter2%@127.0.0.1' })],
    ['CONCIERGE_SMS_URL: use https', () => ({ CONCIERGE_SMS_URL: 'http://sms.invalid' })],
    ['CONCIERGE_MAIL_FROM: use one address', () => ({ CONCIERGE_MAIL_FROM: 'Portaria' })],
    ['CONCIERGE_PRIVACY_URL: use an address', () => ({ CONCIERGE_PRIVACY_URL: 'example.com/privacy' })],
    ['CONCIERGE_REVIEWER_CODE: use 6 digits', () => ({ CONCIERGE_REVIEWER_CODE: 'hunter2' })],
    ['CONCIERGE_REVIEWER_IDENTIFIER: use an e-mail', () => ({ CONCIERGE_REVIEWER_IDENTIFIER: 'review' })],
    [
      'CONCIERGE_REVIEWER_IDENTIFIER, CONCIERGE_REVIEWER_CODE: set both',
      () => ({ CONCIERGE_REVIEWER_CODE: '481516' }),
    ],
    ['HOST: 0.0.0.0 needs TLS', () => ({ HOST: '0.0.0.0' })],
    ['HOST: :: needs TLS', () => ({ HOST: '::' })],
    ['CONCIERGE_TLS_PROXY: list', () => ({ CONCIERGE_TLS_PROXY: 'true' })],
    ['CONCIERGE_TLS_PROXY: list', () => ({ CONCIERGE_TLS_PROXY: '0.0.0.0/0' })],
    ['CONCIERGE_TLS_KEY: set it too', () => withCertificate({ CONCIERGE_TLS_KEY: '' })],
    ['CONCIERGE_TLS_CERT: cannot read', () => withCertificate({ CONCIERGE_TLS_CERT: scratchFolder() })],
    ['CONCIERGE_TLS_CERT: cannot read', () => withCertificate({ CONCIERGE_TLS_CERT: fileWith('') })],
    ['CONCIERGE_TLS_KEY: cannot read', () => withCertificate({ CONCIERGE_TLS_KEY: fileWith('hunter2') })],
    [
      'CONCIERGE_TLS_KEY: this is not the key',
      () => withCertificate({ CONCIERGE_TLS_KEY: makeCertificate().CONCIERGE_TLS_KEY }),
    ],
    [
      'CONCIERGE_TLS_CERT: the certificate expired',
      () => (vi.setSystemTime(Date.now() + 3 * 86_400_000), makeCertificate()),
    ],
    ['CONCIERGE_DATA_DIR: cannot write', () => ({ CONCIERGE_DATA_DIR: join(fileWith(''), 'data') })],
    ['CONCIERGE_DATA_DIR: .* not a whole database', () => ({ CONCIERGE_DATA_DIR: folderWithRemains() })],
    [
      "CONCIERGE_DATA_DIR: .* a database's own files",
      async () => ({ CONCIERGE_DATA_DIR: join(await folderWithCluster(), 'postgres') }),
    ],
    ['DATABASE_URL: use an address', () => ({ DATABASE_URL: 'mysql://ana:hunter2@127.0.0.1/db' })],
    [
      'DATABASE_URL: cannot use the database',
      async () => ({ DATABASE_URL: `postgres://ana:hunter2@127.0.0.1:${await deadPort()}/db` }),
    ],
  ])('stops with "%s" (case %#)', async (line, wrong) => {
    const settings = { ...(await prepareServe({ newFolder: true })).settings, ...(await wrong()) };
    expect(await refusalOf(serve, settings)).toMatch(new RegExp(`^${line}`));
  });

  test('a port in use ends the process with one line', async () => {
    const PORT = String(await listenForTest(createServer()));
    expect(await runCli(['serve'], { ...(await prepareServe()).settings, PORT }).ended).toEqual({
      code: 1,
      output: expect.stringMatching(/^PORT: cannot listen on 127.0.0.1:\d+ \(EADDRINUSE\).\n$/m),
    });
  });
});

test('an older server refuses a newer database', async () => {
  const { settings } = await prepareServe();
  const database = postgresUrl
    ? openPostgres(settings.DATABASE_URL)
    : await openFolder(settings.CONCIERGE_DATA_DIR);
  await migrate(database.db);
  await sql`insert into kysely_migration values ('m9999Future', '2999-01-01T00:00:00.000Z')`.execute(
    database.db,
  );
  await database.close();
  expect(await runCli(['serve'], settings).ended).toEqual({
    code: 1,
    output: 'The database was written by a newer release. Upgrade this server to open it.\n',
  });
});

test.skipIf(postgresUrl)(
  'over TLS, commands need to trust the certificate, and an alert arrives by WSS',
  async () => {
    const { settings, texts } = await prepareServe();
    const certificate = makeCertificate();
    const server = await startServe({ settings: { ...settings, ...certificate }, texts });
    expect(server.url).toMatch(/^https:/);
    const call = (changes) =>
      refusalOf(() => callProvider('GET', '/nothing-here'), {
        ...settings,
        CONCIERGE_URL: server.url,
        ...changes,
      });
    expect(await call()).toMatch(/^CONCIERGE_URL: the certificate of .* is not trusted/);
    expect(await call({ CONCIERGE_URL: server.url.replace('https', 'http') })).toMatch(
      /^CONCIERGE_URL: cannot reach/,
    );
    expect(await call({ CONCIERGE_URL: 'http://concierge.invalid' })).toMatch(/^CONCIERGE_URL: use https/);

    const trusted = tls.getCACertificates();
    tls.setDefaultCACertificates([readFileSync(certificate.CONCIERGE_TLS_CERT)]);
    onTestFinished(() => tls.setDefaultCACertificates(trusted));
    expect(await call()).toBe('Not found.');
    expect(await call({ CONCIERGE_URL: server.url.replace('127.0.0.1', 'localhost') })).toMatch(
      /^CONCIERGE_URL: the certificate of .* is for another name/,
    );
    const wrongKey = { CONCIERGE_URL: server.url, CONCIERGE_PROVIDER_KEY: 'hunter2'.repeat(5) };
    expect(await refusalOf(() => callProvider('GET', '/units'), wrongKey)).toMatch(
      /^CONCIERGE_PROVIDER_KEY: .* refused/,
    );

    const { condominium, unit, resident } = await server.addHome({ resident: byPhone() });
    const { frames } = await openSocket(`${server.url}/ws?token=${resident.token}`);
    const { serial } = await server.addRemote(unit);
    await ok(server.reportBattery(condominium, [{ serial, at: new Date(), battery_pct: 15 }]));
    await expect.poll(() => frames).toMatchObject([{ alert: { type: 'remote_battery_low' } }]);
  },
);
