import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startJobs } from './jobs.ts';
import { openTestDatabase, postgresUrl } from './testing/index.ts';

test('a job catches up on each server as it starts, then fires once on its cron, however many servers there are', async () => {
  const database = await openTestDatabase();
  onTestFinished(database.close);
  const log = { error: vi.fn() };
  const soon = DateTime.utc().plus({ seconds: 5 });
  const job = { name: 'yearly', cron: soon.toFormat("s m H d M '*'"), run: vi.fn(async () => {}) };
  const servers = postgresUrl ? 2 : 1;
  const quick = { ...database, jobStore: { ...database.jobStore, cronMonitorIntervalSeconds: 1 } };
  for (const stop of await Promise.all(
    Array.from({ length: servers }, () => startJobs([job], quick, {}, log)),
  ))
    onTestFinished(stop);

  const runs = async () =>
    (await sql`select state from pgboss.job where name = 'yearly'`.execute(database.db)).rows;
  await expect.poll(runs, { timeout: 30_000, interval: 200 }).toEqual([{ state: 'completed' }]);
  expect(job.run).toHaveBeenCalledTimes(servers + 1);
  expect(log.error).not.toHaveBeenCalled();
});
