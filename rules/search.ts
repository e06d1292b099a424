/** Text as searches compare it: without case, accents, extra spaces or the curl that phones give apostrophes. */
export function searchKey(text: string): string {
  return text
    .replace(/[‘’´`]/g, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
