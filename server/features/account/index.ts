import { line, nameField } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { jsonb } from '../../database/sqlParts.ts';
import { noContent } from '../../http/shapes.ts';
import { publish } from '../../realtime/events.ts';
import { photoRoutes } from './photo.ts';
import { accountShape, alertPrefsShape, loadAccount } from './records.ts';

export const account: Feature = {
  account(routes, { db }) {
    routes.get(
      '/me',
      {
        schema: {
          operationId: 'getMe',
          summary: 'The resident records that this sign-in reaches, enabled or not',
          response: { 200: accountShape },
        },
      },
      ({ session }) => loadAccount(db, session.identifier),
    );
  },

  async resident(routes, context) {
    const { db } = context;
    await photoRoutes(routes, context);

    routes.patch(
      '/me',
      {
        schema: {
          operationId: 'updateMe',
          summary: 'Change the name or the notification toggles',
          body: z.object({ name: nameField.optional(), alert_prefs: alertPrefsShape.partial().optional() }),
          response: { 200: accountShape },
        },
      },
      async ({ body, resident, session }) => {
        await db.transaction().execute(async (tx) => {
          await tx
            .updateTable('residents')
            .set({ name: body.name, alert_prefs: sql`alert_prefs || ${jsonb(body.alert_prefs ?? {})}` })
            .where('id', '=', resident.id)
            .execute();
          await publish(tx, 'resident_frame', {
            residentId: resident.id,
            frame: { type: 'account_changed' },
          });
        });
        return loadAccount(db, session.identifier);
      },
    );

    routes.patch(
      '/me/push-token',
      {
        schema: {
          operationId: 'setPushToken',
          summary: "Record the push channel's token, or null when notifications are denied",
          body: z.object({ push_token: line(4096).nullable() }),
          response: noContent,
        },
      },
      async ({ body, resident }, reply) => {
        await db
          .updateTable('residents')
          .set(body)
          .where('id', '=', resident.id)
          .where('push_token', 'is distinct from', body.push_token)
          .execute();
        return reply.code(204).send(undefined);
      },
    );
  },
};
