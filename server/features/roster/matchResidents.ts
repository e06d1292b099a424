// Finds the stored resident that a row is about. A row may correct a name or a document, but not both.
import { isPlaceholderDocument, mayBeOneName, wholeName } from '@concierge/rules';
import { personKey } from '../households/samePerson.ts';
import type { StoredResident } from './building.ts';
import type { PersonRow } from './readRoster.ts';

type Details = Pick<PersonRow, 'name' | 'document'>;

const contacts = ['email', 'phone'] as const;

/** The office may have the contact that it gave, or the one that the resident changed it to. */
export const shareContact = (row: PersonRow, record: StoredResident) =>
  contacts.some((kind) => row[kind] && [record[kind], record.provided[kind]].includes(row[kind]));

const haveOtherContacts = (row: PersonRow, record: StoredResident) =>
  contacts.some((kind) => row[kind] && record.provided[kind]) && !shareContact(row, record);

const haveNoContacts = (row: PersonRow, { provided }: StoredResident) =>
  contacts.every((kind) => !row[kind] && !provided[kind]);

/** The ways to match, the surest first. A row and a record need the same `key`, and then must fit. */
const ways: { key: (person: Details) => string; fit: (row: PersonRow, record: StoredResident) => boolean }[] =
  [
    {
      key: personKey,
      fit: (row, record) => !isPlaceholderDocument(row.document) || !haveOtherContacts(row, record),
    },
    // The document was corrected, or left blank.
    {
      key: ({ name }) => wholeName(name),
      fit: (row, record) =>
        row.document
          ? shareContact(row, record) || haveNoContacts(row, record)
          : !haveOtherContacts(row, record),
    },
    // The name was corrected. With a placeholder document, it may only be completed.
    {
      key: ({ document }) => document,
      fit: (row, record) =>
        !record.moved_out &&
        !haveOtherContacts(row, record) &&
        (!isPlaceholderDocument(row.document) || mayBeOneName(row.name, record.provided.name)),
    },
  ];

export interface MatchedPerson {
  /** Someone may stand on several rows, such as one for each remote. */
  rows: PersonRow[];
  record?: StoredResident;
}

/** Groups one unit's rows by person, and gives each their first record in `stored`. No stored person is given to two. */
export function matchResidents(rows: PersonRow[], stored: StoredResident[]): MatchedPerson[] {
  const byPerson = Map.groupBy(rows, (row) => (row.document ? personKey(row) : wholeName(row.name)));
  const people = Array.from(byPerson.values(), (own): MatchedPerson => ({ rows: own }));
  const taken = new Set<string>();
  const isFree = ({ person_id }: StoredResident) => !taken.has(person_id);
  for (const { key, fit } of ways) {
    const free = Map.groupBy(stored.filter(isFree), ({ provided, document }) =>
      key({ ...provided, document }),
    );
    if (free.size === 0) break;
    for (const person of people.filter(({ record }) => !record)) {
      const [found] = person.rows.flatMap(
        (row) => free.get(key(row))?.find((record) => isFree(record) && fit(row, record)) ?? [],
      );
      if (!found) continue;
      taken.add(found.person_id);
      person.record = found.moved_out ? stored.find(({ person_id }) => person_id === found.person_id) : found;
    }
  }
  return people;
}
