import { expect, test } from 'vitest';
import { allItems, homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

async function setUp(fields = {}) {
  const home = await homeWithGate(server);
  const visitor = await home.addVisitor({
    valid_from: '2026-03-20T10:00',
    valid_until: '2026-03-25T18:00',
    recurring: false,
    ...fields,
  });
  const issue = (body?, headers?) => home.api.post(`/visitors/${visitor.id}/passes`, body, headers);
  const verdict = async (code, area?) => (await home.scan(code, area)).reason ?? 'valid';
  return { ...home, visitor, issue, verdict };
}

test('a pass has a 32-character code, expires with its visitor and works once', async () => {
  const { visitor, unit, issue, scan } = await setUp();
  const { status, body } = await issue();
  expect(status).toBe(201);
  expect(body).toMatchObject({ area: 'main_entrance', expires_at: visitor.valid_until, used_at: null });
  expect(body.code).toHaveLength(32);
  expect(await scan(`${body.code.toUpperCase()}\r\n`)).toEqual({
    valid: true,
    visitor_id: visitor.id,
    unit_id: unit.id,
  });
  server.clock.set('2026-03-21T12:00-03:00');
  expect(await scan(body.code)).toEqual({ valid: false, reason: 'used' });
});

test("a recurring visitor's pass works once each local day", async () => {
  const { issue, verdict } = await setUp({ recurring: true });
  const { code } = await ok(issue());
  for (const [time, expected] of [
    ['20T12:00', 'valid'],
    ['20T23:59', 'used'],
    ['21T00:00', 'valid'],
    ['21T00:00', 'used'],
  ]) {
    server.clock.set(`2026-03-${time}-03:00`);
    expect(await verdict(code), time).toBe(expected);
  }
});

test.each([false, true])('of many scans at once exactly one wins (recurring: %s)', async (recurring) => {
  const { issue, verdict } = await setUp({ recurring });
  const { code } = await ok(issue());
  const verdicts = await Promise.all(Array.from({ length: 12 }, () => verdict(code)));
  expect(verdicts.sort()).toEqual([...Array(11).fill('used'), 'valid']);
});

test("a pass follows its visitor's dates, and a refusal does not use it", async () => {
  const { api, visitor, issue, verdict } = await setUp({ valid_from: '2026-03-21T00:00' });
  const { code } = await ok(issue());
  expect(await verdict(code)).toBe('not_yet_valid');
  server.clock.set(visitor.valid_until);
  expect(await verdict(code)).toBe('expired');
  expect((await issue()).body.code).toBe('visitor_expired');
  await ok(api.patch(`/visitors/${visitor.id}`, { valid_until: '2026-03-26T18:00' }));
  expect(await verdict(code)).toBe('expired');
  expect(await verdict((await ok(issue())).code)).toBe('valid');
});

test('cancelling the visitor voids the pass', async () => {
  const { api, visitor, issue, verdict } = await setUp();
  const { code } = await ok(issue());
  await ok(api.delete(`/visitors/${visitor.id}`));
  expect(await verdict(code)).toBe('cancelled');
  expect((await issue()).body.code).toBe('visitor_cancelled');
});

test('a gate that names another area is refused, also with reservations off', async () => {
  const { condominium, issue, verdict } = await setUp();
  const rules = { slot_hours: 4, max_days_ahead: 30, cancel_cutoff_hours: 24 };
  const hall = await server.put('common-areas', { condominium_id: condominium.id, name: 'Salão', ...rules });
  await condominium.update({ reservations_enabled: false });
  const pass = await ok(issue({ area: hall.id }));
  expect(pass.area).toBe('Salão');
  expect(await verdict(pass.code, 'main_entrance')).toBe('wrong_area');
  expect(await verdict(pass.code, 'SALAO')).toBe('valid');
  expect(await verdict((await ok(issue())).code, hall.id)).toBe('wrong_area');
  expect((await issue({ area: 'Heliponto' })).body.fields).toHaveProperty('area');
});

test("noise and another condominium's codes are unknown", async () => {
  const { verdict } = await setUp();
  const { code } = await ok((await setUp()).issue());
  for (const scanned of [code, '', 'https://example.com/\u0000', '0'.repeat(32)])
    expect(await verdict(scanned)).toBe('unknown');
});

test('with QR access off, passes are neither made nor accepted', async () => {
  const { condominium, issue, verdict } = await setUp();
  const { code } = await ok(issue());
  await condominium.update({ qr_access_enabled: false });
  expect(await issue()).toMatchObject({ status: 403, body: { code: 'feature_off' } });
  expect(await verdict(code)).toBe('not_enabled');
});

test('a double tap makes one pass', async () => {
  const { issue } = await setUp();
  const [first, second] = await Promise.all([1, 2].map(() => ok(issue({}, { 'idempotency-key': 'tap' }))));
  expect(second).toEqual(first);
});

test('a resident gets their own code for an area again, until it is used up', async () => {
  const { api, condominium, unit, visitor, issue, verdict } = await setUp();
  const housemate = await server.addResident(unit, { document: '22233344455' });
  const hall = await server.addCommonArea(condominium);
  const code = async (body?) => (await ok(issue(body))).code;
  const first = await code();
  expect(await code()).toBe(first);
  expect(await code({ area: hall.id })).not.toBe(first);
  expect((await ok(housemate.api.post(`/visitors/${visitor.id}/passes`))).code).not.toBe(first);

  await verdict(first);
  const second = await code();
  expect(await verdict(second)).toBe('valid');
  await ok(api.patch(`/visitors/${visitor.id}`, { recurring: true }));
  expect([first, second]).toContain(await code());
});

test('a later end moves the expiry of a code that has not expired', async () => {
  const { api, visitor, issue, verdict } = await setUp();
  const { code } = await ok(issue());
  const { valid_until } = await ok(api.patch(`/visitors/${visitor.id}`, { valid_until: '2026-03-28T18:00' }));
  server.clock.set('2026-03-27T12:00-03:00');
  expect(await ok(issue())).toMatchObject({ code, expires_at: valid_until });
  expect(await verdict(code)).toBe('valid');
});

test.each([
  [{ name: 'Pedro' }, 'cancelled', 2],
  [{ name: 'João Matos', document: '228706419' }, 'cancelled', 2],
  [{ document: '228706419' }, 'valid', 1],
  [{ name: 'Seu JOAO da Silva', phone: '11987654321' }, 'valid', 1],
])('after the edit %j the code is %s', async (changes, expected, alerts) => {
  const { api, visitor, issue, verdict } = await setUp();
  const { code } = await ok(issue());
  await ok(api.patch(`/visitors/${visitor.id}`, changes));
  expect(await verdict(code)).toBe(expected);
  expect(await allItems(api, '/alerts')).toHaveLength(alerts);
  expect(await verdict((await ok(issue())).code)).toBe('valid');
});

test("the gate's edit of an expired visitor into another person alerts once", async () => {
  const { api, visitor } = await setUp();
  server.clock.set('2026-03-26T12:00-03:00');
  await visitor.update({ name: 'Pedro', valid_until: '2026-03-27T12:00' });
  expect(await allItems(api, '/alerts')).toMatchObject([{ body: expect.stringContaining('Pedro') }, {}]);
});

test.each([
  ['moves out', async () => ({ moved_out: true })],
  ['moves upstairs', async (condominium) => ({ unit_id: (await server.addUnit(condominium)).id })],
])("when one of two residents %s, their code for the other's visitor stops", async (_how, departure) => {
  const { api, condominium, unit, verdict } = await setUp();
  const leaver = await server.addResident(unit, { document: '22233344455' });
  const dates = { valid_from: '2026-03-20T10:00', valid_until: '2026-03-25T18:00' };
  const { id } = await ok(api.post('/visitors', { name: 'Lúcia', document: '115623840', ...dates }));
  const [kept, taken] = await Promise.all(
    [api, leaver.api].map((who) => ok(who.post(`/visitors/${id}/passes`))),
  );
  await leaver.update(await departure(condominium));
  expect([await verdict(taken.code), await verdict(kept.code)]).toEqual(['cancelled', 'valid']);
});

test('a code asked for at the moment of a move-out does not outlive it', async () => {
  const { unit, visitor, verdict } = await setUp();
  const leaver = await server.addResident(unit, { document: '22233344455' });
  const [reply] = await Promise.all([
    leaver.api.post(`/visitors/${visitor.id}/passes`),
    leaver.update({ moved_out: true }),
  ]);
  expect(['not_enabled', 'cancelled']).toContain(
    reply.status === 201 ? await verdict(reply.body.code) : reply.body.code,
  );
});

/** A pass, and the gate's check of it under a key. */
async function setUpRetries(fields?) {
  const home = await setUp(fields);
  const { code } = await ok(home.issue());
  const path = `/condominiums/${home.condominium.id}/passes/validate`;
  const check = async (key) =>
    (await ok(server.provider.post(path, { code }, key && { 'idempotency-key': key }))).reason ?? 'valid';
  return { ...home, check };
}

test("for two minutes, a gate's retry gets the first answer again, and any other check is refused", async () => {
  const { check } = await setUpRetries();
  expect(await Promise.all([check('read 1'), check('read 1')])).toEqual(['valid', 'valid']);
  expect([await check('read 2'), await check(undefined)]).toEqual(['used', 'used']);
  server.clock.advance(120_000);
  expect([await check('read 1'), await check('read 2')]).toEqual(['valid', 'used']);
  server.clock.advance(1);
  expect(await check('read 1')).toBe('used');
});

test('a retry keeps its answer when the dates begin or end meanwhile, but not after a cancellation', async () => {
  const { check } = await setUpRetries();
  for (const [time, answer] of [
    ['20T09:59:30', 'not_yet_valid'],
    ['25T17:59:30', 'valid'],
  ]) {
    server.clock.set(`2026-03-${time}-03:00`);
    expect(await check(time)).toBe(answer);
    server.clock.advance(60_000);
    expect(await check(time)).toBe(answer);
  }

  const other = await setUpRetries();
  expect(await other.check('read')).toBe('valid');
  await ok(other.api.delete(`/visitors/${other.visitor.id}`));
  expect(await other.check('read')).toBe('cancelled');
});

test("a retry after midnight does not use up a recurring visitor's next day", async () => {
  const { check } = await setUpRetries({ recurring: true });
  server.clock.set('2026-03-20T23:59:30-03:00');
  await check('read 1');
  server.clock.advance(60_000);
  expect([await check('read 1'), await check('read 2'), await check('read 3')]).toEqual([
    'valid',
    'valid',
    'used',
  ]);
});

test('only the resident who was shown a pass can read it, and it says when it was used', async () => {
  const { api, unit, issue, verdict } = await setUp();
  const pass = await ok(issue());
  const path = `/passes/${pass.id}`;
  await verdict(pass.code);
  expect(await ok(api.get(path))).toEqual({ ...pass, used_at: server.clock.now().toISOString() });
  expect((await (await server.addResident(unit)).api.get(path)).status).toBe(404);
});
