import { panicStatuses } from '@concierge/rules';
import { z } from 'zod';
import { id, instant } from '../../http/shapes.ts';

const event = z.object({
  id,
  resident_id: id,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  status: z.enum(panicStatuses),
  created_at: instant,
  acknowledged_at: instant.nullable(),
  closed_at: instant.nullable(),
});

export const panicShape = event
  .extend({
    idempotency_key: z.string().nullable().describe('Lets a sender whose reply was lost recognise its alarm'),
    answered_at: instant
      .nullable()
      .describe("When an operator first acknowledged any of the resident's alarms while this one was open"),
  })
  .meta({ id: 'PanicEvent' });

/** All that an operator needs in order to act, with no second call. */
export const staffPanicShape = event
  .extend({
    resident_name: z.string(),
    resident_phone: z.string().nullable(),
    unit_id: id,
    unit_label: z.string(),
    condominium_id: id,
    condominium_name: z.string(),
  })
  .meta({ id: 'StaffPanicEvent' });
