import { validityOfDays } from '@concierge/rules';
import { expect, test } from 'vitest';
import { followTopic } from '../../testing/changes.ts';
import { allItems, homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const today = {
  name: 'João Pereira',
  document: '12.345.678-x',
  ...validityOfDays('2026-03-20', '2026-03-20'),
};
const names = async (api) => (await allItems(api, '/visitors')).map(({ name }) => name).sort();

test('a visitor for today is active, typed values are cleaned, and the whole unit is alerted', async () => {
  const { api, unit, resident } = await homeWithGate(server);
  const housemate = await server.addResident(unit);
  const { status, body } = await api.post('/visitors', { ...today, phone: '(11) 98765-4321' });
  expect(status).toBe(201);
  expect(body).toMatchObject({
    status: 'active',
    document: '12345678X',
    phone: '+5511987654321',
    recurring: false,
    created_by: resident.id,
    valid_from: '2026-03-20T03:00:00.000Z',
    valid_until: '2026-03-21T02:59:59.999Z',
  });
  expect(await allItems(housemate.api, '/visitors')).toEqual([body]);
  for (const reader of [api, housemate.api])
    expect(await allItems(reader, '/alerts')).toMatchObject([
      { type: 'visitor_registered', ref_id: body.id, body: 'João Pereira may come in on 20 Mar 2026.' },
    ]);
});

test.each([
  ['valid_until', { valid_until: '2026-03-19T10:00' }],
  ['valid_until', { valid_until: today.valid_from }],
  ['valid_until', { valid_until: '2026-04-19T00:00:00.001' }],
  ['valid_from', { valid_from: '2026-02-30T00:00' }],
  ['document', { document: '1.2-34' }],
  ['document', { document: 'A'.repeat(21) }],
  ['document', { document: '12345#' }],
  ['phone', { phone: '4321' }],
  ['name', { name: '  ' }],
])('a bad %s is refused and nothing is stored: %j', async (field, changes) => {
  const { api } = await homeWithGate(server);
  const { status, body } = await api.post('/visitors', { ...today, ...changes });
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  expect(await names(api)).toEqual([]);
  expect(await allItems(api, '/alerts')).toEqual([]);
});

test('30 days is the limit unless the visitor is recurring, in edits too', async () => {
  const { api } = await homeWithGate(server);
  const { id } = await ok(api.post('/visitors', { ...today, valid_until: '2026-04-19T00:00' }));
  const edit = (changes) => api.patch(`/visitors/${id}`, changes);
  expect((await edit({ valid_until: '2027-01-01T00:00' })).status).toBe(422);
  expect((await edit({ valid_until: '2027-01-01T00:00', recurring: true })).status).toBe(200);
  expect((await edit({ recurring: false })).body.fields).toHaveProperty('valid_until');
});

test('an edit keeps the fields that it leaves out, and a blank phone clears it', async () => {
  const { api } = await homeWithGate(server);
  const visitor = await ok(api.post('/visitors', { ...today, phone: '11987654321', recurring: true }));
  expect(await ok(api.patch(`/visitors/${visitor.id}`, { name: 'João' }))).toEqual({
    ...visitor,
    name: 'João',
  });
  expect((await ok(api.patch(`/visitors/${visitor.id}`, { phone: '' }))).phone).toBeNull();
  expect(await allItems(api, '/alerts')).toHaveLength(1);
});

test('a double tap makes one visitor and one alert', async () => {
  const { api } = await homeWithGate(server);
  const [first, second] = await Promise.all(
    [1, 2].map(() => ok(api.post('/visitors', today, { 'idempotency-key': 'tap' }))),
  );
  expect(await allItems(api, '/visitors')).toEqual([first]);
  expect(second).toEqual(first);
  expect(await allItems(api, '/alerts')).toHaveLength(1);
});

test('a visitor expires on read and by the hourly job, and new dates bring them back', async () => {
  const { api, get } = await homeWithGate(server);
  const { id } = await ok(api.post('/visitors', today));
  const stored = async () =>
    (await server.db.selectFrom('visitors').select('status').where('id', '=', id).executeTakeFirst()).status;
  await server.runJob('expire-visitors');
  expect(await stored()).toBe('active');

  server.clock.set('2026-03-21T00:00-03:00');
  expect((await get(`/visitors/${id}`)).status).toBe('expired');
  expect(await allItems(api, '/visitors?status=active')).toEqual([]);
  await server.runJob('expire-visitors');
  expect(await stored()).toBe('expired');

  await ok(api.patch(`/visitors/${id}`, { valid_until: '2026-03-22T00:00' }));
  expect([await stored(), (await get(`/visitors/${id}`)).status]).toEqual(['active', 'active']);
});

test("the doorman's visitor alerts once, an old record never, and a retry does not undo a cancellation", async () => {
  const { api, addVisitor } = await homeWithGate(server);
  await addVisitor();
  const visitor = await addVisitor(today);
  await visitor.update({});
  expect(await allItems(api, '/alerts')).toMatchObject([{ ref_id: visitor.id }]);

  expect((await ok(api.delete(`/visitors/${visitor.id}`))).status).toBe('cancelled');
  expect((await api.delete(`/visitors/${visitor.id}`)).status).toBe(200);
  expect((await visitor.update({})).status).toBe('cancelled');
  expect((await api.patch(`/visitors/${visitor.id}`, { name: 'Jô' })).body.code).toBe('visitor_cancelled');
});

test('staff list, edit and cancel visitors, but cannot move one to another unit', async () => {
  const { condominium, addVisitor } = await homeWithGate(server);
  const { id } = await addVisitor(today);
  const { provider } = server;
  expect((await ok(provider.patch(`/visitors/${id}`, { name: 'Jô' }))).name).toBe('Jô');
  const moved = await provider.put(`/visitors/${id}`, {
    ...today,
    unit_id: (await server.addUnit(condominium)).id,
  });
  expect(moved.body.fields).toHaveProperty('unit_id');
  await ok(provider.patch(`/visitors/${id}`, { status: 'cancelled' }));
  expect(await allItems(provider, `/visitors?condominium_id=${condominium.id}&status=cancelled`)).toEqual([
    await ok(provider.get(`/visitors/${id}`)),
  ]);
});

test("another unit's visitor answers 404", async () => {
  const { condominium, addVisitor } = await homeWithGate(server);
  const { id } = await addVisitor(today);
  const { api } = await server.addResident(await server.addUnit(condominium));
  const replies = await Promise.all([
    api.get(`/visitors/${id}`),
    api.patch(`/visitors/${id}`, { name: 'Jô' }),
    api.delete(`/visitors/${id}`),
    api.post(`/visitors/${id}/passes`),
    ...['', '/summary', '/by-visitor', '/export'].map((path) =>
      api.get(`/visit-records${path}?visitor_id=${id}`),
    ),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(404));
  expect(await names(api)).toEqual([]);
});

test('moving out cancels your visitors, the last to leave cancels all, and the next resident sees none', async () => {
  const { api, unit, resident, addVisitor } = await homeWithGate(server);
  const housemate = await server.addResident(unit);
  await ok(api.post('/visitors', { ...today, name: 'Mine' }));
  await ok(housemate.api.post('/visitors', { ...today, name: 'Theirs' }));
  await addVisitor({ ...today, name: 'Walk-in' });
  const active = async () =>
    (await allItems(server.provider, `/visitors?unit_id=${unit.id}&status=active`))
      .map(({ name }) => name)
      .sort();

  await resident.update({ moved_out: true });
  expect(await active()).toEqual(['Theirs', 'Walk-in']);
  expect(await names(housemate.api)).toEqual(['Mine', 'Theirs', 'Walk-in']);
  await housemate.update({ moved_out: true });
  expect(await active()).toEqual([]);
  expect(await names((await server.addResident(unit, { moved_in_on: null })).api)).toEqual([]);
});

test('a newcomer sees past visitors from the day they moved in, and everyone who can still get in', async () => {
  const { unit, addVisitor, stay } = await homeWithGate(server);
  const before = await addVisitor({ name: 'Before', valid_until: '2026-03-10T00:00' });
  await addVisitor({ name: 'Since', valid_until: '2026-03-10T08:00' });
  await addVisitor({ name: 'Standing', valid_until: '2027-01-01T00:00' });
  await stay(await addVisitor({ name: 'Late' }), '2026-03-12T10:00');
  const { api } = await server.addResident(unit, { moved_in_on: '2026-03-10' });
  expect(await names(api)).toEqual(['Late', 'Since', 'Standing']);
  expect((await api.get(`/visitors/${before.id}`)).status).toBe(404);
});

test('a key that is used again neither undoes an edit nor replaces one guest with another', async () => {
  const { api } = await homeWithGate(server);
  const send = (fields) => ok(api.post('/visitors', { ...today, ...fields }, { 'idempotency-key': 'form' }));
  const { id } = await send({});
  await ok(api.patch(`/visitors/${id}`, { name: 'Jô' }));
  await send({});
  await send({ name: 'Maria', document: '55555' });
  expect(await names(api)).toEqual(['Jô', 'Maria']);
});

test("what the gate repeats leaves a resident's edit alone, and a return after expiry alerts once", async () => {
  const { api, addVisitor } = await homeWithGate(server);
  const visitor = await addVisitor(today);
  const { valid_until } = await ok(api.patch(`/visitors/${visitor.id}`, { valid_until: '2026-03-20T15:00' }));
  expect(await visitor.update({})).toMatchObject({ valid_until });
  expect(await visitor.update({ name: 'João P.' })).toMatchObject({ name: 'João P.', valid_until });
  expect(await allItems(api, '/alerts')).toHaveLength(1);

  server.clock.set('2026-03-25T09:00-03:00');
  const again = validityOfDays('2026-03-25', '2026-03-25');
  await Promise.all([visitor.update(again), visitor.update(again)]);
  expect(await allItems(api, '/alerts')).toMatchObject([{ body: expect.stringContaining('25 Mar') }, {}]);
});

test("the gate's PUT may leave out `recurring` for a visitor of over 30 days, who stays recurring", async () => {
  const { addVisitor } = await homeWithGate(server);
  const visitor = await addVisitor(validityOfDays('2026-03-20', '2026-08-31'));
  for (const recurring of [undefined, null])
    expect(await visitor.update({ recurring, name: 'João Lima' })).toMatchObject({
      name: 'João Lima',
      recurring: true,
    });
  await expect(visitor.update({ recurring: false })).rejects.toThrow(/422.*30 days/);
});

test('a date past the last supported year is refused by its cause', async () => {
  const { api } = await homeWithGate(server);
  const { body } = await api.post('/visitors', {
    ...today,
    recurring: true,
    valid_until: '9999-12-31T23:59:59Z',
  });
  expect(body.fields).toEqual({ valid_until: 'Use a year from 1970 to 2199.' });
});

test("a housemate's open app hears of each new, edited, cancelled and expired visitor", async () => {
  const { api, unit, addVisitor } = await homeWithGate(server);
  const told = await followTopic(server, await server.addResident(unit), 'visitors');
  const { id } = await ok(api.post('/visitors', today));
  await ok(api.patch(`/visitors/${id}`, { recurring: true }));
  await ok(server.provider.patch(`/visitors/${id}`, { status: 'cancelled' }));
  await addVisitor(today);
  server.clock.set('2026-03-21T00:00-03:00');
  await server.runJob('expire-visitors');
  await told(5);
});

test('staff find a visitor by name, phone or document', async () => {
  const { condominium, addVisitor } = await homeWithGate(server);
  await addVisitor({ name: "Inês D'Ávila", document: '41.336.852-1', phone: '11987654321' });
  await addVisitor({ name: 'Rui Lopes' });
  const found = async (q) => {
    const query = new URLSearchParams({ condominium_id: condominium.id, q });
    return (await allItems(server.provider, `/visitors?${query}`)).map(({ name }) => name);
  };
  for (const q of ['davila ines', '(11) 98765-4321', '413368521', '41.336.852-1'])
    expect(await found(q), q).toEqual(["Inês D'Ávila"]);
  expect(await found('%')).toEqual([]);
});
