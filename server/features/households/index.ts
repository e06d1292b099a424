import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { hasMovedIn, housematesOf } from './access.ts';
import { carryOutLeavingDates } from './leavingDates.ts';
import { providedName } from './records.ts';

export const households: Feature = {
  resident(routes, { db, clock }) {
    routes.get(
      '/housemates',
      {
        schema: {
          operationId: 'listHousemates',
          summary: "Who else sees this unit, by the provider's names for them",
          response: {
            200: z.object({
              names: z.array(z.string()).nullable().describe("Null before the resident's first day"),
            }),
          },
        },
      },
      async ({ resident }) => {
        if (!hasMovedIn(resident, clock.now())) return { names: null };
        const others = await db
          .selectFrom('residents')
          .select(providedName.as('provided_name'))
          .where(housematesOf(resident, clock.now()))
          .orderBy('history_from')
          .orderBy('provided_name')
          .execute();
        return { names: others.map(({ provided_name }) => provided_name) };
      },
    );
  },

  // In some time zones a day ends on the half hour.
  jobs: [{ name: 'carry-out-leaving-dates', cron: '0,30 * * * *', run: carryOutLeavingDates }],
};
