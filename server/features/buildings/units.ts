import { unitSchema } from '@concierge/rules';
import type { AddRoutes } from '../../context.ts';
import { listOf, newestFirst } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { reviewSample } from '../reviewer/sampleIds.ts';
import { cannotMove, condominiumInBody, providerListQuery } from './lookups.ts';
import { unitShape } from './shapes.ts';

export const unitRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.put(
    '/units/:id',
    {
      schema: {
        operationId: 'putUnit',
        summary: 'Create or rename a unit',
        params: idParams,
        body: unitSchema,
        response: { 200: unitShape },
      },
    },
    async ({ params: { id }, body }) => {
      await condominiumInBody(db, body.condominium_id);
      const unit = await db
        .insertInto('units')
        .values({ ...body, id, created_at: clock.now() })
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet({ label: body.label })
            .where('units.condominium_id', '=', body.condominium_id),
        )
        .returningAll()
        .executeTakeFirst();
      if (!unit) throw cannotMove('condominium_id');
      return unit;
    },
  );

  routes.get(
    '/units',
    {
      schema: {
        operationId: 'listUnits',
        summary: 'List units',
        querystring: providerListQuery.omit({ unit_id: true }),
        response: { 200: listOf(unitShape) },
      },
    },
    ({ query }) => {
      const units = db
        .selectFrom('units')
        .selectAll()
        .where('condominium_id', '<>', reviewSample.condominiumId)
        .where((row) => row.and({ condominium_id: query.condominium_id }));
      return newestFirst(db, unitShape, units, ['created_at', 'id'], query);
    },
  );
};
