import { describe, expect, test } from 'vitest';
import { allItems, formOf, homeWithGate, ok, picture } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { provider } = server;

const photo = await picture(40, 40).jpeg().toBuffer();
const complain = (api) =>
  ok(
    api.post(
      '/occurrences',
      formOf({ type: 'complaint', subject: 'Vazamento', body: 'Há água na vaga.', photos: [photo] }),
    ),
  );
const car = { plate: 'ABC1C34', make: 'Fiat', model: 'Argo', color: 'Prata', type: 'car' };
const patch = ({ id }, changes) => ok(provider.patch(`/residents/${id}`, changes));
const load = ({ id }, rows, options?) =>
  ok(provider.post(`/condominiums/${id}/roster`, { csv: `Unidade;Nome;CPF;E-mail\n${rows}`, ...options }));

describe.each([
  ['under the same id', (home, unit) => patch(home.resident, { unit_id: unit.id })],
  [
    'through a roster, as a new record',
    async ({ condominium, resident }) => {
      await load(condominium, `101;ÁNA RIBEIRO;${resident.document};${resident.email}`);
      await patch(resident, { moved_out: true });
    },
  ],
])('someone who moves within the condominium %s', (_how, move) => {
  async function moved(prepare) {
    const home = await homeWithGate(server);
    const next = await server.addUnit(home.condominium, { label: '101' });
    const record = await prepare(home);
    await ok(home.api.patch('/me', { name: 'Aninha' }));
    server.clock.set('2026-03-25T12:00Z');
    await move(home, next);
    return { ...home, next, record, api: server.callerFor(home.resident.token) };
  }

  test('keeps their occurrences with the photos, which the next household does not get', async () => {
    const { api, unit, record } = await moved((home) => complain(home.api));
    expect(await allItems(api, '/occurrences')).toMatchObject([{ id: record.id }]);
    expect((await api.get(record.photos[0])).status).toBe(200);
    const namesake = await server.addResident(unit, { document: '22233344455' });
    expect(await allItems(namesake.api, '/occurrences')).toEqual([]);
    expect((await namesake.api.get(record.photos[0])).status).toBe(404);
  });

  test('moves their own car by adding it, once however often the request comes', async () => {
    const { api, condominium, next, record } = await moved((home) => ok(home.api.post('/vehicles', car)));
    const add = () => api.post('/vehicles', { ...car, plate: 'abc-1234' }, { 'idempotency-key': 'form' });
    const movedCar = { id: record.id, unit_id: next.id, plate: 'ABC1234', status: 'active' };
    expect([await add(), await add()]).toMatchObject(Array(2).fill({ status: 201, body: movedCar }));
    expect(await allItems(provider, `/vehicles?condominium_id=${condominium.id}`)).toMatchObject([movedCar]);
    const housemate = await server.addResident(next, { document: '22233344455' });
    expect(await allItems(housemate.api, '/vehicles')).toMatchObject([movedCar]);
    expect((await api.post('/vehicles', car)).body.code).toBe('duplicate_plate');
  });

  test('cannot take the car of the partner who stays', async () => {
    const { api } = await moved(async ({ unit }) =>
      ok((await server.addResident(unit, { document: '22233344455' })).api.post('/vehicles', car)),
    );
    expect((await api.post('/vehicles', car)).body.code).toBe('duplicate_plate');
  });
});

test('either of a couple who move together can bring the car, and no neighbour can', async () => {
  const { condominium, unit, resident } = await homeWithGate(server);
  const partner = await server.addResident(unit, { document: '22233344455' });
  const next = await server.addUnit(condominium, { label: '101' });
  const neighbour = await server.addResident(await server.addUnit(condominium), { document: '55566677788' });
  const { id } = await ok(resident.api.post('/vehicles', car));
  for (const mover of [partner, resident]) await patch(mover, { unit_id: next.id });
  expect((await neighbour.api.post('/vehicles', car)).body.code).toBe('duplicate_plate');
  expect(await ok(partner.api.post('/vehicles', car))).toMatchObject({ id, unit_id: next.id });
});

test('occurrences stay in the condominium where they were opened', async () => {
  const { resident, api } = await homeWithGate(server);
  await complain(api);
  await patch(resident, { unit_id: (await server.addUnit(await server.addCondominium())).id });
  expect(await allItems(api, '/occurrences')).toEqual([]);
});

describe("a roster's default date", () => {
  const row = 'Bloco B 304;Nina Prado;22233344455;nina@example.com';
  const nina = { name: 'Nina Prado', document: '22233344455', email: 'nina@example.com' };
  const dateAfterImport = async ({ condominium }, moved_in_on) => {
    await load(condominium, row, { moved_in_on });
    const [found] = await allItems(provider, `/residents?condominium_id=${condominium.id}&q=nina`);
    return found.moved_in_on;
  };

  test("does not replace a date that was given, today's included", async () => {
    const home = await homeWithGate(server);
    await server.put('residents', { ...nina, unit_id: home.unit.id, moved_in_on: '2026-03-20' });
    expect(await dateAfterImport(home, '2020-01-01')).toBe('2026-03-20');
  });

  test('goes once to someone who was given none', async () => {
    const home = await homeWithGate(server);
    expect(await dateAfterImport(home, undefined)).toBe('2026-03-20');
    expect(await dateAfterImport(home, '2020-01-01')).toBe('2020-01-01');
    expect(await dateAfterImport(home, '2019-01-01')).toBe('2020-01-01');
  });

  test('goes to the partner who stays, when the two were loaded together', async () => {
    const home = await homeWithGate(server, { resident: { moved_in_on: undefined } });
    await dateAfterImport(home, undefined);
    server.clock.set('2026-03-25T12:00Z');
    await patch(home.resident, { moved_out: true });
    expect(await dateAfterImport(home, '2020-01-01')).toBe('2020-01-01');
  });

  test("does not reach back into the time of the unit's last household", async () => {
    const home = await homeWithGate(server);
    await patch(home.resident, { moved_out: true });
    expect(await dateAfterImport(home, '2020-01-01')).toBe('2026-03-20');
    expect(await dateAfterImport(home, '2020-01-01')).toBe('2026-03-20');
    expect(await dateAfterImport(home, '2026-03-01')).toBe('2026-03-20');
  });
});

test('a history starts at local midnight again after the time zone is corrected', async () => {
  const { condominium, unit, api } = await homeWithGate(server, { resident: { moved_in_on: '2026-03-10' } });
  await server.put('packages', { unit_id: unit.id, received_at: '2026-03-10T00:30-03:00' });
  expect(await allItems(api, '/packages')).toHaveLength(1);
  await condominium.update({ time_zone: 'America/Manaus' });
  expect(await allItems(api, '/packages')).toEqual([]);
  expect((await ok(api.get('/visit-records/summary'))).history_from).toBe('2026-03-10');
});
