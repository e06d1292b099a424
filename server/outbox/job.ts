import { type MessageChannel, messageChannels } from '@concierge/rules';
import PQueue from 'p-queue';
import type { Job } from '../context.ts';
import type { Db } from '../database/tables.ts';
import { letRequestsRun } from '../time/turns.ts';
import { claimNext, dueRows } from './claim.ts';
import type { MessageKind, OutboxRun, Ready } from './kind.ts';

/** One server's work on one kind of message, which its runs share. */
interface Work {
  claims: PQueue;
  sending: Record<MessageChannel, number>;
}

/** The job that sends one kind of message. A send holds up only those of its own kind and channel, past `atOnce`. */
export function outboxJob<Item extends Ready>(kind: MessageKind<Item>): Job {
  const workByServer = new WeakMap<Db, Work>();

  async function startNext({ sending }: Work, run: OutboxRun) {
    const free = messageChannels.filter((channel) => sending[channel] < kind.atOnce[channel]);
    const claim = await run.context.db.transaction().execute((tx) => claimNext(tx, kind, free, run));
    if (typeof claim === 'string') return claim;
    sending[claim.channel]++;
    const finished = claim
      .send()
      .catch((err: unknown) => run.log.error({ err }, "a message's outcome could not be stored"))
      .finally(() => sending[claim.channel]--);
    return { finished };
  }

  return {
    name: kind.name,
    everyMs: kind.everyMs,
    overlaps: true,
    async run(context, log, stopping) {
      const { db, clock } = context;
      if (!(await dueRows(db, kind.name, clock.now()).limit(1).executeTakeFirst())) return;
      const work = workByServer.get(db) ?? {
        claims: new PQueue({ concurrency: 1 }),
        sending: { email: 0, sms: 0 },
      };
      workByServer.set(db, work);

      const started = new Set<Promise<void>>();
      try {
        while (!stopping?.aborted) {
          // A send that ends frees a place, and one that is refused leaves a row due.
          const unfinished = [...started];
          const step = await work.claims.add(() => startNext(work, { context, log, now: clock.now() }));
          if (step === 'nothing') {
            if (unfinished.length === 0) return;
            await Promise.race(unfinished);
          } else if (step !== 'revised') {
            started.add(step.finished);
            void step.finished.then(() => started.delete(step.finished));
          }
          await letRequestsRun();
        }
      } finally {
        await Promise.all(started);
      }
    },
  };
}
