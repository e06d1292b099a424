import { expect, test } from 'vitest';
import { allItems, homeWithGate } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

test("a condominium's passages page in order over more units than a page or a search takes at once", async () => {
  const { condominium, event, report } = await homeWithGate(server);
  const log = [];
  for (let number = 0; number < 12; number++) {
    const { id: unit_id } = await server.put('units', {
      condominium_id: condominium.id,
      label: `Casa ${number}`,
    });
    for (let count = 0; count <= number % 5; count++)
      log.push(
        event(count % 2 ? 'Rui' : 'Lia', 'in', `2026-03-10T1${(number * 2 + count) % 7}:00`, { unit_id }),
      );
  }
  await report(log);
  const stored = await server.db
    .selectFrom('access_logs')
    .selectAll()
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .execute();
  expect(stored).toHaveLength(log.length);
  for (const person of ['', 'Lia', 'Rui'])
    expect(
      await allItems(
        server.provider,
        `/access-logs?limit=3&condominium_id=${condominium.id}&person=${person}`,
      ),
    ).toMatchObject(
      stored.filter(({ person_name }) => person_name.includes(person)).map(({ id }) => ({ id })),
    );
});
