import type { Feature } from '../../context.ts';
import { providerRoutes } from './providerRoutes.ts';
import { requestRemoval } from './records.ts';
import { residentRoutes } from './residentRoutes.ts';
import { plateRotation } from './rotation.ts';

export const vehicles: Feature = {
  resident: residentRoutes,
  provider: providerRoutes,
  jobs: [plateRotation],
  async onDeparture(tx, { unitId, unitEmpty, now }) {
    if (unitEmpty) await requestRemoval(tx, { unit_id: unitId }, now);
  },
};
