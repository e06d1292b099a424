import { type Day, isPlaceholderDocument, searchKey } from '@concierge/rules';
import { type Entry, mergeRepeats, type Problems } from './entries.ts';
import type { Listed } from './readPeople.ts';

export interface RosterPerson extends Entry, Listed {
  /** Their unit is that of the row above. */
  merged: boolean;
}

/** Several people of a unit may share a placeholder document, and then their names tell them apart. */
const keyOf = ({ unit, document, name }: RosterPerson) =>
  `${unit} ${document} ${isPlaceholderDocument(document) ? searchKey(name) : ''}`;

/** Sorts the people of a file by whether they get access, and if not, why. */
export function sortPeople(people: RosterPerson[], today: Day, problems: Problems) {
  // A leaving date before the row's own move-in is that of an earlier stay.
  const hasLeft = ({ facts, left_on, moved_in_on }: RosterPerson) =>
    facts.has('former') || (left_on !== null && left_on < today && left_on >= (moved_in_on ?? ''));
  const rentedUnits = new Set(
    people.flatMap((person) =>
      person.facts.has('tenant') && !person.facts.has('elsewhere') && !hasLeft(person) ? person.unit : [],
    ),
  );
  const livesElsewhere = ({ facts, unit }: RosterPerson) =>
    facts.has('elsewhere') ||
    (facts.has('owner') && !facts.has('resides') && (facts.has('rented') || rentedUnits.has(unit)));

  const {
    former = [],
    nonResident = [],
    skipped = [],
    residents = [],
  } = Object.groupBy(people, (person) => {
    if (hasLeft(person)) return 'former';
    if (livesElsewhere(person)) return 'nonResident';
    problems.add(person.line, person.problems);
    return person.document ? 'residents' : 'skipped';
  });
  for (const { facts, line } of residents)
    if (facts.has('rented') && !facts.has('tenant') && !facts.has('resides'))
      problems.add(line, [
        'The unit is rented, and the row does not say whether this is the owner or the tenant. Add a Tipo column.',
      ]);

  // Where the unit's cells are merged, a blank status may be merged too, or may mean that there is nothing to say.
  people.forEach((person, index) => {
    const above = people[index - 1];
    const isUnclear = person.merged && person.document && person.facts.size === 0 && !hasLeft(person);
    if (isUnclear && above && (above.facts.has('former') || livesElsewhere(above)))
      problems.add(person.line, [
        `Line ${above.line} gives no access, and its cells may be merged with these. Fill in this row's status or role.`,
      ]);
  });

  const current = mergeRepeats(
    residents,
    keyOf,
    { what: 'unit and document', fields: ['name', 'email', 'phone', 'moved_in_on'] },
    problems,
  );
  const withoutActiveRow = (others: RosterPerson[]) => others.filter((person) => !current.has(keyOf(person)));
  return {
    residents: [...current.values()],
    former: withoutActiveRow(former),
    nonResident: withoutActiveRow(nonResident).map((person) => ({ ...person, left_on: null })),
    skipped,
  };
}
