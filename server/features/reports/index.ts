import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { languageOf } from '../../http/language.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { pageOfDaysToCheck } from './daysToCheck.ts';
import { exportReport } from './export/exportReport.ts';
import { readFilter } from './filter.ts';
import { pageOfPeople } from './byVisitor.ts';
import {
  dayToCheckShape,
  exportQuery,
  filterQuery,
  personShape,
  statementQuery,
  statementShape,
  summaryShape,
  visitShape,
} from './shapes.ts';
import { readStatement } from './statement.ts';
import { summarize } from './summary.ts';
import { selectListedVisits } from './visits.ts';

const pagedFilterQuery = filterQuery.extend(pagingQuery.shape);
const file = { schema: z.unknown().meta({ type: 'string', format: 'binary' }) };

export const reports: Feature = {
  resident(routes, context) {
    const { db } = context;

    routes.get(
      '/visit-records',
      {
        schema: {
          operationId: 'listVisitRecords',
          summary: 'The visits that touch a range of days',
          querystring: pagedFilterQuery,
          response: { 200: listOf(visitShape) },
        },
      },
      async ({ query, resident }) => {
        const visits = selectListedVisits(db, await readFilter(context, resident, query), query.cursor);
        return newestFirst(db, visitShape, visits, ['arrived_at', 'visits.id'], query);
      },
    );

    routes.get(
      '/visit-records/summary',
      {
        schema: {
          operationId: 'getVisitSummary',
          summary: 'Totals, and visits by day',
          querystring: filterQuery,
          response: { 200: summaryShape },
        },
      },
      async ({ query, resident }) => summarize(db, await readFilter(context, resident, query)),
    );

    routes.get(
      '/visit-records/by-visitor',
      {
        schema: {
          operationId: 'listVisitsByVisitor',
          summary: 'One row for each person who came or could have, most visits first',
          querystring: pagedFilterQuery,
          response: { 200: listOf(personShape) },
        },
      },
      async ({ query, resident }) => pageOfPeople(db, await readFilter(context, resident, query), query),
    );

    routes.get(
      '/visit-records/statement',
      {
        schema: {
          operationId: 'getVisitorStatement',
          summary: "One person's days, with their times and what is to check",
          querystring: statementQuery,
          response: { 200: statementShape },
        },
      },
      async ({ query, resident }) => readStatement(db, await readFilter(context, resident, query)),
    );

    routes.get(
      '/visit-records/to-check',
      {
        schema: {
          operationId: 'listDaysToCheck',
          summary: "Everyone's days to check, newest first",
          querystring: pagedFilterQuery,
          response: { 200: listOf(dayToCheckShape) },
        },
      },
      async ({ query, resident }) => pageOfDaysToCheck(db, await readFilter(context, resident, query), query),
    );

    routes.get(
      '/visit-records/export',
      {
        config: { lane: 'files' },
        schema: {
          operationId: 'exportVisits',
          summary: 'The whole filtered report as a file; 413 past 50,000 rows',
          querystring: exportQuery,
          response: {
            200: { description: 'The file', content: { 'text/csv': file, 'application/pdf': file } },
          },
        },
      },
      async (request, reply) => {
        const filter = await readFilter(context, request.resident, request.query);
        const { name, type, content } = await request.place.heavy((left) =>
          exportReport(db, filter, request.query, languageOf(request), left),
        );
        return reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(content);
      },
    );
  },
};
