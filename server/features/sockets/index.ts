import { minuteMs } from '@concierge/rules';
import { z } from 'zod';
import type { Context, Feature } from '../../context.ts';
import { notEnabled, notFound, unauthenticated } from '../../http/errors.ts';
import { sessionRecords } from '../../http/guards.ts';
import { languageOf } from '../../http/language.ts';
import { hashSecret, newSecret } from '../../http/secrets.ts';
import { Hub } from './hub.ts';

const ticketLifeMs = minuteMs;

/** Not a character of sign-in tokens, so the two cannot be confused. */
const ticketPrefix = 'ticket.';

/** The session behind a sign-in token, or behind a ticket, which this uses up. */
async function admit({ db, clock }: Context, secret: string) {
  let records = sessionRecords(db);
  if (secret.startsWith(ticketPrefix)) {
    const ticket = await db
      .deleteFrom('socket_tickets')
      .where('ticket_hash', '=', hashSecret(secret))
      .where('expires_at', '>', clock.now().toISOString())
      .returning('session_id')
      .executeTakeFirstOrThrow(unauthenticated);
    records = records.where('sessions.id', '=', ticket.session_id);
  } else records = records.where('sessions.token_hash', '=', hashSecret(secret));

  const reached = await records.execute();
  if (!reached[0]) throw unauthenticated();
  if (!reached.some(({ status }) => status === 'active')) throw notEnabled();
  return { id: reached[0].session_id, identifier: reached[0].identifier };
}

export const sockets: Feature = {
  anyone(routes, context) {
    const hub = new Hub(context, routes.log);
    routes.route({
      method: 'GET',
      url: '/ws',
      schema: { hide: true, querystring: z.object({ token: z.string().default('') }) },
      async preHandler(request) {
        request.session = await admit(context, request.query.token);
      },
      handler() {
        throw notFound();
      },
      wsHandler(socket, request) {
        const byTicket = request.query.token.startsWith(ticketPrefix);
        hub.add({ socket, session: request.session, byTicket, language: languageOf(request) });
      },
    });
  },

  account(routes, { db, clock }) {
    routes.post(
      '/ws-tickets',
      {
        schema: {
          operationId: 'createSocketTicket',
          summary: 'A ticket that opens `/ws?token=` once, within a minute, for frames that carry ids only',
          response: { 200: z.object({ ticket: z.string() }) },
        },
      },
      async ({ session }) => {
        const ticket = ticketPrefix + newSecret();
        const expires_at = new Date(clock.now().getTime() + ticketLifeMs);
        await db
          .insertInto('socket_tickets')
          .values({ ticket_hash: hashSecret(ticket), session_id: session.id, expires_at })
          .execute();
        return { ticket };
      },
    );
  },

  jobs: [
    {
      name: 'forget-old-tickets',
      cron: '25 * * * *',
      async run({ db, clock }) {
        await db.deleteFrom('socket_tickets').where('expires_at', '<', clock.now().toISOString()).execute();
      },
    },
  ],
};
