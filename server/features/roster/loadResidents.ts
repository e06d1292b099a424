import { randomUUID } from 'node:crypto';
import type { Day } from '@concierge/rules';
import type { Tx } from '../../database/tables.ts';
import { type GivenResident, saveResidents } from '../buildings/saveResidents.ts';
import { residentRecords } from '../households/records.ts';
import { matchResidents, type PlacedPerson } from './matchResidents.ts';
import { aboutPeople, onLines, tally } from './output.ts';
import type { Roster } from './readRoster.ts';
import type { RosterPerson } from './sortPeople.ts';

export interface Target {
  condominiumId: string;
  timeZone: string;
  /** For residents with no move-in date, in the file or from before. */
  movedInOn: Day | undefined;
  now: Date;
}

/** Saves those who live there, and moves out the current residents whom the file lists as not living there. */
export async function loadResidents(
  tx: Tx,
  roster: Roster,
  target: Target,
  unitIdOf: (key: string) => string,
) {
  const stored = await residentRecords(tx)
    .where('unit_id', 'in', (query) =>
      query.selectFrom('units').select('id').where('condominium_id', '=', target.condominiumId),
    )
    .orderBy('moved_out')
    .execute();
  const place = (people: RosterPerson[]) =>
    people.map((person): PlacedPerson => ({ ...person, unit_id: unitIdOf(person.unit) }));
  const [residents, former, nonResident] = [
    place(roster.residents),
    place(roster.former),
    place(roster.nonResident),
  ];
  const recordOf = matchResidents([...residents, ...former, ...nonResident], stored);

  // A blank cell, or a column that this file lacks, keeps the stored value.
  const staying = residents.map((person): GivenResident => {
    const { unit_id, name, document, email, phone, moved_in_on } = person;
    const before = recordOf.get(person);
    return {
      id: before?.id ?? randomUUID(),
      unit_id,
      name,
      document,
      email: email ?? before?.provided.email ?? null,
      phone: phone ?? before?.provided.phone ?? null,
      moved_in_on,
      default_moved_in_on: target.movedInOn,
      imported: true,
    };
  });
  const leavers = [...former, ...nonResident].flatMap((person) => {
    const record = recordOf.get(person);
    if (!record || record.moved_out) return [];
    const { id, unit_id, document, provided } = record;
    return {
      person,
      given: { id, unit_id, document, ...provided, moved_out: true, left_on: person.left_on },
    };
  });

  const given = [...staying, ...leavers.map((leaver) => leaver.given)];
  const { outcomes: saved } = await saveResidents(tx, given, target.timeZone, target.now);
  const people = [...residents, ...leavers.map(({ person }) => person)];
  const outcomeOf = new Map(people.map((person, index) => [person, saved[index]]));

  const added = residents.filter((person) => !recordOf.has(person));
  const wasIn = (person: PlacedPerson) => outcomeOf.has(person);
  const isOut = (person: PlacedPerson) => outcomeOf.get(person)?.moved_out === true;
  const refused = (cause: string) =>
    residents.filter((person) => outcomeOf.get(person)?.refused_date === cause);
  const listedIds = new Set(given.map(({ id }) => id));
  const unlisted = stored.filter(({ id, moved_out }) => !moved_out && !listedIds.has(id));
  const corrected = residents.filter(
    (person) => (recordOf.get(person) ?? person).document !== person.document,
  );

  const notes = [
    ...aboutPeople(former.filter(isOut), 'moved out, since the file says that they left.'),
    ...aboutPeople(nonResident.filter(isOut), 'moved out, since by the file they do not live there.'),
    ...aboutPeople(
      former.filter((person) => !wasIn(person)),
      'no access, since they have left.',
    ),
    ...aboutPeople(
      nonResident.filter((person) => !wasIn(person)),
      'no access, as an owner or other person who does not live there.',
    ),
    ...aboutPeople(
      former.filter((person) => wasIn(person) && !isOut(person)),
      'the leaving date is before their present stay, so they keep their access. If they have left, PATCH them with "moved_out": true.',
    ),
    ...aboutPeople(
      residents.filter(({ left_on, moved_in_on }) => left_on && left_on >= (moved_in_on ?? '')),
      'the leaving date has not passed, so they keep their access. Import again once it has.',
    ),
    ...aboutPeople(roster.skipped, 'skipped, with no document and no contact.'),
    ...aboutPeople(corrected, 'the same resident as before, with a corrected document.'),
    ...residents.flatMap(({ line, hadSeveral }) =>
      hadSeveral.flatMap((taken) => onLines([{ line }], `of the contacts in one cell, ${taken} is used.`)),
    ),
    ...onLines(
      added.filter(({ moved_in_on }) => !moved_in_on && !target.movedInOn),
      'no move-in date, so their history starts today. Give one in the file or with --moved-in.',
    ),
    ...onLines(
      refused('earlier_residency'),
      'the move-in date is that of another stay of theirs, so it opens no earlier history. If it is right, PUT it with "backdate": true.',
    ),
    ...onLines(
      refused('not_first_residents'),
      'someone left this unit after the --moved-in date, so it is not used. Give their own date in the file.',
    ),
    ...onLines(
      residents.filter((_, index) => !staying[index]?.email && !staying[index]?.phone),
      'no e-mail or phone, so they cannot sign in.',
    ),
    ...onLines(residents.filter(isOut), 'recorded as moved out, which an import does not undo.'),
    ...(given.length > 0 && unlisted.length > 0
      ? [`Current residents who are not in this file keep their access: ${unlisted.length}.`]
      : []),
  ];
  return { counts: tally(given.length, added.length, saved.filter(({ changed }) => changed).length), notes };
}
