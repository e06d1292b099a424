import { reservationStatuses } from '@concierge/rules';
import { z } from 'zod';
import { id, instant } from '../../http/shapes.ts';

export const commonAreaShape = z
  .object({
    id,
    condominium_id: id,
    name: z.string(),
    slot_hours: z.int(),
    max_days_ahead: z.int(),
    cancel_cutoff_hours: z.int(),
    opens_hour: z.int(),
    closes_hour: z.int(),
  })
  .meta({ id: 'CommonArea' });
export type CommonArea = z.output<typeof commonAreaShape>;

export const slotShape = z
  .object({
    starts_at: instant,
    ends_at: instant,
    cancel_until: instant.describe('The last instant at which the resident may cancel'),
  })
  .meta({ id: 'Slot' });
export type Slot = z.output<typeof slotShape>;

export const reservationShape = slotShape
  .extend({
    id,
    area_id: id,
    area_name: z.string(),
    resident_id: id,
    unit_id: id,
    status: z.enum(reservationStatuses),
    created_at: instant,
  })
  .meta({ id: 'Reservation' });

export const statusQuery = z.object({ status: z.enum(reservationStatuses).optional() });
