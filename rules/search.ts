/** Text as searches compare it: without case, accents, extra spaces or the curl that phones give apostrophes. */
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
