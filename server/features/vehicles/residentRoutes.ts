import { vehicleSchema } from '@concierge/rules';
import type { AddRoutes } from '../../context.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { createOnce } from '../drafts/createOnce.ts';
import { addVehicle, allVehicles, editVehicle, oneVehicle, requestRemoval, vehiclesOf } from './records.ts';
import { vehicleShape } from './shapes.ts';

export const residentRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.get(
    '/vehicles',
    {
      schema: {
        operationId: 'listVehicles',
        summary: "The unit's vehicles, those pending removal included",
        querystring: pagingQuery,
        response: { 200: listOf(vehicleShape) },
      },
    },
    ({ query, resident }) =>
      newestFirst(
        db,
        vehicleShape,
        vehiclesOf(db, resident, clock.now()).where('status', '<>', 'removed'),
        ['created_at', 'id'],
        query,
      ),
  );

  routes.get(
    '/vehicles/:id',
    {
      schema: {
        operationId: 'getVehicle',
        summary: "One of the unit's vehicles, even a removed one",
        params: idParams,
        response: { 200: vehicleShape },
      },
    },
    ({ params, resident }) => oneVehicle(vehiclesOf(db, resident, clock.now()), params.id),
  );

  routes.post(
    '/vehicles',
    {
      schema: {
        operationId: 'createVehicle',
        summary: 'Register a vehicle; 409 `duplicate_plate` when the condominium has its plate',
        body: vehicleSchema,
        response: { 201: vehicleShape },
      },
    },
    (request, reply) => {
      const { resident, body } = request;
      reply.code(201);
      return createOnce(db, request, 'vehicles', (tx, id) => addVehicle(tx, resident, id, body, clock.now()));
    },
  );

  routes.patch(
    '/vehicles/:id',
    {
      schema: {
        operationId: 'updateVehicle',
        summary: "Change an active vehicle's details",
        params: idParams,
        body: vehicleSchema.partial(),
        response: { 200: vehicleShape },
      },
    },
    ({ params, body, resident }) =>
      db.transaction().execute((tx) => editVehicle(tx, resident, params.id, body, clock.now())),
  );

  routes.delete(
    '/vehicles/:id',
    {
      schema: {
        operationId: 'requestVehicleRemoval',
        summary: 'Ask the operator to remove a vehicle',
        params: idParams,
        response: { 200: vehicleShape },
      },
    },
    ({ params: { id }, resident }) =>
      db.transaction().execute(async (tx) => {
        const vehicle = await oneVehicle(vehiclesOf(tx, resident, clock.now()), id);
        await requestRemoval(tx, { id, unit_id: vehicle.unit_id }, clock.now());
        return oneVehicle(allVehicles(tx), id);
      }),
  );
};
