import { remoteConditions, remoteSchema } from '@concierge/rules';
import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import { batchBodyLimit, batchReply, batchRows } from '../../http/batch.ts';
import { listOf, newestFirst } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { lockRoster } from '../buildings/locks.ts';
import { cannotMove, inScope, providerListQuery, unitInBody } from '../buildings/lookups.ts';
import { ingestReadings } from './ingest.ts';
import { allRemotes, conditionAt } from './lookups.ts';
import { readingRow } from './readingRow.ts';
import { saveRemotes } from './saveRemotes.ts';
import { remoteShape } from './shapes.ts';

export const providerRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.put(
    '/remotes/:id',
    {
      schema: {
        operationId: 'putRemote',
        summary: 'Create, update or retire a remote',
        params: idParams,
        body: remoteSchema,
        response: { 200: remoteShape },
      },
    },
    ({ params: { id }, body }) =>
      db.transaction().execute(async (tx) => {
        const { condominium_id } = await unitInBody(tx, body.unit_id);
        await lockRoster(tx, condominium_id);
        await saveRemotes(tx, [{ ...body, id }], condominium_id, clock.now());
        return allRemotes(tx, clock.now())
          .where('id', '=', id)
          .where('condominium_id', '=', condominium_id)
          .executeTakeFirstOrThrow(() => cannotMove('unit_id'));
      }),
  );

  routes.get(
    '/remotes',
    {
      schema: {
        operationId: 'listAllRemotes',
        summary: 'List remotes, retired ones included',
        querystring: providerListQuery.extend({
          condition: z
            .enum(remoteConditions)
            .optional()
            .describe('Keeps those in use that are in this condition'),
        }),
        response: { 200: listOf(remoteShape) },
      },
    },
    ({ query }) => {
      const now = clock.now();
      let chosen = allRemotes(db, now).where(inScope('unit_id', query));
      if (query.condition)
        chosen = chosen.where(conditionAt(now), '=', query.condition).where('retired', '=', false);
      return newestFirst(db, remoteShape, chosen, ['created_at', 'id'], query);
    },
  );
};

export const gateRoutes: AddRoutes = (routes, context) => {
  routes.post(
    '/condominiums/:id/battery-readings',
    {
      bodyLimit: batchBodyLimit,
      schema: {
        operationId: 'reportBatteryReadings',
        summary: 'Report battery readings; safe to send again',
        params: idParams,
        body: z.object({ readings: batchRows(readingRow) }),
        response: { 200: batchReply },
      },
    },
    ({ params, body }) => ingestReadings(context, params.id, body.readings),
  );
};
