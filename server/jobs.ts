import type { FastifyBaseLogger } from 'fastify';
import { type ConstructorOptions, PgBoss } from 'pg-boss';
import type { Context, Job } from './context.ts';
import type { Database } from './database/database.ts';

/** Each of the scheduler's own chores is a write to disk. With a few jobs an hour, they can be rare. */
const quietly: ConstructorOptions = {
  registerInstance: false,
  superviseIntervalSeconds: 600,
  monitorIntervalSeconds: 600,
  flowIntervalSeconds: 3_600,
  bamIntervalSeconds: 3_600,
};

/** Catches up on every job now, then runs each on its schedule, on one of the database's servers. Returns `stop`. */
export async function startJobs(jobs: Job[], database: Database, context: Context, log: FastifyBaseLogger) {
  const boss = new PgBoss({ ...database.jobStore, ...quietly });
  const report = (err: unknown) => log.error({ err }, 'job failed');
  boss.on('error', report);
  await boss.start();
  for (const job of jobs) {
    await job.run(context).catch(report);
    await boss.createQueue(job.name, { retryLimit: 5, retryDelay: 30 });
    // A run that fell due while the database was away is made up once it is back.
    await boss.schedule(job.name, job.cron, null, { missed: 'once' });
    await boss.work(job.name, { pollingIntervalSeconds: 5 }, () =>
      job.run(context).catch((error: unknown) => {
        report(error);
        throw error;
      }),
    );
  }
  return () => boss.stop({ timeout: 5_000 });
}
