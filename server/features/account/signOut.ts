import { sql } from 'kysely';
import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import type { Tx } from '../../database/tables.ts';
import { notFound } from '../../http/errors.ts';
import { idParams } from '../../http/shapes.ts';
import { personRecords } from '../signIn/reach.ts';
import { endSignIns } from '../signIn/sessions.ts';
import { undoContactChanges } from './contactChanges.ts';

export const signedOut = z.object({ signed_out: z.number().int().describe('How many sign-ins ended') });

/** Every record of the person who has this one, in any condominium, past ones included. */
async function lockPerson(tx: Tx, residentId: string) {
  const person = await personRecords(tx).where('id', '=', residentId).executeTakeFirstOrThrow(notFound);
  return personRecords(tx).where('person_id', '=', person.person_id).orderBy('id').forNoKeyUpdate().execute();
}

/** Voids the codes that these records' contacts were sent or asked for, which also clears their limits. */
function forgetCodes(tx: Tx, records: { id: string }[]) {
  const ids = sql`${records.map(({ id }) => id)}::uuid[]`;
  return sql`
    delete from one_time_codes
    where asked_by = any(${ids})
      or identifier = any(array(select unnest(array[email, phone]) from residents where id = any(${ids})))`.execute(
    tx,
  );
}

export const signOutResidentRoute: AddRoutes = (routes, { db, clock }) => {
  routes.post(
    '/residents/:id/sign-out',
    {
      schema: {
        operationId: 'signOutResident',
        summary: "End all of this person's sign-ins, in every unit, and clear their code limits",
        params: idParams,
        // A misspelt field must not leave a stranger's number on the record.
        body: z.strictObject({
          restore_contacts: z
            .boolean()
            .nullish()
            .describe('Also undo the changes of e-mail and phone made in the app in the last 30 days'),
        }),
        response: {
          200: signedOut.extend({ email: z.string().nullable(), phone: z.string().nullable() }),
        },
      },
    },
    ({ params, body }) =>
      db.transaction().execute(async (tx) => {
        const records = await lockPerson(tx, params.id);
        if (body.restore_contacts)
          for (const record of records) await undoContactChanges(tx, record, clock.now());
        const signed_out = await endSignIns(tx, records);
        await forgetCodes(tx, records);
        const contacts = await tx
          .selectFrom('residents')
          .select(['email', 'phone'])
          .where('id', '=', params.id)
          .executeTakeFirstOrThrow();
        return { signed_out, ...contacts };
      }),
  );
};
