import { searchKey } from './search.ts';

// The server uses these two in SQL as well.
export const betweenNameWords = /[\s.,;:()/-]+/;
export const leadingTitles = /^((dona|seu|srt?a?|dra?|senhora?|doutora?) )+/;

/** A name without its case, accents, punctuation and titles. */
export function wholeName(name: string): string {
  const key = searchKey(name);
  const words = key.replaceAll("'", '').split(betweenNameWords);
  return words.filter(Boolean).join(' ').replace(leadingTitles, '') || key;
}

/** Whether a cleaned document is what residents type when they lack the real one: `00000`, `12345` or `NAOSEI`. */
export const isPlaceholderDocument = (document: string) =>
  /^(\d)\1+$|^0+\d$|^\D+$/.test(document) || '01234567890 9876543210'.includes(document);

export interface Named {
  name: string;
  /** As `documentField` cleans it. */
  document: string;
}

/**
 * The part of a name that tells apart those who share a document: the first name, or with a placeholder the whole name.
 * It is stored, so a change here needs a migration.
 */
export function identityOf({ name, document }: Named): string {
  const whole = wholeName(name);
  return isPlaceholderDocument(document) ? whole : whole.replace(/ .*/, '');
}

/** Whether two registrations of one unit are the same person. */
export const isSamePerson = (one: Named, other: Named) =>
  one.document === other.document && identityOf(one) === identityOf(other);

/** An edit that keeps the whole name and changes the document is still about the same person. */
export const isDocumentCorrection = (before: Named, after: Named) =>
  before.document !== after.document && wholeName(before.name) === wholeName(after.name);

/** Whether two names may be one person's: the first name is the same, and one's words are all in the other. */
export function mayBeOneName(one: string, other: string): boolean {
  const [ours, theirs] = [wholeName(one).split(' '), wholeName(other).split(' ')];
  const holds = (all: string[], some: string[]) => some.every((word) => all.includes(word));
  return ours[0] === theirs[0] && (holds(ours, theirs) || holds(theirs, ours));
}

/** Spreadsheets and readers drop the leading zeros of a CPF that they take for a number. */
export const restoreCpfZeros = (text: string) => (/^\d{8,10}$/.test(text) ? text.padStart(11, '0') : text);
