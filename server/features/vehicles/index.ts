import type { Feature } from '../../context.ts';
import { providerRoutes } from './providerRoutes.ts';
import { residentRoutes } from './residentRoutes.ts';
import { plateRotation } from './rotation.ts';

export const vehicles: Feature = {
  resident: residentRoutes,
  provider: providerRoutes,
  jobs: [plateRotation],
};
