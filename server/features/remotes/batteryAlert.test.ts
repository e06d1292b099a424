import { dayMs, hourMs, minuteMs } from '@concierge/rules';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { clock } = server;
const start = Date.parse('2026-03-10T15:00:00Z');

let home, remote;
beforeEach(async () => {
  clock.set(start);
  home = await server.addHome();
  remote = await server.addRemote(home.unit, { serial: 'AB-123', label: 'Carro' });
});

const reading = (level, at = clock.now()) => ({
  serial: 'AB-123',
  at,
  ...(typeof level === 'boolean' ? { low: level } : { battery_pct: level }),
});
const send = (...readings) => ok(server.reportBattery(home.condominium, readings));
const sendEach = async (...levels) => {
  for (const level of levels) {
    clock.advance(minuteMs);
    await send(reading(level));
  }
};
const inbox = async (resident = home.resident) => (await ok(resident.api.get('/alerts'))).items;
const state = () => ok(home.api.get(`/remotes/${remote.id}`));

describe('the threshold', () => {
  test.each([
    [[20], 0],
    [[19], 1],
    [[0], 1],
    [[19, 21, 18, 22, 17], 1],
    [[false], 0],
    [[true], 1],
  ])('readings %j give %i alerts', async (levels, alerts) => {
    await sendEach(...levels);
    expect(await inbox()).toHaveLength(alerts);
  });

  test('the alert names the remote, its level and what to do, in the language asked for', async () => {
    await sendEach(15);
    expect(await inbox()).toMatchObject([
      {
        type: 'remote_battery_low',
        ref_id: remote.id,
        read_at: null,
        body: 'The remote “Carro” (AB-123) was at 15%. Replace the battery so that the gate keeps opening.',
      },
    ]);
    const { items } = await ok(home.api.get('/alerts', { 'accept-language': 'pt-BR,en;q=0.8' }));
    expect(items[0].body).toContain('estava com 15% de bateria');
  });

  test('15, then 255, stays 15', async () => {
    await sendEach(15, 255);
    expect(await state()).toMatchObject({ battery_pct: 15 });
  });

  test('a flag invents no percentage', async () => {
    await sendEach(80, true);
    expect(await state()).toMatchObject({ battery_pct: null, low: true });
    expect((await inbox())[0].body).not.toContain('%');
  });

  test('a percentage outranks a flag in the same reading', async () => {
    await send({ ...reading(15), low: false });
    expect(await state()).toMatchObject({ battery_pct: 15, low: true });
  });
});

describe('readings as devices send them', () => {
  test.each([
    [{ battery_pct: 18.5 }, 18],
    [{ battery_pct: 19.99 }, 19],
    [{ battery_pct: '15.00' }, 15],
    [{ battery_pct: ' 15,7 % ' }, 15],
    [{ battery_pct: 1 }, 1],
    [{ battery_pct: -1, low: true }, null],
    [{ battery_pct: 255, low: 1 }, null],
    [{ battery_pct: '', low: 'true' }, null],
    [{ low: 'True' }, null],
    [{ battery_pct: 15, low: '' }, 15],
    [{ battery_pct: '15', low: 'N/A' }, 15],
  ])('%j alerts once, with level %s', async (fields, battery_pct) => {
    expect(await send({ serial: ' ab-123 ', ...fields })).toEqual({ accepted: 1, ignored: 0, rejected: [] });
    expect(await state()).toMatchObject({ battery_pct, low: true });
    expect(await inbox()).toHaveLength(1);
  });

  test.each(['', 'N/A', 2])('with no level, `low: %j` is rejected and not taken for OK', async (low) => {
    const { rejected } = await send({ serial: 'AB-123', low });
    expect(rejected).toEqual([{ index: 0, reason: expect.stringContaining('true or false') }]);
  });

  test('60 and then 15 in one millisecond show no replaced battery', async () => {
    for (const battery_pct of [60, 15]) await send({ serial: 'AB-123', battery_pct });
    expect(await state()).toMatchObject({ battery_pct: 15, replaced_at: null });
  });

  test.each([
    ['40021', 40021],
    ['0012345', '12345'],
    ['0012345', 12345],
    ['77123', '0000077123'],
    ['AB-12-CD', 'ab12cd'],
    ['AB-12-CD', '\u200bAB\u201112\u2013CD\u00a0'],
  ])('the remote %j is found by the serial %j, and keeps its spelling', async (stored, serial) => {
    await remote.update({ serial: stored });
    expect(await send({ serial, battery_pct: 15 })).toMatchObject({ accepted: 1 });
    expect(await state()).toMatchObject({ serial: stored, battery_pct: 15 });
    expect(await inbox()).toHaveLength(1);
  });

  test('an exact serial comes first, and one that fits several remotes is rejected with their names', async () => {
    await remote.update({ serial: '0012345' });
    await server.addRemote(home.unit, { serial: '012345' });
    expect(
      await send({ serial: 12345, battery_pct: 5 }, { serial: '0012345', battery_pct: 15 }),
    ).toMatchObject({
      accepted: 1,
      rejected: [{ index: 0, reason: 'serial: Several remotes fit: "0012345", "012345".' }],
    });
    expect(await inbox()).toMatchObject([{ ref_id: remote.id }]);
  });

  test.each([8 * minuteMs, hourMs, dayMs, undefined])(
    'a reading %s ms ahead counts as of its arrival',
    async (ahead) => {
      await send({ ...reading(10), at: ahead && new Date(start + ahead) });
      expect(await state()).toMatchObject({ battery_pct: 10, last_seen: clock.now().toISOString() });
      expect(await inbox()).toHaveLength(1);
    },
  );

  test('a reading from a fast clock does not hide the next, and is still known as a replay', async () => {
    const early = reading(60, new Date(start + 4 * minuteMs));
    await send(early);
    await send(reading(15));
    clock.advance(minuteMs);
    expect(await send(early)).toEqual({ accepted: 0, ignored: 1, rejected: [] });
    expect(await state()).toMatchObject({ battery_pct: 15 });
    expect(await inbox()).toHaveLength(1);
  });

  test('readings that all count as of one arrival keep their order', async () => {
    const lows = Array.from({ length: 300 }, (_, second) => reading(15, new Date(start + second * 1000)));
    expect(await send(reading(100, new Date(start + hourMs)), ...lows)).toMatchObject({ accepted: 301 });
    expect(await state()).toMatchObject({ battery_pct: 100 });
    clock.advance(minuteMs);
    expect(await send(reading(12, null), reading(90, null))).toMatchObject({ accepted: 2 });
    expect(await state()).toMatchObject({ battery_pct: 90 });
    expect(await inbox()).toEqual([]);
  });
});

describe('bad rows', () => {
  test('each says its cause', async () => {
    const { rejected } = await send(
      reading(0.4),
      reading(255),
      reading(15, '2000-01-01T00:03:00'),
      reading(15, new Date(start + 27 * hourMs + 5 * minuteMs)),
      reading(15, new Date(start + 400 * dayMs)),
    );
    expect(rejected.map(({ reason }) => reason)).toEqual([
      'battery_pct: 0.4 may mean 40%. Give a level from 0 to 100.',
      'battery_pct: Give a level from 0 to 100, or `low` as true or false.',
      "at: Before 2005: the device's clock has been reset.",
      expect.stringMatching(/^at: 27 hours, 5 minutes ahead of the server's clock; the limit is 24 hours/),
      expect.stringMatching(/^at: 400 days ahead/),
    ]);
  });

  test.each([255, -1, 0.4, '0,4', '', 'n/a', '1e1', true, null])(
    'level %j is rejected and changes nothing',
    async (level) => {
      await sendEach(80);
      clock.advance(minuteMs);
      expect(await send({ ...reading(0), battery_pct: level })).toEqual({
        accepted: 0,
        ignored: 0,
        rejected: [{ index: 0, reason: expect.stringMatching(/^battery_pct: /) }],
      });
      expect(await state()).toMatchObject({ battery_pct: 80 });
      expect(await inbox()).toEqual([]);
    },
  );

  test('each is named by index and reason, and the rest is kept', async () => {
    const reply = await send(
      { ...reading(50), serial: 'unknown' },
      reading(50, '2026-02-30T10:00:00Z'),
      reading(50, new Date(start + dayMs + 1)),
      null,
      { ...reading(50), serial: 'a\0b' },
      { ...reading(60, new Date(start + dayMs)), serial: '  ab-123 ' },
    );
    expect(reply.rejected.map(({ index, reason }) => `${index} ${reason.split(':')[0]}`)).toEqual([
      '0 serial',
      '1 at',
      '2 at',
      '3 body',
      '4 serial',
    ]);
    expect(reply.accepted).toBe(1);
    expect(await state()).toMatchObject({ battery_pct: 60 });
  });

  test("another condominium's serial is unknown", async () => {
    const { rejected } = await ok(server.reportBattery(await server.addCondominium(), [reading(5)]));
    expect(rejected).toHaveLength(1);
  });

  test('5,001 rows are refused whole', async () => {
    expect((await server.reportBattery(home.condominium, Array(5001).fill(reading(5)))).status).toBe(413);
    expect(await state()).toMatchObject({ last_seen: null });
  });
});

describe('order and replays', () => {
  test("a time without an offset is the condominium's", async () => {
    await send(reading(50, '2026-03-10T09:00:00'));
    expect(await state()).toMatchObject({ last_seen: '2026-03-10T12:00:00.000Z' });
  });

  test('an older reading only joins the history', async () => {
    await send(reading(90, '2026-03-10T10:00'));
    expect(await send(reading(12, '2026-03-10T09:00'))).toMatchObject({ accepted: 1 });
    expect(await state()).toMatchObject({ battery_pct: 90 });
    expect(await inbox()).toEqual([]);
  });

  test('only the newest reading of a request counts, however long the request', async () => {
    const lows = Array.from({ length: 600 }, (_, index) =>
      reading(15, new Date(start - (600 - index) * 1000)),
    );
    expect(await send(...lows, reading(100))).toMatchObject({ accepted: 601 });
    expect(await state()).toMatchObject({ battery_pct: 100 });
    expect(await inbox()).toEqual([]);
  });

  test('a replay changes nothing, even 8 days later or with another level', async () => {
    const first = reading(15);
    expect(await send(first, first)).toEqual({ accepted: 1, ignored: 1, rejected: [] });
    clock.advance(8 * dayMs);
    expect(await send(first, { ...first, battery_pct: 3 })).toEqual({
      accepted: 0,
      ignored: 2,
      rejected: [],
    });
    expect(await state()).toMatchObject({ battery_pct: 15 });
    expect(await inbox()).toHaveLength(1);
  });
});

describe('the seven-day limit', () => {
  test('daily low readings alert on day 0 and at 168 hours', async () => {
    for (const offset of [0, 1, 2, 3, 4, 5, 6]
      .map((day) => day * dayMs)
      .concat(168 * hourMs - 1, 168 * hourMs)) {
      clock.set(start + offset);
      await send(reading(15));
    }
    expect((await inbox()).map(({ created_at }) => Date.parse(created_at) - start)).toEqual([
      168 * hourMs,
      0,
    ]);
  });

  test('a new battery does not reset it', async () => {
    for (const [day, level, alerts] of [
      [0, 15, 1],
      [1, 100, 1],
      [3, 15, 1],
      [7, 15, 2],
    ]) {
      clock.set(start + day * dayMs);
      await send(reading(level));
      expect(await inbox()).toHaveLength(alerts);
      expect((await state()).replaced_at === null).toBe(day !== 1);
    }
  });

  test('a silent remote is not reminded of', async () => {
    await send(reading(15));
    expect((await state()).next_reminder_at).toBe('2026-03-17T15:00:00.000Z');
    clock.advance(30 * dayMs);
    expect(await inbox()).toHaveLength(1);
    expect(await state()).toMatchObject({ next_reminder_at: null, condition: 'low' });
  });

  test('a remote that was fine turns silent after 14 days, with no alert', async () => {
    expect(await state()).toMatchObject({ condition: 'unheard' });
    await send(reading(21));
    clock.advance(14 * dayMs);
    expect(await state()).toMatchObject({ condition: 'ok' });
    clock.advance(20 * dayMs);
    expect(await state()).toMatchObject({ condition: 'silent', last_seen: new Date(start).toISOString() });
    expect(await inbox()).toEqual([]);
  });

  test('a reading over seven days old is kept, and leaves the limit unused', async () => {
    await send(reading(15, new Date(start - 168 * hourMs - 1)));
    expect(await state()).toMatchObject({ battery_pct: 15, last_alert_at: null });
    await sendEach(15);
    expect(await inbox()).toHaveLength(1);
  });

  test.each([
    ['an empty unit', () => home.resident, { moved_out: true }, { moved_out: false }],
    ['a suspended condominium', () => home.condominium, { status: 'suspended' }, {}],
    ['a retired remote', () => remote, { retired: true }, { retired: false }],
  ])('%s alerts nobody, and leaves the limit unused', async (_name, record, away, back) => {
    await record().update(away);
    await sendEach(15);
    await record().update(back);
    expect(await state()).toMatchObject({ battery_pct: 15, last_alert_at: null });
    expect(await inbox()).toEqual([]);
    await sendEach(14);
    expect(await inbox()).toHaveLength(1);
  });
});

describe('delivery', () => {
  test('every current resident of the unit gets one, whatever their toggle, and nobody else', async () => {
    const housemate = await server.addResident(home.unit);
    await ok(housemate.api.patch('/me', { alert_prefs: { remote_battery_low: false } }));
    const neighbour = await server.addResident(await server.addUnit(home.condominium));
    await sendEach(15);
    expect(
      [await inbox(), await inbox(housemate), await inbox(neighbour)].map(({ length }) => length),
    ).toEqual([1, 1, 0]);
  });

  test('a failed inbox write undoes the reading, so the retry alerts', async () => {
    await sql`alter table alerts add constraint broken check (false) not valid`.execute(server.db);
    const failed = await server.reportBattery(home.condominium, [reading(15)]);
    await sql`alter table alerts drop constraint broken`.execute(server.db);
    expect(failed.status).toBe(500);
    expect(await send(reading(15))).toMatchObject({ accepted: 1 });
    expect(await inbox()).toHaveLength(1);
  });

  test('sixteen concurrent copies of one batch alert each resident once a remote', async () => {
    const housemate = await server.addResident(home.unit);
    const other = await server.addRemote(home.unit);
    const batch = [reading(15), { ...reading(10), serial: other.serial }];
    const replies = await Promise.all(
      Array.from({ length: 16 }, (_, copy) => send(...(copy % 2 ? batch : batch.toReversed()))),
    );
    expect(replies.reduce((sum, { accepted }) => sum + accepted, 0)).toBe(2);
    for (const resident of [home.resident, housemate])
      expect((await inbox(resident)).map(({ ref_id }) => ref_id).sort()).toEqual(
        [remote.id, other.id].sort(),
      );
  });

  test('sixteen different low readings at once alert once', async () => {
    await Promise.all(
      Array.from({ length: 16 }, (_, index) => send(reading(index, new Date(start - 16 + index)))),
    );
    expect(await inbox()).toHaveLength(1);
    expect(await state()).toMatchObject({ battery_pct: 15 });
  });
});

describe("a remote's screen", () => {
  test.each([
    [[15, 40], true],
    [[15, 39], false],
    [[true, false], true],
    [[true, 90], true],
    [[false, 90], false],
    [[14, 100, 13], false],
    [[true, false, true], false],
    [[30, 90, 40], false],
  ])('readings %j show a replaced battery: %s', async (levels, replaced) => {
    await sendEach(...levels);
    const { replaced_at, last_seen, history } = await state();
    expect(replaced_at).toBe(replaced ? last_seen : null);
    expect(history.replacements).toEqual(replaced ? [last_seen] : []);
  });

  test.each([
    [7 * dayMs, 40, false],
    [7 * dayMs, 41, true],
    [7 * dayMs + 1, 15, true],
  ])('30, 90 and, %i ms later, %i show a replaced battery: %s', async (later, level, replaced) => {
    await sendEach(30, 90);
    const rise = clock.now().toISOString();
    clock.advance(later);
    await send(reading(level));
    expect((await state()).replaced_at).toBe(replaced ? rise : null);
  });

  test('the chart holds 90 days, thinned without losing the dip, and older replacements still show', async () => {
    const hourly = Array.from({ length: 24 * 100 }, (_, hour) =>
      reading(hour === 24 * 95 ? 10 : hour === 501 ? 31 : 50, new Date(start - hour * hourMs)),
    );
    await send(...hourly);
    const { history, replaced_at } = await state();
    expect(history.readings.length).toBeLessThanOrEqual(362);
    expect(history.readings[0].at >= history.from).toBe(true);
    expect(history.readings.map(({ battery_pct }) => battery_pct)).toContain(31);
    expect(Date.parse(replaced_at)).toBe(start - (24 * 95 - 1) * hourMs);
  });

  test('readings from before a move-in, or from another unit, stay hidden', async () => {
    await send(
      reading(10, '2026-03-01T12:00'),
      reading(90, '2026-03-04T23:59'),
      reading(89, '2026-03-05T00:00'),
    );
    await home.resident.update({ moved_in_on: '2026-03-05' });
    expect(await state()).toMatchObject({ replaced_at: null, history: { readings: [{ battery_pct: 89 }] } });

    const nextDoor = await server.addUnit(home.condominium);
    const neighbour = await server.addResident(nextDoor);
    await remote.update({ unit_id: nextDoor.id });
    expect((await home.api.get(`/remotes/${remote.id}`)).status).toBe(404);
    expect((await ok(neighbour.api.get(`/remotes/${remote.id}`))).history.readings).toEqual([]);
  });

  test('a serial is unique in its condominium, and a retired remote leaves the list', async () => {
    const twin = await server.provider.put(`/remotes/${crypto.randomUUID()}`, {
      unit_id: home.unit.id,
      serial: 'ab-123 ',
    });
    expect([twin.status, twin.body.code]).toEqual([409, 'duplicate_serial']);
    expect((await ok(home.api.get('/remotes'))).items).toMatchObject([
      { serial: 'AB-123', battery_pct: null, low: false },
    ]);
    await remote.update({ retired: true });
    expect((await ok(home.api.get('/remotes'))).items).toEqual([]);
  });
});
