import { expect, test } from 'vitest';
import { followTopic } from '../../testing/changes.ts';
import { allItems, homeWithGate } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

test('incidents reach the whole condominium, filtered by local day', async () => {
  const { api, condominium } = await homeWithGate(server);
  const file = (title, occurred_at) =>
    server.put('incident-reports', {
      condominium_id: condominium.id,
      title,
      body: 'Linha 1\nLinha 2',
      occurred_at,
    });
  const late = await file('Portão', '2026-03-11T02:59:59.999Z');
  await file('Elevador', '2026-03-11T00:00');
  await late.update({ title: 'Portão aberto' });

  const neighbour = await server.addResident(await server.addUnit(condominium));
  expect(await allItems(neighbour.api, '/incident-reports?limit=1')).toMatchObject([
    { title: 'Elevador' },
    { title: 'Portão aberto' },
  ]);
  expect(await allItems(api, '/incident-reports?from=2026-03-10&to=2026-03-10')).toMatchObject([
    { id: late.id, body: 'Linha 1\nLinha 2' },
  ]);

  const elsewhere = await server.addHome();
  expect(await allItems(elsewhere.api, '/incident-reports')).toEqual([]);
  await expect(late.update({ condominium_id: elsewhere.condominium.id })).rejects.toThrow('422');
});

test('open apps hear of a report, and one that seems meant for a single unit is refused', async () => {
  const home = await server.addHome();
  const told = await followTopic(server, home, 'incidents');
  const report = {
    condominium_id: home.condominium.id,
    title: 'Barulho',
    body: 'Às 23h.',
    occurred_at: '2026-03-10T23:00',
  };
  await expect(server.put('incident-reports', { ...report, unit_id: home.unit.id })).rejects.toThrow(
    /422.*unit_id/,
  );
  await server.put('incident-reports', report);
  await told(1);
  expect(await allItems(home.api, '/incident-reports')).toHaveLength(1);
});
