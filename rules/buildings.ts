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
      "Takes a `moved_in_on` that repeats an earlier stay's, which otherwise opens no earlier history",
    ),
  moved_out: z.boolean().nullish().describe('Left out, it stays as it is'),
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
