/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { CondominiumStatus } from './condominiumStatus.ts';

export interface Condominium {
  id: string;
  name: string;
  status: CondominiumStatus;
  reservations_enabled: boolean;
  qr_access_enabled: boolean;
  concierge_phone: string;
  plate_rotation_city: boolean;
  time_zone: string;
}
