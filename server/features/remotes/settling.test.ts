import { dayMs, hourMs, minuteMs } from '@concierge/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { followTopic } from '../../testing/changes.ts';
import { ok, openSocket } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { clock } = server;

let home, remote;
beforeEach(async () => {
  clock.set('2026-03-10T15:00:00Z');
  home = await server.addHome();
  remote = await server.addRemote(home.unit, { serial: 'AB-123', label: 'Carro' });
});

/** True and false are a flag-only receiver's "low" and "not low". */
function nextReading(level) {
  clock.advance(minuteMs);
  return { serial: 'AB-123', ...(typeof level === 'boolean' ? { low: level } : { battery_pct: level }) };
}

async function reads(...levels) {
  for (const level of levels) await ok(server.reportBattery(home.condominium, [nextReading(level)]));
}
const inbox = async ({ api } = home) => (await ok(api.get('/alerts'))).items;
const page = ({ api } = home) => ok(api.get(`/remotes/${remote.id}`));
const sayChanged = ({ api } = home) => api.post(`/remotes/${remote.id}/battery-changed`, {});
const readAll = () => ok(home.api.post('/alerts/read-all', {}));

/** Also checks that every way of asking agrees. */
async function unread(who = home) {
  const { items, unread_count, unread_by_type } = await ok(who.api.get('/alerts?unread=true'));
  expect([unread_count, unread_by_type.remote_battery_low ?? 0]).toEqual([items.length, items.length]);
  expect((await inbox(who)).filter(({ read_at }) => !read_at)).toEqual(items);
  return items.length;
}

describe('a reading', () => {
  test.each([
    [[15, 100], true],
    [[15, 40], true],
    [[15, 39], false],
    [[19, 21], false],
    [[15, 5, 39], false],
    [[15, 30, 40], true],
    [[15, 100, 25], true],
    [[15, false], false],
    [[true, false], true],
    [[true, 20], true],
    [[true, 19], false],
  ])('%j settles the alert: %s', async (levels, settled) => {
    await reads(...levels);
    const [alert, ...others] = await inbox();
    expect([alert.settled_at !== null, await unread(), others]).toEqual([settled, settled ? 0 : 1, []]);
    expect((await page()).alert_stands).toBe(!settled);
    expect(alert.title).toBe(settled ? 'Settled: remote battery' : 'Remote battery low');
    expect([alert.body.includes('Replace'), 'record' in alert]).toEqual([!settled, !settled]);
  });

  describe.each([
    ['one at a time', (rows) => rows.map((row) => [row])],
    ['in one batch', (rows) => [rows]],
    ['newest first', (rows) => rows.map((row) => [row]).reverse()],
  ])('that arrives %s', (_name, inRequests) => {
    test.each([
      [[40, 39], true],
      [[100, false], true],
      [[12, 100, 30], true],
      [[100, 14, 30], false],
      [[100, true], false],
    ])('after 15, %j settles the alert: %s', async (levels, settled) => {
      await reads(15);
      const rows = levels.map((level) => ({ ...nextReading(level), at: clock.now() }));
      for (const request of inRequests(rows)) await ok(server.reportBattery(home.condominium, request));
      expect([(await page()).alert_stands, await unread()]).toEqual([!settled, settled ? 0 : 1]);
    });
  });

  test("leaves a standing alert at the level of the alert's time", async () => {
    await reads(19, 21, 12);
    expect((await inbox())[0].body).toContain('was at 19%');
  });

  test('settles the reminders of earlier weeks too, for good', async () => {
    await reads(15);
    clock.advance(7 * dayMs);
    await reads(10, 100);
    clock.advance(16 * dayMs);
    expect([(await inbox()).length, await unread()]).toEqual([2, 0]);
  });
});

describe('standing again', () => {
  test('81, 0 and 80 are settled, and 12 four days on makes the same alert unread', async () => {
    await reads(81, 0, 80);
    const [{ id, created_at }] = await inbox();
    await readAll();
    clock.advance(4 * dayMs);
    await reads(12);
    expect(await inbox()).toMatchObject([
      {
        id,
        created_at,
        title: 'Remote battery low again',
        body: expect.stringContaining('was at 12%'),
        settled_at: null,
        stood_again_at: clock.now().toISOString(),
      },
    ]);
    expect(await unread()).toBe(1);
    expect((await page()).last_alert_at).toBe(created_at);
  });

  test.each([[[15]], [[15, 100]]])('one that was read after %j stays read', async (levels) => {
    await reads(...levels);
    await ok(home.api.patch(`/alerts/${(await inbox())[0].id}`, { read: true }));
    await reads(100, 12);
    expect([await inbox(), await unread()]).toMatchObject([[{ settled_at: null }], 0]);
  });

  test.each([
    [168 * hourMs - 1, [false]],
    [168 * hourMs, [false, true]],
  ])('a low reading %i ms after the alert leaves these settled: %j', async (later, settled) => {
    await reads(15, 100);
    clock.advance(later - 2 * minuteMs);
    await reads(12);
    expect((await inbox()).map(({ settled_at }) => settled_at !== null)).toEqual(settled);
  });

  test('open apps hear of the settling, and get the alert anew', async () => {
    const told = await followTopic(server, home, 'alerts');
    const { frames } = await openSocket(`${server.url}/ws?token=${home.resident.token}`);
    await reads(15, 14, 100, 99);
    await told(1);
    await reads(12, 11);
    await told(2);
    const [{ id }] = await inbox();
    await expect.poll(() => frames.map(({ alert }) => alert.id)).toEqual([id, id]);
  });

  test('someone who has moved to another unit does not hear of it', async () => {
    await server.addResident(home.unit);
    await reads(15, 100);
    const unit = await server.addUnit(home.condominium, { label: 'Casa 7' });
    const own = await server.addRemote(unit);
    await home.resident.update({ unit_id: unit.id });
    const { frames } = await openSocket(`${server.url}/ws?token=${home.resident.token}`);
    await reads(12);
    await ok(server.reportBattery(home.condominium, [{ serial: own.serial, low: true }]));
    await expect.poll(() => frames.map(({ alert }) => alert.ref_id)).toEqual([own.id]);
  });
});

describe('"I changed the battery"', () => {
  test('settles it for the household, and 14 the next day makes it unread for all', async () => {
    const housemate = await server.addResident(home.unit);
    await reads(15);
    await readAll();
    const changed = { condition: 'low', battery_pct: 15, battery_changed_at: clock.now().toISOString() };
    for (const reply of await Promise.all([sayChanged(), sayChanged(housemate)]))
      expect(reply.body).toMatchObject(changed);
    expect((await ok(housemate.api.get('/remotes'))).items).toMatchObject([changed]);
    expect(await inbox(housemate)).toMatchObject([{ title: 'Settled: battery changed' }]);
    expect(await unread(housemate)).toBe(0);

    clock.advance(dayMs);
    await reads(14);
    expect([await unread(), await unread(housemate)]).toEqual([1, 1]);
    expect(await page()).toMatchObject({ battery_changed_at: null });
  });

  test('also settles an alert that outlasted a small rise', async () => {
    expect(await page()).toMatchObject({ alert_stands: false });
    await reads(19, 21);
    expect((await ok(home.api.get('/remotes'))).items).toMatchObject([
      { condition: 'ok', alert_stands: true },
    ]);
    expect([await ok(sayChanged()), await unread()]).toMatchObject([{ alert_stands: false }, 0]);
  });

  test('is confirmed by a good reading', async () => {
    await reads(15);
    await ok(sayChanged());
    await reads(100);
    expect(await page()).toMatchObject({ condition: 'ok', battery_changed_at: null });
    expect(await unread()).toBe(0);
  });

  test.each([dayMs, 8 * dayMs])(
    'is not undone by an earlier reading that arrives late, %i ms on',
    async (later) => {
      await reads(15);
      clock.advance(later);
      const buffered = { serial: 'AB-123', battery_pct: 12, at: clock.now() };
      clock.advance(hourMs);
      await ok(sayChanged());
      await ok(server.reportBattery(home.condominium, [buffered]));
      expect(await page()).toMatchObject({ battery_pct: 12, battery_changed_at: clock.now().toISOString() });
      expect(await unread()).toBe(0);
    },
  );

  test("is refused for a neighbour's remote", async () => {
    await reads(15);
    const neighbour = await server.addResident(await server.addUnit(home.condominium, { label: 'Casa 7' }));
    expect([(await sayChanged(neighbour)).status, await unread()]).toEqual([404, 1]);
  });
});

describe('the remote', () => {
  test("has its alerts marked read in one call, which leaves another remote's and a housemate's", async () => {
    const housemate = await server.addResident(home.unit);
    const other = await server.addRemote(home.unit);
    await reads(15);
    clock.advance(7 * dayMs);
    await reads(14);
    await ok(server.reportBattery(home.condominium, [{ serial: other.serial, low: true }]));
    await ok(home.api.post('/alerts/read-all', { ref_id: remote.id }));
    expect((await inbox()).filter(({ read_at }) => !read_at)).toMatchObject([{ ref_id: other.id }]);
    expect(await unread(housemate)).toBe(3);
  });

  test('once retired, has a settled alert that no low reading brings back', async () => {
    await reads(15);
    await remote.update({ retired: true });
    await reads(12);
    expect([await inbox(), await unread()]).toMatchObject([[{ title: 'Settled: remote removed' }], 0]);
    expect((await ok(home.api.get('/remotes'))).items).toEqual([]);
  });

  test('in another unit, has a settled alert, and neither unit hears of the other', async () => {
    const unit = await server.addUnit(home.condominium, { label: 'Casa 7' });
    const neighbour = await server.addResident(unit);
    await reads(15);
    await remote.update({ unit_id: unit.id, label: 'Moto' });
    await ok(neighbour.api.patch(`/remotes/${remote.id}`, { label: 'Moto do Rui' }));
    await reads(12);
    expect([await inbox(), await unread()]).toMatchObject([[{ body: expect.stringContaining('Carro') }], 0]);
    await ok(sayChanged(neighbour));
    clock.advance(minuteMs);
    await remote.update({});
    expect(await page()).toMatchObject({ battery_changed_at: null });
  });

  test('that was in another unit for a while says on its page when its alert stands again', async () => {
    const unit = await server.addUnit(home.condominium, { label: 'Casa 7' });
    await reads(15);
    clock.advance(minuteMs);
    await remote.update({ unit_id: unit.id });
    await remote.update({ unit_id: home.unit.id });
    await reads(19, 21);
    expect([await unread(), (await page()).alert_stands]).toEqual([1, true]);
  });

  test('has its present name in its alerts', async () => {
    await reads(15);
    await remote.update({ label: 'Garagem', battery_type: 'A23' });
    expect((await inbox())[0].body).toMatch(/“Garagem”.*\(A23\)/);
    await ok(home.api.patch(`/remotes/${remote.id}`, { label: 'Fusca' }));
    expect([(await inbox())[0].body, await unread()]).toEqual([expect.stringContaining('“Fusca”'), 1]);
  });
});
