import { expect, test } from 'vitest';
import { allItems, ok, openSocket } from '../../testing/index.ts';
import { prepareServe, startServe } from '../../testing/process.ts';

test('kill -9 during ingest, then a replay and a newer reading, leave one alert a remote for each resident', async () => {
  const setup = await prepareServe();
  let server = await startServe(setup);
  const { condominium, unit, resident } = await server.addHome({
    resident: { email: null, phone: '11987650001' },
  });
  const housemate = await server.addResident(unit, { email: null, phone: '11987650002' });
  const remotes = [];
  for (let count = 0; count < 260; count++) remotes.push(await server.addRemote(unit));
  const now = Date.now();
  const readingsAt = (at, battery_pct) =>
    remotes.map(({ serial }) => ({ serial, at: new Date(at), battery_pct }));
  const batch = Array.from({ length: 19 }, (_, age) => readingsAt(now - age * 1000, 15)).flat();

  // The first alert frame proves that a part has committed, while most of the batch is still to come.
  const { socket } = await openSocket(`${server.url}/ws?token=${resident.token}`);
  socket.once('message', () => server.stop('SIGKILL'));
  await server.reportBattery(condominium, batch).catch(() => {});
  await server.ended;

  server = await startServe(setup);
  const replay = await ok(server.reportBattery(condominium, batch));
  expect(replay.ignored).toBeGreaterThan(0);
  expect(replay.accepted + replay.ignored).toBe(batch.length);
  await ok(server.reportBattery(condominium, readingsAt(now + 1000, 14)));
  for (const { token } of [resident, housemate]) {
    const alerts = await allItems(server.callerFor(token), '/alerts');
    expect(alerts.map(({ ref_id }) => ref_id).sort()).toEqual(remotes.map(({ id }) => id).sort());
  }
});
