import { expect, test, vi } from 'vitest';
import { ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';
import { recordReadings } from './recordReadings.ts';

const server = await serverForFile();

test('an alert waits for five statements before its commit', async () => {
  const { condominium, unit, api } = await server.addHome();
  const { id, serial } = await server.addRemote(unit);
  await ok(server.reportBattery(condominium, [{ serial, battery_pct: 22 }]));
  server.clock.advance(1_000);
  const now = server.clock.now();
  const reading = { remote_id: id, at: now.toISOString(), stamp: null, battery_pct: 15, low: true };

  const transformQuery = vi.fn(({ node }) => node);
  await server.db
    .withPlugin({ transformQuery, transformResult: async ({ result }) => result })
    .transaction()
    .execute((tx) => recordReadings(tx, [reading], now));
  expect(transformQuery).toHaveBeenCalledTimes(5);
  expect(await ok(api.get('/alerts'))).toMatchObject({ unread_count: 1 });
});
