import { expect, test } from 'vitest';
import { allItems, homeWithGate } from '../../testing/index.ts';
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
