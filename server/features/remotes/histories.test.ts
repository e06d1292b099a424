import { dayMs, hourMs, minuteMs } from '@concierge/rules';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const week = 168 * hourMs;

/** What a device may send, and what it means. Null is a row that cannot be used. */
const levels = [
  [{ battery_pct: 0 }, { pct: 0, low: true }],
  [{ battery_pct: '15.00' }, { pct: 15, low: true }],
  [{ battery_pct: 19.9 }, { pct: 19, low: true }],
  [{ battery_pct: 20 }, { pct: 20, low: false }],
  [{ battery_pct: 30 }, { pct: 30, low: false }],
  [{ battery_pct: 45 }, { pct: 45, low: false }],
  [{ battery_pct: 100 }, { pct: 100, low: false }],
  [
    { battery_pct: -1, low: true },
    { pct: null, low: true },
  ],
  [{ low: false }, { pct: null, low: false }],
  [{ battery_pct: 255 }, null],
  [{ battery_pct: 0.4 }, null],
];

/** The rules, one reading at a time, with nothing shared with the server. Each history is kept oldest first. */
function applyToModel(remotes, readings, now) {
  const reply = { accepted: 0, ignored: 0, rejected: [] };
  const before = remotes.map(({ history }) => history.at(-1));
  const fresh = [];
  readings.forEach(({ which, stamp, level: [, meaning] }, index) => {
    const { stamps } = remotes[which];
    if (!meaning || stamp > now + dayMs || (stamp !== null && stamp < Date.UTC(2005)))
      reply.rejected.push(index);
    else if (stamp !== null && stamps.has(stamp)) reply.ignored++;
    else {
      stamps.add(stamp);
      reply.accepted++;
      fresh.push({ which, ownTime: stamp ?? now, at: Math.min(stamp ?? now, now), ...meaning });
    }
  });
  for (const reading of fresh.sort((a, b) => a.ownTime - b.ownTime))
    remotes[reading.which].history.push(reading);
  remotes.forEach(({ history, alerts }, which) => {
    const state = history.sort((a, b) => a.at - b.at).at(-1);
    if (state !== before[which] && state.low && now - state.at <= week && now - (alerts.at(-1) ?? 0) >= week)
      alerts.push(now);
  });
  return reply;
}

/** The serials that a message now goes out for. One that waits for the morning is looked at again then. */
function sendInModel(remotes, now) {
  const hour = new Date(now - 3 * hourMs).getUTCHours();
  return remotes.flatMap((remote) => {
    const alertedAt = remote.alerts.at(-1);
    const dueAt = remote.dueAt.get(alertedAt) ?? alertedAt + 30 * minuteMs;
    if (!(dueAt <= now)) return [];
    const { low } = remote.history.at(-1);
    const waits = low && (hour >= 21 || hour < 8);
    const morning = now - (now % hourMs) + ((32 - hour) % 24) * hourMs;
    remote.dueAt.set(alertedAt, waits ? morning : Infinity);
    return low && !waits ? remote.serial : [];
  });
}

function conditionOf(state, now) {
  if (!state) return 'unheard';
  if (state.low) return 'low';
  return now - state.at > 14 * dayMs ? 'silent' : 'ok';
}

const lastReplacement = (history) =>
  history.findLast((reading, index) => {
    const old = history[index - 1];
    if (!old) return false;
    const bothLevels = (other) => old.pct !== null && other.pct !== null;
    const rose = bothLevels(reading) ? reading.pct - old.pct >= 25 : old.low && !reading.low;
    const fellBack = (later) => later.low || (bothLevels(later) && later.pct <= old.pct + 10);
    return (
      rose && !history.slice(index + 1).some((later) => later.at - reading.at <= week && fellBack(later))
    );
  });

const request = fc.record({
  clockJump: fc.constantFrom(
    0,
    hourMs,
    10 * hourMs,
    dayMs,
    3 * dayMs,
    5 * dayMs,
    8 * dayMs,
    30 * dayMs,
    -hourMs,
    -8 * dayMs,
  ),
  replayOf: fc.option(fc.nat(), { freq: 2 }),
  readings: fc.array(
    fc.record({
      which: fc.nat(1),
      age: fc.constantFrom(
        0,
        0,
        null,
        hourMs,
        dayMs,
        week,
        week + 1,
        -8 * minuteMs,
        -dayMs,
        -dayMs - 1,
        9e11,
      ),
      level: fc.constantFrom(...levels),
    }),
    { maxLength: 4 },
  ),
});

test('random histories, late, early, replayed, batched and with clock jumps, agree with a naive model', async () => {
  let messagesSeen = 0;
  const agrees = async (requests) => {
    server.clock.set('2026-03-10T15:00:00Z');
    const { condominium, unit, resident, api } = await server.addHome();
    const remotes = [];
    for (const serial of ['A', 'B'])
      remotes.push({
        ...(await server.addRemote(unit, { serial })),
        history: [],
        stamps: new Set(),
        alerts: [],
        dueAt: new Map(),
      });

    const sent = [];
    for (const { clockJump, replayOf, readings } of requests) {
      // The extra second keeps any two requests from arriving in one millisecond.
      server.clock.advance(clockJump + 1000);
      const now = server.clock.now().getTime();
      server.sent.length = 0;
      await server.runJob('battery-messages');
      const messages = server.sent.filter(({ to }) => to === resident.email);
      expect(messages.map(({ text }) => /controle (\w) /.exec(text)[1]).sort()).toEqual(
        sendInModel(remotes, now),
      );
      messagesSeen += messages.length;

      const batch =
        (replayOf !== null && sent[replayOf % sent.length]) ||
        readings.map((row) => ({ ...row, stamp: row.age === null ? null : now - row.age }));
      sent.push(batch);
      const rows = batch.map(({ which, stamp, level: [fields] }) => ({
        serial: remotes[which].serial,
        at: stamp === null ? undefined : new Date(stamp),
        ...fields,
      }));
      const reply = await ok(server.reportBattery(condominium, rows));
      expect({ ...reply, rejected: reply.rejected.map(({ index }) => index) }).toEqual(
        applyToModel(remotes, batch, now),
      );
    }

    const inbox = (await ok(api.get('/alerts'))).items.toReversed();
    for (const { id, history, alerts } of remotes) {
      expect(
        inbox.filter(({ ref_id }) => ref_id === id).map(({ created_at }) => Date.parse(created_at)),
      ).toEqual(alerts);
      const { replaced_at, ...remote } = await ok(api.get(`/remotes/${id}`));
      // Readings that count as of one arrival are stored milliseconds apart.
      expect(Math.ceil(Date.parse(replaced_at) / 1000)).toBe(Math.ceil(lastReplacement(history)?.at / 1000));
      expect(remote).toMatchObject({
        condition: conditionOf(history.at(-1), server.clock.now()),
        battery_pct: history.at(-1)?.pct ?? null,
        low: history.at(-1)?.low ?? false,
      });
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(request, { maxLength: 14, size: 'max' }), agrees), {
    seed: 168,
    numRuns: 50,
  });
  expect(messagesSeen).toBeGreaterThan(20);
});
