import { occurrenceStatuses, occurrenceTypes } from '@concierge/rules';
import { z } from 'zod';
import { id, instant } from '../../http/shapes.ts';

export const occurrenceShape = z
  .object({
    id,
    resident_id: id,
    unit_id: id,
    type: z.enum(occurrenceTypes),
    subject: z.string(),
    body: z.string(),
    photos: z.array(z.string()).describe('Paths to `GET`; staff find each under `/provider`'),
    status: z.enum(occurrenceStatuses),
    reply: z.string().nullable().describe("The latest of management's replies"),
    replies: z.array(z.object({ body: z.string(), created_at: instant })).describe('Oldest first'),
    created_at: instant,
  })
  .meta({ id: 'Occurrence' });
