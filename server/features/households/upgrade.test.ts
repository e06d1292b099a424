import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { sample } from '../../demo/cast.ts';
import { allItems, ok, startTestServer } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';

const [handedOver, shared, fresh] = [randomUUID(), randomUUID(), randomUUID()];
const ids = {};

/** On 10 March 2030 one unit changed hands, and one of a couple left another. A third was just imported, undated. */
function addHouseholds({ units, residents, visitors, vehicles }) {
  const noon = '2030-03-10T15:00Z';
  for (const [id, label] of Object.entries({ [handedOver]: '901', [shared]: '902', [fresh]: '903' }))
    units.push({ ...units[0], id, label, condominium_id: sample.condominiumId });
  const addResident = (name, unit_id, moved_in_on, more?) => {
    const provided = { name, email: `${name}@example.com`, phone: null };
    const record = { id: (ids[name] = randomUUID()), document: `RG0${name.toUpperCase()}`, created_at: noon };
    residents.push({ ...residents[0], ...provided, ...record, provided, unit_id, moved_in_on, ...more });
  };
  addResident('olga', handedOver, '2020-01-01', { moved_out: true });
  addResident('nina', handedOver, '2030-03-10');
  addResident('lia', shared, '2020-01-01', { moved_out: true });
  addResident('rui', shared, '2028-06-01', { earlier_move_ins: ['2012-02-02'] });
  addResident('ivo', fresh, '2030-03-10');

  for (const [serial, [unit_id, host]] of [
    [handedOver, 'olga'],
    [shared, 'lia'],
  ].entries())
    visitors.push({
      ...visitors[0],
      ...{ id: randomUUID(), serial: 900 + serial, unit_id, created_by: ids[host], name: `Guest of ${host}` },
      ...{ valid_until: '2031-01-01T03:00Z', status: 'cancelled', cancelled_at: noon, host_left: true },
    });
  vehicles.push({
    ...vehicles[0],
    ...{
      id: randomUUID(),
      unit_id: handedOver,
      created_by: ids.olga,
      plate: 'OLD1A23',
      plate_key: 'OLD1A23',
    },
    ...{ status: 'removal_requested', removal_requested_at: noon, left_behind: true },
  });
}

const server = await startTestServer({ database: await openReleasedDatabase('1.0.0', addHouseholds) });
afterAll(() => server.close());
server.clock.set('2030-03-20T12:00Z');
const { provider } = server;
const signIn = async (name) => server.callerFor(await server.signIn(`${name}@example.com`));

test('1.0.0: residents keep their dates and their move-outs', async () => {
  const stored = (name) => ok(provider.get(`/residents/${ids[name]}`));
  expect(await stored('olga')).toMatchObject({
    unit_id: handedOver,
    moved_in_on: '2020-01-01',
    moved_out: true,
  });
  expect(await stored('rui')).toMatchObject({ unit_id: shared, moved_in_on: '2028-06-01', moved_out: false });
  expect((await ok((await signIn('rui')).get('/visit-records/summary'))).history_from).toBe('2028-06-01');
});

test('1.0.0: what a household left stays hidden from the next, and a partner still sees what they saw', async () => {
  const nina = await signIn('nina');
  for (const list of ['/visitors', '/vehicles']) expect(await allItems(nina, list)).toEqual([]);
  expect(await allItems(await signIn('rui'), '/visitors')).toMatchObject([{ name: 'Guest of lia' }]);
});

test("1.0.0: an earlier residency's date still needs `backdate`", async () => {
  const send = async (more) =>
    (await ok(provider.patch(`/residents/${ids.rui}`, { moved_in_on: '2012-02-02', ...more }))).moved_in_on;
  expect([await send({}), await send({ backdate: true })]).toEqual(['2028-06-01', '2012-02-02']);
});

test("1.0.0: a roster's default date goes to someone undated, unless others lived there first", async () => {
  const csv = 'Unidade;Nome;Documento\n901;nina;RG0NINA\n903;ivo;RG0IVO';
  await ok(provider.post(`/condominiums/${sample.condominiumId}/roster`, { csv, moved_in_on: '2030-03-01' }));
  const dateOf = async (name) => (await ok(provider.get(`/residents/${ids[name]}`))).moved_in_on;
  expect([await dateOf('nina'), await dateOf('ivo')]).toEqual(['2030-03-10', '2030-03-01']);
});
