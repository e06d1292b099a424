import { z } from 'zod';
import { day, id } from '../../http/shapes.ts';
import { undoRefusals } from './undo.ts';

const count = z.number().int();

const countsShape = z.object({ visitors: count, vehicles: count, codes: count });
export type Counts = z.infer<typeof countsShape>;

/** What saving a resident decided. Each field is there only when it applies. */
export const decisionsShape = z
  .object({
    history_cut_to: day.describe(
      "Their history starts on this day, when the unit's last household ended. `backdate` opens it",
    ),
    former_id: id.describe('The record now names someone else. This one keeps the past of whoever had it'),
    handover: z.boolean().describe('Whether their departure hands the unit over to another household'),
    cancelled: countsShape.describe('What this call cancelled that still worked'),
    restored: countsShape.describe('What this undo brought back'),
    undo_refused: z.enum(undoRefusals).describe('Why the departure stays as it was decided'),
  })
  .partial();
