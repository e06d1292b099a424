import { messageChannels, remoteSchema } from '@concierge/rules';
import { z } from 'zod';
import type { AddRoutes, Context, CurrentResident } from '../../context.ts';
import type { Tx } from '../../database/tables.ts';
import { notFound } from '../../http/errors.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { tellUnits } from '../../realtime/events.ts';
import { describeRemote } from './detail.ts';
import { remotesOf } from './lookups.ts';
import { channelsInUse } from './messages.ts';
import { renameAlerts, settleAlerts } from './reviseAlerts.ts';
import { remoteDetailShape, remoteShape } from './shapes.ts';

/** Makes a change under the lock of one of the resident's remotes, tells their unit, and gives the remote's page. */
async function changeRemote(
  context: Context,
  resident: CurrentResident,
  id: string,
  change: (tx: Tx, now: Date) => Promise<void>,
) {
  const now = context.clock.now();
  await context.db.transaction().execute(async (tx) => {
    await remotesOf(tx, resident, now)
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    await change(tx, now);
    await tellUnits(tx, ['remotes'], [resident.unit_id]);
  });
  return describeRemote(context, resident, id);
}

export const residentRoutes: AddRoutes = (routes, context) => {
  const { db, clock } = context;

  routes.get(
    '/remotes',
    {
      schema: {
        operationId: 'listRemotes',
        summary: "The unit's remotes that are in use",
        querystring: pagingQuery,
        response: { 200: listOf(remoteShape) },
      },
    },
    ({ query, resident }) => {
      const inUse = remotesOf(db, resident, clock.now()).where('retired', '=', false);
      return newestFirst(db, remoteShape, inUse, ['created_at', 'id'], query);
    },
  );

  routes.get(
    '/remotes/:id',
    {
      schema: {
        operationId: 'getRemote',
        summary: 'A remote with 90 days of readings, alerts and battery replacements',
        params: idParams,
        response: { 200: remoteDetailShape },
      },
    },
    ({ params, resident }) => describeRemote(context, resident, params.id),
  );

  routes.get(
    '/battery-messages',
    {
      schema: {
        operationId: 'getBatteryMessages',
        summary: 'How this server sends a battery alert that stays unread',
        response: { 200: z.object({ channels: z.array(z.enum(messageChannels)) }) },
      },
    },
    () => ({ channels: channelsInUse(context) }),
  );

  routes.patch(
    '/remotes/:id',
    {
      schema: {
        operationId: 'nameRemote',
        summary: "Name a remote for the whole unit. A blank name brings back the provider's",
        params: idParams,
        body: remoteSchema.pick({ label: true }).required(),
        response: { 200: remoteDetailShape },
      },
    },
    ({ params: { id }, body, resident }) =>
      changeRemote(context, resident, id, async (tx, now) => {
        await tx
          .updateTable('remotes')
          .set({ resident_label: body.label, named_at: now })
          .where('id', '=', id)
          .execute();
        await renameAlerts(tx, [id]);
      }),
  );

  routes.post(
    '/remotes/:id/battery-changed',
    {
      schema: {
        operationId: 'reportBatteryChanged',
        summary: "Say that the battery was changed, which settles the remote's alerts for the whole unit",
        params: idParams,
        body: z.object({}),
        response: { 200: remoteDetailShape },
      },
    },
    ({ params: { id }, resident }) =>
      changeRemote(context, resident, id, async (tx, now) => {
        await tx.updateTable('remotes').set({ battery_changed_at: now }).where('id', '=', id).execute();
        await settleAlerts(tx, [id], 'resident', now);
      }),
  );
};
