import { createServer, featureJobs } from '../server.ts';
import { SettableClock } from '../time/clock.ts';
import { createBuilders, testProviderKey } from './builders.ts';
import { openTestDatabase } from './database.ts';

export * from './builders.ts';
export * from './caller.ts';
export * from './database.ts';
export * from './visits.ts';
export * from './photos.ts';

/**
 * The real server on loopback and an empty database, with a clock that tests set and codes that they can read. It takes
 * `createServer`'s options, such as `webRoot`. Scheduled jobs run only through `runJob`.
 */
export async function startTestServer({ port = 0, ...options } = {}) {
  const clock = new SettableClock();
  const sent = [];
  const logs = [];
  const keep = async (message) => void sent.push(message);
  const server = await createServer({
    database: options.database ?? (await openTestDatabase()),
    providerKey: testProviderKey,
    senders: { email: keep, sms: keep },
    logStream: {
      write(line) {
        logs.push(line);
        if (process.env.TEST_LOG) process.stderr.write(line);
      },
    },
    clock,
    ...options,
  });
  const url = await server.app.listen({ host: '127.0.0.1', port });
  const lastCode = (identifier) => /\d{6}/.exec(sent.findLast(({ to }) => to === identifier)?.text)?.[0];
  return {
    ...server,
    ...createBuilders(url, lastCode),
    db: server.context.db,
    clock,
    sent,
    logs,
    runJob: (name) => featureJobs.find((job) => job.name === name).run(server.context, server.app.log),
  };
}
