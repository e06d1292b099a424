import { blankable, contactKinds, emailField, nameField, phoneField } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import { jsonb } from '../../database/sqlParts.ts';
import { invalid } from '../../http/errors.ts';
import { changeOwnRecords, lockOwnRecords, tellDevices } from './ownRecords.ts';
import { accountShape, alertPrefsShape, loadAccount } from './records.ts';

const needsCode = {
  pt: 'Um novo e-mail ou telefone precisa de um código: use /me/contact/code.',
  en: 'A new e-mail or phone needs a code: use /me/contact/code.',
};
const unchanged = 'Only as it already is. See `/me/contact/code`';

export const detailRoutes: AddRoutes = (routes, { db }) => {
  routes.patch(
    '/me',
    {
      schema: {
        operationId: 'updateMe',
        summary: "Change the name, in each of this person's units, or this unit's notification toggles",
        body: z.object({
          name: nameField.optional(),
          alert_prefs: alertPrefsShape.partial().optional(),
          email: blankable(emailField).optional().describe(unchanged),
          phone: blankable(phoneField).optional().describe(unchanged),
        }),
        response: { 200: accountShape },
      },
    },
    async ({ body: { name, alert_prefs, ...contact }, resident, session }) => {
      const stored = await db
        .selectFrom('residents')
        .select(contactKinds)
        .where('id', '=', resident.id)
        .executeTakeFirstOrThrow();
      // Ignoring it would let the caller think that it was changed.
      for (const kind of contactKinds)
        if (contact[kind] !== undefined && contact[kind] !== stored[kind])
          throw invalid({ [kind]: needsCode });

      await db.transaction().execute(async (tx) => {
        if (name) await changeOwnRecords(tx, await lockOwnRecords(tx, session.id, resident.id), { name });
        if (!alert_prefs) return;
        await tx
          .updateTable('residents')
          .set({ alert_prefs: sql`alert_prefs || ${jsonb(alert_prefs)}` })
          .where('id', '=', resident.id)
          .execute();
        await tellDevices(tx, resident.id);
      });
      return loadAccount(db, session.id);
    },
  );
};
