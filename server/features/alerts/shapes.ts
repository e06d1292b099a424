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
      .describe("Some fields of that record as of a standing alert: a remote's level and condition"),
    read_at: instant.nullable().describe('When it was read, or else settled. Null while it is unread'),
    settled_at: instant.nullable().describe('Set while a battery alert needs nothing more of the resident'),
    stood_again_at: instant
      .nullable()
      .describe('When a low reading last made a settled battery alert stand again'),
    created_at: instant,
  })
  .meta({ id: 'Alert' });
