import { dayMs, hourMs, minuteMs } from '@concierge/rules';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openFolder } from '../../database/folder.ts';
import { openPostgres } from '../../database/postgres.ts';
import { zoneAtNoon } from '../../demo/stage.ts';
import { batteryMessageSuite, noon } from '../../testing/batteryMessages.ts';
import { ok, postgresUrl, startTestServer } from '../../testing/index.ts';
import { smtpError } from '../../testing/postOffice.ts';
import { byPhone, prepareServe, runCli } from '../../testing/process.ts';

let office;
const { server, report, lowRemote, after } = await batteryMessageSuite((started) => (office = started));
const reachedBy = (channel) => ({ resident: channel === 'sms' ? byPhone() : { phone: byPhone().phone } });
const patiently = { timeout: 20_000 };

describe.each(['email', 'sms'])('by %s', (channel) => {
  test('a sender that is down is tried with growing waits, until it is back', async () => {
    await lowRemote(reachedBy(channel));
    office.down = true;
    const tries = vi.spyOn(office.senders, channel);
    for (const [before, minutes] of [30, 5, 10, 20, 40, 80, 120, 120].entries()) {
      await after(minutes * minuteMs - 1);
      expect(tries).toHaveBeenCalledTimes(before);
      await after(1);
      expect(tries).toHaveBeenCalledTimes(before + 1);
    }
    expect(server.logs.join()).toContain('a battery message could not be sent');
    office.down = false;
    expect([await after(2 * dayMs), await after(hourMs)]).toMatchObject([[{}], []]);
  });

  test('a message that arrives without an answer is tried twice more, even if its alert stands again', async () => {
    const home = await lowRemote(reachedBy(channel));
    office.onMail = office.onText = office.hangUp;
    const counts = [];
    for (let round = 0; round < 6; round++) {
      counts.push((await after(hourMs)).length);
      await ok(home.api.post(`/remotes/${home.remote.id}/battery-changed`, {}));
      await report(home, 14);
    }
    expect(counts).toEqual([1, 1, 1, 0, 0, 0]);
    expect(server.logs.join()).toContain('battery messages given up');
  });

  test('a message outlives a restart, and kill -9 while it is being sent counts as one try', async () => {
    const { settings } = await prepareServe();
    const reopen = async () =>
      startTestServer({
        database: await (postgresUrl
          ? openPostgres(settings.DATABASE_URL)
          : openFolder(settings.CONCIERGE_DATA_DIR)),
      });
    const first = await reopen();
    first.clock.set(Date.now() - hourMs);
    // The real process follows the real clock.
    const home = await lowRemote(
      { ...reachedBy(channel), condominium: { time_zone: zoneAtNoon(new Date()) } },
      first,
    );
    await first.close();

    const doomed = runCli(['serve'], {
      ...settings,
      CONCIERGE_SMS_URL: office.smsUrl,
      CONCIERGE_SMTP_URL: office.smtpUrl,
    });
    office.onMail = office.onText = async () => void (await doomed.stop('SIGKILL'));
    await doomed.ended;
    expect(office.received.splice(0)).toMatchObject([{ to: home.resident.email ?? home.resident.phone }]);

    const on = await reopen();
    onTestFinished(on.close);
    office.onMail = office.onText = office.hangUp;
    const counts = [];
    for (let round = 0; round < 3; round++) counts.push((await after(hourMs, { on })).length);
    expect(counts).toEqual([1, 1, 0]);
    await report(home, 14, on);
    expect((await ok(on.callerFor(home.resident.token).get('/alerts'))).items).toHaveLength(1);
  });
});

test.each([
  [3 * dayMs, 1],
  [3 * dayMs + 1, 0],
  [13 * dayMs, 0],
])('a server that comes back %i ms after an alert, as from a backup, sends %i', async (age, count) => {
  await lowRemote();
  expect(await after(age)).toHaveLength(count);
  expect(server.logs.join().includes('over three days old')).toBe(count === 0);
});

test('a message that awaits a retry goes with the next one to its address', async () => {
  const home = await lowRemote(reachedBy('sms'));
  office.down = true;
  for (let round = 0; round < 5; round++) await after(hourMs);
  office.down = false;
  await report({ ...home, remote: await server.addRemote(home.unit) }, 10);
  expect(await after(30 * minuteMs)).toMatchObject([{ text: expect.stringContaining('2 controles') }]);
  expect(await after(dayMs)).toEqual([]);
});

describe('a mail server that answers', () => {
  test('550 is not asked again, and the SMS goes at once', async () => {
    const home = await lowRemote(reachedBy('email'));
    office.onRecipient = vi.fn(() => smtpError(550));
    expect([await after(hourMs), await after(hourMs)]).toMatchObject([[{ to: home.resident.phone }], []]);
    expect(office.onRecipient).toHaveBeenCalledOnce();
  });

  test("550 adds no SMS to a phone that has had a housemate's", async () => {
    const shared = byPhone();
    const home = await lowRemote({ level: 90, resident: shared });
    await server.addResident(home.unit, { phone: shared.phone, name: 'Rui Lima', document: '1111111' });
    await report(home, 15);
    office.onRecipient = () => smtpError(450);
    expect(await after(hourMs)).toHaveLength(1);
    office.onRecipient = () => smtpError(550);
    expect(await after(hourMs)).toEqual([]);
  });

  test('450 is asked again, and no SMS goes', async () => {
    const home = await lowRemote(reachedBy('email'));
    office.onRecipient = vi.fn().mockReturnValueOnce(smtpError(450));
    expect([await after(hourMs), await after(hourMs)]).toMatchObject([[], [{ to: home.resident.email }]]);
  });
});

test.each([
  ['email', 'sms'],
  ['sms', 'email'],
])('while battery messages hang by %s, those by %s go, as do codes and duty texts', async (stuck, other) => {
  for (let count = 0; count < 7; count++) await lowRemote(reachedBy(stuck));
  const duty_phone = '+5511999990000';
  const neighbour = await server.addHome({ ...reachedBy(stuck), condominium: { duty_phone } });
  await ok(neighbour.api.post('/panic'));
  server.clock.advance(1_000);
  const late = await lowRemote(reachedBy(other));
  const addressOf = ({ resident }) => resident.email ?? resident.phone;

  const held = Promise.withResolvers();
  office[stuck === 'email' ? 'onMail' : 'onText'] = ({ text }) =>
    text.includes('AB-123') ? held.promise : undefined;
  const firstRun = after(30 * minuteMs - 1_000);
  const hanging = stuck === 'email' ? 2 : 5;
  await expect.poll(() => office.received, patiently).toHaveLength(hanging);

  server.clock.advance(1_000);
  await server.runJob('battery-messages');
  await ok(server.anyone.post('/auth/code', { identifier: addressOf(neighbour) }));
  await server.runJob('unanswered-alarms');
  expect(office.received.slice(hanging).map(({ to }) => to)).toEqual([
    addressOf(late),
    addressOf(neighbour),
    duty_phone,
  ]);
  expect(server.logs.join(), 'nothing has timed out').not.toContain('could not be sent');

  held.resolve();
  expect(await firstRun).toHaveLength(7 + 3);
});

test.skipIf(!postgresUrl)(
  'two servers send one message to each address, and share the daily limit',
  async () => {
    const { settings } = await prepareServe();
    const start = () =>
      startTestServer({ database: openPostgres(settings.DATABASE_URL), senders: office.senders });
    const pair = [await start(), await start()];
    onTestFinished(() => Promise.all(pair.map(({ close }) => close())));
    pair[0].clock.set(noon);
    const condominium = await pair[0].addCondominium();
    const flats = Array.from({ length: 220 }, (_, flat) => flat + 100);
    const lines = flats.map((flat) => `${flat};Rui Lima;9000${flat};${byPhone().phone};A-${flat};B-${flat}`);
    const csv = ['Apto;Nome;RG;Celular;Controle 1;Controle 2', ...lines].join('\n');
    await ok(pair[0].provider.post(`/condominiums/${condominium.id}/roster`, { csv }));
    const readings = flats
      .flatMap((flat) => [`A-${flat}`, `B-${flat}`])
      .map((serial) => ({ serial, low: true }));
    await ok(pair[0].reportBattery(condominium, readings));

    for (const [later, total] of [
      [hourMs, 200],
      [dayMs, 220],
      [2 * dayMs, 220],
    ]) {
      for (const { clock } of pair) clock.set(noon + later);
      await Promise.all(pair.map((each) => each.runJob('battery-messages')));
      expect(office.received).toEqual(
        Array(total).fill({ to: expect.any(String), text: expect.stringContaining('2 controles') }),
      );
      expect(new Set(office.received.map(({ to }) => to)).size).toBe(total);
    }
  },
);
