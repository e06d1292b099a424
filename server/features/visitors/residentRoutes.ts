import { visitorSchema } from '@concierge/rules';
import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import { listOf, pagingQuery } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { lockResident } from '../buildings/locks.ts';
import { createOnce } from '../drafts/createOnce.ts';
import { visitorsSeenBy } from '../households/access.ts';
import { pageOfVisitors, selectVisitors, visitorInPath } from './lookups.ts';
import { cancelVisitor, changeVisitor, inviteVisitor } from './saveVisitor.ts';
import { visitorChanges, visitorShape, visitorsQuery } from './shapes.ts';

const lookupLimit = 200;

export const residentRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.get(
    '/visitors',
    {
      schema: {
        operationId: 'listVisitors',
        summary: "The unit's visitors",
        querystring: pagingQuery.extend(visitorsQuery.shape),
        response: { 200: listOf(visitorShape) },
      },
    },
    ({ query, resident }) => {
      const now = clock.now();
      return pageOfVisitors(db, visitorsSeenBy(resident, now), query, now);
    },
  );

  // A POST, so that the document stays out of a proxy's log.
  routes.post(
    '/visitors/lookup',
    {
      schema: {
        operationId: 'lookUpVisitors',
        summary: `The unit's visitors with a document: the ${lookupLimit} whose dates end last`,
        body: visitorSchema.pick({ document: true }),
        response: { 200: z.object({ items: z.array(visitorShape) }) },
      },
    },
    async ({ body, resident }) => ({
      items: await selectVisitors(db, clock.now())
        .where(visitorsSeenBy(resident, clock.now()))
        .where('document', '=', body.document)
        .orderBy('valid_until', 'desc')
        .limit(lookupLimit)
        .execute(),
    }),
  );

  routes.get(
    '/visitors/:id',
    {
      schema: {
        operationId: 'getVisitor',
        summary: 'One visitor',
        params: idParams,
        response: { 200: visitorShape },
      },
    },
    ({ params, resident }) => visitorInPath(db, resident, params.id, clock.now()),
  );

  routes.post(
    '/visitors',
    {
      schema: {
        operationId: 'createVisitor',
        summary: 'Register a visitor',
        body: visitorSchema,
        response: { 201: visitorShape },
      },
    },
    (request, reply) => {
      const { body, resident } = request;
      reply.code(201);
      return createOnce(db, request, 'visitors', (tx, id) =>
        inviteVisitor(tx, resident, id, body, clock.now()),
      );
    },
  );

  routes.patch(
    '/visitors/:id',
    {
      schema: {
        operationId: 'updateVisitor',
        summary: 'Edit a visitor; fields left out stay as they are',
        params: idParams,
        body: visitorChanges,
        response: { 200: visitorShape },
      },
    },
    async ({ params: { id }, body, resident }) => {
      await visitorInPath(db, resident, id, clock.now());
      return db.transaction().execute(async (tx) => {
        await lockResident(tx, resident);
        return changeVisitor(tx, id, body, clock.now());
      });
    },
  );

  routes.delete(
    '/visitors/:id',
    {
      schema: {
        operationId: 'cancelVisitor',
        summary: 'Cancel a visitor and void their passes',
        params: idParams,
        response: { 200: visitorShape },
      },
    },
    async ({ params: { id }, resident }) => {
      await visitorInPath(db, resident, id, clock.now());
      return db.transaction().execute((tx) => cancelVisitor(tx, id, 'resident', clock.now()));
    },
  );
};
