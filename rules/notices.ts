import { z } from 'zod';
import { dayMs } from './calendar.ts';
import { blankable, idField, instantField, line, paragraph } from './fields.ts';

/** Each role is one thread. */
export const senderRoles = ['manager', 'janitor', 'doorman'] as const;
export type SenderRole = (typeof senderRoles)[number];

/** A message older than this is history being loaded, and raises no alert. */
export const messageNewsMs = 7 * dayMs;

const stamp = instantField.nullish().describe('Left out, it stays as it is, or is now for a new record');

export const messageSchema = z.object({
  condominium_id: idField,
  unit_id: idField.nullish().describe('Null or left out for every unit'),
  sender_role: z.enum(senderRoles),
  subject: line(200),
  body: paragraph(10_000),
  sent_at: stamp,
});

export const packageSchema = z.object({
  unit_id: idField,
  carrier: blankable(line(80)),
  received_at: stamp,
  picked_up_at: instantField.nullish().describe('Left out, it stays as it is; null undoes a collection'),
});
