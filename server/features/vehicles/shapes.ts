import { vehicleStatuses, vehicleTypes } from '@concierge/rules';
import { z } from 'zod';
import { id, instant } from '../../http/shapes.ts';

export const vehicleShape = z
  .object({
    id,
    unit_id: id,
    plate: z.string(),
    make: z.string(),
    model: z.string(),
    color: z.string(),
    type: z.enum(vehicleTypes),
    status: z.enum(vehicleStatuses),
    removal_requested_at: instant.nullable(),
    created_at: instant,
  })
  .meta({ id: 'Vehicle' });
