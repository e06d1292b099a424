import type { VehicleStatus, VehicleType } from '@concierge/rules';
import type { Generated } from 'kysely';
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
      /** The household that it belonged to has left the unit. */
      left_behind: Generated<boolean>;
    };
  }
}
