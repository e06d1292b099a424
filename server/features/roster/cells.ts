import {
  blankable,
  capitalize,
  type Day,
  dayField,
  documentField,
  emailField,
  nameField,
  phoneField,
  problem,
  remoteSchema,
  serialField,
  unitSchema,
  searchKey,
} from '@concierge/rules';
import { z } from 'zod';

const because = (en: string) => problem({ pt: en, en });

/** `31/12/2024`, `1-2-24`, `31.12.2024` or ISO, with or without a time, as an ISO date. Other text is left as it is. */
export function readDayFirst(text: string, today: Day): string {
  const date = text.replace(/[T ]\d\d?:\d\d.*$/, '');
  const [, year = '', month = '', day = ''] =
    /^(\d{4})[/.-](\d\d?)[/.-](\d\d?)$/.exec(date) ??
    /^(\d\d?)[/.-](\d\d?)[/.-](\d{4}|\d\d)$/.exec(date)?.slice(1).concat('').reverse() ??
    [];
  if (!year) return text;
  const century = year.length === 4 ? '' : Number(`20${year}`) > Number(today.slice(0, 4)) + 1 ? '19' : '20';
  return `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export const dayFirstField = (today: Day) =>
  z
    .string()
    .overwrite((text) => readDayFirst(text, today))
    .refine(
      (day) => dayField.safeParse(day).success,
      because('Use a real date with the day first, such as 31/12/2024.'),
    );

/** A spreadsheet drops the leading zeros of a CPF that it takes for a number. */
export const restoreCpfZeros = (text: string) => (/^\d{8,10}$/.test(text) ? text.padStart(11, '0') : text);

/** `Bloco` and `B` make `Bloco B`; a cell that already has a word of its own stays as it is. */
export const nameBlock = (heading: string, block: string) =>
  !block || /\p{L}{2,}\.? /u.test(block) ? block : `${capitalize(heading.toLowerCase())} ${block}`;

/** Units match whatever their letter case, accents and spacing. */
export const unitKey = (label: string) => searchKey(label);

/** `1,23457E+11` and `12345.0`: what is left of a long code once a spreadsheet has read it as a number. */
const intact = z
  .string()
  .refine(
    (text) => !/^\d([.,]\d+)?E\+\d+$|^\d+[.,]00?$/i.test(text),
    because('The spreadsheet turned this into a number. Format the column as text and type it again.'),
  );

export const cellFields = {
  unit: intact.pipe(unitSchema.shape.label),
  name: nameField,
  document: intact.pipe(documentField),
  email: blankable(emailField),
  phone: blankable(intact.pipe(phoneField)),
  serial: intact.pipe(serialField),
  label: remoteSchema.shape.label,
};

/** `#REF!`, `#N/D` and their like. */
export const isSpreadsheetError = (text: string) => /^(#[A-ZÚ/0]+[!?]|#N\/[AD]|#{3,}|NaN)$/.test(text);

/** A total or a remark under the table, which would otherwise become a vacant unit. */
export const isFootnote = (text: string) =>
  /^(total|subtotal|fonte|source|obs|gerado|emitido|#)|:/i.test(text);
