import { type Day, formatDay } from '@concierge/rules';
import type { StoredResident } from '../building.ts';
import type { PlannedPerson } from '../planPeople.ts';

const withAnd = new Intl.ListFormat('en-GB');

export const listOf = (words: string[]) => withAnd.format(words);

export const dateOf = (day: Day) => formatDay(day, 'en');

export const nameOf = ({ row, record }: PlannedPerson) => row.name || (record?.provided.name ?? 'No name');

export const nameAndLine = (person: PlannedPerson) => `${nameOf(person)} (line ${person.row.line})`;

/** As the office knows them, since residents can edit their own names. */
export const storedNames = (records: StoredResident[]) => records.map(({ provided }) => provided.name);

/** A line about these names, or none if there are none. */
export const about = (names: string[], line: (names: string) => string) =>
  names.length > 0 ? [line(listOf(names))] : [];
