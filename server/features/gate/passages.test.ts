import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { allItems, homeWithGate, ok, openSocket } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const stays = async (api) =>
  (await allItems(api, '/visit-records')).map(({ state, minutes }) => minutes ?? state).reverse();

test('entries filter by person, direction and day, from the day of moving in', async () => {
  const { api, addVisitor, stay } = await homeWithGate(server, { resident: { moved_in_on: '2026-03-10' } });
  await stay('Antigo Morador', '2026-03-09T23:59');
  await stay('Ana Ribeiro', '2026-03-10T00:00', '2026-03-11T07:00');
  await stay(await addVisitor({ name: 'João da Silva' }), '2026-03-11T10:00', '2026-03-11T11:00');
  const found = async (query) =>
    (await allItems(api, `/access-logs?limit=1&${query}`)).map(
      (log) => `${log.person_name} ${log.direction}`,
    );
  expect(await found('direction=in')).toEqual(['João da Silva in', 'Ana Ribeiro in']);
  expect(await found('person=JOAO silva')).toEqual(['João da Silva out', 'João da Silva in']);
  expect(await found('person=ribeiro&from=2026-03-11')).toEqual(['Ana Ribeiro out']);
  expect(await found('from=2026-03-01&to=2026-03-10')).toEqual(['Ana Ribeiro in']);
  expect(await stays(api)).toEqual([60]);
});

test('a search finds a name whichever apostrophe the phone types', async () => {
  const { get, event, report } = await homeWithGate(server);
  await report([event("Joana D'Ávila", 'in', '2026-03-19T10:00')]);
  for (const typed of ["d'avila", 'D’Ávila', 'd´avila'])
    expect((await get(`/access-logs?person=${typed}`)).items).toHaveLength(1);
});

test('the provider lists passages by unit and local dates, and voids one for good', async () => {
  const { api, condominium, unit, addVisitor, event, report } = await homeWithGate(server);
  const neighbour = await server.addUnit(condominium, { label: '101' });
  const maria = await addVisitor({ name: 'Maria' });
  const log = [
    event(maria, 'in', '2026-03-10T08:00'),
    event(maria, 'out', '2026-03-10T09:00'),
    event(maria, 'out', '2026-03-10T23:30'),
    event('Rui', 'in', '2026-03-11T00:00'),
    event('Vizinho', 'in', '2026-03-10T10:00', { unit_id: neighbour.id }),
  ];
  await report(log);
  const list = (query) =>
    allItems(server.provider, `/access-logs?limit=2&from=2026-03-10&to=2026-03-10&${query}`);
  expect(await list(`condominium_id=${condominium.id}`)).toHaveLength(4);
  expect((await server.provider.get('/access-logs')).body.fields).toHaveProperty('unit_id');
  const [, wrong] = await list(`unit_id=${unit.id}`);

  const voided = await ok(server.provider.delete(`/access-logs/${wrong.id}`));
  expect(voided).toEqual({ ...wrong, voided_at: '2026-03-20T15:00:00.000Z' });
  server.clock.set('2026-03-21T12:00-03:00');
  expect(await ok(server.provider.delete(`/access-logs/${wrong.id}`))).toEqual(voided);
  expect(await report(log.map((sent) => ({ ...sent, id: 7 })))).toMatchObject({ accepted: 0, ignored: 5 });

  expect((await list(`unit_id=${unit.id}`))[1]).toEqual(voided);
  expect((await allItems(api, '/access-logs')).map(({ id }) => id)).not.toContain(wrong.id);
  expect(await stays(api)).toEqual([930]);
  expect((await server.provider.delete(`/access-logs/${unit.id}`)).status).toBe(404);
});

test('the people let in by name alone are counted once each, and a filter lists their passages', async () => {
  const { api, get, unit, addVisitor, event, report } = await homeWithGate(server);
  const [maria, remote] = [await addVisitor({ name: 'Maria' }), await server.addRemote(unit)];
  const byOperator = (who, direction, at, fields?) =>
    event(who, direction, `2026-03-${at}`, { method: 'operator', ...fields });
  await report([
    byOperator('Entregador Zé', 'in', '10T08:00'),
    byOperator('ENTREGADOR ZE', 'in', '11T08:00'),
    byOperator('Maria do Gás', 'in', '11T09:00'),
    byOperator('Só Saiu', 'out', '11T10:00'),
    byOperator('Fora do Período', 'in', '12T08:00'),
    byOperator(maria, 'in', '10T08:00'),
    byOperator('Ana', 'in', '10T09:00', { serial: remote.serial }),
    event('Ana Ribeiro', 'in', '2026-03-10T10:00', { method: 'tag' }),
  ]);
  const range = 'from=2026-03-10&to=2026-03-11';
  const counted = async (query) => (await get(`/visit-records/summary?${range}&${query}`)).name_only;
  expect([await counted(''), await counted('q=maria'), await counted(`visitor_id=${maria.id}`)]).toEqual([
    2, 1, 0,
  ]);
  const names = async (query) =>
    (await allItems(api, `/access-logs?${range}&${query}`)).map((log) => log.person_name);
  expect(await names('name_only=true&direction=in')).toEqual([
    'Maria do Gás',
    'ENTREGADOR ZE',
    'Entregador Zé',
  ]);
  expect(await names(`visitor_id=${maria.id}`)).toEqual(['Maria']);

  const [last] = await allItems(api, `/access-logs?${range}&person=gas`);
  await ok(server.provider.delete(`/access-logs/${last.id}`));
  expect(await counted('')).toBe(1);
});

test('open apps hear once of a batch, also of one that fails half way, and of a void, but not of a replay', async () => {
  const { api, resident, condominium, event, report } = await homeWithGate(server);
  const { frames } = await openSocket(`${server.url}/ws?token=${(await ok(api.post('/ws-tickets'))).ticket}`);
  await expect.poll(() => frames).toContainEqual({ type: 'ready' });
  const batchOn = (day) =>
    Array.from({ length: 600 }, (_, minute) =>
      event('Ana', 'in', new Date(Date.UTC(2026, 2, day, 0, minute))),
    );
  await report(batchOn(10));
  await report(batchOn(10));

  await sql`alter table access_logs add constraint breaks check (gate <> 'Broken')`.execute(server.db);
  onTestFinished(() => sql`alter table access_logs drop constraint breaks`.execute(server.db));
  const events = [...batchOn(11), event('Ana', 'in', '2026-03-12T08:00', { gate: 'Broken' })];
  expect(
    (await server.provider.post(`/condominiums/${condominium.id}/access-events`, { events })).status,
  ).toBe(500);

  await ok(server.provider.delete(`/access-logs/${(await ok(api.get('/access-logs'))).items[0].id}`));
  // Frames keep their order, so this one comes after any that the calls above sent.
  await server.addRemote({ id: resident.unit_id });
  const topics = () => frames.flatMap((frame) => frame.topics ?? []);
  await expect.poll(topics).toContain('remotes');
  expect(topics()).toEqual(['passages', 'passages', 'passages', 'remotes']);
});
