import { addDays, dayOf } from '@concierge/rules';
import type { Context } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { lockHouseholds, lockRoster } from '../buildings/locks.ts';
import { saveResidents } from '../buildings/saveResidents.ts';
import { allResidencies } from './residencies.ts';

/** The current residents whose last day has ended, the earliest first. */
async function dueToLeave(db: Db, now: Date, condominiumId?: string) {
  const nearlyDue = await allResidencies(db)
    .innerJoin('residents', 'residents.id', 'resident_id')
    .select(['condominium_id', 'document', 'provided'])
    .where('left_at', 'is', null)
    .where('leaves_on', '<', addDays(dayOf(now, 'UTC'), 1))
    .where((row) => row.and({ condominium_id: condominiumId }))
    .clearOrderBy()
    .orderBy('leaves_on')
    .execute();
  return nearlyDue
    .filter(({ leaves_on, time_zone }) => leaves_on && leaves_on < dayOf(now, time_zone))
    .map(({ resident_id, unit_id, document, provided, leaves_on, condominium_id, time_zone }) => ({
      ...{ id: resident_id, unit_id, document, ...provided },
      ...{ moved_out: true, left_on: leaves_on, condominium_id, time_zone },
    }));
}

export async function carryOutLeavingDates({ db, clock }: Context): Promise<void> {
  const due = await dueToLeave(db, clock.now());
  for (const [condominiumId, expected] of Map.groupBy(due, ({ condominium_id }) => condominium_id))
    await db.transaction().execute(async (tx) => {
      await lockRoster(tx, condominiumId);
      await lockHouseholds(tx, expected).select('id').execute();
      // Read again, since a date may have been withdrawn, or carried out by another server, while this waited.
      const leavers = await dueToLeave(tx, clock.now(), condominiumId);
      // A server that was down takes the days in order, so that the last to leave decides the handover.
      for (const ofOneDay of Map.groupBy(leavers, ({ left_on }) => left_on).values())
        await saveResidents(tx, ofOneDay, ofOneDay[0]!.time_zone, clock.now());
    });
}
