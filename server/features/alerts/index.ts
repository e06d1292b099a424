import { type AlertType, alertTypes, instantField } from '@concierge/rules';
import type { Expression, SqlBool } from 'kysely';
import { sql } from 'kysely';
import { z } from 'zod';
import type { CurrentResident, Feature } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { languageOf } from '../../http/language.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { idParams, noContent, queryFlag } from '../../http/shapes.ts';
import { publish } from '../../realtime/events.ts';
import { resolveInstant } from '../../time/zones.ts';
import { alertsSeenBy } from '../households/access.ts';
import { alertShape } from './shapes.ts';
import { type AlertParams, wordAlert } from './wording.ts';

/** An alert before it is worded. */
const storedAlertShape = alertShape
  .omit({ title: true, body: true, record: true })
  .extend({ params: z.custom<AlertParams[AlertType]>() });

const isUnread = sql<boolean>`read_at is null and settled_at is null`;

const unreadByType = (resident: CurrentResident) =>
  sql<Partial<Record<AlertType, number>>>`(
    select coalesce(json_object_agg(type, count), '{}')
    from (select type, count(*) from alerts where ${alertsSeenBy(resident)} and ${isUnread} group by type) as unread
  )`;

export const alerts: Feature = {
  resident(routes, { db, clock }) {
    const inboxOf = (resident: CurrentResident) => db.selectFrom('alerts').where(alertsSeenBy(resident));

    const findAlert = (resident: CurrentResident, id: string) =>
      inboxOf(resident).selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

    const markRead = (resident: CurrentResident, which: Expression<SqlBool>) =>
      db.transaction().execute(async (tx) => {
        // Settling alerts locks them in the same order.
        const chosen = sql`
          select id from alerts where ${alertsSeenBy(resident)} and read_at is null and ${which}
          order by id for no key update`;
        const { numUpdatedRows } = await tx
          .updateTable('alerts')
          .set({ read_at: clock.now() })
          .where(sql<boolean>`id = any(array(${chosen}))`)
          .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0)
          await publish(tx, 'resident_frame', {
            residentId: resident.id,
            frame: { type: 'alerts_read', resident_id: resident.id },
          });
      });

    routes.get(
      '/alerts',
      {
        schema: {
          operationId: 'listAlerts',
          summary: 'The inbox, worded in the language of `Accept-Language`',
          querystring: pagingQuery.extend({
            type: z.enum(alertTypes).optional(),
            unread: queryFlag.optional().describe('True keeps only the unread ones'),
          }),
          response: {
            200: listOf(alertShape).extend({
              unread_count: z.int().describe('Of the whole inbox'),
              unread_by_type: z
                .partialRecord(z.enum(alertTypes), z.int())
                .describe('Only types that have unread alerts'),
            }),
          },
        },
      },
      async (request) => {
        const { query, resident } = request;
        let chosen = inboxOf(resident).selectAll();
        if (query.type) chosen = chosen.where('type', '=', query.type);
        if (query.unread) chosen = chosen.where(isUnread);
        const page = await newestFirst(
          db,
          storedAlertShape,
          chosen,
          ['created_at', 'id'],
          query,
          unreadByType(resident),
        );
        const language = languageOf(request);
        return {
          next_cursor: page.next_cursor,
          items: page.items.map((alert) => wordAlert(alert, language)),
          unread_count: Object.values(page.alongside).reduce((sum, count) => sum + count, 0),
          unread_by_type: page.alongside,
        };
      },
    );

    routes.get(
      '/alerts/:id',
      {
        schema: {
          operationId: 'getAlert',
          summary: 'One alert',
          params: idParams,
          response: { 200: alertShape },
        },
      },
      async (request) => wordAlert(await findAlert(request.resident, request.params.id), languageOf(request)),
    );

    routes.patch(
      '/alerts/:id',
      {
        schema: {
          operationId: 'markAlertRead',
          summary: 'Mark an alert read',
          params: idParams,
          body: z.object({ read: z.literal(true) }),
          response: { 200: alertShape },
        },
      },
      async (request) => {
        await markRead(request.resident, sql`id = ${request.params.id}`);
        return wordAlert(await findAlert(request.resident, request.params.id), languageOf(request));
      },
    );

    routes.post(
      '/alerts/read-all',
      {
        schema: {
          operationId: 'markAllAlertsRead',
          summary: 'Mark the inbox read',
          body: z.object({
            up_to: instantField.optional().describe('Alerts newer than this stay unread'),
            type: z.enum(alertTypes).optional().describe('Alerts of other types stay unread'),
            ref_id: idParams.shape.id.optional().describe('Alerts about other records stay unread'),
          }),
          response: noContent,
        },
      },
      async ({ body: { up_to, type, ref_id }, resident }, reply) => {
        const seen = up_to ? sql`created_at <= ${resolveInstant(up_to, resident.time_zone)}` : sql`true`;
        const ofType = type ? sql`type = ${type}` : sql`true`;
        const ofRecord = ref_id ? sql`ref_id = ${ref_id}` : sql`true`;
        await markRead(resident, sql`${isUnread} and ${seen} and ${ofType} and ${ofRecord}`);
        return reply.code(204).send(undefined);
      },
    );
  },
};
