import { EventEmitter } from 'node:events';
import { messageChannels } from '@concierge/rules';
import type { Context, Job } from './context.ts';
import type { Database } from './database/database.ts';
import { migrate } from './database/migrate.ts';
import { deriveAfterUpgrade } from './features/gate/deriveVisits.ts';
import * as features from './features/index.ts';
import { setUpReviewer } from './features/reviewer/setUp.ts';
import type { Senders } from './senders.ts';
import { buildApp, type HttpOptions } from './http/app.ts';
import { startJobs } from './jobs.ts';
import { forgetFinishedMessages } from './outbox/rows.ts';
import { relayEvents } from './realtime/events.ts';
import { type Clock, systemClock } from './time/clock.ts';

export interface ServerOptions extends HttpOptions, Pick<Context, 'privacyUrl' | 'reviewer'> {
  database: Database;
  providerKey: string;
  senders: Senders;
  batteryMessages?: Context['batteryMessages'];
  clock?: Clock;
  /** Gets the progress of an upgrade, a line at a time. */
  onProgress?: (line: string) => void;
}

const onUrgentDb = (job: Job): Job => ({
  ...job,
  run: (context, ...rest) => job.run({ ...context, db: context.urgentDb }, ...rest),
});

export const featureJobs = Object.values(features).flatMap(({ jobs = [], urgent }) =>
  urgent ? jobs.map(onUrgentDb) : jobs,
);

/** The server on a migrated database, not yet listening. It closes the database when it closes. */
export async function createServer({
  database,
  providerKey,
  senders,
  batteryMessages = messageChannels,
  privacyUrl,
  reviewer,
  clock = systemClock,
  onProgress,
  ...http
}: ServerOptions) {
  const { db, urgentDb, backUp, upkeep, checkpointIfDue } = database;
  const context: Context = {
    db,
    urgentDb,
    clock,
    events: new EventEmitter(),
    senders,
    batteryMessages,
    providerKey,
    privacyUrl,
    reviewer,
    backUp,
  };
  const jobs: Job[] = [...featureJobs, forgetFinishedMessages];
  if (upkeep) jobs.push({ name: 'database-upkeep', cron: '*/10 * * * *', run: upkeep });
  if (checkpointIfDue) jobs.push({ name: 'database-checkpoint', everyMs: 500, run: checkpointIfDue });
  await migrate(db, { onProgress });
  await deriveAfterUpgrade(db, onProgress);
  await relayEvents(database, context.events);
  const app = await buildApp(context, http);
  await setUpReviewer(app, context);
  let stopJobs: (() => Promise<void>) | undefined;
  return {
    app,
    context,
    async startJobs() {
      stopJobs = await startJobs(jobs, database, context, app.log);
    },
    async close() {
      await Promise.all([app.close(), stopJobs?.()]);
      await database.close();
    },
  };
}

export type Server = Awaited<ReturnType<typeof createServer>>;
