/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Vehicle } from './vehicle.ts';

export type ListVehicles200 = {
  items: Vehicle[];
  /** @nullable */
  next_cursor: string | null;
};
