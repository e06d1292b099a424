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
  remotes.forEach((remote, which) => {
    const state = remote.history.sort((a, b) => a.at - b.at).at(-1);
    if (state !== before[which]) hear(remote, state, now);
    const sinceLow = remote.history.slice(remote.history.findLastIndex(({ low }) => low) + 1);
    for (const alert of remote.alerts)
      if (sinceLow.some(({ pct }) => alert.pct === null || pct >= alert.pct + 25))
        alert.settledBy ??= 'reading';
  });
  return reply;
}

/** What a remote's newest reading does to its alerts. */
function hear(remote, { at, pct, low }, now) {
  if (at >= remote.saidChangedAt) remote.saidChangedAt = -Infinity;
  if (!low || now - at > week || at < remote.saidChangedAt) return;
  const last = remote.alerts.at(-1);
  const standing = { pct, settledBy: null, since: now, dueAt: now + 30 * minuteMs };
  if (!last || now - last.at >= week) remote.alerts.push({ at: now, read: false, sent: false, ...standing });
  else
    for (const alert of remote.alerts.filter((each) => each.settledBy && now - each.at < week))
      Object.assign(alert, standing, { read: alert.read && alert.settledBy !== 'resident' });
}

const isUnread = ({ read, settledBy }) => !read && !settledBy;

/** What a resident can do about a remote: through the API, and in the model. */
const deeds = {
  async opens(api, { id, alerts }) {
    await ok(api.post('/alerts/read-all', { ref_id: id }));
    for (const alert of alerts.filter(isUnread)) alert.read = true;
  },
  async changesBattery(api, remote, now) {
    await ok(api.post(`/remotes/${remote.id}/battery-changed`, {}));
    remote.saidChangedAt = now;
    for (const alert of remote.alerts) alert.settledBy ??= 'resident';
  },
};

/** The serials that a message now goes out for. One that waits for the morning is looked at again then. */
function sendInModel(remotes, now) {
  const hour = new Date(now - 3 * hourMs).getUTCHours();
  const morning = now - (now % hourMs) + ((32 - hour) % 24) * hourMs;
  return remotes.flatMap(({ serial, alerts }) => {
    const alert = alerts.at(-1);
    if (!(alert?.dueAt <= now) || alert.sent) return [];
    const isWanted = isUnread(alert) && now - alert.since <= 3 * dayMs;
    alert.dueAt = isWanted ? morning : Infinity;
    alert.sent = isWanted && hour >= 8 && hour < 21;
    return alert.sent ? serial : [];
  });
}

async function expectInbox(api, remotes) {
  const inbox = (await ok(api.get('/alerts'))).items.toReversed();
  for (const { id, alerts } of remotes)
    expect(
      inbox
        .filter(({ ref_id }) => ref_id === id)
        .map((alert) => [
          Date.parse(alert.created_at),
          !alert.settled_at,
          !alert.read_at,
          alert.record?.battery_pct,
        ]),
    ).toEqual(
      alerts.map((alert) => [
        alert.at,
        !alert.settledBy,
        isUnread(alert),
        alert.settledBy ? undefined : alert.pct,
      ]),
    );
}

function conditionOf(state, now) {
  if (!state) return 'unheard';
  if (state.low) return 'low';
  return now - state.at > 14 * dayMs ? 'silent' : 'ok';
}

const replacements = (history) =>
  history.filter((reading, index) => {
    const old = history[index - 1];
    if (!old) return false;
    const bothLevels = (other) => old.pct !== null && other.pct !== null;
    const rose = bothLevels(reading) ? reading.pct - old.pct >= 25 : old.low && !reading.low;
    const fellBack = (later) => later.low || (bothLevels(later) && later.pct <= old.pct + 10);
    return (
      rose && !history.slice(index + 1).some((later) => later.at - reading.at <= week && fellBack(later))
    );
  });

const deedOn = (which) =>
  fc.oneof(
    { arbitrary: fc.constant(null), weight: 3 },
    fc.record({ which, name: fc.constantFrom(...Object.keys(deeds)) }),
  );

const request = fc.record({
  clockJump: fc.constantFrom(
    0,
    hourMs,
    hourMs,
    10 * hourMs,
    dayMs,
    dayMs,
    3 * dayMs,
    5 * dayMs,
    8 * dayMs,
    30 * dayMs,
    -hourMs,
    -8 * dayMs,
  ),
  deed: deedOn(fc.nat(1)),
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

/** One remote that reports on time, so that its alerts are often settled and stand again. */
const ordinaryRequest = fc.record({
  clockJump: fc.constantFrom(10 * minuteMs, hourMs, 10 * hourMs, dayMs, 4 * dayMs),
  deed: deedOn(fc.constant(0)),
  replayOf: fc.constant(null),
  readings: fc.tuple(fc.constantFrom(...levels).map((level) => ({ which: 0, age: 0, level }))),
});

test.each([
  ['late, early, replayed, batched and with clock jumps', request, 50, { messages: 21 }],
  ['of a wavering battery', ordinaryRequest, 40, { messages: 15, reading: 15, resident: 10, stoodAgain: 15 }],
])('random histories, %s, agree with a naive model', async (_name, step, numRuns, atLeast) => {
  const seen = { messages: 0, reading: 0, resident: 0, stoodAgain: 0 };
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
        saidChangedAt: -Infinity,
      });

    const sent = [];
    for (const { clockJump, replayOf, readings, deed } of requests) {
      // The extra second keeps any two requests from arriving in one millisecond.
      server.clock.advance(clockJump + 1000);
      const now = server.clock.now().getTime();
      server.sent.length = 0;
      await server.runJob('battery-messages');
      const messages = server.sent.filter(({ to }) => to === resident.email);
      expect(messages.length).toBeLessThanOrEqual(1);
      expect(messages[0]?.text.match(/(?<=controle |remote )\w(?= )/g) ?? []).toEqual(
        sendInModel(remotes, now),
      );
      seen.messages += messages.length;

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
      if (deed) {
        server.clock.advance(1000);
        await deeds[deed.name](api, remotes[deed.which], now + 1000);
      }
      await expectInbox(api, remotes);
    }

    for (const { id, history, alerts } of remotes) {
      seen.stoodAgain += alerts.filter(({ at, since }) => since !== at).length;
      for (const { settledBy } of alerts) if (settledBy) seen[settledBy]++;
      const { replaced_at, ...remote } = await ok(api.get(`/remotes/${id}`));
      // Readings that count as of one arrival are stored milliseconds apart.
      const toSecond = (instant) => Math.ceil(Date.parse(instant) / 1000);
      const replacedAt = replacements(history).map(({ at }) => new Date(at).toISOString());
      expect(toSecond(replaced_at)).toBe(toSecond(replacedAt.at(-1)));
      expect(remote.history.replacements.map(toSecond)).toEqual(
        replacedAt.filter((at) => at >= remote.history.from).map(toSecond),
      );
      expect(remote).toMatchObject({
        condition: conditionOf(history.at(-1), server.clock.now()),
        battery_pct: history.at(-1)?.pct ?? null,
        low: history.at(-1)?.low ?? false,
      });
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 14, size: 'max' }), agrees), {
    seed: 168,
    numRuns,
  });
  for (const [what, count] of Object.entries(atLeast))
    expect.soft(seen[what], what).toBeGreaterThanOrEqual(count);
});
