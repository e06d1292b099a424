// For each unit: who comes, who goes, and what follows from that.
import { wholeName } from '@concierge/rules';
import type { Departure } from '../../households/departure.ts';
import type { Result } from '../carryOut.ts';
import type { Plan, UnitPlan } from '../plan.ts';
import type { PlannedPerson } from '../planPeople.ts';
import type { RosterReply } from '../shapes.ts';
import { explainLookalikes } from './held.ts';
import { about, dateOf, nameOf, storedNames } from './names.ts';

const count = (number: number, thing: string) => `${number} ${thing}${number === 1 ? '' : 's'}`;

/** Where someone was there already, dates decided whether it is a handover, so the office is told how to say otherwise. */
function describeDeparture({ handover, cancelled, resident_ids }: Departure, staying: string[]): string[] {
  const kind = handover ? 'a handover: the next household sees nothing of this one' : 'no handover';
  const lost = `${count(cancelled.visitors, 'visitor')} and ${count(cancelled.vehicles, 'vehicle')}`;
  return [
    `This is ${kind}. It cancels ${lost}.`,
    ...about(
      staying,
      (names) =>
        `Staying, as ${handover ? 'the next' : 'part of the same'} household: ${names}. If that is wrong, send "handover": ${!handover} to PATCH /provider/residents/${resident_ids[0]} after the import.`,
    ),
  ];
}

function describeEdits(person: PlannedPerson, { outcomeOf }: Result): string[] {
  const { row, record, step } = person;
  if (step !== 'stays' && step !== 'comes') return [];
  const leavesOn = outcomeOf(person)?.leaves_on;
  const oldName = record?.provided.name ?? row.name;
  return [
    oldName !== row.name &&
      wholeName(oldName) !== wholeName(row.name) &&
      `${oldName} is now called ${row.name}. If this is someone else, give each a row.`,
    record && row.document && record.document !== row.document && `${row.name} has a corrected document.`,
    leavesOn && `${row.name} leaves at the end of ${dateOf(leavesOn)}.`,
    !leavesOn && record?.leaves_on && `${row.name} no longer leaves on ${dateOf(record.leaves_on)}.`,
  ].flatMap((line) => line || []);
}

function describeMoves(unit: UnitPlan, plan: Plan, { outcomeOf }: Result, departure?: Departure): string[] {
  const named = (keep: (person: PlannedPerson) => unknown) => unit.people.filter(keep).map(nameOf);
  const going = (verdict: string) => named((one) => one.verdict === verdict && outcomeOf(one)?.moved_out);
  const missing = (answer: Plan['missing']) => storedNames(plan.missing === answer ? unit.missing : []);
  const staying = [
    ...named((person) => person.record && outcomeOf(person)?.moved_out === false),
    ...storedNames(unit.others),
    ...missing('keep'),
  ];
  const [sharing = ''] = about(staying, (names) => ` They share the unit with ${names}.`);
  return [
    ...about(
      named(({ step }) => step === 'comes'),
      (names) => `Moving in: ${names}.${sharing}`,
    ),
    ...about(going('former'), (names) => `Moving out, as the file says that they left: ${names}.`),
    ...about(
      going('elsewhere'),
      (names) => `Moving out, as the file says that they live elsewhere: ${names}.`,
    ),
    ...about(missing('remove'), (names) => `Moving out, as they are no longer in the file: ${names}.`),
    ...about(missing('keep'), (names) => `Kept, although no longer in the file: ${names}.`),
    ...(plan.missing ? explainLookalikes(unit) : []),
    ...(departure ? describeDeparture(departure, staying) : []),
  ];
}

export function describeChanges(plan: Plan, result: Result): RosterReply['changes'] {
  const departures = new Map(result.departures.map((departure) => [departure.unit_id, departure]));
  return plan.units.flatMap((unit) => {
    const retired = plan.missing === 'remove' ? unit.missingRemotes : [];
    const reassigned = unit.remotes.flatMap(({ record }) =>
      record && record.unit_id !== unit.id ? record : [],
    );
    const lines = [
      ...describeMoves(unit, plan, result, departures.get(unit.id)),
      ...unit.people.flatMap((person) => describeEdits(person, result)),
      ...reassigned.map(({ serial }) => `Remote ${serial} moves here from another unit.`),
      ...retired.map(({ serial }) => `Remote ${serial} is retired, as it is no longer in the file.`),
    ];
    return lines.length > 0 ? { unit: unit.label, lines } : [];
  });
}
