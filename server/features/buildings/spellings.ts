// Finds a unit by its label or a remote by its serial. Spreadsheets drop leading zeros, and devices add them.
import { searchKey, serialKey } from '@concierge/rules';
import { sql } from 'kysely';

/** Letters and numbers, without leading zeros. A separator is kept only between numbers: `1-101` is not `11-01`. */
const joinParts = (parts: string[]) =>
  parts
    .join(' ')
    .replace(/(?<!\d)0+(?=\d)/g, '')
    .replace(/(?<!\d) | (?!\d)/g, '');

const partsOf = (key: string): string[] => key.match(/\p{L}+|\p{N}+/gu) ?? [];

const unitWord = /^(bloco?|blc?o?|torre|torr?|tr|apartamento|apart|apto?|ap)$/;

function unitParts(label: string): string[] {
  const parts = partsOf(searchKey(label)).filter((part) => !unitWord.test(part));
  // T is short for Torre in `T1 101`, and is the block's name in `T 101`.
  return parts[0] === 't' && parts.length > 2 ? parts.slice(1) : parts;
}

/** The loose keys of a unit's label without its first parts, as `101` is of `Bloco A 101`. */
export function unitEndings(label: string): string[] {
  const parts = unitParts(label);
  return parts.slice(1).map((_, index) => joinParts(parts.slice(index + 1)));
}

/** Two spellings with the same `exact` key are the same. With the same `loose` key, they may be. */
export interface Spelling {
  exact: (text: string) => string;
  loose: (text: string) => string;
  /** The `loose` key that a spelling would have with its separators left out. */
  undivided?: (text: string) => string;
}

export const unitSpelling: Spelling = { exact: searchKey, loose: (label) => joinParts(unitParts(label)) };

export const serialSpelling: Spelling = {
  exact: serialKey,
  loose: (serial) => joinParts(partsOf(serialKey(serial))),
  // A remote is labelled `123-456`, and its receiver sends `123456`.
  undivided: (serial) => serialSpelling.loose(partsOf(serial).join('')),
};

/**
 * Gives a function that lists the items that a text may mean: those spelt exactly so, or else those spelt nearly so.
 * When it lists several, the caller refuses the text with `severalFit`.
 */
export function spellingFinder<Item>(spelling: Spelling, items: Item[], textOf: (item: Item) => string) {
  const indexBy = (keyOf: (text: string) => string) => {
    let index: Map<string, Item[]> | undefined;
    return (key: string) => (index ??= Map.groupBy(items, (item) => keyOf(textOf(item)))).get(key) ?? [];
  };
  const { exact, loose, undivided = loose } = spelling;
  const [byExact, byLoose, byUndivided] = [indexBy(exact), indexBy(loose), indexBy(undivided)];
  return (text: string): Item[] => {
    const same = byExact(exact(text));
    const key = same.length === 0 && loose(text);
    if (!key) return same;
    const alike = byLoose(key);
    return alike.length > 0 ? alike : [...byUndivided(key), ...byLoose(undivided(text))];
  };
}

export const unitFinder = <Unit extends { label: string }>(units: Unit[]) =>
  spellingFinder(unitSpelling, units, ({ label }) => label);

export const remoteFinder = <Remote extends { serial: string }>(remotes: Remote[]) =>
  spellingFinder(serialSpelling, remotes, ({ serial }) => serial);

/**
 * A `remoteFinder` for these serials. `select` runs the caller's query on one condominium's `remotes` with the filter
 * that it is given. Exact serials need only the index; the condominium is searched when some other serial is given.
 */
export async function findRemotesBySerial<Remote extends { serial: string }>(
  serials: string[],
  select: (filter: ReturnType<typeof sql<boolean>>) => Promise<Remote[]>,
) {
  const keys = [...new Set(serials.map(serialKey))];
  const exact = keys.length > 0 ? await select(sql`serial_key = any(${keys}::text[])`) : [];
  if (exact.length === keys.length) return remoteFinder(exact);
  const outlines = keys.map((key) => key.replace(/[^A-Z1-9]/g, ''));
  return remoteFinder(
    await select(sql`regexp_replace(serial_key, '[^A-Z1-9]', '', 'g') = any(${outlines}::text[])`),
  );
}

/** Why a label or serial was refused: `Several units fit: "Bloco A 1", "Torre A 1".` */
export const severalFit = (what: 'units' | 'remotes', names: string[]) =>
  `Several ${what} fit: ${names
    .map((name) => JSON.stringify(name))
    .sort()
    .join(', ')}.`;
