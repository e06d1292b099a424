import { dayMs, hourMs } from '@concierge/rules';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const week = 168 * hourMs;

/** The rules, one reading at a time, with nothing shared with the server. */
function applyToModel(remotes, readings, now) {
  const reply = { accepted: 0, ignored: 0, rejected: [] };
  const newestOf = (remote) => Math.max(...remote.levels.keys());
  const before = remotes.map(newestOf);
  readings.forEach(({ which, at, level }, index) => {
    const { levels } = remotes[which];
    if (level === 255 || at > now + 300_000) reply.rejected.push(index);
    else if (levels.has(at)) reply.ignored++;
    else reply.accepted += Number(Boolean(levels.set(at, level)));
  });
  remotes.forEach((remote, which) => {
    const at = newestOf(remote);
    const level = remote.levels.get(at);
    const low = typeof level === 'boolean' ? level : level < 20;
    if (at > before[which] && low && now - at <= week && now - (remote.alerts.at(-1) ?? 0) >= week)
      remote.alerts.push(now);
  });
  return reply;
}

const request = fc.record({
  clockJump: fc.constantFrom(0, 1, hourMs, dayMs, 3 * dayMs, week - 1, week, 30 * dayMs, -hourMs, -8 * dayMs),
  replayOf: fc.option(fc.nat(), { freq: 2 }),
  readings: fc.array(
    fc.record({
      which: fc.nat(1),
      age: fc.constantFrom(0, 0, 1, hourMs, dayMs, week, week + 1, -300_000, -300_001),
      level: fc.constantFrom(0, 15, 19, 20, 21, 100, 255, true, false),
    }),
    { maxLength: 4 },
  ),
});

test('random histories, late, replayed, batched and with clock jumps, agree with a naive model', async () => {
  const agrees = async (requests) => {
    server.clock.set('2026-03-10T15:00:00Z');
    const { condominium, unit, api } = await server.addHome();
    const remotes = [];
    for (const serial of ['A', 'B'])
      remotes.push({ ...(await server.addRemote(unit, { serial })), levels: new Map(), alerts: [] });

    const sent = [];
    for (const { clockJump, replayOf, readings } of requests) {
      server.clock.advance(clockJump);
      const now = server.clock.now().getTime();
      const batch =
        (replayOf !== null && sent[replayOf % sent.length]) ||
        readings.map((row) => ({ ...row, at: now - row.age }));
      sent.push(batch);
      const rows = batch.map(({ which, at, level }) => ({
        serial: remotes[which].serial,
        at: new Date(at),
        [typeof level === 'boolean' ? 'low' : 'battery_pct']: level,
      }));
      const reply = await ok(server.reportBattery(condominium, rows));
      expect({ ...reply, rejected: reply.rejected.map(({ index }) => index) }).toEqual(
        applyToModel(remotes, batch, now),
      );
    }

    const inbox = (await ok(api.get('/alerts'))).items.toReversed();
    for (const { id, levels, alerts } of remotes) {
      expect(
        inbox.filter(({ ref_id }) => ref_id === id).map(({ created_at }) => Date.parse(created_at)),
      ).toEqual(alerts);
      const level = levels.get(Math.max(...levels.keys()));
      expect(await ok(api.get(`/remotes/${id}`))).toMatchObject({
        battery_pct: typeof level === 'number' ? level : null,
        low: typeof level === 'number' ? level < 20 : level === true,
      });
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(request, { maxLength: 14, size: 'max' }), agrees), {
    seed: 168,
    numRuns: 50,
  });
});
