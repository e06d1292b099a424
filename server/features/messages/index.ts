import { messageSchema, senderRoles } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { CurrentResident, Feature } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { notFound } from '../../http/errors.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { id, idParams, instant } from '../../http/shapes.ts';
import { alertsSeenBy, historyStart } from '../households/access.ts';
import { alertRemainingUnits } from './alertReaders.ts';
import { saveMessage } from './saveMessage.ts';

const messageShape = z
  .object({
    id,
    condominium_id: id,
    unit_id: id.nullable().describe('Null for every unit'),
    sender_role: z.enum(senderRoles),
    subject: z.string(),
    body: z.string(),
    sent_at: instant,
  })
  .meta({ id: 'Message' });

const threadShape = messageShape
  .extend({ unread: z.boolean().describe('Some message of this thread has an unread alert') })
  .meta({ id: 'Thread' });

/** Everything sent to the whole condominium, and what was sent to the unit since the resident moved in. */
function messagesFor(db: Db, resident: CurrentResident) {
  const { condominium_id, unit_id } = resident;
  const since = historyStart(resident).toISOString();
  return db
    .selectFrom('messages')
    .selectAll()
    .where((eb) =>
      eb.or([
        eb('unit_id', 'is', null).and('condominium_id', '=', condominium_id),
        eb('unit_id', '=', unit_id).and('sent_at', '>=', since),
      ]),
    );
}

export const messages: Feature = {
  jobs: [
    { name: 'finish-message-alerts', cron: '*/10 * * * *', run: (context) => alertRemainingUnits(context) },
  ],

  resident(routes, { db }) {
    routes.get(
      '/messages',
      {
        schema: {
          operationId: 'listMessages',
          summary: 'Messages to this unit and to the whole condominium; with `sender_role`, one thread',
          querystring: pagingQuery.extend({ sender_role: z.enum(senderRoles).optional() }),
          response: { 200: listOf(messageShape) },
        },
      },
      ({ query, resident }) => {
        const chosen = messagesFor(db, resident).where((row) => row.and({ sender_role: query.sender_role }));
        return newestFirst(db, messageShape, chosen, ['sent_at', 'id'], query);
      },
    );

    routes.get(
      '/messages/threads',
      {
        schema: {
          operationId: 'listThreads',
          summary: 'The latest message of each role that has written, and whether its thread is unread',
          response: { 200: listOf(threadShape) },
        },
      },
      async ({ resident }) => {
        const latest = await messagesFor(db, resident)
          .select(
            sql<boolean>`sender_role in (
            select params ->> 'sender_role' from alerts where ${alertsSeenBy(resident)} and type = 'message' and read_at is null
          )`.as('unread'),
          )
          .distinctOn('sender_role')
          .orderBy('sender_role')
          .orderBy('sent_at', 'desc')
          .orderBy('id', 'desc')
          .execute();
        return { items: latest.sort((a, b) => b.sent_at.localeCompare(a.sent_at)), next_cursor: null };
      },
    );

    routes.get(
      '/messages/:id',
      {
        schema: {
          operationId: 'getMessage',
          summary: 'One message',
          params: idParams,
          response: { 200: messageShape },
        },
      },
      ({ params, resident }) =>
        messagesFor(db, resident).where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
    );
  },

  provider(routes, context) {
    const { db, clock } = context;
    routes.put(
      '/messages/:id',
      {
        schema: {
          operationId: 'putMessage',
          summary: 'Send or correct a message',
          params: idParams,
          body: messageSchema,
          response: { 200: messageShape },
        },
      },
      async ({ params, body }) => {
        const message = await db.transaction().execute((tx) => saveMessage(tx, params.id, body, clock.now()));
        await alertRemainingUnits(context, message.id);
        return message;
      },
    );
  },
};
