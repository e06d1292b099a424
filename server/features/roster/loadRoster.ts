import type { Tx } from '../../database/tables.ts';
import { lockRoster } from '../buildings/locks.ts';
import { readBuilding } from './building.ts';
import { carryOut, type Target } from './carryOut.ts';
import { planImport } from './plan.ts';
import type { PlanOptions } from './planPeople.ts';
import type { Roster } from './readRoster.ts';
import type { RosterReply } from './shapes.ts';
import { sharedContacts } from './sharedContacts.ts';
import { describeChanges } from './wording/changes.ts';
import { describeHeld } from './wording/held.ts';
import { describeNotes } from './wording/notes.ts';

/** Plans an import and carries it out. The function returned words the reply, which need not hold up the database. */
export async function loadRoster(tx: Tx, roster: Roster, options: PlanOptions, target: Target) {
  await lockRoster(tx, target.condominiumId);
  const plan = planImport(roster, await readBuilding(tx, target.condominiumId), options);
  const result = await carryOut(tx, plan, target);
  const shared = await sharedContacts(tx, target.condominiumId);
  return (): RosterReply => ({
    held: describeHeld(plan),
    changes: describeChanges(plan, result),
    ...result.counts,
    notes: [
      ...describeNotes(plan, result, target),
      ...shared.map(({ identifier, units }) => `${identifier} signs in to several units: ${units}.`),
    ],
  });
}
