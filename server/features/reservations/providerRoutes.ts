import { commonAreaSchema, idField } from '@concierge/rules';
import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import { listOf, newestFirst } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { tellCondominium } from '../../realtime/events.ts';
import { cannotMove, condominiumInBody, inScope, providerListQuery } from '../buildings/lookups.ts';
import { reviewSample } from '../reviewer/sampleIds.ts';
import { allReservations, cancelReservation, oneReservation } from './records.ts';
import { commonAreaShape, reservationShape, statusQuery } from './shapes.ts';

export const providerRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.put(
    '/common-areas/:id',
    {
      schema: {
        operationId: 'putCommonArea',
        summary: 'Create or update a common area; reservations already made keep their times',
        params: idParams,
        body: commonAreaSchema,
        response: { 200: commonAreaShape },
      },
    },
    ({ params, body }) =>
      db.transaction().execute(async (tx) => {
        await condominiumInBody(tx, body.condominium_id);
        await tellCondominium(tx, ['reservations'], body.condominium_id);
        return tx
          .insertInto('common_areas')
          .values({ ...body, id: params.id, created_at: clock.now() })
          .onConflict((conflict) =>
            conflict
              .column('id')
              .doUpdateSet(body)
              .where('common_areas.condominium_id', '=', body.condominium_id),
          )
          .returningAll()
          .executeTakeFirstOrThrow(() => cannotMove('condominium_id'));
      }),
  );

  routes.get(
    '/common-areas',
    {
      schema: {
        operationId: 'listAllCommonAreas',
        summary: 'List common areas',
        querystring: providerListQuery.omit({ unit_id: true }),
        response: { 200: listOf(commonAreaShape) },
      },
    },
    ({ query }) => {
      const areas = db
        .selectFrom('common_areas')
        .selectAll()
        .where('condominium_id', '<>', reviewSample.condominiumId)
        .where((row) => row.and({ condominium_id: query.condominium_id }));
      return newestFirst(db, commonAreaShape, areas, ['created_at', 'id'], query);
    },
  );

  routes.get(
    '/reservations',
    {
      schema: {
        operationId: 'listAllReservations',
        summary: 'List reservations, latest start first',
        querystring: providerListQuery.extend({ area_id: idField.optional(), ...statusQuery.shape }),
        response: { 200: listOf(reservationShape) },
      },
    },
    ({ query }) => {
      const reservations = allReservations(db)
        .where(inScope('unit_id', query))
        .where((row) => row.and({ area_id: query.area_id, status: query.status }));
      return newestFirst(
        db,
        reservationShape,
        reservations,
        ['reservations.starts_at', 'reservations.id'],
        query,
      );
    },
  );

  routes.get(
    '/reservations/:id',
    {
      schema: {
        operationId: 'getAnyReservation',
        summary: 'One reservation',
        params: idParams,
        response: { 200: reservationShape },
      },
    },
    ({ params }) => oneReservation(allReservations(db), params.id),
  );

  routes.patch(
    '/reservations/:id',
    {
      schema: {
        operationId: 'cancelAnyReservation',
        summary: 'Cancel a reservation, whatever its cutoff',
        params: idParams,
        body: z.object({ status: z.literal('cancelled') }),
        response: { 200: reservationShape },
      },
    },
    ({ params }) => db.transaction().execute((tx) => cancelReservation(tx, params.id)),
  );
};
