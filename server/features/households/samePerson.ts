// Whether two resident records are one person. The answer is stored in `residents.person_id` when a record is saved.
import { randomUUID } from 'node:crypto';
import {
  contactKinds,
  identityOf,
  isDocumentCorrection,
  isPlaceholderDocument,
  mayBeOneName,
  type Named,
} from '@concierge/rules';

/** A resident record. The name is the provider's, since residents can edit their own. */
export interface Identified extends Named {
  email: string | null;
  phone: string | null;
}

export type LinkedRecord = Identified & { id: string; person_id: string };

/** The document alone is not enough, since an office may type one person's document for a whole family. */
export const personKey = (record: Named) => `${record.document} ${identityOf(record)}`;

export const shareContact = (one: Identified, other: Identified) =>
  (one.email !== null && one.email === other.email) || (one.phone !== null && one.phone === other.phone);

const isConfirmed = (one: Identified, other: Identified) =>
  !isPlaceholderDocument(one.document) || shareContact(one, other);

/**
 * One of name and document may be corrected. When both change, the record has been given to someone else. A placeholder
 * identifies nobody, so with one the same goes for another name and other contacts.
 */
export const isCorrection = (before: Identified, after: Identified) =>
  before.document === after.document
    ? isConfirmed(before, after) || mayBeOneName(before.name, after.name)
    : isDocumentCorrection(before, after);

/** An edit that is no sure correction, but replaces no contact, is more likely one than a move. */
export const mayBeCorrection = (before: Identified, after: Identified) =>
  contactKinds.every((kind) => !before[kind] || !after[kind] || before[kind] === after[kind]) &&
  (shareContact(before, after) || mayBeOneName(before.name, after.name));

/**
 * Gives the person of each record that is being saved, by the record's id. `others` are the stored records that have
 * one of their documents or people.
 */
export function choosePersonIds(
  saved: { before?: LinkedRecord; after: Identified & { id: string } }[],
  others: LinkedRecord[],
) {
  const byKey = Map.groupBy(others, personKey);
  const byPerson = Map.groupBy(others, ({ person_id }) => person_id);
  const personIds = new Map<string, string>();
  for (const { before, after } of saved) {
    const key = personKey(after);
    const namesakes = byKey.get(key) ?? [];
    const matches = namesakes.filter((other) => isConfirmed(after, other));
    // Namesakes who are stored as two people become one only through a contact.
    const isNewKey = !before || personKey(before) !== key;
    const match =
      matches.find(({ person_id }) => person_id === before?.person_id) ??
      matches.find((other) => shareContact(after, other)) ??
      (isNewKey ? matches.at(-1) : undefined);
    const isSameAsBefore = before && keepsPerson(before, after, byPerson.get(before.person_id) ?? []);
    const person_id = match?.person_id ?? (isSameAsBefore ? before.person_id : randomUUID());
    const linked = { ...after, person_id };
    byKey.set(key, [...namesakes, linked]);
    byPerson.set(person_id, [...(byPerson.get(person_id) ?? []), linked]);
    personIds.set(after.id, person_id);
  }
  return personIds;
}

/** A correction can also show that two records were never one person, as when a relative gets their own document. */
function keepsPerson(before: Identified, after: Identified, otherRecords: Identified[]) {
  if (personKey(before) === personKey(after)) return true;
  if (otherRecords.length === 0) return isCorrection(before, after);
  return otherRecords.some((other) => isDocumentCorrection(other, after) && shareContact(other, after));
}
