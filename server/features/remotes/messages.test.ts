import { dayMs, hourMs, minuteMs } from '@concierge/rules';
import { describe, expect, onTestFinished, test } from 'vitest';
import { allSettings } from '../../cli/settings.ts';
import { forgetFinishedMessages } from '../../outbox/rows.ts';
import { batteryMessageSuite } from '../../testing/batteryMessages.ts';
import { ok } from '../../testing/index.ts';
import { byPhone } from '../../testing/process.ts';

let office;
const { server, report, lowRemote, after } = await batteryMessageSuite((started) => (office = started));
const { clock, context } = server;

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
  const home = await lowRemote({
    level: null,
    resident: byPhone(),
    remote: { label: null, battery_type: null },
  });
  for (const language of ['pt-BR', 'en-GB,pt;q=0.5', '*', 'fr'])
    await ok(home.api.get('/me', { 'accept-language': language }));
  expect(await after(hourMs)).toMatchObject([
    { text: 'Bloco B 304: remote AB-123 has a low battery. Replace the battery or call the concierge.' },
  ]);
});

test.each(['pt', 'en'])('in %s, the longest labels in any alphabet fit one SMS', async (language) => {
  const home = await lowRemote({
    resident: byPhone(),
    unit: { label: 'Edifício São João '.repeat(4) + '1204' },
    remote: {
      serial: '{€}'.repeat(21),
      label: 'Conceição 🚗 日本 ' + 'ã'.repeat(40),
      battery_type: '½'.repeat(30),
    },
  });
  await ok(home.api.get('/me', { 'accept-language': language }));
  const [{ text }] = await after(hourMs);
  expect(text).toMatch(/^[ -Z_a-z]{100,160}$/);
  expect(text).toMatch(/^E.* 1204: .*Conceicao.*(portaria|concierge)\.$/);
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
  const awaitsRetry = await lowRemote({ resident: byPhone() });
  office.down = true;
  await after(hourMs);
  office.down = false;
  const notYetDue = await lowRemote();
  clock.advance(minuteMs);
  for (const home of [awaitsRetry, notYetDue]) await change(home);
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
  expect(await after(0)).toEqual([]);
  clock.set(early);
  expect(await after(0)).toEqual([]);
  expect(await after(1)).toHaveLength(1);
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
    expect((await after(hourMs, { senders })).map(({ to }) => to)).toEqual(
      contacts.map((kind) => resident[kind]),
    );
  });

  test('refuses anything else', () => expect(setting.safeParse('email,push').success).toBe(false));
});

describe('an alert that is settled, or stands again', () => {
  test('15, then 100 sends nothing', async () => {
    await report(await lowRemote(), 100);
    expect(await after(hourMs)).toEqual([]);
  });

  test("19, and 21 ten minutes later, sends the message with the alert's level", async () => {
    const home = await lowRemote({ level: 19, resident: byPhone() });
    await after(10 * minuteMs);
    await report(home, 21);
    expect(await after(20 * minuteMs)).toMatchObject([{ text: expect.stringContaining('(19%)') }]);
  });

  test('0, then 80, then 12 four days on, sends it 30 minutes after the 12', async () => {
    const home = await lowRemote({ level: 0, resident: byPhone() });
    await after(minuteMs);
    await report(home, 80);
    expect(await after(4 * dayMs)).toEqual([]);
    await forgetFinishedMessages.run(context);
    await report(home, 12);
    expect(await after(30 * minuteMs - 1)).toEqual([]);
    expect(await after(1)).toMatchObject([{ text: expect.stringContaining('(12%)') }]);
  });

  test('a message goes once, however often its alert stands again, and its address is later forgotten', async () => {
    const home = await lowRemote();
    const counts = [];
    for (let round = 0; round < 3; round++) {
      counts.push((await after(dayMs)).length);
      await ok(home.api.post(`/remotes/${home.remote.id}/battery-changed`, {}));
      await report(home, 14);
    }
    expect(counts).toEqual([1, 0, 0]);
    clock.advance(14 * dayMs);
    await forgetFinishedMessages.run(context);
    expect(await server.db.selectFrom('outbox').selectAll().execute()).toEqual([]);
  });
});

describe('one message to an address', () => {
  const alsoLow = async (home, unit, ...labels) => {
    for (const label of labels)
      await report({ ...home, remote: await server.addRemote(unit, { serial: `S-${label}`, label }) }, 10);
  };

  test('three residents who share a phone and have four low remotes get one SMS', async () => {
    const shared = byPhone();
    const home = await lowRemote({ level: 90, resident: shared });
    for (const document of ['1111111', '2222222'])
      await server.put('residents', { ...shared, unit_id: home.unit.id, name: 'Rui Lima', document });
    await report(home, 15);
    await alsoLow(home, home.unit, 'Fusca', 'Moto', 'Reserva');
    expect(await after(hourMs)).toEqual([
      {
        to: home.resident.phone,
        text: 'Bloco B 304: 4 controles com bateria fraca (Carro, Fusca, Moto, Reserva). Troque as baterias ou fale com a portaria.',
      },
    ]);
    expect(await server.db.selectFrom('outbox').select('times_sent').execute()).toEqual(
      Array(12).fill({ times_sent: 1 }),
    );
  });

  test('an SMS counts the units, and the remotes that it has no room to name', async () => {
    const shared = byPhone();
    const home = await lowRemote({ resident: shared });
    const unit = await server.addUnit(home.condominium, { label: 'Casa 7' });
    await server.put('residents', { ...shared, unit_id: unit.id, name: 'Rui Lima', document: '1111111' });
    await alsoLow(home, unit, ...['A', 'B', 'C', 'D'].map((letter) => letter.repeat(25)));
    const [{ text }, ...others] = await after(hourMs);
    expect(text).toMatch(/^2 unidades: 5 controles com bateria fraca \(Carro, A{25}, B{25}, \+2\)\. Troque/);
    expect([text.length <= 160, others]).toEqual([true, []]);
  });

  test('an e-mail lists each unit with its remotes and its concierge', async () => {
    const home = await lowRemote();
    await alsoLow(home, home.unit, 'Moto');
    clock.advance(2 * minuteMs);
    await lowRemote({
      resident: { email: home.resident.email },
      condominium: { name: 'Solar', concierge_phone: '+551140000000' },
      remote: { label: 'Praia' },
    });
    expect(await after(hourMs)).toMatchObject([
      {
        text: expect.stringMatching(
          /Aurora, Bloco B.*Carro.*Moto.*3000-0000.*Solar, Bloco B.*Praia.*4000-0000/s,
        ),
      },
    ]);
  });
});

test('no SMS goes to a landline, and the log names the unit', async () => {
  const home = await lowRemote();
  await home.resident.update({ email: null, phone: '(11) 3456-7890' });
  expect(await after(hourMs)).toEqual([]);
  expect(server.logs.map((line) => JSON.parse(line))).toMatchObject([
    { msg: expect.stringContaining('no e-mail or mobile'), unit_ids: [home.unit.id] },
  ]);
});

test('a faulty receiver costs its condominium 200 SMS a day, and limits no inbox, e-mail or other condominium', async () => {
  const home = await lowRemote();
  const condominium = await server.addCondominium();
  const flats = Array.from({ length: 211 }, (_, flat) => flat + 100);
  const contacts = (flat) => (flat === 310 ? ';rui@example.com' : `${byPhone().phone};`);
  const lines = flats.map((flat) => `${flat};Rui Lima;9000${flat};${contacts(flat)};RC-${flat}`);
  const csv = ['Apto;Nome;RG;Celular;E-mail;Controle', ...lines].join('\n');
  await ok(server.provider.post(`/condominiums/${condominium.id}/roster`, { csv }));
  await ok(
    server.reportBattery(
      condominium,
      flats.map((flat) => ({ serial: `RC-${flat}`, low: true })),
    ),
  );
  await home.resident.update(byPhone());

  // An SMS that the hook turned away does not count.
  let tries = 0;
  office.onText = () => (++tries <= 5 ? 503 : 200);
  const today = (await after(hourMs)).map(({ to }) => to);
  today.push(...(await after(hourMs)).map(({ to }) => to));
  expect(tries).toBe(5 + 200 + 1);
  expect(today).toContain('rui@example.com');
  const warnings = server.logs.filter(
    (line) => line.includes('200 SMS are used') && line.includes(condominium.id),
  );
  expect(warnings.flatMap((line) => JSON.parse(line).unit_ids)).toHaveLength(10);
  expect(warnings.length).toBeLessThan(10);
  expect(await after(dayMs)).toHaveLength(10);
});
