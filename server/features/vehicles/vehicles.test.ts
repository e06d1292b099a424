import { expect, test } from 'vitest';
import { followTopic } from '../../testing/changes.ts';
import { allItems, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { addVehicle, provider } = server;
const duplicate = { status: 409, body: { code: 'duplicate_plate', fields: { plate: expect.any(String) } } };

async function neighbours() {
  const { condominium, unit, resident: ana } = await server.addHome();
  return { condominium, unit, ana, carlos: await server.addResident(await server.addUnit(condominium)) };
}

test('plates are stored in upper case without separators, in either format', async () => {
  const { resident } = await server.addHome();
  for (const [typed, plate] of [
    ['abc-1234', 'ABC1234'],
    [' bra 2e19 ', 'BRA2E19'],
    ['XYZ\u20139K87\u200e', 'XYZ9K87'],
  ])
    expect(await addVehicle(resident, { plate: typed })).toMatchObject({
      status: 201,
      body: { plate, status: 'active' },
    });
  for (const plate of ['', 'AB12345', 'ABC123', 'ABCD123', 'ABC12D3', 'ABC12345', 'ÁBC1234'])
    expect((await addVehicle(resident, { plate })).body.fields, plate).toHaveProperty('plate');
});

test('a plate is unique in its condominium, across both formats', async () => {
  const { ana, carlos } = await neighbours();
  await ok(addVehicle(ana, { plate: 'ABC1234' }));
  expect(await addVehicle(carlos, { plate: 'abc-1234' })).toMatchObject(duplicate);
  expect(await addVehicle(carlos, { plate: 'ABC1C34' })).toMatchObject(duplicate);
  const other = await ok(addVehicle(carlos, { plate: 'ABC1D34' }));
  expect(await carlos.api.patch(`/vehicles/${other.id}`, { plate: 'ABC1C34' })).toMatchObject(duplicate);
  await ok(addVehicle((await server.addHome()).resident, { plate: 'ABC1234' }));
});

test('of racing registrations of one plate, exactly one wins', async () => {
  const { ana, carlos } = await neighbours();
  const replies = await Promise.all(
    [ana, carlos].flatMap((who) => ['ABC1234', 'ABC1C34'].map((plate) => addVehicle(who, { plate }))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

test('a double tap makes one vehicle, and its key never overwrites it', async () => {
  const { api } = await server.addHome();
  const details = { make: 'Honda', model: 'CG', color: 'Preta', type: 'motorcycle' };
  const send = (plate) => ok(api.post('/vehicles', { ...details, plate }, { 'idempotency-key': 'tap' }));
  const [{ id }] = await Promise.all([send('ABC1234'), send('abc-1234')]);
  await ok(api.patch(`/vehicles/${id}`, { color: 'Azul' }));
  expect(await send('ABC1234')).toMatchObject({ id, color: 'Azul' });
  await send('XYZ9876');
  expect((await allItems(api, '/vehicles')).map(({ plate }) => plate).sort()).toEqual(['ABC1234', 'XYZ9876']);
});

test("two edits that race for each other's plate are both refused", async () => {
  const { ana, carlos } = await neighbours();
  const hers = await ok(addVehicle(ana, { plate: 'AAA1111' }));
  const his = await ok(addVehicle(carlos, { plate: 'BBB2222' }));
  const replies = await Promise.all([
    ana.api.patch(`/vehicles/${hers.id}`, { plate: his.plate }),
    carlos.api.patch(`/vehicles/${his.id}`, { plate: hers.plate }),
  ]);
  expect(replies).toMatchObject([duplicate, duplicate]);
});

test('a vehicle added while the last resident leaves is never left active', async () => {
  const { unit, resident } = await server.addHome();
  const add = (n) => addVehicle(resident, { plate: `ABC100${n}` });
  await Promise.all([add(0), add(1), resident.update({ moved_out: true }), ...[2, 3, 4, 5, 6, 7].map(add)]);
  expect(await allItems(provider, `/vehicles?unit_id=${unit.id}&status=active`)).toEqual([]);
});

test('an edit changes only what it names, and may exchange the older plate', async () => {
  const { ana } = await neighbours();
  const vehicle = await ok(addVehicle(ana, { plate: 'ABC1234' }));
  expect(await ok(ana.api.patch(`/vehicles/${vehicle.id}`, { plate: 'abc1c34', status: 'removed' }))).toEqual(
    { ...vehicle, plate: 'ABC1C34' },
  );
});

test('deleting asks for removal, and the plate is free once staff complete it', async () => {
  const { condominium, ana, carlos } = await neighbours();
  const { id } = await ok(addVehicle(ana));
  await ok(ana.api.delete(`/vehicles/${id}`));
  expect(await allItems(ana.api, '/vehicles')).toMatchObject([{ id, status: 'removal_requested' }]);
  expect((await ana.api.patch(`/vehicles/${id}`, { color: 'Azul' })).body.code).toBe('not_active');
  expect(await addVehicle(carlos)).toMatchObject(duplicate);
  expect(
    await allItems(provider, `/vehicles?condominium_id=${condominium.id}&status=removal_requested`),
  ).toMatchObject([{ id }]);

  await ok(provider.patch(`/vehicles/${id}`, { status: 'removed' }));
  expect(await allItems(ana.api, '/vehicles')).toEqual([]);
  expect((await ok(ana.api.delete(`/vehicles/${id}`))).status).toBe('removed');
  await ok(addVehicle(carlos));
  expect(await provider.patch(`/vehicles/${id}`, { status: 'active' })).toMatchObject(duplicate);
  expect(await allItems(provider, `/vehicles?condominium_id=${condominium.id}&plate=abc-1323`)).toHaveLength(
    2,
  );
});

test("another unit's vehicle is out of reach", async () => {
  const { ana, carlos } = await neighbours();
  const { id } = await ok(addVehicle(ana));
  for (const method of ['GET', 'PATCH', 'DELETE'])
    expect((await carlos.api.call(method, `/vehicles/${id}`)).status).toBe(404);
  expect(await allItems(carlos.api, '/vehicles')).toEqual([]);
});

test('when the last resident leaves, removal is requested, and the next one sees none of it', async () => {
  server.clock.set('2026-03-10T12:00Z');
  const { unit, ana } = await neighbours();
  const bruno = await server.addResident(unit);
  const { id } = await ok(addVehicle(ana));
  const status = async () => (await ok(provider.get(`/vehicles/${id}`))).status;
  await ana.update({ moved_out: true });
  expect(await status()).toBe('active');
  await bruno.update({ moved_out: true });
  expect(await status()).toBe('removal_requested');
  const newcomer = await server.addResident(unit, { moved_in_on: '2026-03-11' });
  expect(await allItems(newcomer.api, '/vehicles')).toEqual([]);
});

test("the unit's open apps hear of each change, and a plate that awaits removal says so there alone", async () => {
  const { api, condominium, unit, resident } = await server.addHome();
  const told = await followTopic(server, await server.addResident(unit), 'vehicles');
  const { id } = await ok(server.addVehicle(resident));
  await ok(api.patch(`/vehicles/${id}`, { color: 'Azul' }));
  await ok(api.delete(`/vehicles/${id}`));
  const neighbour = await server.addResident(await server.addUnit(condominium), { document: '22233344455' });
  expect((await server.addVehicle(resident)).body.fields.plate).toMatch(/waiting to be removed/);
  expect((await server.addVehicle(neighbour)).body.fields.plate).toMatch(/already registered/);
  await ok(server.provider.patch(`/vehicles/${id}`, { status: 'removed' }));
  await told(4);
});
