import { z } from 'zod';
import { type Day, dayMs, dayOf } from './calendar.ts';
import { blankable, dayField, documentField, instantField, nameField, phoneField } from './fields.ts';
import { problem, type Wording } from './wording.ts';

/** How long a visitor who is not recurring may be valid. */
export const maxVisitorDays = 30;

/** What is wrong with a visitor's `valid_until`, if anything. */
export function validityProblem(from: Date, until: Date, recurring: boolean): Wording | undefined {
  const length = until.getTime() - from.getTime();
  if (length <= 0)
    return { pt: 'O fim não pode vir antes do início.', en: 'The end must come after the start.' };
  if (!recurring && length > maxVisitorDays * dayMs)
    return {
      pt: `Use até ${maxVisitorDays} dias, ou marque o visitante como recorrente.`,
      en: `Use up to ${maxVisitorDays} days, or mark the visitor as recurring.`,
    };
  return undefined;
}

/** Picked days run from the start of the first to the end of the last, as local times that the server resolves. */
export const validityOfDays = (first: Day, last: Day) => ({
  valid_from: `${first}T00:00:00`,
  valid_until: `${last}T23:59:59.999`,
});

export const visitorSchema = z.object({
  name: nameField,
  document: documentField,
  phone: blankable(phoneField),
  valid_from: instantField,
  valid_until: instantField,
  recurring: z.boolean().nullish().describe('False when left out of a new visitor'),
});

/** The same fields as a form holds them, with days in place of instants. */
export const visitorFormSchema = visitorSchema
  .extend({ valid_from: dayField, valid_until: dayField, recurring: z.boolean() })
  .superRefine(({ valid_from, valid_until, recurring }, context) => {
    const local = validityOfDays(valid_from, valid_until);
    const wrong = validityProblem(
      new Date(`${local.valid_from}Z`),
      new Date(`${local.valid_until}Z`),
      recurring,
    );
    if (wrong) context.addIssue({ code: 'custom', ...problem(wrong, 'valid_until') });
  });

/**
 * The form's rules, with a last day that has not passed by the time of each check: a form may be left open past
 * midnight. The last day that an edited visitor already has may stay.
 */
export const visitorFormEndingFromToday = (zone: string, storedLastDay?: Day) =>
  visitorFormSchema.refine(
    ({ valid_until }) => valid_until === storedLastDay || valid_until >= dayOf(Date.now(), zone),
    problem(
      { pt: 'Este dia já passou. Escolha outro.', en: 'This day has passed. Pick another.' },
      'valid_until',
    ),
  );

/** The `area` of a pass that is not for a common area. */
export const mainEntrance = 'main_entrance';
