import type { Feature } from '../../context.ts';
import { providerRoutes } from './providerRoutes.ts';
import { residentRoutes } from './residentRoutes.ts';

export const visitors: Feature = {
  resident: residentRoutes,
  provider: providerRoutes,

  jobs: [
    {
      name: 'expire-visitors',
      cron: '0 * * * *',
      async run({ db, clock }) {
        // A visitor who is being edited waits for the next hour, and reads as expired meanwhile.
        const due = db
          .selectFrom('visitors')
          .select('id')
          .where('status', '=', 'active')
          .where('valid_until', '<=', clock.now().toISOString())
          .forNoKeyUpdate()
          .skipLocked();
        await db.updateTable('visitors').set({ status: 'expired' }).where('id', 'in', due).execute();
      },
    },
  ],
};
