import { incidentSchema } from '@concierge/rules';
import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { dateRangeQuery, resolveRange, withinRange } from '../../lists/dateRange.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { id, idParams, instant } from '../../http/shapes.ts';
import { tellCondominium } from '../../realtime/events.ts';
import { resolveInstant } from '../../time/zones.ts';
import { cannotMove, condominiumInBody } from '../buildings/lookups.ts';

const incidentShape = z
  .object({ id, condominium_id: id, title: z.string(), body: z.string(), occurred_at: instant })
  .meta({ id: 'IncidentReport' });

export const incidents: Feature = {
  resident(routes, { db, clock }) {
    routes.get(
      '/incident-reports',
      {
        schema: {
          operationId: 'listIncidentReports',
          summary: "The condominium's incident reports",
          querystring: pagingQuery.extend(dateRangeQuery.shape),
          response: { 200: listOf(incidentShape) },
        },
      },
      ({ query, resident }) => {
        const filed = db
          .selectFrom('incident_reports')
          .selectAll()
          .where('condominium_id', '=', resident.condominium_id)
          .where(
            withinRange('occurred_at', resolveRange(query, resident.time_zone, clock.now()), query.cursor),
          );
        return newestFirst(db, incidentShape, filed, ['occurred_at', 'id'], query);
      },
    );
  },

  provider(routes, { db }) {
    routes.put(
      '/incident-reports/:id',
      {
        schema: {
          operationId: 'putIncidentReport',
          summary: 'File or correct an incident report',
          params: idParams,
          body: incidentSchema,
          response: { 200: incidentShape },
        },
      },
      async ({ params, body: { condominium_id, title, body, occurred_at } }) => {
        const { time_zone } = await condominiumInBody(db, condominium_id);
        const values = { condominium_id, title, body, occurred_at: resolveInstant(occurred_at, time_zone) };
        return db.transaction().execute(async (tx) => {
          await tellCondominium(tx, ['incidents'], condominium_id);
          return tx
            .insertInto('incident_reports')
            .values({ ...values, id: params.id })
            .onConflict((conflict) =>
              conflict
                .column('id')
                .doUpdateSet(values)
                .where('incident_reports.condominium_id', '=', condominium_id),
            )
            .returningAll()
            .executeTakeFirstOrThrow(() => cannotMove('condominium_id'));
        });
      },
    );
  },
};
