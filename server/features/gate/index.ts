import { directions } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { batchBodyLimit, batchReply, batchRows } from '../../http/batch.ts';
import { dateRangeQuery, withinRange } from '../../http/dateRange.ts';
import { hasWords, nameSearchField } from '../../http/nameSearch.ts';
import { listOf, newestFirst, pagingQuery } from '../../http/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { visibleRange } from '../households/access.ts';
import { ingestEvents } from './ingest.ts';
import { accessLogShape, eventRow } from './shapes.ts';

/** A visitor's events go by the visitor's latest name. */
const ofPerson = (column: 'person_name' | 'person_key') =>
  sql<string>`coalesce(${sql.ref(column)}, (select ${sql.ref(column)} from visitors where id = visitor_id))`;

export const gate: Feature = {
  resident(routes, { db, clock }) {
    routes.get(
      '/access-logs',
      {
        schema: {
          operationId: 'listAccessLogs',
          summary: "The unit's entries and exits",
          querystring: pagingQuery.extend({
            ...dateRangeQuery.shape,
            person: nameSearchField,
            direction: z.enum(directions).optional(),
          }),
          response: { 200: listOf(accessLogShape) },
        },
      },
      ({ query, resident }) => {
        const range = visibleRange(query, resident, clock.now());
        let logs = db
          .selectFrom('access_logs')
          .select(['id', 'unit_id', 'visitor_id', 'direction', 'gate', 'method', 'at'])
          .select(ofPerson('person_name').as('person_name'))
          .where('unit_id', '=', resident.unit_id)
          .where(withinRange('at', range, query.cursor));
        if (query.direction) logs = logs.where('direction', '=', query.direction);
        if (query.person) logs = logs.where(hasWords(ofPerson('person_key'), query.person));
        return newestFirst(logs, ['at', 'id'], query);
      },
    );
  },

  gate(routes, context) {
    routes.post(
      '/condominiums/:id/access-events',
      {
        bodyLimit: batchBodyLimit,
        schema: {
          operationId: 'reportAccessEvents',
          summary: 'Report entries and exits, in any order; safe to send again',
          params: idParams,
          body: z.object({ events: batchRows(eventRow) }),
          response: { 200: batchReply },
        },
      },
      ({ params, body }) => ingestEvents(context, params.id, body.events),
    );
  },
};
