import {
  blankable,
  capitalize,
  type Day,
  dayField,
  documentField,
  emailField,
  nameField,
  normalizePhone,
  phoneField,
  problem,
  remoteSchema,
  serialField,
  unitSchema,
  searchKey,
} from '@concierge/rules';
import { z } from 'zod';
import { type ColumnKind, findColumns } from './columns.ts';

const because = (en: string) => problem({ pt: en, en });

/** `31/12/2024`, `1-2-24`, `31.12.2024` or ISO, with or without a time, as an ISO date. Other text is left as it is. */
function readDayFirst(text: string, latestYear: number): string {
  const date = text.replace(/[T ]\d\d?:\d\d.*$/, '');
  const [, year = '', month = '', day = ''] =
    /^(\d{4})[/.-](\d\d?)[/.-](\d\d?)$/.exec(date) ??
    /^(\d\d?)[/.-](\d\d?)[/.-](\d{4}|\d\d)$/.exec(date)?.slice(1).concat('').reverse() ??
    [];
  if (!year) return text;
  const century = year.length === 4 ? '' : Number(`20${year}`) > latestYear ? '19' : '20';
  return `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** A two-digit year is in the last century if it would otherwise be more than `yearsAhead` away. */
export const dayFirstField = (today: Day, { yearsAhead = 1 } = {}) =>
  z
    .string()
    .overwrite((text) => readDayFirst(text, Number(today.slice(0, 4)) + yearsAhead))
    .refine(
      (day) => dayField.safeParse(day).success,
      because('Use a real date with the day first, such as 31/12/2024.'),
    );

/** `Bloco` and `B` make `Bloco B`; a cell that already has a word of its own stays as it is. */
export const nameBlock = (heading: string, block: string) =>
  !block || /\p{L}{2,}\.? /u.test(block) ? block : `${capitalize(heading.toLowerCase())} ${block}`;

/** `1,23457E+11` and `12345.0`: what is left of a long code once a spreadsheet has read it as a number. */
const intact = z
  .string()
  .refine(
    (text) => !/^\d([.,]\d+)?E\+\d+$|^\d+[.,]00?$/i.test(text),
    because('The spreadsheet turned this into a number. Format the column as text and type it again.'),
  );

/** Taken as a label, `idem`, `?` or `não tem` would put everyone who has it into one unit. */
const namesOneUnit = (text: string) =>
  /[\p{L}\d]/u.test(text) && !/^(idem|[oa] mesm[oa]|nao \D+|sem unidade)\.?$/.test(searchKey(text));

const month = '(jan|fev|feb|mar|abr|apr|mai|may|jun|jul|ago|aug|set|sep|out|oct|nov|dez|dec)\\.?';
const dateForms = [
  `\\d\\d?[/-]${month}([/-]\\d{2,4})?`,
  `${month}[/-](\\d\\d?|(19|20)\\d\\d)`,
  '\\d\\d?/\\d\\d?/(19|20)?\\d\\d',
  '(19|20)\\d\\d-\\d\\d-\\d\\d',
];
const spreadsheetDate = new RegExp(`^(${dateForms.join('|')})( 0?0:00(:00)?)?$`, 'i');

/** `01/jan` and `01/01/2026`: what is left of unit `1-1` once a spreadsheet has read it as a date. */
const undated = z
  .string()
  .refine(
    (text) => !spreadsheetDate.test(text),
    because('The spreadsheet turned this into a date. Format the column as text and type it again.'),
  );

export const cellFields = {
  block: undated,
  unit: intact
    .pipe(undated)
    .pipe(unitSchema.shape.label)
    .refine(namesOneUnit, because("Write the unit's number or name.")),
  name: nameField,
  document: intact.pipe(documentField),
  email: blankable(emailField),
  phone: blankable(intact.pipe(phoneField)),
  serial: intact.pipe(serialField),
  label: remoteSchema.shape.label,
  battery_type: remoteSchema.shape.battery_type,
};

const dash = /^(-+|–|—|n\/a|null)$/i;
const things =
  'e-?mail|telefone|celular|fone|numero|contato|cpf|rg|doc(umento)?|controle|inquilino|morador|data|informacao|phone|remote';
const none = new RegExp(
  `^(nao (tem|possui|ha|consta|usa|sabe|informad[oa]|informou|se aplica)( (${things}))?|(sem|s/|no) ?(${things})|` +
    'sem|nenhuma?|none|unknown|desconhecid[oa]|[ns]/[ndit]|x{2,}|\\?+)\\.?$',
);

/** Whether a cell only says that there is nothing to put in it, as a dash, `não tem` and `sem e-mail` do. */
export function saysNone(text: string, kind: ColumnKind): boolean {
  if (!text || dash.test(text)) return true;
  if (kind === 'unit') return false;
  // Systems that cannot leave a date empty write an impossible year.
  if (kind === 'left_on' && /\b(0000|1899|1900|9999)\b/.test(text)) return true;
  if (text.length > 30 || /\d/.test(text)) return false;
  const words = searchKey(text);
  if (kind === 'block') return /^(nao tem|sem bloco)$/.test(words);
  if (words === 'nao' || words === 'no') return kind !== 'status' && kind !== 'resides';
  return (
    none.test(words) ||
    (kind === 'name' && /^(n|vag[oa]|vazi[oa]|desocupad[oa]|propri[oa]|o mesmo)$/.test(words))
  );
}

/** The usable phone numbers in a cell. One without an area code takes that of the number before it. */
export function phonesIn(text: string): string[] {
  const whole = text && normalizePhone(text);
  if (whole) return [whole];
  if (!text || !intact.safeParse(text).success) return [];
  const phones: string[] = [];
  // Numbers are separated by words or signs, or by a space after a complete number.
  for (const part of text.split(/[^\d ()+.\-\u2010-\u2015]+|(?<=\d{4}[ .-]?\d{4}) +(?:- +)?(?=[\d(+])/)) {
    const areaCode = /^\+55(\d\d)/.exec(phones.at(-1) ?? '')?.[1] ?? '';
    const phone = normalizePhone(part.replace(/\D/g, '').length < 10 ? areaCode + part : part);
    if (phone) phones.push(phone);
  }
  return phones;
}

/** A column headed `Bateria` may hold the charge and not the type. */
export const isBatteryLevel = (text: string) => /%|^(\d{1,3}|ok|boa|fraca|baixa|good|low)$/i.test(text);

/** `#REF!`, `#N/D` and their like. */
export const isSpreadsheetError = (text: string) => /^(#[A-ZÚ/0]+[!?]|#N\/[AD]|#{3,}|NaN)$/.test(text);

/** A total or a remark under the table, which would otherwise become a vacant unit. */
export const isFootnote = (text: string) =>
  /^(total|subtotal|fonte|source|obs|gerado|emitido|#)|:/i.test(text) && !spreadsheetDate.test(text);

/** What a word is the heading of, such as `block` for `Torre` and `unit` for `Casa`. */
const kindOfWord = (word: string) => findColumns([word])[0]?.kind;

/** Three words in a row, and none in the cell that units or blocks are called by: `Atualizado em março`. */
export const isSentence = (text: string) =>
  /(\p{L}{2,} +){2}\p{L}{2,}/u.test(text) &&
  !text.split(' ').some((word) => kindOfWord(word) === 'unit' || kindOfWord(word) === 'block');

/** A block with no unit after it: `Torre B`. */
export const isBlockAlone = (text: string) =>
  /^\S+ +(\p{L}+|\d{1,2})$/u.test(text) && kindOfWord(text.split(' ')[0] ?? '') === 'block';
