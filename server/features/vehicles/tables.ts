import type { VehicleStatus, VehicleType } from '@concierge/rules';
import type { Instant, OptionalInstant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    vehicles: {
      id: string;
      condominium_id: string;
      unit_id: string;
      plate: string;
      plate_key: string;
      make: string;
      model: string;
      color: string;
      type: VehicleType;
      status: VehicleStatus;
      /** When it stopped being active. */
      removal_requested_at: OptionalInstant;
      created_at: Instant;
      created_by: string | null;
      /** When the household that it belonged to left the unit. */
      household_left_at: OptionalInstant;
      /** Identifies the request that moved it here from another unit, so that a retry of that request finds it. */
      moved_by_request: string | null;
    };
  }
}
