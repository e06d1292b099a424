import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startJobs } from './jobs.ts';
import { openTestDatabase, postgresUrl } from './testing/index.ts';

test('a job catches up on each server as it starts, then fires once on its cron, however many servers there are', async () => {
  const database = await openTestDatabase();
  onTestFinished(database.close);
  const log = { error: vi.fn() };
  const job = { name: 'yearly', cron: '0 0 1 1 *', run: vi.fn(async () => {}) };
  const servers = postgresUrl ? 2 : 1;
  const quick = { ...database, jobStore: { ...database.jobStore, cronMonitorIntervalSeconds: 1 } };
  for (const stop of await Promise.all(
    Array.from({ length: servers }, () => startJobs([job], quick, {}, log)),
  ))
    onTestFinished(stop);
  expect(job.run).toHaveBeenCalledTimes(servers);

  // Rather than wait for the new year, make the schedule look as if it was last checked before the previous one.
  const longAgo = sql`now() - interval '400 days'`;
  await sql`
    with aged as (update pgboss.schedule set created_on = ${longAgo}, updated_on = ${longAgo})
    update pgboss.version set cron_on = ${longAgo}`.execute(database.db);
  const runs = async () =>
    (await sql`select state from pgboss.job where name = 'yearly'`.execute(database.db)).rows;
  await expect.poll(runs, { timeout: 30_000, interval: 200 }).toEqual([{ state: 'completed' }]);
  expect(job.run).toHaveBeenCalledTimes(servers + 1);
  expect(log.error).not.toHaveBeenCalled();
});
