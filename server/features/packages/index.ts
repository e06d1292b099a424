import { packageSchema } from '@concierge/rules';
import { z } from 'zod';
import type { CurrentResident, Feature } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { id, idParams, instant } from '../../http/shapes.ts';
import { historyStart } from '../households/access.ts';
import { savePackage } from './savePackage.ts';

const packageShape = z
  .object({
    id,
    unit_id: id,
    carrier: z.string().nullable(),
    received_at: instant,
    picked_up_at: instant.nullable(),
  })
  .meta({ id: 'Package' });

export const packages: Feature = {
  resident(routes, { db }) {
    const packagesFor = (resident: CurrentResident) =>
      db
        .selectFrom('packages')
        .selectAll()
        .where('unit_id', '=', resident.unit_id)
        .where('received_at', '>=', historyStart(resident).toISOString());

    routes.get(
      '/packages',
      {
        schema: {
          operationId: 'listPackages',
          summary: "The unit's packages since the resident moved in",
          querystring: pagingQuery,
          response: { 200: listOf(packageShape) },
        },
      },
      ({ query, resident }) =>
        newestFirst(db, packageShape, packagesFor(resident), ['received_at', 'id'], query),
    );

    routes.get(
      '/packages/:id',
      {
        schema: {
          operationId: 'getPackage',
          summary: 'One package',
          params: idParams,
          response: { 200: packageShape },
        },
      },
      ({ params, resident }) =>
        packagesFor(resident).where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
    );
  },

  provider(routes, { db, clock }) {
    routes.put(
      '/packages/:id',
      {
        schema: {
          operationId: 'putPackage',
          summary: "Record a package's arrival or its collection",
          params: idParams,
          body: packageSchema,
          response: { 200: packageShape },
        },
      },
      ({ params, body }) => db.transaction().execute((tx) => savePackage(tx, params.id, body, clock.now())),
    );
  },
};
