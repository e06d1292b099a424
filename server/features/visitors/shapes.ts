import { cancelReasons, idField, visitorSchema, visitorStatuses } from '@concierge/rules';
import { z } from 'zod';
import { personSearchField } from '../../lists/personSearch.ts';
import { id, instant } from '../../http/shapes.ts';

export const visitorShape = z
  .object({
    id,
    unit_id: id,
    created_by: id.nullable().describe('The resident, or null for a visitor registered at the gate'),
    name: z.string(),
    document: z.string(),
    phone: z.string().nullable(),
    valid_from: instant,
    valid_until: instant,
    recurring: z.boolean(),
    status: z.enum(visitorStatuses),
    cancel_reason: z
      .enum(cancelReasons)
      .nullable()
      .describe('Null when not cancelled, or when the reason is unknown'),
    created_at: instant,
  })
  .meta({ id: 'Visitor' });
export type Visitor = z.infer<typeof visitorShape>;

export const visitorChanges = visitorSchema.partial();
export const gateVisitor = visitorSchema.extend({ unit_id: idField });
export const staffChanges = visitorChanges.extend({ status: z.literal('cancelled').optional() });

export const visitorsQuery = z.object({ status: z.enum(visitorStatuses).optional(), q: personSearchField });
