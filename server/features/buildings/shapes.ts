import { z } from 'zod';
import { day, id, instant } from '../../http/shapes.ts';
import { decisionsShape } from '../households/shapes.ts';

export const condominiumShape = z
  .object({
    id,
    name: z.string(),
    status: z.enum(['active', 'suspended']),
    reservations_enabled: z.boolean(),
    qr_access_enabled: z.boolean(),
    concierge_phone: z.string(),
    plate_rotation_city: z.boolean(),
    time_zone: z.string(),
  })
  .meta({ id: 'Condominium' });

/** As the provider sees it. Residents are not given the duty phone. */
export const condominiumRecordShape = condominiumShape
  .extend({ duty_phone: z.string().nullable() })
  .meta({ id: 'CondominiumRecord' });

export const unitShape = z.object({ id, condominium_id: id, label: z.string() }).meta({ id: 'Unit' });

export const residentShape = z
  .object({
    id,
    unit_id: id,
    person_id: id.describe("The same for all of one person's records"),
    name: z.string(),
    document: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    photo_url: z.string().nullable().describe('A path; the provider puts `/provider` before it'),
    moved_in_on: day,
    history_from: instant.nullable().describe('From when they see the unit; null once they have left'),
    leaves_on: day.nullable().describe('A leaving date still to come'),
    moved_out: z.boolean(),
    created_at: instant,
  })
  .meta({ id: 'ResidentRecord' });

export const savedResidentShape = residentShape.extend(decisionsShape.shape).meta({ id: 'SavedResident' });
