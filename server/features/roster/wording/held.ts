// The questions that an import has for the office, each with the way to answer it.
import { shareContact } from '../matchResidents.ts';
import type { Plan, UnitPlan } from '../plan.ts';
import type { PlannedPerson } from '../planPeople.ts';
import type { RosterReply } from '../shapes.ts';
import { type Doubt, isDoubt } from '../verdicts.ts';
import { about, nameAndLine, nameOf, storedNames } from './names.ts';

const causes: Record<Doubt, string> = {
  owner_beside_tenant: 'is an owner, and the unit has a tenant',
  owner_after_tenant: 'is an owner, and the unit has been let',
  owner_beside_unlisted: 'is an owner, and the unit has residents who are not in the file',
  relative: 'may be family of an owner who lives elsewhere',
  left_behind: 'was there before the new owner or tenant',
};

function whatToWrite({ row, verdict }: PlannedPerson): string {
  if (verdict === 'relative' || verdict === 'left_behind')
    return 'Under Tipo, write "Morador" if they live there, or "Não residente".';
  const where = row.sharesRow ? 'Give them a row of their own, and under Tipo' : 'Under Tipo,';
  return `${where} write "Proprietário residente" or "Proprietário não residente".`;
}

/** Why this person's row is unclear and what to write, or nothing if it is clear. */
export const explainDoubt = (person: PlannedPerson) =>
  isDoubt(person.verdict) ? [`${nameAndLine(person)} ${causes[person.verdict]}. ${whatToWrite(person)}`] : [];

const explainDates = (person: PlannedPerson) =>
  `${nameAndLine(person)} has a leaving date from before they moved in. Correct it, or list them as Ativo without it.`;

const explainMissing = ({ missing }: UnitPlan) =>
  about(
    storedNames(missing),
    (names) =>
      `No longer in the file: ${names}. If they have left, list them as Inativo or use --missing remove. If not, list them again or use --missing keep.`,
  );

/** The new rows that may be a missing resident's, corrected. */
export function explainLookalikes({ missing, people }: UnitPlan): string[] {
  if (missing.length === 0) return [];
  const unknown = people.filter(({ record }) => !record);
  return [
    ...about(
      unknown.filter(({ row }) => missing.some((record) => shareContact(row, record))).map(nameAndLine),
      (names) =>
        `${names} may be the same person, by their e-mail or phone. To correct both a name and a document, change the name in one import and the document in the next.`,
    ),
    ...about(
      unknown
        .filter(({ row }) =>
          missing.some((record) => row.document === record.document && !shareContact(row, record)),
        )
        .map(nameAndLine),
      (names) =>
        `${names} may be the same person, by their document. If so, first save their new e-mail or phone with PATCH /provider/residents/{id}.`,
    ),
  ];
}

export const describeHeld = (plan: Plan): RosterReply['held'] =>
  plan.units
    .filter(({ held }) => held)
    .map((unit) => {
      const waiting = unit.people.filter(({ step }) => step === 'waits');
      return {
        unit: unit.label,
        names: [...unit.inDoubt.map(nameOf), ...(plan.missing ? [] : storedNames(unit.missing))],
        reason: [
          ...unit.inDoubt.flatMap((person) =>
            person.step === 'goes' ? explainDates(person) : explainDoubt(person),
          ),
          ...(plan.missing ? [] : [...explainMissing(unit), ...explainLookalikes(unit)]),
          ...about(waiting.map(nameAndLine), (names) => `Not added until then: ${names}.`),
        ].join('\n'),
      };
    });
