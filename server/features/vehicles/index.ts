import type { Feature } from '../../context.ts';
import { notCreatedBy } from '../buildings/lookups.ts';
import { providerRoutes } from './providerRoutes.ts';
import { requestRemoval } from './records.ts';
import { residentRoutes } from './residentRoutes.ts';
import { plateRotation } from './rotation.ts';

export const vehicles: Feature = {
  resident: residentRoutes,
  provider: providerRoutes,
  jobs: [plateRotation],
  async onDeparture(tx, { unitId, unitEmpty, awaited, now }) {
    if (!unitEmpty) return;
    await tx
      .updateTable('vehicles')
      .set({ left_behind: true })
      .where('unit_id', '=', unitId)
      .where(notCreatedBy(awaited))
      .execute();
    await requestRemoval(tx, { unit_id: unitId, left_behind: true }, now);
  },
};
