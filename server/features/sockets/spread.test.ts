import { expect, test } from 'vitest';
import { ok, openSocket } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';
import { refetchSpreader } from './spread.ts';

const server = await serverForFile();

test('the spread grows with the crowd, up to 30 seconds, spares a household, and wears off', () => {
  const spreadFor = refetchSpreader();
  const told = [
    [100, 0],
    [100, 500],
    [3, 500],
    [5_000, 500],
    [100, 60_000],
  ];
  expect(told.map(([apps, ms]) => spreadFor(apps, new Date(ms)))).toEqual([
    2_000,
    3_500,
    undefined,
    30_000,
    2_000,
  ]);
});

test('a change that reaches many apps tells them to spread their refetches, and its alert does not', async () => {
  const { api, unit } = await server.addHome();
  const apps = [];
  while (apps.length < 12)
    apps.push(await openSocket(`${server.url}/ws?token=${(await ok(api.post('/ws-tickets'))).ticket}`));
  await server.put('packages', { unit_id: unit.id, carrier: 'Loggi' });
  await expect
    .poll(() => apps[0].frames.map(({ type, spread_ms }) => `${type} ${spread_ms ?? 0}`).sort())
    .toEqual(['alert 0', 'changed 240', 'ready 0']);
});
