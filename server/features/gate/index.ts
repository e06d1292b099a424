import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { batchBodyLimit, batchRows } from '../../http/batch.ts';
import { listOf } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { ingestEvents } from './ingest.ts';
import { pageForProvider, pageForResident } from './listPassages.ts';
import {
  accessLogShape,
  eventRow,
  eventsReply,
  passagesQuery,
  providerAccessLogShape,
  providerPassagesQuery,
} from './shapes.ts';
import { voidPassage } from './storePassages.ts';

export const gate: Feature = {
  resident(routes, context) {
    routes.get(
      '/access-logs',
      {
        schema: {
          operationId: 'listAccessLogs',
          summary: "The unit's entries and exits",
          querystring: passagesQuery,
          response: { 200: listOf(accessLogShape) },
        },
      },
      ({ query, resident }) => pageForResident(context, resident, query),
    );
  },

  provider(routes, context) {
    const { db, clock } = context;

    routes.get(
      '/access-logs',
      {
        schema: {
          operationId: 'listAllAccessLogs',
          summary: 'List the passages of a unit or a condominium, voided ones included',
          querystring: providerPassagesQuery,
          response: { 200: listOf(providerAccessLogShape) },
        },
      },
      ({ query }) => pageForProvider(context, query),
    );

    routes.delete(
      '/access-logs/:id',
      {
        schema: {
          operationId: 'voidAccessLog',
          summary: "Void a wrong passage: it is kept, and leaves residents' lists and visits",
          params: idParams,
          response: { 200: providerAccessLogShape },
        },
      },
      ({ params }) => db.transaction().execute((tx) => voidPassage(tx, params.id, clock.now())),
    );
  },

  gate(routes, context) {
    routes.post(
      '/condominiums/:id/access-events',
      {
        bodyLimit: batchBodyLimit,
        schema: {
          operationId: 'reportAccessEvents',
          summary: 'Report entries and exits, in any order; safe to send again',
          params: idParams,
          body: z.object({ events: batchRows(eventRow) }),
          response: { 200: eventsReply },
        },
      },
      ({ params, body }) => ingestEvents(context, params.id, body.events),
    );
  },
};
