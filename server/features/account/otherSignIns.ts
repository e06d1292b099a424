import { sql } from 'kysely';
import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import { hasAccess } from '../households/access.ts';
import { providedName } from '../households/records.ts';
import { endSignIns } from '../signIn/sessions.ts';
import { lockOwnRecords } from './ownRecords.ts';
import { signedOut } from './signOut.ts';

export const otherSignInRoutes: AddRoutes = (routes, { db }) => {
  routes.get(
    '/me/other-sign-ins',
    {
      schema: {
        operationId: 'getOtherSignIns',
        summary: "Who else is signed out with this person's other devices, since they share a sign-in",
        response: { 200: z.object({ shared_with: z.array(z.string()) }) },
      },
    },
    async ({ session, resident: { person_id } }) => {
      const { rows } = await sql<{ name: string }>`
        select distinct ${providedName} as name
        from sessions join residents on residents.id = any(resident_ids)
        where resident_ids && array(select id from residents where person_id = ${person_id})
          and sessions.id <> ${session.id} and person_id <> ${person_id} and ${hasAccess}
        order by 1`.execute(db);
      return { shared_with: rows.map(({ name }) => name) };
    },
  );

  routes.post(
    '/me/sign-out-others',
    {
      schema: {
        operationId: 'signOutOtherDevices',
        summary: "End this person's other sign-ins, in every unit",
        response: { 200: signedOut },
      },
    },
    ({ session, resident }) =>
      db.transaction().execute(async (tx) => {
        await lockOwnRecords(tx, session.id, resident.id);
        const records = tx.selectFrom('residents').select('id').where('person_id', '=', resident.person_id);
        return { signed_out: await endSignIns(tx, await records.execute(), session.id) };
      }),
  );
};
