import type { Feature } from '../../context.ts';
import { tellStaff } from '../../realtime/events.ts';
import { notCreatedBy } from '../buildings/lookups.ts';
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

  async onDeparture(tx, { residentId, unitId, unitEmpty, awaited, now }) {
    const cancelled = await tx
      .updateTable('visitors')
      .set({ status: 'cancelled', cancelled_at: now, host_left: true })
      .where('unit_id', '=', unitId)
      .where('status', '=', 'active')
      .where('valid_until', '>', now.toISOString())
      .where((row) => (unitEmpty ? notCreatedBy(awaited) : row('created_by', '=', residentId)))
      .returning('id')
      .execute();
    await tellStaff(tx, 'visitors', ...cancelled);
  },
};
