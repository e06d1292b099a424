// Finds the stored resident that a row is about.
import { isPlaceholderDocument, searchKey } from '@concierge/rules';
import type { EditableDetails } from '../buildings/tables.ts';
import type { RosterPerson } from './sortPeople.ts';

export interface StoredResident extends EditableDetails {
  id: string;
  unit_id: string;
  document: string;
  provided: EditableDetails;
}

export type PlacedPerson = RosterPerson & { unit_id: string };

const contactsOf = ({ email, phone }: EditableDetails) =>
  email && phone ? [email, phone] : [email ?? phone ?? 'no contact'];

/** The keys that identify a person, the surest first. A row and a record with the same key are one person. */
const levels: ((person: EditableDetails & { document: string }) => string[])[] = [
  ({ document, name }) => [isPlaceholderDocument(document) ? `${document} ${searchKey(name)}` : document],
  // The document was corrected.
  (person) => contactsOf(person).map((contact) => `${searchKey(person.name)} ${contact}`),
  // The name of someone with a placeholder was completed.
  ({ document, name }) => [`${document} ${searchKey(name).split(' ')[0]}`],
];

/**
 * Gives each person their record in that unit, if they have one, and no record to two people. Of several records that
 * fit, the first of `stored` is taken.
 */
export function matchResidents<Stored extends StoredResident>(people: PlacedPerson[], stored: Stored[]) {
  const matches = new Map<PlacedPerson, Stored>();
  const free = new Set(stored);
  for (const keysOf of levels) {
    if (free.size === 0 || matches.size === people.length) break;
    const byKey = Map.groupBy(
      [...free].flatMap((record) =>
        [record.provided, record].flatMap((details) =>
          keysOf({ ...details, document: record.document }).map((key) => ({
            key: record.unit_id + key,
            record,
          })),
        ),
      ),
      ({ key }) => key,
    );
    for (const person of people.filter((one) => !matches.has(one))) {
      const candidates = keysOf(person).flatMap((key) => byKey.get(person.unit_id + key) ?? []);
      const record = candidates.find((candidate) => free.has(candidate.record))?.record;
      if (!record) continue;
      matches.set(person, record);
      free.delete(record);
    }
  }
  return matches;
}
