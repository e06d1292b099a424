import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/suite.ts';
import { describeRemote } from './detail.ts';

const server = await serverForFile();

test("a remote's page reads no more rows when the remote reports 36 times as often", async () => {
  const now = new Date('2026-03-10T12:00:00Z');
  server.clock.set(now);
  const { unit, resident } = await server.addHome();
  const viewer = { id: resident.id, unit_id: unit.id, history_from: '2015-01-01T00:00:00Z' };

  async function rowsRead(every) {
    const { id } = await server.addRemote(unit);
    await sql`
      insert into battery_readings (remote_id, at, battery_pct, low)
      select ${id}, at, 50 + extract(hour from at), false
      from generate_series(${now}::timestamptz - interval '120 days', ${now}, ${every}::interval) as at`.execute(
      server.db,
    );
    return server.db.transaction().execute(async (db) => {
      const soFar = sql`
        select sum(pg_stat_get_xact_tuples_returned(oid))::int as count from pg_class where relname like 'battery_readings%'`;
      const before = (await soFar.execute(db)).rows[0].count;
      const { history } = await describeRemote({ ...server.context, db }, viewer, id);
      expect(history.readings).toHaveLength(361);
      return (await soFar.execute(db)).rows[0].count - before;
    });
  }

  const seldom = await rowsRead('6 hours');
  expect(seldom).toBeGreaterThan(360);
  expect(await rowsRead('10 minutes')).toBeLessThan(seldom * 1.1);
  await sql`vacuum analyze battery_readings`.execute(server.db);
  expect(await rowsRead('10 minutes')).toBeLessThan(seldom * 1.1);
});
