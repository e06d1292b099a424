/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ResidentCondominiumStatus } from './residentCondominiumStatus.ts';

export type ResidentCondominium = {
  id: string;
  name: string;
  status: ResidentCondominiumStatus;
  reservations_enabled: boolean;
  qr_access_enabled: boolean;
  concierge_phone: string;
  plate_rotation_city: boolean;
  time_zone: string;
};
