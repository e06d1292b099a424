import { z } from 'zod';
import { normalizePhone } from './contact.ts';
import { plainSpelling } from './plainSpelling.ts';
import { problem } from './wording.ts';

const controlCharacters = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** No language stacks this many accents on a letter, and normalising a long run of them takes quadratic time. */
const stackedAccents = /(?:^|\P{M})\p{M}{31}/u;

/** What phones, documents, plates, serials, e-mails and codes start from. */
export const plainText = z.string().overwrite(plainSpelling);

const checkedText = (base: z.ZodString, min: number, max: number) =>
  base
    .trim()
    .overwrite((typed) => (stackedAccents.test(typed) ? typed : typed.normalize('NFC')))
    .min(min)
    .max(max)
    .refine(
      (typed) => !controlCharacters.test(typed),
      problem({ pt: 'Remova os caracteres de controle.', en: 'Remove the control characters.' }),
    )
    .refine(
      (typed) => !stackedAccents.test(typed),
      problem({ pt: 'Há acentos demais em uma letra.', en: 'One letter has too many accents.' }),
    );

/** Trimmed text that may run over several lines. A line break counts as one character, though forms send two. */
export const paragraph = (max: number, min = 1) =>
  checkedText(
    z.string().overwrite((typed) => typed.replace(/\r\n?/g, '\n')),
    min,
    max,
  );

/** One line of text, with runs of white space folded. */
export const lineField = (max: number, min = 1, base = z.string()) =>
  checkedText(
    base.overwrite((typed) => typed.replace(/\s+/g, ' ')),
    min,
    max,
  );

/** A field that may be left out, null or blank; all three give null. */
export const blankable = <Field extends z.ZodType<string, string>>(field: Field) =>
  z
    .string()
    .nullish()
    .transform((text) => (text && plainSpelling(text).trim() ? text.trim() : null))
    .pipe(field.nullable());

export const idField = z.guid().toLowerCase();

/** The days that a stored date or instant may fall on. */
export const supportedDays = { first: '1970-01-01', last: '2199-12-31' };

const inSupportedYears = (text: string) =>
  text >= supportedDays.first && text.slice(0, 10) <= supportedDays.last;
const unsupportedYear = problem({ pt: 'Use um ano de 1970 a 2199.', en: 'Use a year from 1970 to 2199.' });

/** A real date of any year. */
export const anyDayField = z
  .string()
  .refine(
    (text) => z.regexes.date.test(text),
    problem({ pt: 'Use uma data real, como 2026-03-10.', en: 'Use a real date, such as 2026-03-10.' }),
  )
  .meta({ format: 'date' });

export const dayField = anyDayField.refine(inSupportedYears, unsupportedYear).meta({ format: 'date' });

const clockPattern = /^[T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4])(:?[0-5]\d)?)?$/;

/** The standard also allows `20260310T223000`, a decimal comma and, in RFC 3339, lower case. */
const usualSpelling = (text: string) =>
  text
    .toUpperCase()
    .replace(',', '.')
    .replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)/, '$1-$2-$3T$4:$5:$6');

/** ISO 8601. Without an offset it is the condominium's local time, which the server resolves. */
export const instantField = z
  .string()
  .overwrite(usualSpelling)
  .refine(
    (text) => z.regexes.date.test(text.slice(0, 10)) && clockPattern.test(text.slice(10)),
    problem({
      pt: 'Use data e hora em ISO 8601, como 2026-03-10T22:30:00-03:00.',
      en: 'Use an ISO 8601 date and time, such as 2026-03-10T22:30:00-03:00.',
    }),
  )
  .refine(inSupportedYears, unsupportedYear)
  .describe("ISO 8601. Without an offset it is the condominium's local time.");

export const nameField = lineField(120);

export const documentField = plainText
  .overwrite((text) => text.replace(/[ ./-]/g, '').toUpperCase())
  .refine(
    (text) => /^[A-Z0-9]{5,20}$/.test(text),
    problem({ pt: 'Use de 5 a 20 letras ou números.', en: 'Use 5 to 20 letters or digits.' }),
  );

const isEmail = (text: string) => text.length <= 254 && z.regexes.email.test(text);
const isPhone = (text: string) => normalizePhone(text) === text;

export const emailField = plainText
  .trim()
  .toLowerCase()
  .refine(
    isEmail,
    problem({ pt: 'Use um e-mail como nome@exemplo.com.', en: 'Use an e-mail such as name@example.com.' }),
  );

export const phoneField = plainText
  .overwrite((text) => normalizePhone(text) ?? text)
  .refine(
    isPhone,
    problem({
      pt: 'Use um telefone com DDD, como (11) 98765-4321.',
      en: 'Use a phone number with its area code, such as (11) 98765-4321.',
    }),
  );

/** What a resident signs in with: a lower-case e-mail or an E.164 phone number. */
export const identifierField = plainText
  .overwrite((text) => normalizePhone(text) ?? text.trim().toLowerCase())
  .refine(
    (text) => isEmail(text) || isPhone(text),
    problem({
      pt: 'Digite um e-mail ou um telefone com DDD.',
      en: 'Enter an e-mail, or a phone with its area code.',
    }),
  );
