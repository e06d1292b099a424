// Who comes to one unit, who stays, who goes, and whether the unit is held.
import { addDays, type Day, isPlaceholderDocument } from '@concierge/rules';
import { lateRecordingDays } from '../households/handover.ts';
import type { StoredResident } from './building.ts';
import { mergeRepeats, type Problems } from './entries.ts';
import { matchResidents } from './matchResidents.ts';
import type { PersonRow } from './readRoster.ts';
import { isDoubt, type JudgedRow, judgeRows, verdicts } from './verdicts.ts';

export interface PlanOptions {
  today: Day;
  /** The office's answer about the residents and remotes that the file no longer lists. */
  missing: 'remove' | 'keep' | undefined;
}

/** What the import does with someone whom the file lists. */
export type Step = 'comes' | 'waits' | 'stays' | 'goes' | 'stays_out' | 'no_access' | 'skipped';

export interface PlannedPerson extends JudgedRow {
  step: Step;
  /** Their current records in the unit. The provider may have made more than one. */
  records: StoredResident[];
  /** The row's move-in date is not used, as it may open another household's history. */
  keepsDate: boolean;
}

export interface PeoplePlan {
  people: PlannedPerson[];
  /** Current residents whom an earlier file listed, and this one does not. */
  missing: StoredResident[];
  /** The other current residents who are not in the file: those whom the provider added, or the office kept. */
  others: StoredResident[];
  /** Current residents whose rows leave it open whether they still live there. */
  inDoubt: PlannedPerson[];
  /** It is not known whether a current resident still lives there, so nobody is added. */
  held: boolean;
}

/** A current resident, with the leaving date that their row gives. */
type Housemate = StoredResident & { lastDay: Day | null | undefined };

function stepOf({ row, record, verdict }: JudgedRow): Step {
  if (record && !record.moved_out) return verdict === 'resides' || isDoubt(verdict) ? 'stays' : 'goes';
  if (verdict !== 'resides') return 'no_access';
  if (record) return 'stays_out';
  return row.document ? 'comes' : 'skipped';
}

/** One person's rows as one: those with the verdict that counts fill each other's blanks. */
function asOnePerson(own: JudgedRow[], problems: Problems) {
  const rank = ({ verdict }: JudgedRow) => verdicts.indexOf(verdict);
  const endOf = ({ row }: JudgedRow) => row.left_on ?? 'unknown';
  // Someone who lived there twice has two leaving dates, and the later one counts.
  const first = own.reduce((best, one) =>
    rank(one) < rank(best) || (best.verdict === 'former' && endOf(one) > endOf(best)) ? one : best,
  );
  const step = stepOf(first);
  if (step !== 'goes' && step !== 'no_access') {
    const rows = own.flatMap(({ row, verdict }) => (verdict === first.verdict ? row : []));
    for (const row of rows) problems.add(row.line, row.problems);
    mergeRepeats(
      rows,
      { what: 'person', fields: ['name', 'email', 'phone', 'moved_in_on', 'left_on'] },
      problems,
    );
  }
  return { ...first, step };
}

/** A real document under two names is more often a cell that was copied down than a family that shares one. */
function refuseSharedDocuments(people: PlannedPerson[], problems: Problems): void {
  const firstWith = new Map<string, PlannedPerson>();
  for (const person of people.filter(({ step }) => step === 'comes' || step === 'stays')) {
    const { document, line } = person.row;
    const first = firstWith.get(document);
    if (!first) firstWith.set(document, person);
    else if (!isPlaceholderDocument(document) && !(first.record && person.record))
      problems.add(line, [
        `Line ${first.row.line} has the same unit and document with another name. Give each person their own document.`,
      ]);
  }
}

/** Such a date moves nobody out. Beside a newcomer it may be mistyped, and two households would then share the unit. */
const leftBeforeMovingIn = ({ step, row, record }: PlannedPerson) =>
  step === 'goes' && row.left_on !== null && row.left_on < (record?.given_move_in ?? '');

/**
 * Whether a row moves a newcomer's date back into the time of someone who was there before them. The new date may be the
 * day of buying the unit. Taken, it would show them that person's history, and make the two count as one household.
 */
function reachesBack({ row: { moved_in_on }, record }: JudgedRow, residents: Housemate[], today: Day) {
  const given = record?.given_move_in;
  if (!moved_in_on || !given || moved_in_on >= given || moved_in_on >= today) return false;
  return (
    addDays(given, lateRecordingDays) >= today &&
    residents.some(
      ({ history_from, given_move_in, lastDay }) =>
        (history_from ?? '') < (record.history_from ?? '') &&
        given_move_in !== moved_in_on &&
        moved_in_on < (lastDay ?? today),
    )
  );
}

export function planPeople(
  rows: PersonRow[],
  stored: StoredResident[],
  { today, missing: answer }: PlanOptions,
  problems: Problems,
): PeoplePlan {
  const matched = matchResidents(rows, stored);
  const listedPeople = new Set(matched.map(({ record }) => record?.person_id));
  const unlisted = stored.filter(({ person_id }) => !listedPeople.has(person_id));
  const {
    past = [],
    missing = [],
    others = [],
  } = Object.groupBy(unlisted, ({ moved_out, listed_as }) =>
    moved_out ? 'past' : listed_as ? 'missing' : 'others',
  );
  const gone = answer === 'remove' ? [...past, ...missing] : past;

  const personOf = new Map(matched.flatMap((person) => person.rows.map((row) => [row, person] as const)));
  const judged = judgeRows(
    rows.map((row) => ({ row, record: personOf.get(row)?.record })),
    {
      someRemain: gone.length < unlisted.length,
      formerTenants: gone.filter(({ listed_as }) => listed_as === 'tenant'),
    },
    today,
    problems,
  );
  const lastDays = new Map(judged.map(({ row, record }) => [record, row.left_on]));
  const residents = stored.flatMap((record) =>
    record.moved_out ? [] : { ...record, lastDay: lastDays.get(record) },
  );
  const current = Map.groupBy(residents, ({ person_id }) => person_id);
  const people = Array.from(
    Map.groupBy(judged, ({ row }) => personOf.get(row)).values(),
    (own): PlannedPerson => {
      const person = asOnePerson(own, problems);
      return {
        ...person,
        records: person.record?.moved_out === false ? (current.get(person.record.person_id) ?? []) : [],
        keepsDate: person.verdict === 'resides' && reachesBack(person, residents, today),
      };
    },
  );
  refuseSharedDocuments(people, problems);

  const hasNewcomer = people.some(({ step }) => step === 'comes');
  const inDoubt = people.filter(
    (person) =>
      (person.step === 'stays' && isDoubt(person.verdict)) || (hasNewcomer && leftBeforeMovingIn(person)),
  );
  const held = inDoubt.length > 0 || (missing.length > 0 && !answer);
  if (held) for (const person of people) if (person.step === 'comes') person.step = 'waits';
  return { people, missing, others, inDoubt, held };
}
