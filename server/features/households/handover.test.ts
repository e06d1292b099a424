import { describe, expect, test } from 'vitest';
import { column, householdTools } from '../../testing/households.ts';
import { allItems, homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { at, invite, codeFor, patch, moveOut, historyFrom, addPerson, activeIn, settledHome } =
  householdTools(server);

const load = ({ id }, rows, options?) =>
  ok(
    server.provider.post(`/condominiums/${id}/roster`, {
      csv: `Unidade;Nome;Documento;Entrada\n${rows}`,
      ...options,
    }),
  );

describe('a history starts when the last household ended', () => {
  test.each([
    ['when its move-out was recorded', {}, '2026-04-10'],
    ['after its leaving date', { leaves_on: '2026-03-31' }, '2026-04-01'],
  ])('%s, whatever date is given, until `backdate` opens it', async (_when, leaving, start) => {
    const { unit, resident, stay, cleaner } = await settledHome();
    await stay(cleaner, '2026-03-20T08:00');
    at('04-10T09:00');
    await moveOut(resident, leaving);
    at('04-12T09:00');
    const owner = await addPerson(unit, 'Otto', '2010-01-01');
    expect(owner).toMatchObject({ moved_in_on: '2010-01-01', history_cut_to: start });
    await patch(owner, { moved_in_on: '2026-03-15' });
    expect(await historyFrom(owner)).toBe(start);
    expect(await allItems(owner.api, '/access-logs')).toEqual([]);

    expect(await patch(owner, { backdate: true })).not.toHaveProperty('history_cut_to');
    await patch(owner, { moved_in_on: '2026-03-15' });
    expect(await historyFrom(owner)).toBe('2026-03-15');
    await patch(owner, { moved_in_on: '2010-01-01' });
    expect(await historyFrom(owner)).toBe(start);
  });

  test.each([
    ['with a recent date arrived', '2026-03-25', '2026-03-25'],
    ['with a date over 60 days old was added', '2010-01-01', '2026-04-01'],
  ])('which is when a newcomer %s', async (_who, date, start) => {
    const { unit, resident } = await settledHome();
    at('04-01T09:00');
    const newcomer = await addPerson(unit, 'Nina', date);
    at('04-10T09:00');
    expect(await moveOut(resident)).toMatchObject({
      handover: true,
      cancelled: { visitors: 2, vehicles: 1, codes: 2 },
    });
    expect(await historyFrom(newcomer)).toBe(start);
    expect(await historyFrom(await addPerson(unit, 'Otto', '2012-01-01'))).toBe(start);
  });

  test("and a roster's default date opens nothing to a newcomer beside the old household", async () => {
    const { condominium, unit } = await settledHome();
    at('03-25T09:00');
    const newcomer = await addPerson(unit, 'Nina', null);
    await load(condominium, `${unit.label};Nina;${newcomer.document};`, { moved_in_on: '2020-01-01' });
    expect(await historyFrom(newcomer)).toBe('2026-03-25');
  });
});

describe('one household', () => {
  test('is a couple who were added seconds apart on their first day', async () => {
    const { unit, resident, addVisitor } = await homeWithGate(server, { resident: { moved_in_on: null } });
    at('03-20T12:00:05');
    await addPerson(unit, 'Bruno', null);
    await ok(server.addVehicle(resident));
    await addVisitor({ name: 'Cleaner', valid_until: '2027-01-01T00:00' });
    at('04-20T12:00');
    expect((await moveOut(resident)).handover).toBe(false);
    expect(await activeIn(unit)).toEqual({ visitors: ['Cleaner'], plates: ['ABC1D23'] });
  });

  test.each([
    ['no date', '', false],
    ['another date', '10/03/2026', true],
  ])('may be two whom one import loaded: the second with %s', async (_date, date, handover) => {
    const { condominium } = await homeWithGate(server);
    await load(condominium, `101;Ivo Reis;RG771;01/01/2010\n101;Lia Reis;RG772;${date}`);
    at('04-20T12:00');
    const [ivo] = await allItems(server.provider, `/residents?condominium_id=${condominium.id}&q=ivo`);
    expect((await moveOut(ivo)).handover).toBe(handover);
  });
});

describe("the staff's word on a handover", () => {
  test('keeps the household of a partner who has just joined', async () => {
    const { unit, resident } = await settledHome();
    await addPerson(unit, 'Bruno', '2026-03-10');
    expect((await moveOut(resident, { handover: false })).handover).toBe(false);
    expect(await activeIn(unit)).toEqual({ visitors: ['Nurse', 'Old guest'], plates: ['OLD1233'] });
  });

  test.each(['with the move-out', 'afterwards'])(
    'makes newcomers of all who remain, sent %s',
    async (when) => {
      const { unit, resident } = await settledHome();
      const owner = await addPerson(unit, 'Otto', '2010-01-01');
      await invite(owner, 'Painter');
      at('03-22T09:00');
      if (when === 'afterwards') expect((await moveOut(resident)).handover).toBe(false);
      expect(await moveOut(resident, { handover: true })).toMatchObject({
        handover: true,
        cancelled: { vehicles: 1 },
      });
      expect(await activeIn(unit)).toEqual({ visitors: ['Painter'], plates: [] });
      expect(await column(owner.api, '/visitors', 'name')).toEqual(['Painter']);
      expect(await historyFrom(owner)).toBe('2026-03-22');
    },
  );

  test('goes with a move to another unit, however often that is sent', async () => {
    const { condominium, unit, resident } = await settledHome();
    await addPerson(unit, 'Bruno', '2026-03-10');
    const move = { unit_id: (await server.addUnit(condominium, { label: '101' })).id, handover: false };
    for (const reply of [await resident.update(move), await resident.update(move)])
      expect(reply).toMatchObject(move);
    expect((await activeIn(unit)).plates).toEqual(['OLD1233']);
  });

  test('cannot keep a unit that empties', async () => {
    const { unit, resident } = await settledHome();
    expect((await moveOut(resident, { handover: false })).handover).toBe(true);
    expect((await patch(resident, { handover: false })).handover).toBe(true);
    expect(await activeIn(unit)).toEqual({ visitors: [], plates: [] });
  });
});

describe('those who remain', () => {
  test("keep a leaver's visitor to whom they sent a code, until they leave too", async () => {
    const { unit, resident: son, cleaner, scan, codes } = await settledHome();
    const [mother, father] = [
      await addPerson(unit, 'Mara', '2015-01-01'),
      await addPerson(unit, 'Rui', '2015-01-01'),
    ];
    const code = await codeFor(mother, cleaner);
    expect((await moveOut(son)).cancelled).toEqual({ visitors: 0, vehicles: 0, codes: 2 });
    expect([await scan(codes[0]), await scan(code)]).toMatchObject([{ valid: false }, { valid: true }]);
    await moveOut(mother);
    expect(await ok(father.api.get(`/visitors/${cleaner.id}`))).toMatchObject({
      status: 'cancelled',
      cancel_reason: 'host_left',
    });
  });

  test.each([
    ['a departure', '2015-01-01', 'we cancelled 1 visitor and 2 QR codes.'],
    ['a handover', '2026-03-10', 'we cancelled 1 visitor, 1 vehicle, and 2 QR codes.'],
  ])('get one message with the numbers and no names after %s', async (_what, since, numbers) => {
    const { unit, resident } = await settledHome();
    const { api } = await addPerson(unit, 'Bruno', since);
    await ok(api.get('/me'));
    await moveOut(resident);
    await moveOut(resident);
    const messages = await allItems(api, '/messages');
    expect(messages).toMatchObject([{ sender_role: 'doorman', body: expect.stringContaining(numbers) }]);
    expect(messages[0].body).not.toMatch(/Ana|Cleaner|Nurse|OLD/);
    expect(await column(api, '/alerts', 'type')).toEqual(['message']);
  });

  test('get none when nothing that still worked was cancelled', async () => {
    const { unit, resident } = await homeWithGate(server);
    const { api } = await addPerson(unit, 'Bruno', '2015-01-01');
    await codeFor(
      resident,
      await invite(resident, 'Guest', { valid_from: '2026-03-20T00:00', valid_until: '2026-03-21T00:00' }),
    );
    at('03-22T09:00');
    await moveOut(resident);
    expect(await allItems(api, '/messages')).toEqual([]);
  });
});

test('a visitor says why they were cancelled', async () => {
  const { unit, resident, api, cleaner, nurse } = await settledHome();
  expect(cleaner.cancel_reason).toBeNull();
  await ok(api.delete(`/visitors/${cleaner.id}`));
  await ok(server.provider.patch(`/visitors/${nurse.id}`, { status: 'cancelled' }));
  await moveOut(resident);
  const visitors = await allItems(server.provider, `/visitors?unit_id=${unit.id}`);
  expect(Object.fromEntries(visitors.map(({ name, cancel_reason }) => [name, cancel_reason]))).toEqual({
    Cleaner: 'resident',
    Nurse: 'staff',
    'Old guest': 'handover',
  });
});

test("from their first day a resident is told who else sees the unit, by the provider's names", async () => {
  const { unit, resident } = await homeWithGate(server);
  const newcomer = await addPerson(unit, 'Nina', '2026-03-24');
  await ok(resident.api.patch('/me', { name: 'Portaria' }));
  const told = () =>
    Promise.all([resident, newcomer].map(async ({ api }) => (await ok(api.get('/housemates'))).names));
  expect(await told()).toEqual([[], null]);
  at('03-24T00:00');
  expect(await told()).toEqual([['Nina'], ['Ana Ribeiro']]);
});
