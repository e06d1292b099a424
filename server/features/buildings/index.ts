import type { Feature } from '../../context.ts';
import { condominiumRoutes } from './condominiums.ts';
import { residentRoutes } from './residents.ts';
import { unitRoutes } from './units.ts';

export const buildings: Feature = {
  provider(routes, context) {
    condominiumRoutes(routes, context);
    unitRoutes(routes, context);
    residentRoutes(routes, context);
  },
};
