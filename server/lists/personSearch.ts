import { documentField, lineField, normalizePhone, plainText } from '@concierge/rules';
import { type Expression, sql } from 'kysely';

export const personSearchField = lineField(254, 0, plainText)
  .optional()
  .describe('Words of a name, or a phone, e-mail or document, however it is spelt');

interface PersonColumns {
  hasName(typed: string): Expression<unknown>;
  document: Expression<unknown>;
  phone: Expression<unknown>;
  email?: Expression<unknown>;
}

/** Fewer digits than this would be found in most phones. */
const leastDigits = 4;

/** Whether someone is found by what was typed: words of the name, part of the e-mail or phone, or the whole document. */
export function matchesPerson({ hasName, document, phone, email }: PersonColumns, typed: string) {
  const digits = /^[\d\s()+.-]+$/.test(typed) ? typed.replace(/\D/g, '') : '';
  const phonePart = normalizePhone(typed) ?? (digits.length >= leastDigits ? digits : undefined);
  const wholeDocument = documentField.safeParse(typed).data;
  const conditions = [
    hasName(typed),
    email && sql`strpos(${email}, ${typed.toLowerCase()}) > 0`,
    phonePart && sql`strpos(${phone}, ${phonePart}) > 0`,
    // Spreadsheets drop a CPF's leading zeros, on either side.
    wholeDocument && sql`ltrim(${document}, '0') = ltrim(${wholeDocument}, '0')`,
  ];
  return sql<boolean>`(${sql.join(conditions.filter(Boolean), sql` or `)})`;
}
