import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok, openSocket } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const newKey = async ({ id }) => (await ok(server.provider.post(`/condominiums/${id}/gate-key`))).key;

/** The statuses of a gate's three calls. */
async function gateCalls(key, { id }) {
  const post = (path, body) => server.callerFor(key).post(`/provider/condominiums/${id}/${path}`, body);
  const replies = [
    await post('battery-readings', { readings: [] }),
    await post('access-events', { events: [] }),
    await post('passes/validate', { code: 'x'.repeat(32) }),
  ];
  return replies.map(({ status }) => status);
}

test('a gate key reports to its own condominium, and does nothing else', async () => {
  const [{ condominium, unit, api }, other] = [await server.addHome(), await server.addCondominium()];
  const key = await newKey(condominium);
  const gate = server.callerFor(key);
  const { serial } = await server.addRemote(unit);
  const readings = [{ serial, battery_pct: 15 }];
  await ok(
    gate.post(`/provider/condominiums/${condominium.id.toUpperCase()}/battery-readings`, { readings }),
  );
  expect((await ok(api.get('/alerts'))).unread_count).toBe(1);

  expect(await gateCalls(key, condominium)).toEqual([200, 200, 200]);
  expect(await gateCalls(key, other)).toEqual([401, 401, 401]);
  for (const path of ['/provider/residents', '/provider/backup', '/me'])
    expect((await gate.get(path)).status, path).toBe(401);
  expect((await gate.post(`/provider/condominiums/${condominium.id}/gate-key`)).status).toBe(401);
  await expect(openSocket(`${server.url}/provider/ws`, { authorization: `Bearer ${key}` })).rejects.toThrow(
    '401',
  );
});

test('a new key replaces the last, and neither is stored', async () => {
  const condominium = await server.addCondominium();
  const [old, key] = [await newKey(condominium), await newKey(condominium)];
  expect(await gateCalls(old, condominium)).toEqual([401, 401, 401]);
  expect(await gateCalls(key, condominium)).toEqual([200, 200, 200]);
  expect(JSON.stringify(await server.db.selectFrom('gate_keys').selectAll().execute())).not.toContain(key);
  expect((await server.provider.post(`/condominiums/${randomUUID()}/gate-key`)).status).toBe(404);
});
