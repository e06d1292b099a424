import { dayMs, hourMs } from '@concierge/rules';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sample } from '../../demo/cast.ts';
import { ok, startTestServer } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';

async function upgrade(version, edit?) {
  const server = await startTestServer({ database: await openReleasedDatabase(version, edit) });
  onTestFinished(server.close);
  return { server, ana: server.callerFor(await server.signIn(sample.ana.email)) };
}

const titlesOf = async (ana, serial) => {
  const { items } = await ok(ana.get('/alerts?type=remote_battery_low'));
  return [...new Set(items.filter(({ body }) => body.includes(serial)).map(({ title }) => title))];
};

describe.each(['1.0.0', '1.1.0'])('from %s', (version) => {
  test('alerts are settled where the battery was replaced or the remote retired, and replacements show', async () => {
    const histories = { A: [15, 100, 90], B: [19, 21], C: [15, 100, 12], D: [15] };
    const { ana } = await upgrade(version, (tables) => {
      const alert = tables.alerts.find(({ resident_id }) => resident_id === sample.ana.id);
      const remote = tables.remotes.find(({ unit_id }) => unit_id === sample.ana.unit_id);
      const hour = (count) => new Date(Date.parse(alert.created_at) + count * 3_600_000);
      for (const [letter, levels] of Object.entries(histories)) {
        const [id, serial] = [crypto.randomUUID(), `OLD-${letter}`];
        const readings = levels.map((battery_pct, n) => ({
          remote_id: id,
          at: hour(n),
          battery_pct,
          low: battery_pct < 20,
        }));
        const { at: last_seen, battery_pct, low } = readings.at(-1);
        tables.remotes.push({
          ...remote,
          id,
          serial,
          serial_key: serial,
          retired: letter === 'D',
          last_seen,
          battery_pct,
          low,
        });
        tables.battery_readings.push(...readings);
        const params = { serial, label: null, battery_pct: levels[0] };
        tables.alerts.push({ ...alert, id, type: 'remote_battery_low', ref_id: id, once_key: null, params });
      }
    });
    expect(await Promise.all(Object.keys(histories).map((letter) => titlesOf(ana, `OLD-${letter}`)))).toEqual(
      [
        ['Settled: remote battery'],
        ['Remote battery low'],
        ['Remote battery low'],
        ['Settled: remote removed'],
      ],
    );
    const { items } = await ok(ana.get('/remotes'));
    const pages = await Promise.all(
      items.filter(({ serial }) => serial.startsWith('OLD')).map(({ id }) => ok(ana.get(`/remotes/${id}`))),
    );
    expect(pages.flatMap(({ serial, replaced_at }) => (replaced_at ? serial : [])).sort()).toEqual(['OLD-A']);
  });
});

test('an upgrade from 1.0.0 sends no message for older alerts, and still knows the old readings as replays', async () => {
  let remote, lastReading;
  const database = await openReleasedDatabase('1.0.0', ({ remotes, battery_readings, alerts }) => {
    for (const alert of alerts) alert.read_at = null;
    lastReading = battery_readings.at(-1);
    remote = remotes.find(({ id }) => id === lastReading.remote_id);
  });
  const upgraded = await startTestServer({ database });
  onTestFinished(upgraded.close);
  upgraded.clock.set(new Date(Date.parse(lastReading.at) + 100 * dayMs).setUTCHours(15));
  await upgraded.runJob('battery-messages');
  expect(upgraded.sent).toEqual([]);
  const replay = { serial: remote.serial, at: lastReading.at, battery_pct: 1 };
  expect(await ok(upgraded.reportBattery({ id: remote.condominium_id }, [replay]))).toMatchObject({
    ignored: 1,
  });
});

test.each([
  [dayMs, [sample.ana.email, sample.bruno.email]],
  [13 * dayMs, []],
])('the pending messages in data of 1.1.0, opened %i ms later, go to %j', async (age, addresses) => {
  let raisedAt;
  const { server } = await upgrade('1.1.0', ({ remotes, alerts }) => {
    const remote = remotes.find(({ serial }) => serial === 'RC-30402');
    raisedAt = Date.parse(remote.last_alert_at);
    for (const alert of alerts) alert.read_at = alert.ref_id === remote.id ? null : alert.created_at;
  });
  server.sent.length = 0;
  server.clock.set(raisedAt + age + hourMs);
  await server.runJob('battery-messages');
  expect(server.sent.map(({ to }) => to).sort()).toEqual(addresses);
});
