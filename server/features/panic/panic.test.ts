import { hourMs, minuteMs } from '@concierge/rules';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { allItems, ok, openSocket, startTestServer, testProviderKey } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const press = (api, key?, body = {}) => api.post('/panic', body, key && { 'idempotency-key': key });
const pressLater = (api) => (server.clock.advance(minuteMs), ok(press(api)));
const advance = ({ id }, status) => server.provider.patch(`/panic-events/${id}`, { status });
const place = { lat: -23.561414, lng: -46.655882 };

test('an alarm tells the provider who, which unit, what phone and where', async () => {
  const { api, unit, condominium } = await server.addHome({ resident: { phone: '11 98765-0001' } });
  await ok(press((await server.addHome()).api));
  const { status, body } = await press(api, undefined, place);
  expect([status, body]).toMatchObject([201, { ...place, status: 'sent' }]);
  expect(
    await allItems(server.provider, `/panic-events?condominium_id=${condominium.id}&status=sent`),
  ).toMatchObject([
    {
      ...place,
      id: body.id,
      resident_name: 'Ana Ribeiro',
      resident_phone: '+5511987650001',
      unit_label: unit.label,
      condominium_name: condominium.name,
    },
  ]);
});

test.each([
  [undefined],
  [null],
  [[]],
  [{ lat: 91, lng: 10 }],
  [{ lat: 'here', lng: null }],
  [{ lat: -23.5 }],
  [{ lat: 0, lng: 0 }],
])('with the body %j the alarm goes, without a place', async (body) => {
  const { api } = await server.addHome();
  expect(await api.post('/panic', body)).toMatchObject({ status: 201, body: { lat: null, lng: null } });
});

test('one alarm in 60 seconds for each resident, and refusals do not lengthen the wait', async () => {
  const { api, unit } = await server.addHome();
  const housemate = await server.addResident(unit);
  server.clock.advance(0);
  await ok(press(api));
  await ok(press(housemate.api));
  for (const [ms, wait] of [
    [18_000, '42'],
    [41_999, '1'],
  ]) {
    server.clock.advance(ms);
    const { status, headers } = await press(api);
    expect([status, headers.get('retry-after')]).toEqual([429, wait]);
  }
  server.clock.advance(1);
  expect((await press(api)).status).toBe(201);
});

test('a retry gets the first alarm as it now stands, however late', async () => {
  const { api } = await server.addHome();
  const first = await ok(press(api, 'one'));
  expect(await ok(press(api, 'one'))).toEqual(first);
  await ok(advance(first, 'acknowledged'));
  server.clock.advance(hourMs);
  expect(await ok(press(api, 'one'))).toMatchObject({ id: first.id, status: 'acknowledged' });
  expect(await allItems(api, '/panic')).toMatchObject([{ idempotency_key: 'one' }]);
});

test('a retry brings the latest place to the consoles, and one without a place erases none', async () => {
  const { api } = await server.addHome();
  const { frames } = await openSocket(`${server.url}/provider/ws`, {
    authorization: `Bearer ${testProviderKey}`,
  });
  const { id } = await ok(press(api, 'one'));
  await ok(press(api, 'one', place));
  expect(await ok(press(api, 'one'))).toMatchObject({ id, ...place });
  await expect.poll(() => frames.findLast(({ panic }) => panic?.id === id)?.panic).toMatchObject(place);
});

test('a late fix reaches the consoles on the newest open alarm, and raises none', async () => {
  const { api, unit } = await server.addHome();
  const housemate = await server.addResident(unit);
  const { frames } = await openSocket(`${server.url}/provider/ws`, {
    authorization: `Bearer ${testProviderKey}`,
  });
  const [first, second, third] = [await pressLater(api), await pressLater(api), await pressLater(api)];
  await ok(advance(third, 'closed'));
  expect((await housemate.api.put('/panic/place', place)).status).toBe(404);
  await ok(api.put('/panic/place', place));
  await ok(api.put('/panic/place', { lat: 0, lng: 0 }));
  await expect
    .poll(() => frames.findLast(({ panic }) => panic?.id === second.id)?.panic)
    .toMatchObject(place);

  for (const alarm of [first, second]) await ok(advance(alarm, 'closed'));
  expect((await api.put('/panic/place', { lat: 1, lng: 1 })).status).toBe(404);
  expect(await allItems(api, '/panic')).toMatchObject([{ lat: null }, place, { lat: null }]);
});

test("a late fix does not move last week's alarm, which nobody closed", async () => {
  const { api } = await server.addHome();
  await ok(advance(await ok(press(api, undefined, place)), 'acknowledged'));
  server.clock.advance(7 * 24 * hourMs);
  await ok(advance(await ok(press(api)), 'closed'));
  expect((await api.put('/panic/place', { lat: 1, lng: 1 })).status).toBe(404);
  expect(await allItems(api, '/panic')).toMatchObject([{ lat: null }, place]);
});

test.each([
  ['one key', () => 'same', Array(8).fill(201)],
  ['different keys', (index) => `key ${index}`, [201, ...Array(7).fill(429)]],
])('eight alarms at once with %s store one', async (_name, keyOf, statuses) => {
  const { api } = await server.addHome();
  const replies = await Promise.all(statuses.map((_, index) => press(api, keyOf(index))));
  expect(replies.map(({ status }) => status).sort()).toEqual(statuses);
  expect(await allItems(api, '/panic')).toHaveLength(1);
});

test('an alarm that could not be stored is not claimed, and uses up nothing', async () => {
  const { api } = await server.addHome();
  await sql`alter table panic_events add constraint broken check (false) not valid`.execute(server.db);
  const failed = await press(api, 'one', place);
  await sql`alter table panic_events drop constraint broken`.execute(server.db);
  expect([failed.status, (await press(api, 'one')).status]).toEqual([500, 201]);
  expect(server.logs.join()).not.toContain('23.56');
});

test('an alarm stamped by a fast clock does not block the next', async () => {
  const { api } = await server.addHome();
  server.clock.advance(hourMs);
  await ok(press(api));
  server.clock.release();
  expect([(await press(api)).status, (await press(api)).status]).toEqual([201, 429]);
});

test('the status only moves forward, and the resident hears each move once', async () => {
  const { api, resident } = await server.addHome();
  const { frames } = await openSocket(`${server.url}/ws?token=${resident.token}`);
  const alarm = await ok(press(api));
  const statuses = [];
  for (const status of ['acknowledged', 'acknowledged', 'sent', 'closed', 'acknowledged'])
    statuses.push((await advance(alarm, status)).status);
  expect(statuses).toEqual([200, 200, 422, 200, 422]);
  await expect
    .poll(() => frames)
    .toEqual(['acknowledged', 'closed'].map((status) => ({ type: 'panic_status', id: alarm.id, status })));
  expect(await ok(api.get(`/panic/${alarm.id}`))).toMatchObject({
    status: 'closed',
    closed_at: expect.any(String),
  });
});

test("an alarm is its sender's alone, even within the unit", async () => {
  const { api, unit } = await server.addHome();
  const housemate = await server.addResident(unit);
  const { id } = await ok(press(api, 'one', place));
  expect((await housemate.api.get(`/panic/${id}`)).status).toBe(404);
  expect((await ok(press(housemate.api, 'one'))).id).not.toBe(id);
});

const answered = async (api) =>
  (await allItems(api, '/panic')).map(({ answered_at }) => !!answered_at).reverse();

test.each([0, 1])(
  'acknowledging alarm %i of two covers both, and no later one nor a housemate’s',
  async (taken) => {
    const { api, unit } = await server.addHome();
    const housemate = await server.addResident(unit);
    const alarms = [await pressLater(api), await pressLater(api)];
    await pressLater(housemate.api);
    await ok(advance(alarms[taken], 'acknowledged'));
    // In the same millisecond as the acknowledgement, which is then repeated.
    await ok(press(api));
    await ok(advance(alarms[taken], 'acknowledged'));
    expect([await answered(api), await answered(housemate.api)]).toEqual([[true, true, false], [false]]);
  },
);

test('closing an alarm covers none, and two operators can take two alarms at once', async () => {
  const { api } = await server.addHome();
  const [closed, ...open] = [await pressLater(api), await pressLater(api), await pressLater(api)];
  await ok(advance(closed, 'closed'));
  expect(await answered(api)).toEqual([false, false, false]);
  await Promise.all(open.map((alarm) => ok(advance(alarm, 'acknowledged'))));
  expect(await answered(api)).toEqual([false, true, true]);
});

test.each(['1.0.0', '1.1.0'])(
  'an acknowledgement stored by %s covers the alarms before it',
  async (version) => {
    const at = (minute) => `2026-03-10T12:0${minute}:00.000Z`;
    const database = await openReleasedDatabase(version, (tables) => {
      const { id: resident_id, unit_id } = tables.residents[0];
      const alarm = (minute, acknowledged_at = null) => ({
        id: crypto.randomUUID(),
        resident_id,
        unit_id,
        status: acknowledged_at ? 'acknowledged' : 'sent',
        created_at: at(minute),
        acknowledged_at,
        ...(version === '1.1.0' && { reminders: 0 }),
      });
      tables.panic_events = [alarm(0, at(2)), alarm(1), alarm(3)];
    });
    const upgraded = await startTestServer({ database });
    onTestFinished(upgraded.close);
    const alarms = await upgraded.db.selectFrom('panic_events').selectAll().orderBy('created_at').execute();
    expect(alarms.map(({ answered_at }) => answered_at)).toEqual([at(2), at(2), null]);
  },
);
