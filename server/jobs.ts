import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import PQueue from 'p-queue';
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

/** The scheduler would write a row for each run, so frequent jobs have a plain timer. */
async function repeat(
  run: () => Promise<void>,
  { everyMs, overlaps }: Extract<Job, { everyMs: number }>,
  report: (err: unknown) => void,
  stopping: AbortSignal,
) {
  let failing = false;
  async function attempt() {
    try {
      await run();
      failing = false;
    } catch (error) {
      // An outage is logged once, not every second.
      if (!failing) report(error);
      failing = true;
    }
  }
  const runs = new PQueue();
  while (!stopping.aborted) {
    const ended = runs.add(attempt);
    if (!overlaps) await ended;
    await setTimeout(everyMs, undefined, { signal: stopping, ref: false }).catch(() => {});
  }
  await runs.onIdle();
}

/** Catches up on every job now, then runs each on its schedule. Returns `stop`. */
export async function startJobs(jobs: Job[], database: Database, context: Context, log: FastifyBaseLogger) {
  const report = (err: unknown) => log.error({ err }, 'job failed');
  const stopping = new AbortController();
  const repeating = jobs
    .filter((job) => 'everyMs' in job)
    .map((job) => repeat(() => job.run(context, log, stopping.signal), job, report, stopping.signal));

  const boss = new PgBoss({ ...database.jobStore, ...quietly });
  boss.on('error', report);
  await boss.start();
  for (const job of jobs.filter((job) => 'cron' in job)) {
    await job.run(context, log).catch(report);
    await boss.createQueue(job.name, { retryLimit: 5, retryDelay: 30 });
    // A run that fell due while the database was away is made up once it is back.
    await boss.schedule(job.name, job.cron, null, { missed: 'once' });
    await boss.work(job.name, { pollingIntervalSeconds: 5 }, () =>
      job.run(context, log).catch((error: unknown) => {
        report(error);
        throw error;
      }),
    );
  }
  return async () => {
    stopping.abort();
    await Promise.all([boss.stop({ timeout: 5_000 }), ...repeating]);
  };
}
