import type { Feature } from '../../context.ts';
import { batteryMessages } from './messages.ts';
import { gateRoutes, providerRoutes } from './providerRoutes.ts';
import { residentRoutes } from './residentRoutes.ts';

export const remotes: Feature = {
  resident: residentRoutes,
  provider: providerRoutes,
  gate: gateRoutes,
  jobs: [batteryMessages],
};
