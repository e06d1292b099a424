import { randomUUID } from 'node:crypto';
import { codeCheckSchema, codeRequestSchema, dayMs } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { reachedBy } from '../../http/guards.ts';
import { hashSecret, newSecret } from '../../http/secrets.ts';
import { noContent } from '../../http/shapes.ts';
import { publish } from '../../realtime/events.ts';
import { redeemCode, sendCode } from './codes.ts';

const purpose = 'sign-in';

/** How long a sign-in may wait for the provider to add its resident. */
const waitForRecordMs = 30 * dayMs;

export const signIn: Feature = {
  anyone(routes, context) {
    routes.post(
      '/auth/code',
      {
        schema: {
          operationId: 'requestCode',
          summary: 'Send a one-time code to an e-mail or phone',
          body: codeRequestSchema,
          response: { 200: z.object({ identifier: z.string().describe('As the server understood it') }) },
        },
      },
      async (request) => {
        await sendCode(context, request, { identifier: request.body.identifier, purpose });
        return request.body;
      },
    );

    routes.post(
      '/auth/verify',
      {
        schema: {
          operationId: 'verifyCode',
          summary: 'Exchange a code for a sign-in token',
          body: codeCheckSchema,
          response: { 200: z.object({ token: z.string() }) },
        },
      },
      async ({ body: { identifier, code } }) => {
        await redeemCode(context, { identifier, purpose }, code);
        const token = newSecret();
        await context.db
          .insertInto('sessions')
          .values({
            id: randomUUID(),
            token_hash: hashSecret(token),
            identifier,
            created_at: context.clock.now(),
          })
          .execute();
        return { token };
      },
    );
  },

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
          await publish(tx, 'accounts_changed', { identifiers: [session.identifier] });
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
        const dayAgo = new Date(clock.now().getTime() - dayMs).toISOString();
        await db.deleteFrom('one_time_codes').where('created_at', '<', dayAgo).execute();
      },
    },
    {
      // Phone numbers are given out again, and the last holder's token must not reach the next holder's home.
      name: 'forget-orphan-sign-ins',
      cron: '30 * * * *',
      async run({ db, clock }) {
        const records = db.selectFrom('residents').where(reachedBy(sql.ref('sessions.identifier')));
        await db
          .deleteFrom('sessions')
          .where('created_at', '<', new Date(clock.now().getTime() - waitForRecordMs).toISOString())
          .where(({ not, exists }) => not(exists(records)))
          .execute();
      },
    },
  ],
};
