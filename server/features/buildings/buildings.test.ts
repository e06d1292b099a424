import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { allItems, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

test('a suspension holds from the next request, while /me still answers', async () => {
  const { condominium, api } = await server.addHome();
  await condominium.update({ status: 'suspended' });
  expect(await api.get('/remotes')).toMatchObject({ status: 403, body: { code: 'not_enabled' } });
  expect((await ok(api.get('/me'))).residents[0].condominium.status).toBe('suspended');
});

test('a move-out holds until the provider says otherwise', async () => {
  const { resident, api } = await server.addHome();
  await resident.update({ moved_out: true });
  await resident.update({});
  expect((await api.get('/remotes')).status).toBe(403);
  expect((await ok(api.get('/me'))).residents).toEqual([]);
});

test('the move-in date defaults to the local day of joining that unit', async () => {
  server.clock.set('2026-03-11T01:30Z');
  const { condominium, resident } = await server.addHome({ resident: { moved_in_on: undefined } });
  expect(resident.moved_in_on).toBe('2026-03-10');
  server.clock.set('2026-04-01T12:00Z');
  expect((await resident.update({})).moved_in_on).toBe('2026-03-10');
  expect((await resident.update({ unit_id: (await server.addUnit(condominium)).id })).moved_in_on).toBe(
    '2026-04-01',
  );
});

test("repeating a value leaves the resident's edit alone, and a new value replaces it", async () => {
  const { resident, api } = await server.addHome();
  await ok(api.patch('/me', { name: 'Ana R. Lima' }));
  expect((await resident.update({})).name).toBe('Ana R. Lima');
  expect((await resident.update({ name: 'Ana Lima' })).name).toBe('Ana Lima');
});

test('unknown parents and moves across condominiums are field errors', async () => {
  const { unit } = await server.addHome();
  const elsewhere = await server.addCondominium();
  for (const condominium_id of [randomUUID(), elsewhere.id])
    expect(
      (await server.provider.put(`/units/${unit.id}`, { condominium_id, label: '1' })).body.fields,
    ).toHaveProperty('condominium_id');
  const badZone = await server.provider.put(`/condominiums/${elsewhere.id}`, {
    ...elsewhere,
    time_zone: 'Brasil/Rio',
  });
  expect(badZone.body.fields).toHaveProperty('time_zone');
});

test("the provider's lists page through records made at one instant", async () => {
  server.clock.set('2026-03-10T12:00Z');
  const condominium = await server.addCondominium();
  const units = await Promise.all(Array.from({ length: 7 }, () => server.addUnit(condominium)));
  const resident = await server.addResident(units[0]);
  const ids = async (list) =>
    (await allItems(server.provider, `/${list}?limit=3&condominium_id=${condominium.id}`)).map(
      ({ id }) => id,
    );
  expect((await ids('units')).sort()).toEqual(units.map(({ id }) => id).sort());
  expect(await ids('residents')).toEqual([resident.id]);
  expect((await server.provider.get('/units?cursor=WyJ4Il0')).body.fields).toHaveProperty('cursor');
});

test('null in an optional field means that it was left out', async () => {
  const { condominium, unit, resident } = await server.addHome({
    condominium: { time_zone: 'America/Manaus' },
  });
  expect((await condominium.update({ time_zone: null })).time_zone).toBe('America/Manaus');
  const kept = await resident.update({ moved_in_on: null, moved_out: null });
  expect(kept).toMatchObject({ moved_in_on: '2015-01-01', moved_out: false });
  expect(await ok(server.provider.get(`/residents/${resident.id}`))).toEqual(kept);
  const remote = await server.addRemote(unit, { retired: true });
  expect((await remote.update({ retired: null })).retired).toBe(true);
  expect(await server.addCommonArea(condominium, { opens_hour: null, closes_hour: null })).toMatchObject({
    opens_hour: 8,
    closes_hour: 24,
  });
});
