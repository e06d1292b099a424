/** Text as searches compare it: lower case, with no accents or extra spaces, and with straight apostrophes. */
export function searchKey(text: string): string {
  // One character at a time, since normalising a long run of accents takes quadratic time.
  return text
    .replace(/[‘’´`]/g, "'")
    .replace(/[^ -~]/gu, (character) => character.normalize('NFKD'))
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
