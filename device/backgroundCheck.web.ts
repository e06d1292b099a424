import type { BackgroundCheck } from './types';

/** A closed page runs nothing. */
export const backgroundCheck: BackgroundCheck = {
  define: () => undefined,
  start: async () => undefined,
  stop: async () => undefined,
};
