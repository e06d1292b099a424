import { describe, expect, test } from 'vitest';
import { ok, openSocket, postgresUrl, testProviderKey } from '../testing/index.ts';
import { relayTo } from '../testing/network.ts';
import { byPhone, prepareServe, startServe } from '../testing/process.ts';

const residentSocket = (server, { token }) => openSocket(`${server.url}/ws?token=${token}`);
const consoleSocket = (server) =>
  openSocket(`${server.url}/provider/ws`, { authorization: `Bearer ${testProviderKey}` });
const healthOf = async (server) => (await server.anyone.get('/health')).status;
const lowReading = ({ serial }, secondsAgo = 0) => [
  { serial, at: new Date(Date.now() - secondsAgo * 1000), battery_pct: 15 },
];

/** Sends the same call that many times at once, to each server in turn, and counts the statuses. */
async function race(servers, times, call) {
  const replies = await Promise.all(
    Array.from({ length: times }, (_, index) => call(servers[index % servers.length], index)),
  );
  const byStatus = Map.groupBy(replies, ({ status }) => status);
  return Object.fromEntries([...byStatus].map(([status, list]) => [status, list.length]));
}

describe.runIf(postgresUrl)('several servers on one PostgreSQL', () => {
  test('start together on an empty database, pass alerts and panics across, and share their limits', async () => {
    const setup = await prepareServe();
    const servers = await Promise.all([startServe(setup), startServe(setup), startServe(setup)]);
    const [first, second] = servers;
    const { condominium, unit, resident } = await first.addHome({ resident: byPhone() });
    const phone = await residentSocket(second, resident);
    const desks = await Promise.all(servers.map(consoleSocket));
    for (const { frames } of desks) await expect.poll(() => frames).toEqual([{ type: 'ready' }]);

    const remote = await first.addRemote(unit);
    await ok(first.reportBattery(condominium, lowReading(remote, 60)));
    await expect.poll(() => phone.frames).toMatchObject([{ type: 'alert', alert: { ref_id: remote.id } }]);

    expect(await race(servers, 9, (server) => server.callerFor(resident.token).post('/panic'))).toEqual({
      201: 1,
      429: 8,
    });
    for (const { frames } of desks) await expect.poll(() => frames.at(-1)).toMatchObject({ type: 'panic' });
    const { id } = desks[0].frames.at(-1).panic;
    await ok(first.provider.patch(`/panic-events/${id}`, { status: 'acknowledged' }));
    await expect
      .poll(() => phone.frames)
      .toContainEqual({ type: 'panic_status', id, status: 'acknowledged' });

    const other = await first.addRemote(unit);
    expect(
      await race(servers, 9, (server, age) => server.reportBattery(condominium, lowReading(other, age))),
    ).toEqual({ 200: 9 });
    expect((await ok(resident.api.get('/alerts'))).items).toHaveLength(2);
    const askCode = (server) => server.anyone.post('/auth/code', { identifier: resident.phone });
    expect(await race(servers, 9, askCode)).toEqual({ 200: 5, 429: 4 });

    await ok(resident.api.post('/auth/sign-out'));
    expect(await phone.closed).toBe(4401);
    for (const server of servers) expect(server.output()).not.toContain('"level":50');
  });

  test('recover from a restart of the database, and have sockets catch up on what they missed', async () => {
    const setup = await prepareServe();
    const relay = await relayTo(setup.settings.DATABASE_URL);
    const relayed = { ...setup, settings: { ...setup.settings, DATABASE_URL: relay.url } };
    const [direct, cutOff] = await Promise.all([startServe(setup), startServe(relayed)]);
    const { condominium, unit, resident } = await direct.addHome({ resident: byPhone() });
    const [phone, desk] = [await residentSocket(cutOff, resident), await consoleSocket(cutOff)];
    await expect.poll(() => desk.frames).toEqual([{ type: 'ready' }]);

    relay.cut();
    // While the database is still away, so that the console moves to another server.
    expect([await phone.closed, await desk.closed]).toEqual([1012, 1012]);
    const api = cutOff.callerFor(resident.token);
    expect(await api.get('/alerts')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect(await healthOf(cutOff)).toBe(503);
    await ok(direct.reportBattery(condominium, lowReading(await direct.addRemote(unit))));
    const { id } = await ok(resident.api.post('/panic'));

    relay.mend();
    await expect.poll(relay.isListening).toBe(true);
    await expect.poll(() => healthOf(cutOff)).toBe(200);
    const [phoneAgain, deskAgain] = [await residentSocket(cutOff, resident), await consoleSocket(cutOff)];
    expect((await ok(api.get('/alerts'))).unread_count).toBe(1);
    await expect.poll(() => deskAgain.frames).toMatchObject([{ panic: { id } }, { type: 'ready' }]);
    await ok(direct.reportBattery(condominium, lowReading(await direct.addRemote(unit))));
    await expect.poll(() => phoneAgain.frames).toMatchObject([{ type: 'alert' }]);

    relay.freeze();
    expect([await phoneAgain.closed, await deskAgain.closed]).toEqual([1012, 1012]);
    expect(await healthOf(cutOff)).toBe(503);
    relay.mend();
    await expect.poll(() => healthOf(cutOff)).toBe(200);
  });
});
