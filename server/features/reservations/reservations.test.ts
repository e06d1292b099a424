import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { followTopic } from '../../testing/changes.ts';
import { allItems, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

/** An area and two neighbours, at noon on 10 March 2026 in São Paulo. */
async function setUp(areaFields = {}, condominiumFields = {}) {
  server.clock.set('2026-03-10T12:00-03:00');
  const { condominium, resident: ana } = await server.addHome({ condominium: condominiumFields });
  const carlos = await server.addResident(await server.addUnit(condominium));
  const area = await server.addCommonArea(condominium, areaFields);
  const book = (who, starts_at, headers?) =>
    who.api.post('/reservations', { area_id: area.id, starts_at }, headers);
  const free = async (date) => (await ok(ana.api.get(`/common-areas/${area.id}/slots?date=${date}`))).items;
  return { condominium, ana, carlos, area, book, free };
}

const statuses = (replies) => replies.map(({ status }) => status).sort();
const localHours = (slots) => slots.map(({ starts_at }) => (new Date(starts_at).getUTCHours() + 21) % 24);

test('an overlap in one area is refused, while touching slots and other areas are free', async () => {
  const { condominium, ana, carlos, book, free } = await setUp();
  expect(await book(ana, '2026-03-14T18:00')).toMatchObject({
    status: 201,
    body: { starts_at: '2026-03-14T21:00:00.000Z', ends_at: '2026-03-15T01:00:00.000Z', status: 'confirmed' },
  });
  for (const start of ['2026-03-14T20:00', '2026-03-14T15:00', '2026-03-14T21:00Z'])
    expect(await book(carlos, start)).toMatchObject({ status: 409, body: { code: 'slot_unavailable' } });
  expect(localHours(await free('2026-03-14'))).toEqual([8, 9, 10, 11, 12, 13, 14]);
  await ok(book(carlos, '2026-03-14T14:00'));
  const grill = await server.addCommonArea(condominium, { name: 'Churrasqueira' });
  await ok(carlos.api.post('/reservations', { area_id: grill.id, starts_at: '2026-03-14T18:00' }));
});

test('the database itself refuses an overlap', async () => {
  const { ana, book } = await setUp();
  const { area_name, cancel_until, ...row } = await ok(book(ana, '2026-03-14T18:00'));
  const copy = server.db
    .insertInto('reservations')
    .values({ ...row, id: randomUUID(), starts_at: '2026-03-15T00:59Z' });
  await expect(copy.execute()).rejects.toMatchObject({ constraint: 'reservations_no_overlap' });
});

test('of several residents racing for overlapping slots, exactly one wins', async () => {
  const { condominium, ana, carlos, book } = await setUp();
  const unit = await server.addUnit(condominium);
  const rivals = [ana, carlos, await server.addResident(unit), await server.addResident(unit)];
  const replies = await Promise.all(rivals.map((who, turn) => book(who, `2026-03-14T${18 + (turn % 3)}:00`)));
  expect(statuses(replies)).toEqual([201, 409, 409, 409]);
});

test('the limit of two holds under concurrent requests', async () => {
  const { ana, book } = await setUp();
  await ok(book(ana, '2026-03-12T10:00'));
  const replies = await Promise.all([13, 14, 15, 16].map((day) => book(ana, `2026-03-${day}T10:00`)));
  expect(statuses(replies)).toEqual([201, 422, 422, 422]);
  expect(replies.find(({ status }) => status === 422).body.code).toBe('reservation_limit');
});

test('cancelled reservations and those that have begun do not count towards the limit', async () => {
  const { ana, book } = await setUp();
  await ok(book(ana, '2026-03-12T10:00'));
  const second = await ok(book(ana, '2026-03-13T10:00'));
  await ok(ana.api.delete(`/reservations/${second.id}`));
  await ok(book(ana, '2026-03-13T10:00'));
  expect((await book(ana, '2026-03-14T10:00')).status).toBe(422);
  server.clock.set('2026-03-12T10:00-03:00');
  await ok(book(ana, '2026-03-14T10:00'));
});

test('a double tap makes one reservation', async () => {
  const { ana, book } = await setUp();
  const replies = await Promise.all(
    [1, 2, 3].map(() => book(ana, '2026-03-14T18:00', { 'idempotency-key': 'tap' })),
  );
  expect(statuses(replies)).toEqual([201, 201, 201]);
  expect(await allItems(ana.api, '/reservations')).toEqual([replies[0].body]);
});

test("days ahead are counted on the condominium's calendar", async () => {
  const { ana, book, free } = await setUp({ max_days_ahead: 7 });
  server.clock.set('2026-03-10T23:30-03:00');
  await ok(book(ana, '2026-03-17T20:00'));
  expect((await book(ana, '2026-03-18T08:00')).body.fields.starts_at).toMatch(/at most 7 days ahead/);
  expect(await free('2026-03-18')).toEqual([]);
});

test('a start is a whole hour to come whose slot fits in the opening hours', async () => {
  const { ana, book, free } = await setUp({ opens_hour: 9, closes_hour: 22 });
  for (const start of ['10T12:00', '09T14:00', '14T08:00', '14T19:00', '14T10:30', '14T10:00:01'])
    expect((await book(ana, `2026-03-${start}`)).body.fields, start).toHaveProperty('starts_at');
  expect(localHours(await free('2026-03-10'))).toEqual([13, 14, 15, 16, 17, 18]);
  await ok(book(ana, '2026-03-14T18:00'));
});

test.each([
  ['2018-11-03', 24, '2018-11-03T03:00:00.000Z', '2018-11-04T03:00:00.000Z'],
  ['2018-11-04', 23, '2018-11-04T03:00:00.000Z', '2018-11-05T02:00:00.000Z'],
  ['2019-02-16', 24, '2019-02-16T02:00:00.000Z', '2019-02-17T03:00:00.000Z'],
])('slots cover %s exactly, around a change to or from summer time', async (day, count, first, last) => {
  const { free } = await setUp({ opens_hour: 0, slot_hours: 1, max_days_ahead: 365 });
  server.clock.set('2018-11-01T12:00Z');
  const slots = await free(day);
  expect([slots.length, slots[0].starts_at, slots.at(-1).ends_at]).toEqual([count, first, last]);
});

test('a resident cancels until the cutoff, and staff at any time', async () => {
  const { ana, carlos, book } = await setUp();
  const early = await ok(book(ana, '2026-03-14T18:00'));
  server.clock.set('2026-03-13T18:00-03:00');
  expect((await ok(ana.api.delete(`/reservations/${early.id}`))).status).toBe('cancelled');

  const late = await ok(book(carlos, '2026-03-14T18:00'));
  server.clock.advance(1);
  expect(await carlos.api.delete(`/reservations/${late.id}`)).toMatchObject({
    status: 422,
    body: { code: 'past_cutoff' },
  });
  expect((await ana.api.delete(`/reservations/${early.id}`)).status).toBe(200);
  await ok(server.provider.patch(`/reservations/${late.id}`, { status: 'cancelled' }));
  expect(await allItems(carlos.api, '/reservations')).toMatchObject([{ id: late.id, status: 'cancelled' }]);
});

test('moving out frees future slots and keeps the past', async () => {
  const { condominium, ana, carlos, book } = await setUp();
  await ok(book(ana, '2026-03-11T18:00'));
  await ok(book(ana, '2026-03-14T18:00'));
  server.clock.set('2026-03-12T12:00Z');
  await Promise.all([book(ana, '2026-03-15T18:00'), ana.update({ moved_out: true })]);
  const confirmed = await allItems(
    server.provider,
    `/reservations?condominium_id=${condominium.id}&status=confirmed`,
  );
  expect(confirmed).toMatchObject([{ starts_at: '2026-03-11T21:00:00.000Z' }]);
  await ok(book(carlos, '2026-03-14T18:00'));
});

test("a neighbour's reservation and another condominium's area are out of reach", async () => {
  const { ana, carlos, area, book } = await setUp();
  const { id } = await ok(book(ana, '2026-03-14T18:00'));
  expect((await carlos.api.delete(`/reservations/${id}`)).status).toBe(404);
  expect(await allItems(carlos.api, '/reservations')).toEqual([]);
  const { resident: stranger } = await server.addHome();
  expect((await book(stranger, '2026-03-15T18:00')).body.fields).toHaveProperty('area_id');
  expect((await stranger.api.get(`/common-areas/${area.id}/slots?date=2026-03-15`)).status).toBe(404);
  expect(await allItems(stranger.api, '/common-areas')).toEqual([]);
});

test('with reservations off, only the list of areas answers, and only for QR access', async () => {
  const { condominium, ana, area, book } = await setUp({}, { reservations_enabled: false });
  const off = { status: 403, body: { code: 'feature_off' } };
  expect(await book(ana, '2026-03-14T18:00')).toMatchObject(off);
  expect(await ana.api.get('/reservations')).toMatchObject(off);
  expect(await ana.api.get(`/common-areas/${area.id}/slots?date=2026-03-14`)).toMatchObject(off);
  expect(await allItems(ana.api, '/common-areas')).toMatchObject([
    { id: area.id, opens_hour: 8, closes_hour: 24 },
  ]);
  await condominium.update({ qr_access_enabled: false });
  expect(await ana.api.get('/common-areas')).toMatchObject(off);
});

test('an area needs room for one slot, and stays in its condominium', async () => {
  const { area } = await setUp();
  const refused = async (changes) =>
    (await server.provider.put(`/common-areas/${area.id}`, { ...area, ...changes })).body.fields;
  expect(await refused({ opens_hour: 21 })).toHaveProperty('slot_hours');
  expect(await refused({ condominium_id: (await server.addCondominium()).id })).toHaveProperty(
    'condominium_id',
  );
});

test('a key that is used again for another slot, or from another unit, books what was asked', async () => {
  const { condominium, ana, book } = await setUp();
  const bookAt = (time) => ok(book(ana, time, { 'idempotency-key': 'same' }));
  await bookAt('2026-03-14T18:00');
  expect((await bookAt('2026-03-15T18:00')).starts_at).toBe('2026-03-15T21:00:00.000Z');

  const next = await server.addUnit(condominium);
  await ana.update({ unit_id: next.id });
  expect(await bookAt('2026-03-14T18:00')).toMatchObject({ unit_id: next.id, status: 'confirmed' });
});

test("neighbours' open apps hear of a booking, its cancellation and a change to the area", async () => {
  const { ana, carlos, area, book } = await setUp();
  const told = await followTopic(server, carlos, 'reservations');
  const { id } = await ok(book(ana, '2026-03-14T18:00'));
  await ok(server.provider.patch(`/reservations/${id}`, { status: 'cancelled' }));
  await area.update({ slot_hours: 2 });
  await told(3);
  expect(await allItems(ana.api, '/reservations?status=confirmed')).toEqual([]);
});

test('a slot whose length changed since it was shown is not booked', async () => {
  const { ana, area } = await setUp();
  const book = (shown_ends_at) =>
    ana.api.post('/reservations', { area_id: area.id, starts_at: '2026-03-14T18:00', shown_ends_at });
  await area.update({ slot_hours: 2 });
  expect(await book('2026-03-14T22:00')).toMatchObject({ status: 409, body: { code: 'length_changed' } });
  expect((await book('2026-03-14T20:00')).status).toBe(201);
});
