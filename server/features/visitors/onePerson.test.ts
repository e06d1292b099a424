import { validityOfDays } from '@concierge/rules';
import { expect, test } from 'vitest';
import { allItems, homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';
import { findRegistrations } from './atGate.ts';

const server = await serverForFile();
const march = (first, last = first) => validityOfDays(`2026-03-${first}`, `2026-03-${last}`);
const maria = { name: 'Maria Souza', document: '413368521', ...march(15, 25) };

/** At noon on 20 March. `listed(from, to)` gives the visitor report of those days of March, as short texts. */
async function setUp() {
  const home = await homeWithGate(server);
  const invite = (fields) => ok(home.api.post('/visitors', { ...maria, ...fields }));
  const edit = ({ id }, changes) => ok(home.api.patch(`/visitors/${id}`, changes));
  const listed = async (from, to = from) =>
    (await allItems(home.api, `/visit-records/by-visitor?from=2026-03-${from}&to=2026-03-${to}`))
      .map(({ name, attendance }) => `${name}: ${attendance}`)
      .sort();
  return { ...home, invite, edit, listed };
}

test.each([
  ['added with her document', (home) => home.invite({ name: 'Pedro' })],
  ['written over her record', (home, visitor) => home.edit(visitor, { name: 'Pedro' })],
])("Pedro, %s, takes none of Maria's visits or entries", async (_how, bringPedro) => {
  const home = await setUp();
  const visitor = await home.invite();
  await home.stay(visitor, '2026-03-16T08:00', '2026-03-16T12:00');
  const pedro = await bringPedro(home, visitor);
  server.clock.set('2026-03-20T15:00-03:00');
  await home.stay(pedro, '2026-03-20T13:00', '2026-03-20T14:00');

  const names = async (path) =>
    (await allItems(home.api, path)).map((row) => row.visitor_name ?? row.person_name);
  expect(await names('/access-logs')).toEqual(['Pedro', 'Pedro', 'Maria Souza', 'Maria Souza']);
  const rows = await allItems(home.api, '/visit-records/by-visitor');
  expect(rows.map(({ name, minutes }) => [name, minutes])).toEqual([
    ['Maria Souza', 240],
    ['Pedro', 60],
  ]);
  for (const { name, visitor_id } of rows)
    expect(await names(`/visit-records?visitor_id=${visitor_id}`)).toEqual([name]);
});

test('an event that arrives after her record was edited into Pedro is still hers', async () => {
  const home = await setUp();
  const visitor = await home.invite();
  server.clock.set('2026-03-20T17:00-03:00');
  await home.stay(visitor, '2026-03-20T13:00');
  await home.edit(visitor, { name: 'Pedro' });
  server.clock.set('2026-03-20T19:00-03:00');
  await home.report([home.event(visitor, 'out', '2026-03-20T16:00')]);
  await home.stay(visitor, '2026-03-20T17:30', '2026-03-20T18:00');

  expect(await allItems(home.api, '/visit-records')).toMatchObject([
    { visitor_name: 'Pedro', minutes: 30 },
    { visitor_name: 'Maria Souza', minutes: 180 },
  ]);
});

test('one person under two spellings is one row, with the latest name', async () => {
  const { invite, listed } = await setUp();
  await invite({ name: 'Dona MARIA', ...march('01', '02') });
  await invite();
  await invite({ name: 'maria', ...march('05', '06') });
  expect(await listed('01', 20)).toEqual(['Maria Souza: expected']);
});

test.each([
  ['both dates', march(20, 21)],
  ['only the end', { valid_until: march(21).valid_until }],
])(
  'an expired visitor who gets %s anew keeps "did not come", and the days between stay empty',
  async (_, dates) => {
    const { api, invite, edit, listed } = await setUp();
    const visitor = await invite(march(10, 11));
    await edit(visitor, dates);
    expect(await listed(10, 11)).toEqual(['Maria Souza: did_not_come']);
    expect(await listed(12, 19)).toEqual([]);
    expect(await listed(20, 21)).toEqual(['Maria Souza: expected']);
    await ok(api.delete(`/visitors/${visitor.id}`));
    expect([await listed(10, 11), await listed(20, 21)]).toEqual([['Maria Souza: did_not_come'], []]);
  },
);

test('an edit into another person leaves her the past days, and gives him today onwards', async () => {
  const { invite, edit, listed } = await setUp();
  await edit(await invite(), { name: 'Pedro', document: '228706419' });
  expect(await listed(15, 19)).toEqual(['Maria Souza: did_not_come']);
  expect(await listed(20, 25)).toEqual(['Pedro: expected']);
});

test('a name or date that is corrected on its first day leaves no trace in the report', async () => {
  const { invite, edit, listed } = await setUp();
  const visitor = await invite({ name: 'Mraia', ...march(20) });
  await edit(visitor, { name: 'Maria' });
  await edit(visitor, march(22));
  expect([await listed('01', 21), await listed(22)]).toEqual([[], ['Maria: expected']]);
});

test('the lookup gives the registrations of a document, as typed, in this unit alone', async () => {
  const { api, condominium, invite } = await setUp();
  const neighbour = await server.addResident(await server.addUnit(condominium));
  await ok(neighbour.api.post('/visitors', maria));
  const held = [await invite(), await invite({ name: 'Pedro', ...march(10) })];
  await invite({ document: '228706419' });
  expect(await ok(api.post('/visitors/lookup', { document: '41.336.852-1' }))).toEqual({ items: held });
});

/** Whom the gate finds by a document at noon on a day of March: the name, or else the problem. */
async function finder({ condominium }, document) {
  const found = await findRegistrations(server.db, condominium.id, { ids: [], documents: [document] });
  return (day, unitId?, name?) => {
    const read = { at: `2026-03-${day}T15:00:00.000Z`, direction: 'in', person_name: name };
    const holders = found.byDocument(document, read, unitId);
    return holders.problem ?? holders.map((holder) => holder.name).join();
  };
}

test('a document finds its newest registration that was valid then, or else its latest', async () => {
  const home = await setUp();
  await home.invite({ name: 'Ana', ...march('01', 10) });
  await home.edit(await home.invite({ name: 'Bia', ...march('05', 12) }), march(19, 22));
  await home.invite({ name: 'Caio', ...march(21) });
  const on = await finder(home, maria.document);
  expect(['02', '06', 12, 15, 20, 21].map((day) => on(day))).toEqual([
    'Ana',
    'Bia',
    'Bia',
    'Caio',
    'Bia',
    'Caio',
  ]);
  expect([on(21, null, 'Dona Ana'), on(21, null, 'Zeca')]).toEqual(['Ana', 'Caio']);
  expect((await finder(await setUp(), maria.document))(20)).toMatch(/No visitor is registered/);
});

test('a shared placeholder needs a name, and a document that fits two units finds both', async () => {
  const home = await setUp();
  await home.edit(await home.invite({ name: 'João', document: '00000' }), { name: 'João Lima' });
  expect((await finder(home, '00000'))(21)).toBe('João Lima');
  await home.invite({ name: 'João Souza', document: '00000' });
  const guest = await finder(home, '00000');
  expect(guest(20)).toMatch(/Several people hold this placeholder/);
  expect(guest(20, null, 'joao lima')).toBe('João Lima');
  expect(guest(20, null, 'João Alves')).toMatch(/No visitor is registered/);

  await home.invite();
  const other = await server.addUnit(home.condominium);
  await home.addVisitor({ ...maria, unit_id: other.id, name: 'Maria S.', ...march(20) });
  const cleaner = await finder(home, maria.document);
  expect(cleaner(20)).toBe('Maria S.,Maria Souza');
  expect(cleaner(10)).toMatch(/several units/);
  expect([cleaner(20, other.id), cleaner(19)]).toEqual(['Maria S.', 'Maria Souza']);
});
