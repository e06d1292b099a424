import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { bearerToken, checkProviderKey } from '../../http/guards.ts';
import { issueTicket, redeemTicket, ticketReply } from '../sockets/tickets.ts';
import { feedConsole } from './feed.ts';

export const staffSocket: Feature = {
  urgent: true,

  // The provider's guard reads only the header, which a console in a browser cannot set on a socket.
  anyone(routes, context) {
    // Each console is a listener, and there may be any number of them.
    context.events.setMaxListeners(0);
    routes.route({
      method: 'GET',
      url: '/provider/ws',
      schema: { hide: true, querystring: z.object({ token: z.string().default('') }) },
      async preHandler(request) {
        // Proxies log addresses, so the query takes a ticket and never the key.
        if (bearerToken(request)) checkProviderKey(request, context);
        else await redeemTicket(context, request.query.token, 'console');
      },
      handler() {
        throw notFound();
      },
      wsHandler: (socket) => feedConsole(socket, context, routes.log),
    });
  },

  provider(routes, context) {
    routes.post(
      '/ws-tickets',
      {
        schema: {
          operationId: 'createConsoleTicket',
          summary: 'A ticket that opens `/provider/ws?token=` once, within a minute',
          response: ticketReply,
        },
      },
      () => issueTicket(context, null),
    );
  },
};
