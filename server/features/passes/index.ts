import type { Feature } from '../../context.ts';
import { newRecordId } from '../../http/idempotency.ts';
import { idParams } from '../../http/shapes.ts';
import { issuePass } from './issue.ts';
import { redeemPass } from './redeem.ts';
import { newPass, passShape, scan, verdictShape } from './shapes.ts';

export const passes: Feature = {
  resident(routes, context) {
    routes.post(
      '/visitors/:id/passes',
      {
        schema: {
          operationId: 'createPass',
          summary: 'Make a QR pass for an active visitor',
          params: idParams,
          body: newPass,
          response: { 201: passShape },
        },
      },
      (request, reply) => {
        const { params, body, resident } = request;
        reply.code(201);
        return issuePass(context, resident, {
          id: newRecordId(request, body),
          visitor_id: params.id,
          area: body.area,
        });
      },
    );
  },

  provider(routes, context) {
    routes.post(
      '/condominiums/:id/passes/validate',
      {
        schema: {
          operationId: 'validatePass',
          summary: 'Check a scanned code and use it: once, or once a day for a recurring visitor',
          params: idParams,
          body: scan,
          response: { 200: verdictShape },
        },
      },
      ({ params, body }) => redeemPass(context, params.id, body),
    );
  },
};
