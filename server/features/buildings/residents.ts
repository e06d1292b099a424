import { residentSchema } from '@concierge/rules';
import type { AddRoutes } from '../../context.ts';
import { listOf, newestFirst } from '../../http/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { inScope, providerListQuery } from './lookups.ts';
import { saveResident } from './saveResident.ts';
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
    ({ params, body }) => db.transaction().execute((tx) => saveResident(tx, params.id, body, clock.now())),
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
};
