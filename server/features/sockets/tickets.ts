import { minuteMs } from '@concierge/rules';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { unauthenticated } from '../../http/errors.ts';
import { hashSecret, newSecret } from '../../http/secrets.ts';

const ticketLifeMs = minuteMs;

/** The dot is not a character of sign-in tokens, so the two cannot be confused. */
const ticketPrefix = 'ticket.';

export const isTicket = (secret: string) => secret.startsWith(ticketPrefix);

export const ticketReply = { 200: z.object({ ticket: z.string() }) };

/** A ticket for a sign-in's socket, or with null for the console's. */
export async function issueTicket({ db, clock }: Context, session_id: string | null) {
  const ticket = ticketPrefix + newSecret();
  const expires_at = new Date(clock.now().getTime() + ticketLifeMs);
  await db
    .insertInto('socket_tickets')
    .values({ ticket_hash: hashSecret(ticket), session_id, expires_at })
    .execute();
  return { ticket };
}

/** Uses up a ticket for that socket, and gives the id of its sign-in. */
export async function redeemTicket({ db, clock }: Context, ticket: string, socket: 'resident' | 'console') {
  const { session_id } = await db
    .deleteFrom('socket_tickets')
    .where('ticket_hash', '=', hashSecret(ticket))
    .where('session_id', socket === 'console' ? 'is' : 'is not', null)
    .where('expires_at', '>', clock.now().toISOString())
    .returning('session_id')
    .executeTakeFirstOrThrow(unauthenticated);
  return session_id;
}
