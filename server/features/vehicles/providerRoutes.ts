import { plateField, plateKey, vehicleStatuses } from '@concierge/rules';
import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import { listOf, newestFirst } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { inScope, providerListQuery } from '../buildings/lookups.ts';
import { allVehicles, moveVehicles, oneVehicle } from './records.ts';
import { vehicleShape } from './shapes.ts';

export const providerRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.get(
    '/vehicles',
    {
      schema: {
        operationId: 'listAllVehicles',
        summary: 'List vehicles; `status=removal_requested` gives the removal requests',
        querystring: providerListQuery.extend({
          status: z.enum(vehicleStatuses).optional(),
          plate: plateField.optional().describe('In either format'),
        }),
        response: { 200: listOf(vehicleShape) },
      },
    },
    ({ query }) => {
      const vehicles = allVehicles(db)
        .where(inScope('unit_id', query))
        .where((row) => row.and({ status: query.status, plate_key: query.plate && plateKey(query.plate) }));
      return newestFirst(db, vehicleShape, vehicles, ['created_at', 'id'], query);
    },
  );

  routes.get(
    '/vehicles/:id',
    {
      schema: {
        operationId: 'getAnyVehicle',
        summary: 'One vehicle',
        params: idParams,
        response: { 200: vehicleShape },
      },
    },
    ({ params }) => oneVehicle(allVehicles(db), params.id),
  );

  routes.patch(
    '/vehicles/:id',
    {
      schema: {
        operationId: 'setVehicleStatus',
        summary: 'Complete a removal, which frees the plate, or make the vehicle active again',
        params: idParams,
        body: z.object({ status: z.enum(['removed', 'active']) }),
        response: { 200: vehicleShape },
      },
    },
    ({ params: { id }, body }) =>
      db.transaction().execute(async (tx) => {
        await moveVehicles(tx, (row) => row('id', '=', id), body.status, clock.now());
        return oneVehicle(allVehicles(tx), id);
      }),
  );
};
