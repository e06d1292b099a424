import type { Feature } from '../../context.ts';
import { providerRoutes } from './providerRoutes.ts';
import { cancelWhere } from './records.ts';
import { residentRoutes } from './residentRoutes.ts';

export const reservations: Feature = {
  resident: residentRoutes,
  provider: providerRoutes,
  onDeparture: (tx, { residentId, now }) =>
    cancelWhere(tx, (row) => row('resident_id', '=', residentId).and('starts_at', '>', now.toISOString())),
};
