import { sql } from 'kysely';
import type { Context, Feature } from '../../context.ts';
import { noContent } from '../../http/shapes.ts';
import { countedForMs } from './codeLimits.ts';
import { codeRoutes } from './codeRoutes.ts';
import { holdsContact, isWaiting } from './reach.ts';
import { tellSignIns } from './sessions.ts';
import { updateSignIns, waitForRecordMs } from './updateSignIns.ts';

/**
 * Ends the sign-ins that have reached nobody for too long. It also links any sign-in that was verified at the very
 * moment its resident was being added, which neither transaction could see.
 */
function settleWaitingSignIns({ db, clock }: Context) {
  const now = clock.now();
  return db.transaction().execute(async (tx) => {
    await tx
      .deleteFrom('sessions')
      .where('created_at', '<', new Date(now.getTime() - waitForRecordMs).toISOString())
      .where(isWaiting)
      .execute();
    const holders = await tx
      .selectFrom('sessions')
      .innerJoin('residents', (join) => join.on(holdsContact(sql.ref('sessions.identifier'))))
      .select('residents.id')
      .where(isWaiting)
      .execute();
    await updateSignIns(
      tx,
      holders.map(({ id }) => id),
      now,
    );
  });
}

export const signIn: Feature = {
  anyone: codeRoutes,

  account(routes, { db }) {
    routes.post(
      '/auth/sign-out',
      {
        schema: {
          operationId: 'signOut',
          summary: 'Revoke this token and close its sockets',
          response: noContent,
        },
      },
      async ({ session }, reply) => {
        await db.transaction().execute(async (tx) => {
          await tx.deleteFrom('sessions').where('id', '=', session.id).execute();
          await tellSignIns(tx, [session]);
        });
        return reply.code(204).send(undefined);
      },
    );
  },

  jobs: [
    {
      name: 'forget-old-codes',
      cron: '20 * * * *',
      async run({ db, clock }) {
        const uncounted = new Date(clock.now().getTime() - countedForMs).toISOString();
        await db.deleteFrom('one_time_codes').where('created_at', '<', uncounted).execute();
      },
    },
    { name: 'forget-orphan-sign-ins', cron: '30 * * * *', run: settleWaitingSignIns },
  ],
};
