import { blankable, lineField, mainEntrance, plainText } from '@concierge/rules';
import { z } from 'zod';
import { id, instant } from '../../http/shapes.ts';

const areaField = blankable(lineField(120));
const areaNaming = `A common area's id or name, or \`${mainEntrance}\``;

export const newPass = z.object({ area: areaField.describe(`${areaNaming}, which is the default`) });

export const passShape = z
  .object({
    id,
    visitor_id: id,
    code: z.string().describe('What the QR code holds'),
    area: z.string().describe(`The common area's name, or \`${mainEntrance}\``),
    expires_at: instant,
    used_at: instant.nullable(),
  })
  .meta({ id: 'AccessPass' });

export const scan = z.object({
  code: plainText.trim(),
  area: areaField.describe(`${areaNaming}. Left out, a pass for any area is accepted`),
});

export const verdictShape = z
  .object({
    valid: z.boolean(),
    reason: z
      .enum(['unknown', 'not_enabled', 'cancelled', 'not_yet_valid', 'expired', 'wrong_area', 'used'])
      .optional(),
    visitor_id: id.optional().describe("With a valid pass, for the gate's event"),
    unit_id: id.optional(),
  })
  .meta({ id: 'PassVerdict' });
export type Verdict = z.infer<typeof verdictShape>;
