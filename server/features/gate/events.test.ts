import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { allItems, homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const stays = async (api) =>
  (await allItems(api, '/visit-records')).map(({ state, minutes }) => minutes ?? state).reverse();

test('bad rows are rejected by index, replays are ignored and the rest is kept', async () => {
  const { api, addVisitor, event, report } = await homeWithGate(server);
  const elsewhere = await homeWithGate(server);
  const visitor = await addVisitor();
  await api.delete(`/visitors/${visitor.id}`);
  const good = event(visitor, 'in', '2026-03-20T12:05', { id: 'catraca/1 nº 7' });
  const bad = [
    ['at', '2026-03-20T12:05:01'],
    ['at', 'ontem'],
    ['direction', 'up'],
    ['method', 'key'],
    ['at', '2000-01-01T00:00'],
    ['unit', 'Bloco Z 1'],
    ['unit_id', elsewhere.unit.id],
    ['visitor_id', (await elsewhere.addVisitor()).id],
    ['visitor_id', randomUUID()],
  ];
  const rows = bad.map(([field, value]) => ({ ...good, unit_id: null, [field]: value }));
  const reply = await report([...rows, { ...good, visitor_id: null }, good, good]);
  expect(reply).toMatchObject({ accepted: 1, ignored: 1 });
  expect(reply.rejected.map(({ index, reason }) => [index, reason.split(':')[0]])).toEqual(
    [...bad.map(([field]) => field), 'person_name'].map((field, index) => [index, field]),
  );
  expect(reply.rejected[0].reason).toContain('5 minutes, 1 second ahead');
  expect(await stays(api)).toEqual(['inside']);
  expect((await elsewhere.report([elsewhere.event('Ana', 'in', good.at, { id: good.id })])).accepted).toBe(1);
});

test("an event that names a neighbour's visitor is filed under the neighbour", async () => {
  const { api, condominium, addVisitor, stay } = await homeWithGate(server);
  const neighbour = await server.addResident(await server.addUnit(condominium));
  await stay(await addVisitor({ unit_id: neighbour.unit_id }), '2026-03-20T10:00');
  expect(await allItems(api, '/access-logs')).toEqual([]);
  expect(await stays(neighbour.api)).toEqual(['inside']);
});

test.each(['20260319T100000', '20260319T100000-0300', '2026-03-19t13:00:00z', '2026-03-19T10:00:00,000'])(
  '%s is ISO 8601 too',
  async (at) => {
    const { get, event, report } = await homeWithGate(server);
    await report([event('Rui', 'in', at)]);
    expect((await get('/access-logs')).items).toMatchObject([{ at: '2026-03-19T13:00:00.000Z' }]);
  },
);

const read = (at, fields) => ({
  at: `2026-03-${at}`,
  direction: 'in',
  gate: 'Portaria',
  method: 'face',
  ...fields,
});
const entries = async (api) =>
  (await allItems(api, '/access-logs'))
    .map(({ person_name, direction }) => `${person_name} ${direction}`)
    .reverse();
const days = (first, last) => ({
  valid_from: `2026-03-${first}T00:00`,
  valid_until: `2026-03-${last}T23:59`,
});

test('an event needs no id of ours or its own: a document, a serial or a name and a label will do', async () => {
  const { api, unit, addVisitor, report } = await homeWithGate(server);
  const maria = await addVisitor({ name: 'Maria', document: '28.417.903-x' });
  await addVisitor({ name: 'Rui', document: '55209310' });
  const remote = await server.addRemote(unit, { serial: 'RC-1', label: 'Carro da Ana' });
  await server.addRemote(unit, { serial: '7001' });
  const reply = await report([
    read('19T08:00', { document: ' 28417903 X', direction: 'IN', method: 'Face' }),
    read('19T09:00', { document: 55209310, serial: '', visitor_id: '', gate: 2 }),
    read('19T10:00', { serial: ' rc-1 ', method: 'remote' }),
    read('19T11:00', { serial: 7001, method: 'remote' }),
    read('19T12:00', { person_name: 'Entregador', unit: ' bloco  b 304' }),
    read('19T13:00', { person_name: 'Sem Cadastro', document: 'N/I', unit_id: unit.id }),
    read('19T16:00', { visitor_id: maria.id, direction: ' Out' }),
  ]);
  expect(reply).toEqual({ accepted: 7, ignored: 0, rejected: [] });
  expect(await entries(api)).toEqual([
    ...['Maria', 'Rui', 'Carro da Ana', '7001', 'Entregador', 'Sem Cadastro'].map((name) => `${name} in`),
    'Maria out',
  ]);
  expect((await allItems(api, '/access-logs?person=carro'))[0]).toMatchObject({
    remote_id: remote.id,
    visitor_id: null,
  });
  expect(await stays(api)).toEqual([480, 'no_exit']);
});

test('a document finds its newest registration that was valid then, or else its latest', async () => {
  const { api, addVisitor, report } = await homeWithGate(server);
  const document = '284179035';
  await addVisitor({ name: 'Maria', document, ...days('01', '10') });
  await addVisitor({ name: 'Pedro', document, ...days('08', '15') });
  await report([
    read('05T08:00', { document }),
    read('09T08:00', { document }),
    read('09T09:00', { document, person_name: 'MARIA S.' }),
    read('19T08:00', { document }),
  ]);
  expect(await entries(api)).toEqual(['Maria in', 'Pedro in', 'Maria in', 'Pedro in']);
});

test('an event that does not tell who or where is rejected with the cause', async () => {
  const { api, condominium, unit, addVisitor, report } = await homeWithGate(server);
  const neighbour = await server.addUnit(condominium, { label: '101' });
  await Promise.all(['Casa 1', 'CASA 1'].map((label) => server.addUnit(condominium, { label })));
  for (const { id } of [unit, neighbour])
    await addVisitor({ name: 'Maria', document: '284179035', unit_id: id });
  for (const name of ['João Lima', 'João Souza']) await addVisitor({ name, document: '00000' });
  const unclear = [
    [{ document: '284179035' }, /^document: .*several units/],
    [{ document: '00000', unit_id: unit.id }, /^document: .*placeholder/],
    [{ document: '99887766' }, /^document: No visitor/],
    [{ serial: 'RC-9' }, /^serial: No remote/],
    [{ person_name: 'Rui' }, /^unit: Give/],
    [{ person_name: 'Rui', unit: 'casa 1' }, /^unit: Several/],
    [{ person_name: 'Rui', unit: 101, gate: undefined }, /^gate: Fill in this field/],
    [{ person_name: 'Rui', unit: 101, gate: true }, /^gate: Use a string/],
  ];
  const clear = [
    { document: '284179035', unit: 101 },
    { document: '00000', person_name: 'joao souza' },
  ];
  expect(
    await report([...unclear.map(([fields]) => fields), ...clear].map((fields) => read('19T08:00', fields))),
  ).toEqual({
    accepted: 2,
    ignored: 0,
    rejected: unclear.map(([, cause], index) => ({ index, reason: expect.stringMatching(cause) })),
  });
  expect(await entries(api)).toEqual(['João Souza in']);
});

test('two readers may use one id, and a log sent again under new ids, or in other terms, adds nothing', async () => {
  const { api, unit, addVisitor, report } = await homeWithGate(server);
  const document = '284179035';
  const [first, renewed] = [
    await addVisitor({ name: 'Maria', document }),
    await addVisitor({ name: 'Maria', document }),
  ];
  const log = [
    read('19T08:00', { visitor_id: first.id }),
    read('19T08:00', { person_name: 'Ana Ribeiro', unit_id: unit.id }),
    read('19T08:00', { person_name: 'Ana Ribeiro', unit_id: unit.id, gate: 'Garagem' }),
  ];
  expect(await report(log.map((event) => ({ ...event, id: 1041 })))).toMatchObject({ accepted: 3 });
  expect(
    await report([
      ...log.map((event, id) => ({ ...event, id })),
      ...log,
      read('19T11:00Z', { visitor_id: renewed.id }),
      read('19T08:00', { document, method: 'qr' }),
      read('19T08:00', { person_name: 'ANA RIBEIRO', unit: unit.label }),
    ]),
  ).toEqual({ accepted: 0, ignored: 9, rejected: [] });
  expect(await entries(api)).toHaveLength(3);
});

test('history keeps its names and people through a shared document, an edit and a cancellation', async () => {
  const { api, get, condominium, addVisitor, report } = await homeWithGate(server);
  const document = '284179035';
  const maria = await addVisitor({ name: 'Maria', document, ...days('01', '25') });
  const log = [read('10T08:00', { document }), read('10T16:00', { visitor_id: maria.id, direction: 'out' })];
  await report(log);
  const neighbour = await server.addUnit(condominium, { label: '101' });

  for (const change of [
    () => addVisitor({ name: 'Pedro', document, ...days('01', '25') }),
    () => addVisitor({ name: 'Maria', document, unit_id: neighbour.id, ...days('01', '25') }),
    () => ok(api.patch(`/visitors/${maria.id}`, { name: 'Carlos', document: '55209310' })),
    () => ok(api.delete(`/visitors/${maria.id}`)),
  ]) {
    await change();
    expect(await report(log)).toEqual({ accepted: 0, ignored: 2, rejected: [] });
    expect(await entries(api)).toEqual(['Maria in', 'Maria out']);
    const [row, ...others] = (await get('/visit-records/by-visitor')).items;
    expect(row).toMatchObject({ name: 'Maria', visits: 1, minutes: 480 });
    expect(others.filter(({ visits }) => visits > 0)).toEqual([]);
    for (const id of [row.visitor_id, row.person_id])
      expect((await get(`/visit-records?visitor_id=${id}`)).items).toMatchObject([
        { visitor_name: 'Maria', person_id: row.person_id },
      ]);
  }
});

test('one press of a remote is an entry and a reading, each judged on its own', async () => {
  const { api, get, unit, report } = await homeWithGate(server);
  const remote = await server.addRemote(unit, { label: 'Carro' });
  const press = (at, level) => report([read(at, { serial: remote.serial, method: 'remote', ...level })]);
  const level = async () => (await get(`/remotes/${remote.id}`)).battery_pct;

  expect(await press('20T09:00', { battery_pct: 15 })).toEqual({ accepted: 1, ignored: 0, rejected: [] });
  expect((await get('/alerts')).items).toMatchObject([{ type: 'remote_battery_low' }]);
  expect(await press('20T10:00', { battery_pct: 255 })).toMatchObject({
    accepted: 1,
    rejected: [],
    rejected_readings: [{ index: 0, reason: expect.stringMatching(/^battery_pct/) }],
  });
  expect(await level()).toBe(15);
  expect(await press('20T13:00', { battery_pct: 12 })).toMatchObject({
    accepted: 0,
    rejected: [{ index: 0 }],
  });
  expect(await level()).toBe(12);

  await remote.update({ label: 'Moto' });
  expect(await entries(api)).toEqual(['Carro in', 'Carro in']);
});

test("a remote's presses from before it changed hands never reach its new unit", async () => {
  const { api, condominium, unit, report } = await homeWithGate(server);
  const neighbour = await server.addResident(await server.addUnit(condominium, { label: '101' }));
  const remote = await server.addRemote(unit, { serial: 'RC-1', label: 'Carro' });
  const press = (at, fields?) => read(at, { serial: 'RC-1', method: 'remote', ...fields });
  await report([press('18T08:00')]);
  await remote.update({ unit_id: neighbour.unit_id, label: 'Moto do vizinho' });
  expect(
    await report([
      press('18T08:00'),
      press('19T08:00'),
      press('19T09:00', { unit: unit.label }),
      press('20T12:01'),
    ]),
  ).toEqual({
    accepted: 2,
    ignored: 1,
    rejected: [{ index: 1, reason: expect.stringContaining('another unit') }],
  });
  expect(await entries(api)).toEqual(['Carro in', 'RC-1 in']);
  expect(await entries(neighbour.api)).toEqual(['Moto do vizinho in']);
});

test('a CPF sent as a number finds its visitor without its leading zero, under an id of any size', async () => {
  const { api, addVisitor, report } = await homeWithGate(server);
  await addVisitor({ name: 'Maria', document: '012.345.678-90' });
  await report([
    read('19T08:00', { id: 2 ** 60, document: 1234567890 }),
    read('19T12:00', { document: '012.345.678-90', direction: 'out' }),
  ]);
  expect(await stays(api)).toEqual([240]);
});

test('two people who pass together are two passages, on a gate that sends serial 0 for no remote', async () => {
  const { api, unit, report } = await homeWithGate(server);
  await report(
    ['Ana', 'Rui'].map((person_name) => read('19T08:00', { serial: 0, person_name, unit: unit.label })),
  );
  expect((await entries(api)).sort()).toEqual(['Ana in', 'Rui in']);
});

test('a numeric time is told the format', async () => {
  const { event, report } = await homeWithGate(server);
  const { rejected } = await report([event('Rui', 'in', 1773919800)]);
  expect(rejected).toEqual([
    { index: 0, reason: expect.stringMatching(/^at: Use an ISO 8601 date and time/) },
  ]);
});

test('a near spelling finds the only unit or remote that fits, and is refused with the names when several do', async () => {
  const { condominium, unit, report } = await homeWithGate(server);
  const units = {};
  for (const label of ['Bloco B 01', 'Bloco 1 101', 'Bloco 11 01', 'Bloco A 1', 'Torre A 1'])
    units[label] = (await server.addUnit(condominium, { label })).id;
  for (const serial of ['0012345', '77123', 'AB-12-CD', '0900', '00900'])
    await server.addRemote(unit, { serial });
  const { rejected } = await report(
    [
      ...['B 1', 'B-01', 'Torre B 01', 'Bloco B Apto 01', '1-101', 'A 1'].map((label) => ({
        unit: label,
        person_name: 'Rui',
      })),
      ...[12345, '0000077123', 'ab12cd', 900].map((serial) => ({ serial })),
    ].map((who, minute) => read(`19T08:0${minute}`, who)),
  );
  expect(rejected.map(({ reason }) => reason)).toEqual([
    'unit: Several units fit: "Bloco A 1", "Torre A 1". Give `unit_id`.',
    'serial: Several remotes fit: "00900", "0900".',
  ]);
  const passages = await allItems(server.provider, `/access-logs?condominium_id=${condominium.id}`);
  expect(
    passages.reverse().map((passage) => (passage.remote_id ? passage.person_name : passage.unit_id)),
  ).toEqual([...Array(4).fill(units['Bloco B 01']), units['Bloco 1 101'], '0012345', '77123', 'AB-12-CD']);
});
