import type { FastifyBaseLogger } from 'fastify';
import { PgBoss } from 'pg-boss';
import type { Context, Job } from './context.ts';
import type { Database } from './database/database.ts';

/** Catches up on every job now, then runs each on its schedule, on one of the database's servers. Returns `stop`. */
export async function startJobs(jobs: Job[], database: Database, context: Context, log: FastifyBaseLogger) {
  const boss = new PgBoss(database.jobStore);
  const report = (err: unknown) => log.error({ err }, 'job failed');
  boss.on('error', report);
  await boss.start();
  for (const job of jobs) {
    await job.run(context).catch(report);
    await boss.createQueue(job.name, { retryLimit: 5, retryDelay: 30 });
    await boss.schedule(job.name, job.cron);
    await boss.work(job.name, { pollingIntervalSeconds: 5 }, () =>
      job.run(context).catch((error: unknown) => {
        report(error);
        throw error;
      }),
    );
  }
  return () => boss.stop({ timeout: 5_000 });
}
