import { messageChannels, remoteSchema } from '@concierge/rules';
import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { listOf, newestFirst, pagingQuery } from '../../http/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { tellUnits } from '../../realtime/events.ts';
import { describeRemote } from './detail.ts';
import { remotesOf } from './lookups.ts';
import { channelsInUse } from './messages.ts';
import { remoteDetailShape, remoteShape } from './shapes.ts';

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
    async ({ params: { id }, body, resident }) => {
      const now = clock.now();
      await db.transaction().execute(async (tx) => {
        await remotesOf(tx, resident, now)
          .where('id', '=', id)
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow(notFound);
        await tx
          .updateTable('remotes')
          .set({ resident_label: body.label, named_at: now })
          .where('id', '=', id)
          .execute();
        await tellUnits(tx, ['remotes'], [resident.unit_id]);
      });
      return describeRemote(context, resident, id);
    },
  );
};
