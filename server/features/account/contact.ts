import { codeCheckSchema, codeRequestSchema, contactKind } from '@concierge/rules';
import type { FastifyRequest } from 'fastify';
import { addressOf } from '../../admission/caller.ts';
import type { AddRoutes } from '../../context.ts';
import { lockName } from '../../database/sqlParts.ts';
import type { Db, Tx } from '../../database/tables.ts';
import { invalid } from '../../http/errors.ts';
import { noContent } from '../../http/shapes.ts';
import { reviewSample } from '../reviewer/sampleIds.ts';
import { codeSender, isForeignPhone, refuseUnsent } from '../signIn/codeMessages.ts';
import { type CodeRequest, issueCode, redeemCode } from '../signIn/codes.ts';
import { holdsContact, personRecords } from '../signIn/reach.ts';
import { tellSignIns } from '../signIn/sessions.ts';
import { updateSignIns } from '../signIn/updateSignIns.ts';
import { noteContactChange } from './contactChanges.ts';
import { changeOwnRecords, lockOwnRecords } from './ownRecords.ts';
import { accountShape, loadAccount } from './records.ts';

const refusals = {
  taken: {
    pt: 'Outra pessoa já entra com este contato. Use outro ou fale com a administração.',
    en: 'Someone else already signs in with this. Use another, or ask management.',
  },
  foreign: {
    pt: 'Só a administração pode cadastrar um número de fora do Brasil.',
    en: 'Only management can add a number from outside Brazil.',
  },
  sample: {
    pt: 'A conta de demonstração não pode mudar de e-mail ou telefone.',
    en: 'The sample account cannot change its e-mail or phone.',
  },
};

/** A code confirms a change for the sign-in that asked for it, and can start no sign-in. */
const changeRequest = (request: FastifyRequest, identifier: string): CodeRequest => ({
  identifier,
  purpose: `new contact for ${request.session.id}`,
  address: addressOf(request),
  asked_by: request.resident.id,
});

/** The current records that have this e-mail or phone: the resident's own, and other people's. */
async function holdersOf(db: Db, identifier: string, personId: string) {
  const holders = await personRecords(db).where(holdsContact(identifier)).execute();
  const { own = [], others = [] } = Object.groupBy(holders, (holder) =>
    holder.person_id === personId ? 'own' : 'others',
  );
  return { own, others };
}

/** Puts a confirmed e-mail or phone on the person's records. This device stays signed in, as this person alone. */
async function changeContact(tx: Tx, { session, resident }: FastifyRequest, confirmed: string, now: Date) {
  const kind = contactKind(confirmed);
  await lockName(tx, `new contact ${confirmed}`);
  const records = await lockOwnRecords(tx, session.id, resident.id);
  const changing = records.filter((record) => record[kind] !== confirmed);
  if (changing.length === 0) return;
  const holders = await holdersOf(tx, confirmed, resident.person_id);
  if (holders.others.length > 0) throw invalid({ identifier: refusals.taken });

  await noteContactChange(tx, changing, confirmed, now);
  await changeOwnRecords(tx, changing, { [kind]: confirmed });
  if (contactKind(session.identifier) === kind) {
    await tx
      .updateTable('sessions')
      .set({ identifier: confirmed, resident_ids: records.map(({ id }) => id), shared: false })
      .where('id', '=', session.id)
      .execute();
    // This sign-in's open sockets are still listed under the old e-mail or phone.
    await tellSignIns(tx, [session]);
  }
  const touched = [...changing, ...holders.own].map(({ id }) => id);
  await updateSignIns(tx, touched, now);
}

export const contactRoutes: AddRoutes = (routes, context) => {
  const { db, clock } = context;
  routes.post(
    '/me/contact/code',
    {
      schema: {
        operationId: 'requestContactCode',
        summary: 'Send a code to a new e-mail or phone',
        body: codeRequestSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const { body, resident } = request;
      if (resident.id === reviewSample.residentId) throw invalid({ identifier: refusals.sample });
      const send = codeSender(context, request, body.identifier);
      if (isForeignPhone(body.identifier)) {
        const { own } = await holdersOf(db, body.identifier, resident.person_id);
        if (own.length === 0) throw invalid({ identifier: refusals.foreign });
      }
      const issued = await issueCode(context, changeRequest(request, body.identifier));
      if (!(await send(issued))) await refuseUnsent(context, issued);
      return reply.code(204).send(undefined);
    },
  );

  routes.post(
    '/me/contact/verify',
    {
      schema: {
        operationId: 'confirmContact',
        summary: "Confirm a new e-mail or phone, for each of this person's units. The token keeps working",
        body: codeCheckSchema,
        response: { 200: accountShape },
      },
    },
    async (request) => {
      const { identifier, code } = request.body;
      await redeemCode(context, changeRequest(request, identifier), code);
      await db.transaction().execute((tx) => changeContact(tx, request, identifier, clock.now()));
      return loadAccount(db, request.session.id);
    },
  );
};
