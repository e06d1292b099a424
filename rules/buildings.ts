import { z } from 'zod';
import {
  blankable,
  dayField,
  documentField,
  emailField,
  idField,
  lineField,
  nameField,
  phoneField,
  plainText,
} from './fields.ts';
import { plainWidth } from './plainSpelling.ts';

export const unitSchema = z.object({
  condominium_id: idField,
  label: lineField(80, 1, z.string().overwrite(plainWidth)),
});

export const residentSchema = z.object({
  unit_id: idField,
  name: nameField,
  document: documentField,
  email: blankable(emailField),
  phone: blankable(phoneField),
  moved_in_on: dayField
    .nullish()
    .describe('Left out, it stays as it is, or is today for someone new to the unit'),
  backdate: z
    .boolean()
    .nullish()
    .describe(
      "Opens their history from `moved_in_on`, even into an earlier household's time. With the unit and the date that they had before a move, undoes it",
    ),
  moved_out: z
    .boolean()
    .nullish()
    .describe('Left out, it stays as it is. False also withdraws a leaving date'),
  leaves_on: dayField
    .nullish()
    .describe('They are moved out when this day ends, or at once if it has. Null withdraws it'),
  handover: z
    .boolean()
    .nullish()
    .describe(
      'Whether they are the last of their household to leave. Left out, the server decides. It is kept with a leaving date still to come. Sent afterwards, it corrects the decision',
    ),
});

/** A misspelt field is refused, or a move-out could seem to have been recorded. */
export const residentChangesSchema = z.strictObject(residentSchema.partial().shape);

export const serialField = lineField(64, 1, plainText);

/** Serials match whatever their letter case. */
export const serialKey = (serial: string) => serial.toUpperCase();

export const remoteSchema = z.object({
  unit_id: idField,
  serial: serialField,
  label: blankable(lineField(60)),
  battery_type: blankable(lineField(30)).optional().describe('Such as `CR2032`. Left out, it stays as it is'),
  retired: z.boolean().nullish().describe('Left out, it stays as it is'),
});
