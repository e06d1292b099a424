import type { ReservationStatus } from '@concierge/rules';
import type { Instant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    common_areas: {
      id: string;
      condominium_id: string;
      name: string;
      slot_hours: number;
      max_days_ahead: number;
      cancel_cutoff_hours: number;
      opens_hour: number;
      closes_hour: number;
      created_at: Instant;
    };
    reservations: {
      id: string;
      area_id: string;
      resident_id: string;
      /** Where the resident lived when they booked. */
      unit_id: string;
      starts_at: Instant;
      ends_at: Instant;
      status: ReservationStatus;
      created_at: Instant;
    };
  }
}
