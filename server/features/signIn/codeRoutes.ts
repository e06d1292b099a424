import { codeCheckSchema, codeRequestSchema } from '@concierge/rules';
import type { FastifyReply, FastifyRequest } from 'fastify';
import PQueue from 'p-queue';
import { z } from 'zod';
import { addressOf } from '../../admission/caller.ts';
import type { AddRoutes } from '../../context.ts';
import { reviewSample } from '../reviewer/sampleIds.ts';
import { codeSender, isForeignPhone, refuseUnsent } from './codeMessages.ts';
import { type CodeRequest, issueCode, redeemCode } from './codes.ts';
import { startSignIn } from './sessions.ts';

export const codeRoutes: AddRoutes = (routes, context) => {
  const { db, clock } = context;
  // A few at a time, so that a flood of codes leaves the senders free for alarms and alerts.
  const sentAfterReply = new PQueue({ concurrency: 8 });
  routes.addHook('onClose', () => sentAfterReply.clear());

  const isReviewer = (identifier: string) => identifier === context.reviewer?.identifier;
  const signInRequest = (request: FastifyRequest, identifier: string): CodeRequest => ({
    identifier,
    // Its own purpose stops the reviewer's fixed code from working once the reviewer's sign-in is turned off.
    purpose: isReviewer(identifier) ? 'store review' : 'sign-in',
    address: addressOf(request),
    asked_by: null,
  });

  async function sendCode(request: FastifyRequest, reply: FastifyReply, identifier: string) {
    const asked = signInRequest(request, identifier);
    if (isReviewer(identifier)) return void (await issueCode(context, asked, context.reviewer?.code));

    const send = codeSender(context, request, identifier);
    const issued = await issueCode(context, asked);
    // When only residents get a code, it is sent after the reply, or the delay would show who is a resident.
    const residentsOnly = issued.allowanceSpent || isForeignPhone(identifier);
    if (!residentsOnly && !(await send(issued))) await refuseUnsent(context, issued);
    if (residentsOnly && issued.known) reply.raw.once('close', () => sentAfterReply.add(() => send(issued)));
  }

  routes.post(
    '/auth/code',
    {
      schema: {
        operationId: 'requestCode',
        summary: 'Send a one-time code to an e-mail or phone',
        body: codeRequestSchema,
        response: { 200: z.object({ identifier: z.string().describe('As the server understood it') }) },
      },
    },
    async (request, reply) => {
      await sendCode(request, reply, request.body.identifier);
      return request.body;
    },
  );

  routes.post(
    '/auth/verify',
    {
      schema: {
        operationId: 'verifyCode',
        summary: 'Exchange a code for a sign-in token',
        body: codeCheckSchema,
        response: { 200: z.object({ token: z.string() }) },
      },
    },
    async (request) => {
      const { identifier, code } = request.body;
      const asked = signInRequest(request, identifier);
      await redeemCode(context, asked, code);
      const onlyRecordId = isReviewer(identifier) ? reviewSample.residentId : undefined;
      return { token: await startSignIn(db, identifier, clock.now(), onlyRecordId) };
    },
  );
};
