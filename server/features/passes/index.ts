import type { Feature } from '../../context.ts';
import { idParams } from '../../http/shapes.ts';
import { issuePass, ownPass } from './issue.ts';
import { redeemPass } from './redeem.ts';
import { newPass, passShape, scan, verdictShape } from './shapes.ts';

export const passes: Feature = {
  resident(routes, context) {
    routes.post(
      '/visitors/:id/passes',
      {
        schema: {
          operationId: 'createPass',
          summary:
            "The resident's QR pass for an active visitor and an area: the same one while it still works",
          params: idParams,
          body: newPass,
          response: { 201: passShape },
        },
      },
      ({ params, body, resident }, reply) => {
        reply.code(201);
        return context.db
          .transaction()
          .execute((tx) => issuePass(tx, resident, params.id, body.area, context.clock.now()));
      },
    );

    routes.get(
      '/passes/:id',
      {
        schema: {
          operationId: 'getPass',
          summary: "One of the resident's own passes, with its latest use",
          params: idParams,
          response: { 200: passShape },
        },
      },
      ({ params, resident }) => ownPass(context.db, resident, params.id, context.clock.now()),
    );
  },

  gate(routes, context) {
    routes.post(
      '/condominiums/:id/passes/validate',
      {
        schema: {
          operationId: 'validatePass',
          summary: 'Check a scanned code and use it: once, or once a day for a recurring visitor',
          description:
            'For two minutes, the same `Idempotency-Key` and code give the first answer again, unless the pass was cancelled since.',
          params: idParams,
          body: scan,
          response: { 200: verdictShape },
        },
      },
      ({ params, body, headers }) => {
        const check = { ...body, idempotencyKey: headers['idempotency-key']?.toString() };
        return context.db
          .transaction()
          .execute((tx) => redeemPass(tx, params.id, check, context.clock.now()));
      },
    );
  },
};
