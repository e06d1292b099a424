import { z } from 'zod';
import type { Context, Feature } from '../../context.ts';
import { notEnabled, notFound, unauthenticated } from '../../http/errors.ts';
import { languageOf } from '../../http/language.ts';
import { hashSecret } from '../../http/secrets.ts';
import { sessionRecords } from '../signIn/sessionRecords.ts';
import { Hub } from './hub.ts';
import { isTicket, issueTicket, redeemTicket, ticketReply } from './tickets.ts';

/** The session behind a sign-in token, or behind a ticket, which this uses up. */
async function admit(context: Context, secret: string) {
  const records = sessionRecords(context.db);
  const reached = await (
    isTicket(secret)
      ? records.where('sessions.id', '=', await redeemTicket(context, secret, 'resident'))
      : records.where('sessions.token_hash', '=', hashSecret(secret))
  ).execute();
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
        const byTicket = isTicket(request.query.token);
        hub.add({ socket, session: request.session, byTicket, language: languageOf(request) });
      },
    });
  },

  account(routes, context) {
    routes.post(
      '/ws-tickets',
      {
        schema: {
          operationId: 'createSocketTicket',
          summary: 'A ticket that opens `/ws?token=` once, within a minute, for frames that carry ids only',
          response: ticketReply,
        },
      },
      ({ session }) => issueTicket(context, session.id),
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
