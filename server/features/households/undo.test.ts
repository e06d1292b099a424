import { describe, expect, test } from 'vitest';
import { allYear, column, householdTools } from '../../testing/households.ts';
import { ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { provider } = server;
const { at, invite, codeFor, patch, moveOut, historyFrom, addPerson, activeIn, settledHome } =
  householdTools(server);

const everything = { visitors: ['Cleaner', 'Nurse', 'Old guest'], plates: ['OLD1233'] };
const nothing = { visitors: [], plates: [] };
const undo = (resident) =>
  patch(resident, {
    unit_id: resident.unit_id,
    moved_in_on: resident.moved_in_on,
    moved_out: false,
    backdate: true,
  });

describe('undoing a move', () => {
  test.each([
    ['a move-out', ({ resident }) => moveOut(resident)],
    [
      'a move to another unit',
      async ({ resident, condominium }) =>
        patch(resident, { unit_id: (await server.addUnit(condominium, { label: '101' })).id }),
    ],
    [
      'a move-out and a plain return',
      async ({ resident }) => patch(await moveOut(resident), { moved_out: false }),
    ],
  ])('brings back the history, visitors, codes and car after %s', async (_what, mistake) => {
    const home = await settledHome();
    const { resident, api } = home;
    await ok(api.delete(`/visitors/${(await invite(resident, 'Unwanted')).id}`));
    await mistake(home);
    at('03-22T09:00');
    expect(await undo(resident)).toMatchObject({
      moved_in_on: '2015-01-01',
      moved_out: false,
      restored: { visitors: 3, vehicles: 1, codes: 2 },
    });
    expect(await activeIn(home.unit)).toEqual(everything);
    expect(await column(api, '/vehicles', 'status')).toEqual(['active']);
    expect(await historyFrom(resident)).toBe('2015-01-01');
    for (const code of home.codes) expect(await home.scan(code)).toMatchObject({ valid: true });
    expect(await historyFrom(await addPerson(home.unit, 'Bruno', '2015-01-01'))).toBe('2015-01-01');
  });

  test.each([
    ['first', 0, ['Cleaner', 'Nurse', 'Old guest']],
    ['last', 1, ['Nurse', 'Old guest', 'Teacher']],
  ])('of the %s of a couple to leave brings back nothing of the other', async (_which, index, visitors) => {
    const { unit, resident } = await settledHome();
    const couple = [resident, await addPerson(unit, 'Bruno', '2015-01-01')];
    await invite(couple[1], 'Teacher');
    for (const one of couple) await moveOut(one);
    await undo(couple[index]);
    expect(await activeIn(unit)).toEqual({ ...everything, visitors });
    await undo(couple[1 - index]);
    expect((await activeIn(unit)).visitors).toEqual([...everything.visitors, 'Teacher']);
  });

  test.each([
    ['04-19T12:00', undefined, ['OLD1233']],
    ['04-19T12:01', 'too_late', []],
  ])('works for 30 days: %s', async (time, refusal, plates) => {
    const { unit, resident } = await settledHome();
    await moveOut(resident);
    at(time);
    expect((await undo(resident)).undo_refused).toBe(refusal);
    expect((await activeIn(unit)).plates).toEqual(plates);
    expect(await column(resident.api, '/visitors', 'name')).toEqual(everything.visitors);
  });

  test.each([
    ['has come', null, 'another_household', nothing],
    ['is still awaited', '2026-04-01', undefined, everything],
  ])('when another household %s', async (_state, date, refusal, active) => {
    const { unit, resident } = await settledHome();
    await moveOut(resident);
    await addPerson(unit, 'Nina', date);
    expect((await undo(resident)).undo_refused).toBe(refusal);
    expect(await activeIn(unit)).toEqual(active);
  });

  test('leaves a vehicle whose removal staff have completed', async () => {
    const { unit, resident, car } = await settledHome();
    await moveOut(resident);
    await ok(provider.patch(`/vehicles/${car.id}`, { status: 'removed' }));
    await undo(resident);
    expect(await activeIn(unit)).toEqual({ ...everything, plates: [] });
  });

  test('leaves a car that went on to another unit hidden from the household there', async () => {
    const { condominium, unit, resident } = await settledHome();
    const next = await server.addUnit(condominium, { label: '101' });
    await patch(resident, { unit_id: next.id });
    await ok(server.addVehicle(resident, { plate: 'OLD1233' }));
    at('03-21T09:00');
    await moveOut(resident);
    const { api } = await addPerson(next, 'Nina', null);
    expect((await undo(resident)).restored).toEqual({ visitors: 3, vehicles: 0, codes: 2 });
    expect(await column(api, '/vehicles', 'plate')).toEqual([]);
    await ok(server.addVehicle(resident, { plate: 'OLD1233' }));
    expect(await activeIn(unit)).toEqual(everything);
  });

  test('lets in nobody whom the household has since taken on again and dismissed', async () => {
    const { unit, resident, cleaner, codes, scan } = await settledHome();
    const { api } = await addPerson(unit, 'Bruno', '2015-01-01');
    await moveOut(resident);
    const again = await ok(
      api.post('/visitors', { name: 'Cleaner', document: cleaner.document, ...allYear }),
    );
    await ok(api.delete(`/visitors/${again.id}`));
    await undo(resident);
    expect([await scan(codes[0]), await scan(codes[1])]).toMatchObject([{ valid: false }, { valid: true }]);
  });

  test('revives no code of a visitor who has since been edited into someone else', async () => {
    const { unit, resident, nurse, codes, scan } = await settledHome();
    const { api } = await addPerson(unit, 'Bruno', '2015-01-01');
    await moveOut(resident);
    await ok(api.patch(`/visitors/${nurse.id}`, { name: 'Pedro', ...allYear }));
    await undo(resident);
    expect(await scan(codes[1])).toEqual({ valid: false, reason: 'cancelled' });
  });

  test("opens no more of an earlier household's time than before, even when it is sent twice", async () => {
    const { unit, resident } = await settledHome();
    await moveOut(resident);
    at('03-22T09:00');
    const owner = await addPerson(unit, 'Otto', '2010-01-01');
    await moveOut(owner);
    for (const reply of [await undo(owner), await undo(owner)])
      expect(reply.history_cut_to).toBe('2026-03-20');
    expect(await historyFrom(owner)).toBe('2026-03-20');
  });
});

describe("undoing moves into each other's units", () => {
  /** Each of them lives alone and has a guest, and is then moved to the next one's unit. */
  async function mixUp(names) {
    at('03-20T12:00');
    const condominium = await server.addCondominium();
    const people = [];
    for (const name of names) {
      const person = await addPerson(await server.addUnit(condominium, { label: name }), name, '2015-01-01');
      await invite(person, `Guest of ${name}`);
      people.push(person);
    }
    at('03-21T09:00');
    for (const [index, person] of people.entries()) {
      await patch(person, { unit_id: people[(index + 1) % people.length].unit_id });
      server.clock.advance(60_000);
    }
    return people;
  }

  async function expectUndone(people) {
    for (const person of people) expect((await undo(person)).undo_refused).toBeUndefined();
    for (const person of people)
      expect([(await activeIn({ id: person.unit_id })).visitors, await historyFrom(person)]).toEqual([
        [`Guest of ${person.name}`],
        '2015-01-01',
      ]);
  }

  test.each(['slice', 'toReversed'])('works for a swap in either order: %s', async (order) => {
    await expectUndone((await mixUp(['Ana', 'Bia']))[order]());
  });

  test('works after they were swapped back without `backdate`', async () => {
    const people = await mixUp(['Ana', 'Bia']);
    for (const person of people) await patch(person, { unit_id: person.unit_id });
    await expectUndone(people);
  });

  test('is still refused when the next household came from a third unit', async () => {
    const { condominium, unit, resident } = await settledHome();
    const [wrong, third] = await Promise.all(
      ['101', '102'].map((label) => server.addUnit(condominium, { label })),
    );
    const nina = await patch(await addPerson(wrong, 'Nina', '2015-01-01'), { unit_id: third.id });
    at('03-21T09:00');
    await patch(resident, { unit_id: wrong.id });
    await patch(nina, { unit_id: unit.id });
    expect((await undo(resident)).undo_refused).toBe('another_household');
  });

  test('works in a longer ring once the move into the unit is undone too', async () => {
    const [ana, bia, cid] = await mixUp(['Ana', 'Bia', 'Cid']);
    expect((await undo(ana)).undo_refused).toBe('another_household');
    await expectUndone([bia, cid, ana]);
  });
});

describe('undoing a handover alone', () => {
  test("gives the partner the household's history, visitors and car, and the leaver nothing", async () => {
    const { unit, resident, cleaner, codes, scan } = await settledHome();
    await invite(resident, 'Friend');
    at('03-21T09:00');
    const partner = await addPerson(unit, 'Bruno', '2018-01-01');
    const code = await codeFor(partner, cleaner);
    await moveOut(resident);
    expect([await activeIn(unit), await historyFrom(partner)]).toEqual([nothing, '2026-03-21']);

    at('03-22T09:00');
    expect(await patch(resident, { handover: false })).toMatchObject({
      moved_out: true,
      handover: false,
      restored: { visitors: 3, vehicles: 1, codes: 1 },
    });
    expect([await activeIn(unit), await historyFrom(partner)]).toEqual([everything, '2018-01-01']);
    expect([await scan(codes[0]), await scan(code)]).toMatchObject([{ valid: false }, { valid: true }]);
    expect(await column(partner.api, '/vehicles', 'plate')).toEqual(['OLD1233']);
  });

  test.each([null, '2026-04-01'])(
    'is refused for a household that was added since, from %s',
    async (date) => {
      const { unit, resident } = await settledHome();
      await moveOut(resident);
      await addPerson(unit, 'Nina', date);
      expect(await patch(resident, { handover: false })).toMatchObject({
        handover: true,
        undo_refused: 'another_household',
      });
      expect(await activeIn(unit)).toEqual(nothing);
    },
  );
});
