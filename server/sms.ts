/** The letters and signs of GSM-7 that count as one character. Any other makes an SMS hold 70 instead of 160. */
const notGsm7 = /[^\n !"#$%&'()*+,\-./0-9:;<=>?@A-Z_a-z¡£¤¥§¿ÄÅÆÇÉÑÖØÜßàäåæèéìñòöøùü]/gu;

export const smsLength = 160;

/** Text in the SMS alphabet: `Conceição` becomes `Conceicao`, and what has no plain form becomes `?`. */
export const toGsm7 = (text: string) =>
  text
    .replace(/[‘’´`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015·]/g, '-')
    .replace(notGsm7, (character) => character.normalize('NFKD').replace(/\p{M}/gu, ''))
    .replace(notGsm7, '?');

/** A text that fits in one SMS. `compose` puts the names into a sentence, and the longest are cut until it fits. */
export function oneSms(compose: (...names: string[]) => string, ...names: string[]): string {
  const plainNames = names.map(toGsm7);
  for (let longest = smsLength; longest >= 0; longest--) {
    const text = toGsm7(compose(...plainNames.map((name) => name.slice(0, longest).trimEnd())));
    if (text.length <= smsLength) return text;
  }
  throw new Error('The sentence is too long for one SMS, even without its names.');
}

/** A unit's label in so many characters. Its words are abbreviated, since cutting its end would lose its number. */
export function shortUnit(label: string, length: number): string {
  let short = toGsm7(label);
  for (let letters = length; short.length > length && letters > 0; letters--)
    short = short.replace(/\p{L}+/gu, (word) => word.slice(0, letters));
  return short.slice(-length);
}
