import { lineField } from '@concierge/rules';
import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { noContent } from '../../http/shapes.ts';
import { contactRoutes } from './contact.ts';
import { forgetOldContactChanges } from './contactChanges.ts';
import { detailRoutes } from './details.ts';
import { otherSignInRoutes } from './otherSignIns.ts';
import { photoRoutes } from './photo.ts';
import { accountShape, loadAccount } from './records.ts';
import { signOutResidentRoute } from './signOut.ts';

export const account: Feature = {
  anyone(routes, context) {
    routes.get(
      '/privacy-policy',
      {
        schema: {
          operationId: 'getPrivacyPolicy',
          summary: "The address of the provider's privacy policy, when one is set",
          response: { 200: z.object({ url: z.string().nullable() }) },
        },
      },
      () => ({ url: context.privacyUrl ?? null }),
    );
  },

  account(routes, { db }) {
    routes.get(
      '/me',
      {
        schema: {
          operationId: 'getMe',
          summary: 'The resident records that this sign-in reaches, enabled or not',
          response: { 200: accountShape },
        },
      },
      ({ session }) => loadAccount(db, session.id),
    );
  },

  async resident(routes, context) {
    const { db } = context;
    for (const addRoutes of [detailRoutes, contactRoutes, photoRoutes, otherSignInRoutes])
      await addRoutes(routes, context);

    routes.patch(
      '/me/push-token',
      {
        schema: {
          operationId: 'setPushToken',
          summary: "Record the push channel's token, or null when notifications are denied",
          body: z.object({ push_token: lineField(4096).nullable() }),
          response: noContent,
        },
      },
      async ({ body, resident }, reply) => {
        await db
          .updateTable('residents')
          .set(body)
          .where('id', '=', resident.id)
          .where('push_token', 'is distinct from', body.push_token)
          .execute();
        return reply.code(204).send(undefined);
      },
    );
  },

  provider: signOutResidentRoute,

  jobs: [{ name: 'forget-old-contact-changes', cron: '35 3 * * *', run: forgetOldContactChanges }],
};
