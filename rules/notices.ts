import { z } from 'zod';
import { dayMs } from './calendar.ts';
import { blankable, idField, instantField, lineField, paragraph } from './fields.ts';
import { problem } from './wording.ts';

/** Each role is one thread. */
export const senderRoles = ['manager', 'janitor', 'doorman'] as const;
export type SenderRole = (typeof senderRoles)[number];

/** A message older than this is history being loaded, and raises no alert. */
export const messageNewsMs = 7 * dayMs;

const stamp = instantField.nullish().describe('Left out, it stays as it is, or is now for a new record');

const unknownField = problem({
  pt: 'Campo desconhecido. Nada foi enviado, pois chegaria a todas as unidades.',
  en: 'Unknown field. Nothing was sent, since it would have reached every unit.',
});

/** Refuses unknown fields: a misspelt `unit_id` would send a private message to every unit. */
function notice<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.looseObject(shape).superRefine((given: Record<string, unknown>, context) => {
    if ('unit_id' in shape && given.unit_id) return;
    for (const name of Object.keys(given))
      if (name !== 'id' && !Object.hasOwn(shape, name))
        context.addIssue({ ...unknownField, code: 'custom', path: [name] });
  });
}

export const messageSchema = notice({
  condominium_id: idField,
  unit_id: idField.nullish().describe('Null or left out for every unit'),
  sender_role: z.enum(senderRoles),
  subject: lineField(200),
  body: paragraph(10_000),
  sent_at: stamp,
});

export const incidentSchema = notice({
  condominium_id: idField,
  title: lineField(200),
  body: paragraph(10_000),
  occurred_at: instantField,
});

export const packageSchema = z.object({
  unit_id: idField,
  carrier: blankable(lineField(80)).optional().describe('Left out, it stays as it is'),
  received_at: stamp,
  picked_up_at: instantField.nullish().describe('Left out, it stays as it is; null undoes a collection'),
});
