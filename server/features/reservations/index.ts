import type { Feature } from '../../context.ts';
import { providerRoutes } from './providerRoutes.ts';
import { residentRoutes } from './residentRoutes.ts';

export const reservations: Feature = {
  resident: residentRoutes,
  provider: providerRoutes,
};
