import { codeCheckSchema, codeRequestSchema, contactKind } from '@concierge/rules';
import type { AddRoutes } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { reachedBy, type Session } from '../../http/guards.ts';
import { noContent } from '../../http/shapes.ts';
import { publish } from '../../realtime/events.ts';
import { redeemCode, sendCode } from '../signIn/codes.ts';
import { changeOwnRecords, lockOwnRecords } from './ownRecords.ts';
import { accountShape, loadAccount } from './records.ts';

/** A code confirms a change for the sign-in that asked for it, and can start no sign-in. */
const purposeOf = (session: Session) => `new contact for ${session.id}`;

/** Puts a confirmed e-mail or phone on the person's records. Gives the identifier that the sign-in goes on under. */
async function changeContact(tx: Db, session: Session, residentId: string, confirmed: string) {
  const kind = contactKind(confirmed);
  const records = await lockOwnRecords(tx, session.identifier, residentId);
  await changeOwnRecords(tx, records, { [kind]: confirmed });

  const identifier = contactKind(session.identifier) === kind ? confirmed : session.identifier;
  await tx.updateTable('sessions').set({ identifier }).where('id', '=', session.id).execute();

  // Whoever else is signed in with the old one does not follow: it may have been lost, or be someone else's too.
  const replaced = records.flatMap((record) => record[kind] ?? []);
  for (const old of replaced)
    await tx
      .deleteFrom('sessions')
      .where('identifier', '=', old)
      .where(({ not, exists }) => not(exists(tx.selectFrom('residents').where(reachedBy(old)))))
      .execute();
  await publish(tx, 'accounts_changed', { identifiers: [...new Set([confirmed, ...replaced])] });
  return identifier;
}

export const contactRoutes: AddRoutes = (routes, context) => {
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
      await sendCode(context, request, { ...request.body, purpose: purposeOf(request.session) });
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
    async ({ body: { identifier, code }, resident, session }) => {
      await redeemCode(context, { identifier, purpose: purposeOf(session) }, code);
      const signedInAs = await context.db
        .transaction()
        .execute((tx) => changeContact(tx, session, resident.id, identifier));
      return loadAccount(context.db, signedInAs);
    },
  );
};
