import type { AddRoutes } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { listOf } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { inScope, providerListQuery } from '../buildings/lookups.ts';
import { pageOfVisitors, selectVisitors } from './lookups.ts';
import { cancelVisitor, changeVisitor, putVisitor } from './saveVisitor.ts';
import { gateVisitor, staffChanges, visitorShape, visitorsQuery } from './shapes.ts';

export const providerRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.get(
    '/visitors',
    {
      schema: {
        operationId: 'listAllVisitors',
        summary: 'List visitors',
        querystring: providerListQuery.extend(visitorsQuery.shape),
        response: { 200: listOf(visitorShape) },
      },
    },
    ({ query }) => pageOfVisitors(db, inScope('unit_id', query), query, clock.now()),
  );

  routes.get(
    '/visitors/:id',
    {
      schema: {
        operationId: 'getAnyVisitor',
        summary: 'One visitor',
        params: idParams,
        response: { 200: visitorShape },
      },
    },
    ({ params }) =>
      selectVisitors(db, clock.now()).where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
  );

  routes.put(
    '/visitors/:id',
    {
      schema: {
        operationId: 'putVisitor',
        summary: 'Register a visitor at the gate, or update one; a cancelled visitor stays as it is',
        params: idParams,
        body: gateVisitor,
        response: { 200: visitorShape },
      },
    },
    ({ params, body }) => db.transaction().execute((tx) => putVisitor(tx, params.id, body, clock.now())),
  );

  routes.patch(
    '/visitors/:id',
    {
      schema: {
        operationId: 'patchVisitor',
        summary: 'Edit or cancel a visitor',
        params: idParams,
        body: staffChanges,
        response: { 200: visitorShape },
      },
    },
    ({ params: { id }, body: { status, ...changes } }) =>
      db.transaction().execute(async (tx) => {
        if (!status) return changeVisitor(tx, id, changes, clock.now());
        if (Object.keys(changes).length > 0) await changeVisitor(tx, id, changes, clock.now());
        return cancelVisitor(tx, id, 'staff', clock.now());
      }),
  );
};
