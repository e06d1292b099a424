import { remoteSchema } from '@concierge/rules';
import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { batchBodyLimit, batchReply, batchRows } from '../../http/batch.ts';
import { listOf, newestFirst, pagingQuery } from '../../http/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { lockRoster } from '../buildings/locks.ts';
import { cannotMove, inScope, providerListQuery, unitInBody } from '../buildings/lookups.ts';
import { describeRemote } from './detail.ts';
import { ingestReadings } from './ingest.ts';
import { remotesOf } from './lookups.ts';
import { readingRow } from './readingRow.ts';
import { saveRemotes } from './saveRemotes.ts';
import { remoteDetailShape, remoteShape } from './shapes.ts';

export const remotes: Feature = {
  resident(routes, context) {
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
        const inUse = remotesOf(context.db, resident, context.clock.now()).where('retired', '=', false);
        return newestFirst(inUse, ['created_at', 'id'], query);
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
  },

  provider(routes, context) {
    const { db, clock } = context;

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
          return tx
            .selectFrom('remotes')
            .selectAll()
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
          querystring: providerListQuery,
          response: { 200: listOf(remoteShape) },
        },
      },
      ({ query }) =>
        newestFirst(
          db.selectFrom('remotes').selectAll().where(inScope('unit_id', query)),
          ['created_at', 'id'],
          query,
        ),
    );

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
  },
};
