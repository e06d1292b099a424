/**
 * Full-width digits, letters and signs, which some keyboards type, as the plain ones. NFKC is kept to those, since it
 * would also turn `1º` into `1o`.
 */
export const plainWidth = (text: string) =>
  text.replace(/[\uff01-\uff5e]+/g, (wide) => wide.normalize('NFKC'));

/**
 * A phone, document, plate, serial, e-mail or code as it looks. Pasted text carries characters that nobody can see, and
 * dashes and spaces of many kinds.
 */
export const plainSpelling = (text: string) =>
  plainWidth(text)
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\p{Dash}/gu, '-')
    .replace(/\p{White_Space}/gu, ' ');
