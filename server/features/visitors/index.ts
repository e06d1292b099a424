import type { Feature } from '../../context.ts';
import { tellUnits } from '../../realtime/events.ts';
import { providerRoutes } from './providerRoutes.ts';
import { residentRoutes } from './residentRoutes.ts';

export const visitors: Feature = {
  resident: residentRoutes,
  provider: providerRoutes,

  jobs: [
    {
      name: 'expire-visitors',
      cron: '0 * * * *',
      run: ({ db, clock }) =>
        db.transaction().execute(async (tx) => {
          // A visitor who is being edited waits for the next hour, and reads as expired meanwhile.
          const due = tx
            .selectFrom('visitors')
            .select('id')
            .where('status', '=', 'active')
            .where('valid_until', '<=', clock.now().toISOString())
            .forNoKeyUpdate()
            .skipLocked();
          const expired = await tx
            .updateTable('visitors')
            .set({ status: 'expired' })
            .where('id', 'in', due)
            .returning('unit_id')
            .execute();
          await tellUnits(
            tx,
            ['visitors'],
            expired.map(({ unit_id }) => unit_id),
          );
        }),
    },
  ],
};
