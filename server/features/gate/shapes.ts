import {
  accessMethods,
  blankable,
  directions,
  idField,
  instantField,
  lineField,
  nameField,
  plainText,
  problem,
  serialField,
  unitSchema,
} from '@concierge/rules';
import { z } from 'zod';
import { batchReply } from '../../http/batch.ts';
import { dateRangeQuery } from '../../lists/dateRange.ts';
import { nameSearchField } from '../../lists/nameSearch.ts';
import { pagingQuery } from '../../lists/paging.ts';
import { id, instant, queryFlag } from '../../http/shapes.ts';
import { standings } from './standings.ts';

export const accessLogShape = z
  .object({
    id,
    unit_id: id,
    visitor_id: id.nullable(),
    remote_id: id.nullable(),
    person_name: z.string().describe("As it was recorded: a person's name, or a remote's"),
    direction: z.enum(directions),
    gate: z.string(),
    method: z.enum(accessMethods),
    at: instant,
  })
  .meta({ id: 'AccessLog' });

export const providerAccessLogShape = accessLogShape
  .extend({
    voided_at: instant.nullable(),
    standing: z.enum(standings),
  })
  .meta({ id: 'ProviderAccessLog' });

export const passagesQuery = pagingQuery.extend({
  ...dateRangeQuery.shape,
  person: nameSearchField,
  direction: z.enum(directions).optional(),
  visitor_id: idField.optional().describe("Covers all of that person's registrations"),
  name_only: queryFlag.optional().describe('Only people whom an operator recorded by name alone'),
});
export type PassagesQuery = z.output<typeof passagesQuery>;

export const providerPassagesQuery = passagesQuery
  .extend({
    condominium_id: idField.optional(),
    unit_id: idField.optional(),
    standing: z
      .enum(standings)
      .default('sure')
      .describe(
        'A read that may be for several units has a copy in each: `sure` where residents see it, `unsure` where it is a date to check, or else `explained`',
      ),
  })
  .refine(
    ({ condominium_id, unit_id }) => condominium_id ?? unit_id,
    problem(
      { pt: 'Informe `unit_id` ou `condominium_id`.', en: 'Give `unit_id` or `condominium_id`.' },
      'unit_id',
    ),
  );

/** Devices send what is all digits as a number. */
const textOrNumber = z.union([z.string(), z.int()]);

/** Left out, null and blank all give null. */
const optionalText = (field: z.ZodType<string, string>) =>
  textOrNumber
    .nullish()
    .transform((given) => String(given ?? '').trim() || null)
    .pipe(field.nullable());

const inAnyCase = <const Values extends readonly string[]>(values: Values) =>
  z
    .string()
    .trim()
    .toLowerCase()
    .meta({ enum: [...values] })
    .pipe(z.enum(values));

export const eventRow = z
  .object({
    id: z
      .union([z.string(), z.number()])
      .nullish()
      .describe("The gate's own number for the event. It need not be unique"),
    at: instantField,
    direction: inAnyCase(directions).describe('In any letter case'),
    gate: textOrNumber.transform(String).pipe(lineField(80)),
    method: inAnyCase(accessMethods).describe('In any letter case'),
    visitor_id: blankable(idField),
    document: optionalText(lineField(80, 1, plainText)).describe("A registered visitor's document"),
    serial: optionalText(serialField).describe("A remote's serial"),
    person_name: blankable(nameField),
    unit_id: blankable(idField),
    unit: optionalText(unitSchema.shape.label).describe("The unit's label"),
    // The reading is checked on its own, so that a bad level does not reject the passage.
    battery_pct: z.unknown().optional().describe('With `serial`, also a battery reading'),
    low: z.unknown().optional().describe('With `serial`, also a battery reading'),
  })
  .refine(
    ({ visitor_id, document, serial, person_name }) => visitor_id ?? document ?? serial ?? person_name,
    problem(
      {
        pt: 'Diga quem passou: `visitor_id`, `document`, `serial` ou `person_name`.',
        en: 'Say who passed: `visitor_id`, `document`, `serial` or `person_name`.',
      },
      'person_name',
    ),
  );
export type GateEvent = z.output<typeof eventRow>;

export const eventsReply = batchReply
  .extend({
    rejected_readings: batchReply.shape.rejected
      .optional()
      .describe('Battery readings inside events that could not be used. Left out when there are none'),
  })
  .meta({ id: 'EventsReply' });
export type EventsReply = z.infer<typeof eventsReply>;
