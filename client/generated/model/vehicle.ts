/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { VehicleStatus } from './vehicleStatus.ts';
import type { VehicleType } from './vehicleType.ts';

export interface Vehicle {
  id: string;
  unit_id: string;
  plate: string;
  make: string;
  model: string;
  color: string;
  type: VehicleType;
  status: VehicleStatus;
  removal_requested_at: string | null;
  created_at: string;
}
