// What the office should check. A note says one thing once, and then lists whom it is about, by unit.
import { canGetSms } from '@concierge/rules';
import type { Result, Target } from '../carryOut.ts';
import type { Plan } from '../plan.ts';
import type { PlannedPerson } from '../planPeople.ts';
import { quoted } from '../rowReader.ts';
import { explainDoubt } from './held.ts';
import { about, dateOf, listOf, nameAndLine, storedNames } from './names.ts';

function byUnit<Unit extends { label: string }>(
  heading: string,
  units: Unit[],
  itemsOf: (unit: Unit) => string[],
  separator = ', ',
): string[] {
  const lines = units.flatMap((unit) => {
    const items = itemsOf(unit);
    return items.length > 0 ? `${unit.label}: ${items.join(separator)}` : [];
  });
  return lines.length > 0 ? [[heading, ...lines].join('\n')] : [];
}

type Outcome = ReturnType<Result['outcomeOf']>;

/** Gives true for those whom the note is about, or a detail to put after their name. */
type Concerns = (person: PlannedPerson, outcome: Outcome) => string | boolean | null | undefined;

const hasAccess = ({ step }: PlannedPerson) => step === 'comes' || step === 'stays';

const canSignIn = ({ row, record }: PlannedPerson) =>
  [row, record].some((one) => Boolean(one?.email) || (one?.phone && canGetSms(one.phone)));

const notesOnPeople = ({ movedInOn }: Target): [heading: string, concerns: Concerns][] => [
  [
    'No access, as they were moved out, which an import does not undo. If they live there, send "moved_out": false and the "unit_id" to PATCH /provider/residents/{id}. If they never left, add "backdate": true, which for 30 days also brings back their visitors and vehicles.',
    ({ step, record }) => step === 'stays_out' && `has the id ${record?.id}`,
  ],
  [
    'They keep their access, as the leaving date is before they moved in. If they have left, correct the date.',
    ({ step }, outcome) => step === 'goes' && !outcome?.moved_out,
  ],
  ['No access, as they have left.', ({ step, verdict }) => step === 'no_access' && verdict === 'former'],
  [
    'No access, as they live elsewhere.',
    ({ step, verdict }) => step === 'no_access' && verdict === 'elsewhere',
  ],
  [
    'Skipped, as they have no document and no contact. Add both if they are to use the app.',
    ({ step }) => step === 'skipped',
  ],
  ['They cannot sign in. Add an e-mail or a mobile.', (person) => hasAccess(person) && !canSignIn(person)],
  [
    'A cell has several contacts, and only one signs in. To use another, put it first.',
    (person) =>
      hasAccess(person) && person.row.hadSeveral.length > 0 && `uses ${listOf(person.row.hadSeveral)}`,
  ],
  [
    'No move-in date, so their history starts today. If they came earlier, give the date in the file.',
    ({ step, row }) => step === 'comes' && !row.moved_in_on && !movedInOn,
  ],
  [
    "--moved-in was not used, as they are not their unit's first residents. Give their own date in the file.",
    (_, outcome) => outcome?.refused_date === 'not_first_residents',
  ],
  [
    'The move-in date was not used, as it is that of an earlier move of theirs. If it is right, send it with "backdate": true to PATCH /provider/residents/{id}.',
    (_, outcome) => outcome?.refused_date === 'earlier_residency',
  ],
  [
    'Their earlier move-in date was not used, as it would show them the history of someone who was there before them. If it is right, send it as "moved_in_on" to PATCH /provider/residents/{id}.',
    ({ keepsDate, record }) => keepsDate && `has the id ${record?.id}`,
  ],
  [
    'Their history starts after their move-in date, when the last household ended. If they were part of it, send the date with "backdate": true to PATCH /provider/residents/{id}.',
    (_, outcome) =>
      outcome?.changed &&
      outcome.history_cut_to &&
      outcome.history_cut_to > outcome.moved_in_on &&
      `sees from ${dateOf(outcome.history_cut_to)}`,
  ],
];

export function describeNotes(plan: Plan, { outcomeOf }: Result, target: Target): string[] {
  const { units } = plan;
  const outcomes = units.map(({ label, people }) => ({
    label,
    people: people.map((person) => ({ person, outcome: outcomeOf(person) })),
  }));
  const collator = new Intl.Collator('pt', { numeric: true });
  return [
    ...byUnit(
      'No access, as it is unclear whether they live there.',
      units,
      ({ people }) => people.filter(({ step }) => step === 'no_access').flatMap(explainDoubt),
      '\n  ',
    ),
    ...notesOnPeople(target).flatMap(([heading, concerns]) =>
      byUnit(heading, outcomes, ({ people }) =>
        people.flatMap(({ person, outcome }) => {
          const detail = concerns(person, outcome);
          if (!detail) return [];
          return detail === true ? nameAndLine(person) : `${nameAndLine(person)} ${detail}`;
        }),
      ),
    ),
    ...byUnit(
      'They are not in the file, and keep their access. If they have left, list them as Inativo.',
      units,
      ({ others }) => storedNames(others),
    ),
    ...about(
      plan.isFirstImport ? [] : units.flatMap(({ isNew, label }) => (isNew ? quoted(label) : [])),
      (labels) => `These units are new, so check their spelling: ${labels}.`,
    ),
    ...byUnit(
      'These units are not in the file, so their residents keep their access.',
      plan.unlistedUnits.toSorted((one, other) => collator.compare(one.label, other.label)),
      ({ residents }) => storedNames(residents),
    ),
    ...byUnit(
      'These remotes are no longer in the file, and stay in use. To retire them, use --missing remove.',
      plan.missing === 'remove' ? [] : units,
      ({ missingRemotes }) => missingRemotes.map(({ serial }) => serial),
    ),
    ...byUnit(
      'These remotes are retired, which an import does not undo. If one is in use, send "retired": false to PUT /provider/remotes/{id}.',
      units,
      ({ remotes }) =>
        remotes.flatMap(({ record }) => (record?.retired ? `${record.serial} has the id ${record.id}` : [])),
    ),
    ...Object.entries(plan.lookalikes).flatMap(([what, groups]) =>
      groups.map(
        (texts) =>
          `${listOf(texts.map(quoted))} are taken as different ${what}. If they are one, spell it one way.`,
      ),
    ),
    ...plan.ignoredHeadings.map((heading) => `The column ${quoted(heading)} is not one that is read.`),
  ];
}
