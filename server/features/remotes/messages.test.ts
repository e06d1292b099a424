import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { dayMs, hourMs, minuteMs } from '@concierge/rules';
import { SMTPServer } from 'smtp-server';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { allSettings } from '../../cli/settings.ts';
import { openFolder } from '../../database/folder.ts';
import { openPostgres } from '../../database/postgres.ts';
import { smsHookSender, smtpSender } from '../../senders.ts';
import { ok, postgresUrl, startTestServer } from '../../testing/index.ts';
import { listenForTest } from '../../testing/network.ts';
import { byPhone, prepareServe, runCli } from '../../testing/process.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { clock, context } = server;
const noon = Date.parse('2026-03-10T12:00:00-03:00');

/** A real SMTP server and SMS hook on loopback. While `down`, they refuse. */
async function startPostOffice() {
  const office = { down: false, received: [], onText() {} };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(office.down ? new Error('Try later') : undefined),
    async onData(stream, { envelope }, done) {
      const message = (await text(stream)).replaceAll('=\r\n', '');
      office.received.push({ to: envelope.rcptTo[0].address, text: message });
      done();
    },
  });
  const hook = createServer(async (request, response) => {
    if (office.down) return response.writeHead(503).end();
    office.received.push(await json(request));
    await office.onText();
    response.end();
  });
  office.smsUrl = `http://127.0.0.1:${await listenForTest(hook)}`;
  office.senders = {
    email: smtpSender(`smtp://127.0.0.1:${await listenForTest(smtp.server)}`, 'portaria@example.com'),
    sms: smsHookSender(office.smsUrl),
  };
  return office;
}

let office;
beforeEach(async () => {
  office = await startPostOffice();
  clock.set(noon);
  await server.db.deleteFrom('battery_messages').execute();
});

const report = (home, battery_pct, on = server) =>
  ok(on.reportBattery(home.condominium, [{ serial: home.remote.serial, battery_pct }]));

async function lowRemote(fields = {}, on = server) {
  const home = await on.addHome(fields);
  const usual = { serial: 'AB-123', label: 'Carro', battery_type: 'CR2032' };
  home.remote = await on.addRemote(home.unit, { ...usual, ...fields.remote });
  await report(home, 15, on);
  return home;
}

/** Runs the job through the post office, and returns what arrived there. Sign-in codes keep their own senders. */
async function runJob(on = server, senders = office.senders) {
  const forCodes = on.context.senders;
  on.context.senders = senders;
  await on.runJob('battery-messages').finally(() => (on.context.senders = forCodes));
  return office.received.splice(0);
}

const after = (ms, senders?) => (clock.advance(ms), runJob(server, senders));

test('an alert unread for 30 minutes goes once to each resident: by e-mail, or else by SMS', async () => {
  const home = await lowRemote({ resident: { phone: byPhone().phone } });
  await ok(home.api.get('/me'));
  clock.advance(8 * dayMs);
  const housemate = await server.addResident(home.unit, { ...byPhone(), document: '55566677788' });
  await report(home, 14);
  expect(await after(30 * minuteMs - 1)).toEqual([]);

  const sent = await after(1);
  expect(sent).toHaveLength(2);
  const email = sent.find(({ to }) => to === home.resident.email).text;
  for (const part of [
    'Subject: Remote battery low: Bloco B 304',
    'Carro',
    '(AB-123) was at 14%',
    '(CR2032)',
    '(11) 3000-0000',
  ])
    expect(email).toContain(part);
  expect(sent).toContainEqual({
    to: housemate.phone,
    text: 'Bloco B 304: controle Carro (AB-123) com bateria fraca (14%). Troque a bateria (CR2032) ou fale com a portaria.',
  });
  expect(await after(hourMs)).toEqual([]);
});

test('it is in the language that the resident last named', async () => {
  const home = await lowRemote({ resident: byPhone(), remote: { label: null, battery_type: null } });
  for (const language of ['pt-BR', 'en-GB,pt;q=0.5', '*', 'fr'])
    await ok(home.api.get('/me', { 'accept-language': language }));
  await ok(server.reportBattery(home.condominium, [{ serial: 'AB-123', low: true }]));
  expect(await after(hourMs)).toMatchObject([
    { text: 'Bloco B 304: remote AB-123 has a low battery. Replace the battery or call the concierge.' },
  ]);
});

test.each(['pt', 'en'])('in %s, the longest labels in any alphabet fit one SMS', async (language) => {
  const home = await lowRemote({
    resident: byPhone(),
    unit: { label: 'Edifício São João '.repeat(4) },
    remote: {
      serial: '{€}'.repeat(21),
      label: 'Conceição 🚗 日本 ' + 'ã'.repeat(40),
      battery_type: '½'.repeat(30),
    },
  });
  await ok(home.api.get('/me', { 'accept-language': language }));
  const [{ text }] = await after(hourMs);
  expect(text).toMatch(/^[ -Z_a-z]{100,160}$/);
  expect(text).toMatch(/^Edificio Sao .*Conceicao.*(portaria|concierge)\.$/);
});

test.each([
  ['the alert is read', (home) => ok(home.api.post('/alerts/read-all', {}))],
  ['the battery is replaced', (home) => report(home, 100)],
  ['the toggle is off', (home) => ok(home.api.patch('/me', { alert_prefs: { remote_battery_low: false } }))],
  ['the remote is retired', (home) => home.remote.update({ retired: true })],
  [
    'the remote changes unit',
    async (home) => home.remote.update({ unit_id: (await server.addUnit(home.condominium)).id }),
  ],
  ['the resident leaves', (home) => home.resident.update({ moved_out: true })],
  [
    'the resident moves',
    async (home) => home.resident.update({ unit_id: (await server.addUnit(home.condominium)).id }),
  ],
  ['the condominium is suspended', (home) => home.condominium.update({ status: 'suspended' })],
])('none goes once %s', async (_name, change) => {
  const home = await lowRemote();
  clock.advance(minuteMs);
  await change(home);
  expect(await after(hourMs)).toEqual([]);
});

test.each([
  ['2026-03-10T20:29', '2026-03-10T20:59'],
  ['2026-03-10T20:30', '2026-03-11T08:00'],
  ['2026-03-11T03:00', '2026-03-11T08:00'],
])('an alert at %s in Manaus goes at %s', async (raised, goes) => {
  clock.set(`${raised}:00-04:00`);
  await lowRemote({ resident: byPhone(), condominium: { time_zone: 'America/Manaus' } });
  const early = Date.parse(`${goes}:00-04:00`) - 1;
  clock.set(Math.min(clock.now().getTime() + 30 * minuteMs, early));
  expect(await runJob()).toEqual([]);
  clock.set(early);
  expect(await runJob()).toEqual([]);
  expect(await after(1)).toHaveLength(1);
});

test.each([
  [23 * hourMs, 2],
  [25 * hourMs, 0],
])('after an outage of %i ms, %i messages arrive', async (outage, count) => {
  await lowRemote();
  await lowRemote({ resident: byPhone() });
  office.down = true;
  for (const wait of [30 * minuteMs, hourMs]) expect(await after(wait)).toEqual([]);
  expect(server.logs.join()).toContain('a battery message could not be sent');
  office.down = false;
  expect(await after(outage - hourMs)).toHaveLength(count);
  expect(await after(hourMs)).toEqual([]);
});

describe('CONCIERGE_BATTERY_MESSAGES', () => {
  const setting = allSettings.shape.CONCIERGE_BATTERY_MESSAGES;

  test.each([
    [undefined, ['email', 'sms'], ['email']],
    [undefined, ['sms'], ['phone']],
    ['SMS', ['email', 'sms'], ['phone']],
    ['email', ['sms'], []],
    ['none', ['email', 'sms'], []],
  ])('%s, with senders %j, reaches %j', async (value, available, contacts) => {
    context.batteryMessages = setting.parse(value);
    onTestFinished(() => void (context.batteryMessages = setting.parse(undefined)));
    const { resident, api } = await lowRemote({ resident: { phone: byPhone().phone } });
    expect(await ok(api.get('/battery-messages'))).toEqual({ channels: context.batteryMessages });
    const senders = Object.fromEntries(available.map((channel) => [channel, office.senders[channel]]));
    expect((await after(hourMs, senders)).map(({ to }) => to)).toEqual(
      contacts.map((kind) => resident[kind]),
    );
  });

  test('refuses anything else', () => expect(setting.safeParse('email,push').success).toBe(false));
});

test('while a message is being sent, the database takes requests and another run leaves it alone', async () => {
  const home = await lowRemote({ resident: byPhone() });
  office.onText = () => Promise.all([report(home, 12), server.runJob('battery-messages')]);
  expect(await after(hourMs)).toHaveLength(1);
  expect(await ok(home.api.get(`/remotes/${home.remote.id}`))).toMatchObject({ battery_pct: 12 });
});

test.skipIf(!postgresUrl)('two servers send each message once', async () => {
  const { settings } = await prepareServe();
  const start = () => startTestServer({ database: openPostgres(settings.DATABASE_URL) });
  const pair = [await start(), await start()];
  onTestFinished(() => Promise.all(pair.map(({ close }) => close())));
  pair[0].clock.set(noon);
  const { condominium, unit } = await pair[0].addHome();
  await pair[0].addResident(unit, { ...byPhone(), document: '55566677788' });
  const remotes = await Promise.all(Array.from({ length: 15 }, () => pair[0].addRemote(unit)));
  await ok(
    pair[0].reportBattery(
      condominium,
      remotes.map(({ serial }) => ({ serial, low: true })),
    ),
  );

  for (const later of [1, 2, 3]) {
    for (const each of pair) {
      each.clock.set(noon + later * hourMs);
      each.context.senders = office.senders;
    }
    await Promise.all(pair.map((each) => each.runJob('battery-messages')));
  }
  for (const { serial } of remotes)
    expect(office.received.filter(({ text }) => text.includes(serial))).toHaveLength(2);
});

test('a message outlives a restart, and kill -9 while it is being sent does not lose it', async () => {
  const { settings } = await prepareServe();
  const reopen = async () =>
    startTestServer({
      database: await (postgresUrl
        ? openPostgres(settings.DATABASE_URL)
        : openFolder(settings.CONCIERGE_DATA_DIR)),
    });
  // The real process follows the real clock, so the building goes where it is about noon.
  const hoursWest = new Date().getUTCHours() - 12;
  const time_zone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  const first = await reopen();
  first.clock.set(Date.now() - hourMs);
  const home = await lowRemote({ resident: byPhone(), condominium: { time_zone } }, first);
  await first.close();

  const doomed = runCli(['serve'], { ...settings, CONCIERGE_SMS_URL: office.smsUrl });
  office.onText = () => doomed.stop('SIGKILL');
  await doomed.ended;
  expect(office.received.splice(0)).toMatchObject([{ to: home.resident.phone }]);

  const last = await reopen();
  onTestFinished(last.close);
  last.clock.advance(10 * minuteMs);
  expect(await runJob(last)).toHaveLength(1);
  await report(home, 14, last);
  expect((await ok(last.callerFor(home.resident.token).get('/alerts'))).items).toHaveLength(1);
  last.clock.advance(10 * minuteMs);
  expect(await runJob(last)).toEqual([]);
});

test('an upgrade sends none for older alerts, and still knows the old readings as replays', async () => {
  let remote, lastReading;
  const database = await openReleasedDatabase('1.0.0', ({ remotes, battery_readings, alerts }) => {
    for (const alert of alerts) alert.read_at = null;
    lastReading = battery_readings.at(-1);
    remote = remotes.find(({ id }) => id === lastReading.remote_id);
  });
  const upgraded = await startTestServer({ database });
  onTestFinished(upgraded.close);
  upgraded.clock.set(new Date(Date.parse(lastReading.at) + 100 * dayMs).setUTCHours(15));
  expect(await runJob(upgraded)).toEqual([]);
  const replay = { serial: remote.serial, at: lastReading.at, battery_pct: 1 };
  expect(await ok(upgraded.reportBattery({ id: remote.condominium_id }, [replay]))).toMatchObject({
    ignored: 1,
  });
});
