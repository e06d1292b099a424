import { alertTypes } from '@concierge/rules';
import { z } from 'zod';
import { id, instant } from '../../http/shapes.ts';

export const alertTypeShape = z.enum(alertTypes).meta({ id: 'AlertType' });

export const alertShape = z
  .object({
    id,
    resident_id: id,
    type: alertTypeShape,
    title: z.string(),
    body: z.string(),
    ref_id: id.nullable().describe('The visitor, remote, package, vehicle or message'),
    record: z
      .record(z.string(), z.unknown())
      .optional()
      .describe("Some fields of that record when the alert was raised: a remote's level and condition"),
    read_at: instant.nullable(),
    created_at: instant,
  })
  .meta({ id: 'Alert' });
