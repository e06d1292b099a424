/**
 * Full-width digits, letters and signs, which some keyboards type, as the plain ones. NFKC is kept to those, since it
 * would also turn `1º` into `1o`.
 */
export const plainWidth = (text: string) =>
  text.replace(/[\uff01-\uff5e]+/g, (wide) => wide.normalize('NFKC'));
