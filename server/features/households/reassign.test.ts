import { describe, expect, test } from 'vitest';
import { column, householdTools } from '../../testing/households.ts';
import { allItems, ok } from '../../testing/index.ts';
import { newEmail, newPerson, newPhone, signInTools } from '../../testing/signIns.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { provider } = server;
const { at, invite, patch, moveOut, historyFrom, addPerson, activeIn, settledHome } = householdTools(server);
const { changeContact, reached } = signInTools(server);

const everything = { visitors: ['Cleaner', 'Nurse', 'Old guest'], plates: ['OLD1233'] };
const signedIn = async ({ id, email, phone }) => ({
  api: server.callerFor(await server.signIn(email ?? phone), id),
});
const overwrite = (record, more?) => patch(record, newPerson({ name: 'Priscila Luz', ...more }));
const putBack = ({ id, name, document, email, phone }, more?) =>
  patch({ id }, { name, document, email, phone, ...more });

async function seenBy(record) {
  const { api } = await signedIn(record);
  const lists = ['/visitors', '/vehicles', '/access-logs?from=2015-01-01', '/panic'];
  return (await Promise.all(lists.map((path) => allItems(api, path)))).flat();
}

/** It also has a visit and an alarm. Then it is two days later. */
async function livedInHome() {
  const home = await settledHome();
  await home.stay(home.cleaner, '2026-03-19T08:00');
  await ok(home.api.post('/panic'));
  at('03-22T09:00');
  return home;
}

describe('a record that is overwritten with the next tenant', () => {
  test('hands the unit over, and leaves the past with a record of the last tenant', async () => {
    const { resident, unit, api, codes, scan } = await livedInHome();
    const next = await overwrite(resident);
    expect(next).toMatchObject({
      moved_in_on: '2026-03-22',
      moved_out: false,
      handover: true,
      cancelled: { visitors: 3, vehicles: 1, codes: 2 },
    });
    expect(await seenBy(next)).toEqual([]);
    expect(await allItems((await signedIn(next)).api, '/alerts')).toEqual([]);
    expect(await scan(codes[0])).toMatchObject({ valid: false });
    expect((await api.get('/visitors')).status).toBe(401);
    expect(await ok(provider.get(`/residents/${next.former_id}`))).toMatchObject({
      name: resident.name,
      person_id: resident.person_id,
      moved_in_on: '2015-01-01',
      moved_out: true,
    });
    expect(await allItems(provider, `/panic-events?unit_id=${unit.id}`)).toMatchObject([
      { resident_id: next.former_id, resident_name: resident.name },
    ]);
  });

  test("is a handover with the second of a couple, although each call is repeated with the record's old date", async () => {
    const { resident, unit } = await livedInHome();
    const couple = [resident, await addPerson(unit, 'Bruno', '2015-01-01')];
    const replies = [];
    for (const record of couple) {
      const changes = newPerson({ name: 'Priscila Luz', moved_in_on: '2015-01-01' });
      replies.push(await patch(record, changes));
      expect(await patch(record, changes)).not.toHaveProperty('former_id');
      server.clock.advance(60_000);
    }
    expect(replies.map(({ handover }) => handover)).toEqual([false, true]);
    for (const reply of replies) expect(await seenBy(reply)).toEqual([]);
  });

  test("ends only the leaver's own visitors and codes when the household stays", async () => {
    const { resident, unit, codes, scan } = await settledHome();
    await addPerson(unit, 'Bruno', '2015-01-01');
    expect((await overwrite(resident)).handover).toBe(false);
    expect(await activeIn(unit)).toEqual({ ...everything, visitors: ['Nurse', 'Old guest'] });
    expect(await scan(codes[1])).toMatchObject({ valid: false });
  });

  test('shows nothing of a tenant who had been moved out first', async () => {
    const { resident } = await livedInHome();
    await moveOut(resident);
    expect((await overwrite(resident)).moved_out).toBe(true);
    expect(await seenBy(await patch(resident, { moved_out: false }))).toEqual([]);
  });

  test("cannot take the last tenant's car to another unit", async () => {
    const { resident, condominium } = await livedInHome();
    const unit = await server.addUnit(condominium, { label: '101' });
    const next = await overwrite(resident, { unit_id: unit.id });
    expect((await server.addVehicle(await signedIn(next), { plate: 'OLD1233' })).status).toBe(409);
  });

  test("does not answer the new holder's keys with what the last one made", async () => {
    const { resident } = await livedInHome();
    const occurrence = { type: 'complaint', subject: 'Vazamento', body: 'Há água na vaga 42.' };
    const send = async ({ api }) => [
      (await ok(api.post('/occurrences', occurrence, { 'draft-id': '1' }))).id,
      (await ok(api.post('/panic', undefined, { 'idempotency-key': '1' }))).id,
    ];
    const first = await send(resident);
    const second = await send(await signedIn(await overwrite(resident)));
    expect(new Set([...first, ...second]).size).toBe(4);
    expect(await send(await signedIn(await putBack(resident)))).toEqual(first);
  });

  test('keeps a housemate from getting back a number that the new holder now has', async () => {
    const { resident, unit } = await server.addHome({ resident: { phone: newPhone() } });
    const { phone } = resident;
    const bruno = await server.addResident(unit, newPerson({ name: 'Bruno', phone }));
    await changeContact(bruno.api, newPhone());
    await overwrite(resident, { phone, email: newEmail() });
    const restore = provider.post(`/residents/${bruno.id}/sign-out`, { restore_contacts: true });
    expect(await ok(restore)).toMatchObject({ phone: null });
  });

  test("opens no history with the record's old date, however often it changes hands", async () => {
    const { resident, condominium } = await livedInHome();
    const unit = await server.addUnit(condominium, { label: '101' });
    await addPerson(unit, 'Bruno', '2015-01-01');
    const [bia, caio] = [newPerson({ name: 'Bia' }), newPerson({ name: 'Caio' })];
    for (const [index, holder] of [{}, bia, caio, bia, caio].entries()) {
      at(`04-1${index}T09:00`);
      const saved = await patch(resident, { ...holder, unit_id: unit.id, moved_in_on: '2015-01-01' });
      expect(await historyFrom(await signedIn(saved))).toBe(`2026-04-1${index}`);
    }
  });

  test('is undone in one call after two wrong holders', async () => {
    const { resident, unit } = await livedInHome();
    await overwrite(resident);
    at('03-23T09:00');
    await overwrite(resident, { name: 'Caio' });
    expect(await putBack(resident, { backdate: true })).toMatchObject({ moved_in_on: '2015-01-01' });
    expect(await activeIn(unit)).toEqual(everything);
  });

  test.each([
    ['at once', () => {}],
    ['after it was put back', putBack],
  ])('is undone with `backdate`, %s', async (_when, first) => {
    const { resident, unit, codes, scan } = await livedInHome();
    await invite(await signedIn(await overwrite(resident)), 'Stranger');
    at('03-23T09:00');
    await first(resident);
    expect(await putBack(resident, { moved_in_on: '2015-01-01', backdate: true })).toMatchObject({
      person_id: resident.person_id,
    });
    expect(await activeIn(unit)).toEqual(everything);
    for (const code of codes) expect(await scan(code)).toMatchObject({ valid: true });
    const again = await signedIn(resident);
    expect([await historyFrom(again), await column(again.api, '/panic', 'status')]).toEqual([
      '2015-01-01',
      ['sent'],
    ]);
  });
});

test('a name and a document corrected at once, with the same contacts, cancel nothing', async () => {
  const { resident, unit, codes, scan } = await livedInHome();
  for (const change of [
    () => patch(resident, { name: 'Anna', document: 'RG7701' }),
    () => putBack(resident),
  ]) {
    expect(await change()).toMatchObject({ moved_in_on: '2015-01-01', moved_out: false });
    expect(await activeIn(unit)).toEqual(everything);
    expect(await historyFrom(await signedIn(resident))).toBe('2015-01-01');
  }
  await addPerson(unit, 'Bruno', '2015-01-01');
  await moveOut(resident);
  expect(await scan(codes[1]), 'the code is still theirs').toMatchObject({ valid: false });
});

test.each([
  ['other contacts', () => ({})],
  ['the same contacts', ({ email }) => ({ email, phone: null })],
])("a PUT that undoes an overwrite with %s brings back the resident's own edits", async (_kind, contacts) => {
  const { resident, api } = await livedInHome();
  const email = newEmail();
  await changeContact(api, email);
  const next = await overwrite(resident, contacts(resident));
  const token = await server.signIn(next.email ?? next.phone);
  expect(await resident.update({ backdate: true })).toMatchObject({ name: resident.name, email });
  expect(await column(provider, `/residents?unit_id=${resident.unit_id}&q=ana`, 'id')).toEqual([resident.id]);
  expect(await reached(token)).toBe(401);
});
