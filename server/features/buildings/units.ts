import { unitSchema } from '@concierge/rules';
import type { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { listOf, newestFirst } from '../../http/paging.ts';
import { idParams } from '../../http/shapes.ts';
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
    async ({ params: { id }, body }) => saveUnit(db, id, body, clock.now()),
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
      let units = db.selectFrom('units').selectAll();
      if (query.condominium_id) units = units.where('condominium_id', '=', query.condominium_id);
      return newestFirst(units, ['created_at', 'id'], query);
    },
  );
};

export async function saveUnit(db: Db, id: string, given: z.output<typeof unitSchema>, now: Date) {
  await condominiumInBody(db, given.condominium_id);
  const unit = await db
    .insertInto('units')
    .values({ ...given, id, created_at: now })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ label: given.label })
        .where('units.condominium_id', '=', given.condominium_id),
    )
    .returningAll()
    .executeTakeFirst();
  if (!unit) throw cannotMove('condominium_id');
  return unit;
}
