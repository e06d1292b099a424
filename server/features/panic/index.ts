import { panicSchema, panicStatuses } from '@concierge/rules';
import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { newRecordId } from '../../http/idempotency.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { inScope, providerListQuery } from '../buildings/lookups.ts';
import { advancePanic, alarmsOf, panicForStaff, panicsForStaff, placePanic, raisePanic } from './events.ts';
import { panicShape, staffPanicShape } from './shapes.ts';
import { unansweredAlarms } from './unanswered.ts';

/** A longer key is cut to this length. Refusing it would stop the alarm. */
const maxKeyLength = 255;

export const panic: Feature = {
  urgent: true,
  jobs: [unansweredAlarms],

  resident(routes, { db, clock }) {
    routes.post(
      '/panic',
      {
        schema: {
          operationId: 'sendPanic',
          summary:
            'Raise an alarm, at most one a minute. A retry with the same `Idempotency-Key` gets the first',
          body: panicSchema,
          response: { 201: panicShape },
        },
      },
      async (request, reply) => {
        const alarm = {
          ...request.body,
          // The id ignores the body, since a retry with better coordinates is still the same alarm.
          id: newRecordId(request, {}),
          resident_id: request.resident.id,
          unit_id: request.resident.unit_id,
          idempotency_key: request.headers['idempotency-key']?.toString().slice(0, maxKeyLength),
        };
        const stored = await db.transaction().execute((tx) => raisePanic(tx, alarm, clock));
        return reply.code(201).send(stored);
      },
    );

    routes.put(
      '/panic/place',
      {
        schema: {
          operationId: 'placePanic',
          summary: "Give this resident's newest open alarm a later location fix. It never raises an alarm",
          body: panicSchema,
          response: { 200: panicShape },
        },
      },
      ({ body, resident }) => db.transaction().execute((tx) => placePanic(tx, resident, body, clock.now())),
    );

    routes.get(
      '/panic',
      {
        schema: {
          operationId: 'listPanics',
          summary: "This resident's own alarms",
          querystring: pagingQuery,
          response: { 200: listOf(panicShape) },
        },
      },
      ({ query, resident }) =>
        newestFirst(db, panicShape, alarmsOf(db, resident), ['created_at', 'id'], query),
    );

    routes.get(
      '/panic/:id',
      {
        schema: {
          operationId: 'getPanic',
          summary: 'One alarm',
          params: idParams,
          response: { 200: panicShape },
        },
      },
      ({ params, resident }) =>
        alarmsOf(db, resident).where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
    );
  },

  provider(routes, { db, clock }) {
    routes.get(
      '/panic-events',
      {
        schema: {
          operationId: 'listAllPanics',
          summary: 'List alarms, with who raised each and where',
          querystring: providerListQuery.extend({ status: z.enum(panicStatuses).optional() }),
          response: { 200: listOf(staffPanicShape) },
        },
      },
      ({ query }) => {
        const chosen = panicsForStaff(db)
          .where(inScope('panic_events.unit_id', query))
          .where((row) => row.and({ 'panic_events.status': query.status }));
        return newestFirst(
          db,
          staffPanicShape,
          chosen,
          ['panic_events.created_at', 'panic_events.id'],
          query,
        );
      },
    );

    routes.get(
      '/panic-events/:id',
      {
        schema: {
          operationId: 'getAnyPanic',
          summary: 'One alarm',
          params: idParams,
          response: { 200: staffPanicShape },
        },
      },
      ({ params }) => panicForStaff(db, params.id),
    );

    routes.patch(
      '/panic-events/:id',
      {
        schema: {
          operationId: 'advancePanic',
          summary: 'Acknowledge or close an alarm',
          params: idParams,
          body: z.object({ status: z.enum(panicStatuses).exclude(['sent']) }),
          response: { 200: staffPanicShape },
        },
      },
      ({ params, body }) =>
        db.transaction().execute((tx) => advancePanic(tx, params.id, body.status, clock.now())),
    );
  },
};
