import { residentSchema } from '@concierge/rules';
import type { AddRoutes } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { listOf, newestFirst } from '../../http/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { lockRoster } from './locks.ts';
import { inScope, providerListQuery, unitInBody } from './lookups.ts';
import { saveResidents } from './saveResidents.ts';
import { residentShape } from './shapes.ts';

export const residentRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.put(
    '/residents/:id',
    {
      schema: {
        operationId: 'putResident',
        summary: 'Create, update or move out a resident',
        params: idParams,
        body: residentSchema,
        response: { 200: residentShape },
      },
    },
    ({ params: { id }, body }) =>
      db.transaction().execute(async (tx) => {
        const unit = await unitInBody(tx, body.unit_id);
        await lockRoster(tx, unit.condominium_id);
        await saveResidents(tx, [{ ...body, id }], unit.time_zone, clock.now());
        return tx.selectFrom('residents').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
      }),
  );

  routes.get(
    '/residents',
    {
      schema: {
        operationId: 'listResidents',
        summary: 'List residents, past ones included',
        querystring: providerListQuery,
        response: { 200: listOf(residentShape) },
      },
    },
    ({ query }) =>
      newestFirst(
        db.selectFrom('residents').selectAll().where(inScope('unit_id', query)),
        ['created_at', 'id'],
        query,
      ),
  );

  routes.get(
    '/residents/:id',
    {
      schema: {
        operationId: 'getResident',
        summary: 'One resident',
        params: idParams,
        response: { 200: residentShape },
      },
    },
    ({ params }) =>
      db.selectFrom('residents').selectAll().where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
  );
};
