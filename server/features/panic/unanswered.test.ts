import { randomUUID } from 'node:crypto';
import { hourMs, minuteMs } from '@concierge/rules';
import { sql } from 'kysely';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { toGsm7 } from '../../sms.ts';
import { ok, postgresUrl, startTestServer } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';
import { startPostOffice } from '../../testing/postOffice.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const dutyPhone = '+5511999990000';
const texts = ({ sent } = server) => sent.filter(({ to }) => to === dutyPhone).map(({ text }) => text);
const logged = ({ id }) =>
  server.logs.map((line) => JSON.parse(line)).filter(({ alarm_id }) => alarm_id === id);

async function raise(fields = {}) {
  const home = await server.addHome({ condominium: { duty_phone: '(11) 99999-0000' }, ...fields });
  server.clock.advance(0);
  return ok(home.api.post('/panic', { lat: -23.561414, lng: -46.655882 }));
}

async function after(ms) {
  server.clock.advance(ms);
  await server.runJob('unanswered-alarms');
  return texts().length;
}

afterEach(async () => {
  vi.restoreAllMocks();
  server.sent.length = 0;
  await server.db.updateTable('panic_events').set({ status: 'closed' }).execute();
});

test('the duty phone is texted after 30 seconds, then every 2 minutes, five times in all', async () => {
  const alarm = await raise({ resident: { phone: '11 98765-0001' } });
  const counts = [];
  for (const ms of [29_999, 1, 119_999, 1, 120_000, 120_000, 120_000, 120_000, hourMs])
    counts.push(await after(ms));
  expect(counts).toEqual([0, 1, 1, 2, 3, 4, 5, 5, 5]);
  expect(texts()[0]).toBe(
    'PANICO sem resposta ha 30 s: Residencial Aurora, Bloco B 304. Ana Ribeiro, (11) 98765-0001. Atenda no console.',
  );
  expect(texts()[4]).toContain('ha 8 min');
  expect(logged(alarm)).toMatchObject(
    [1, 2, 3, 4, 5].map((reminder) => ({ msg: 'panic alarm unanswered', reminder })),
  );
  expect(server.logs.join()).not.toMatch(/Ribeiro|23\.56|98765|99999/);
});

test.each(['acknowledged', 'closed'])('the texts stop once the alarm is %s', async (status) => {
  const [answered] = [await raise(), await raise({ unit: { label: 'Casa 7' } })];
  await after(30_000);
  await ok(server.provider.patch(`/panic-events/${answered.id}`, { status }));
  expect(await after(2 * minuteMs)).toBe(3);
  expect(texts()[2]).toContain('Casa 7');
});

test("an acknowledgement stops the texts for all of the resident's earlier alarms, and for no later one", async () => {
  const { api } = await server.addHome({ condominium: { duty_phone: dutyPhone } });
  const first = await ok(api.post('/panic'));
  expect(await after(minuteMs)).toBe(1);
  await ok(api.post('/panic'));
  await ok(server.provider.patch(`/panic-events/${first.id}`, { status: 'acknowledged' }));
  expect(await after(5 * minuteMs)).toBe(1);
  const later = await ok(api.post('/panic'));
  expect([await after(30_000), logged(later).length]).toEqual([2, 1]);
});

test.skipIf(!postgresUrl)('a text goes while other work holds every ordinary connection', async () => {
  await raise();
  const { promise: released, resolve: release } = Promise.withResolvers();
  const held = Array.from({ length: 10 }, () => server.db.connection().execute(() => released));
  const run = after(30_000);
  try {
    await expect.poll(() => texts()).toHaveLength(1);
  } finally {
    release();
    await Promise.all([...held, run]);
  }
});

test("a text that hangs does not delay another condominium's", async () => {
  const office = await startPostOffice();
  const running = await startTestServer();
  const held = Promise.withResolvers();
  onTestFinished(() => (held.resolve(), running.close()));
  const homes = [];
  for (const duty_phone of [dutyPhone, '+5511999990001'])
    homes.push(await running.addHome({ condominium: { duty_phone } }));
  running.context.senders = office.senders;
  office.onText = () => held.promise;
  await running.startJobs();

  for (const { api } of homes) {
    await ok(api.post('/panic'));
    running.clock.advance(10_000);
  }
  for (const count of [1, 2]) {
    running.clock.advance(10_000);
    await expect.poll(() => office.received, { timeout: 20_000 }).toHaveLength(count);
  }
  expect(office.received[1].to).toBe('+5511999990001');
  expect(running.logs.join(), 'the first text has not timed out').not.toContain('could not be texted');
});

test.each([
  [
    'Edifício Residencial Jardim das Acácias Torre Norte Bloco B Apartamento 1204',
    /Tor\w* Nor\w* Blo\w* B Apa\w* 1204\./,
  ],
  ['Apartamento 1204 do Bloco 12 do Edifício Residencial Jardim das Acácias', /Apa\w* 1204 do Blo\w* 12 /],
])('%s keeps its numbers beside long names', async (label, unit) => {
  await raise({
    condominium: { duty_phone: dutyPhone, name: 'Condomínio São João '.repeat(6) },
    unit: { label },
    resident: { name: 'Conceição Araújo '.repeat(5), phone: '11 98765-0003' },
  });
  await after(30_000);
  expect(texts()).toEqual([expect.stringMatching(unit)]);
  expect(texts()[0]).toMatch(/^(?=.{1,160}$).*Condominio Sao.*Conceicao Araujo.*98765-0003/);
});

test('long and accented names still make one SMS, with the unit and the phone whole', async () => {
  await raise({
    condominium: { duty_phone: dutyPhone, name: 'Condomínio São João '.repeat(6) },
    resident: { name: 'Conceição Araújo 🌻 '.repeat(5), phone: '11 98765-0002' },
  });
  await after(30_000);
  const [text] = texts();
  expect(text).toMatch(/Condominio Sao Joao.*Bloco B 304. Conceicao Araujo.*\(11\) 98765-0002/);
  expect(text.length).toBeLessThanOrEqual(160);
  expect(toGsm7(text)).toBe(text);
});

test('without a duty phone the alarm is still logged, with the reason', async () => {
  const alarm = await raise({ condominium: {} });
  expect(await after(30_000)).toBe(0);
  expect(logged(alarm)).toMatchObject([{ not_texted: 'no duty_phone' }]);
});

test('servers that look at the same moment send one text for each alarm', async () => {
  for (let count = 0; count < 3; count++) await raise();
  server.clock.advance(30_000);
  await Promise.all(Array.from({ length: 8 }, () => server.runJob('unanswered-alarms')));
  expect(texts()).toHaveLength(3);
});

test('a text that hangs holds up no request, and is sent again if its server never comes back', async () => {
  const alarm = await raise();
  const hanging = vi.spyOn(server.context.senders, 'sms').mockReturnValueOnce(new Promise(() => {}));
  void after(30_000);
  await expect.poll(() => hanging).toHaveBeenCalled();
  expect([await after(19_999), await after(1)]).toEqual([0, 1]);
  await ok(server.provider.patch(`/panic-events/${alarm.id}`, { status: 'acknowledged' }));
});

test('a text that fails is tried again soon, and is not one of the five', async () => {
  const alarm = await raise();
  vi.spyOn(server.context.senders, 'sms').mockRejectedValueOnce(new Error('The SMS hook answered 500.'));
  expect([await after(30_000), await after(20_000)]).toEqual([0, 1]);
  expect(logged(alarm)[1].msg).toBe('the duty phone could not be texted');
  for (let count = 0; count < 6; count++) await after(2 * minuteMs);
  expect(texts()).toHaveLength(5);
});

test('a sender that stays down is given up after 15 minutes', async () => {
  await raise();
  const failing = vi.spyOn(server.context.senders, 'sms').mockRejectedValue(new Error('down'));
  for (const ms of [30_000, 15 * minuteMs, hourMs]) await after(ms);
  expect(failing).toHaveBeenCalledTimes(2);
});

test('looking for alarms writes nothing while none is due', async () => {
  await raise();
  const version = async () => (await sql`select xmin::text, xmax::text from outbox`.execute(server.db)).rows;
  const before = await version();
  await after(1_000);
  expect(await version()).toEqual(before);
});

test('the duty phone must be a mobile, stays when left out, and is hidden from residents', async () => {
  const { condominium, api } = await server.addHome();
  await expect(condominium.update({ duty_phone: '(11) 3000-0000' })).rejects.toThrow('mobile');
  await condominium.update({ duty_phone: '11 99999-0000' });
  expect((await condominium.update({})).duty_phone).toBe(dutyPhone);
  expect(JSON.stringify(await ok(api.get('/me')))).not.toContain('99999');
  expect((await condominium.update({ duty_phone: null })).duty_phone).toBeNull();
});

test("after an upgrade old alarms send nothing, and a server that starts late takes up another's alarm by itself", async () => {
  const database = await openReleasedDatabase('1.0.0', (tables) => {
    const [{ id: resident_id, unit_id }] = tables.residents;
    tables.panic_events = [
      { id: randomUUID(), resident_id, unit_id, status: 'sent', created_at: new Date() },
    ];
  });
  const first = await startTestServer({ database: { ...database, close: async () => {} } });
  await first.db.updateTable('condominiums').set({ duty_phone: dutyPhone }).execute();
  const { api } = await first.addHome({ condominium: { duty_phone: dutyPhone }, unit: { label: 'Casa 7' } });
  await ok(api.post('/panic'));
  await first.close();

  const second = await startTestServer({ database });
  onTestFinished(second.close);
  await second.startJobs();
  second.clock.advance(hourMs);
  await expect.poll(() => texts(second), { timeout: 20_000 }).toEqual([expect.stringContaining('Casa 7')]);
});

test('an alarm that 1.1.0 had texted four times is texted once more', async () => {
  const database = await openReleasedDatabase('1.1.0', ({ panic_events: [alarm], condominiums }) => {
    Object.assign(alarm, { reminders: 4, remind_at: new Date() });
    for (const condominium of condominiums) condominium.duty_phone = dutyPhone;
  });
  const upgraded = await startTestServer({ database });
  onTestFinished(upgraded.close);
  for (let round = 0; round < 3; round++) {
    upgraded.clock.advance(2 * minuteMs);
    await upgraded.runJob('unanswered-alarms');
  }
  expect(texts(upgraded)).toHaveLength(1);
});
