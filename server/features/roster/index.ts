import { dayOf, explainFields } from '@concierge/rules';
import type { Feature } from '../../context.ts';
import type { Tx } from '../../database/tables.ts';
import { batchBodyLimit } from '../../http/batch.ts';
import { idParams } from '../../http/shapes.ts';
import { lockRoster } from '../buildings/locks.ts';
import { condominiumInPath } from '../buildings/lookups.ts';
import { readBuilding } from './building.ts';
import { carryOut, type Target } from './carryOut.ts';
import { dayFirstField } from './cells.ts';
import { planImport } from './plan.ts';
import type { PlanOptions } from './planPeople.ts';
import { readRoster, type Roster } from './readRoster.ts';
import { rosterBody, type RosterReply, rosterReply } from './shapes.ts';
import { sharedContacts } from './sharedContacts.ts';
import { refuseRoster } from './sheet.ts';
import { describeChanges } from './wording/changes.ts';
import { describeHeld } from './wording/held.ts';
import { describeNotes } from './wording/notes.ts';

async function loadRoster(
  tx: Tx,
  listed: Roster,
  options: PlanOptions,
  target: Target,
): Promise<RosterReply> {
  await lockRoster(tx, target.condominiumId);
  const plan = planImport(listed, await readBuilding(tx, target.condominiumId), options);
  const result = await carryOut(tx, plan, target);
  const shared = await sharedContacts(tx, target.condominiumId);
  return {
    held: describeHeld(plan),
    changes: describeChanges(plan, result),
    ...result.counts,
    notes: [
      ...describeNotes(plan, result, target),
      ...shared.map(({ identifier, units }) => `${identifier} signs in to several units: ${units}.`),
    ],
  };
}

export const roster: Feature = {
  provider(routes, { db, clock }) {
    routes.post(
      '/condominiums/:id/roster',
      {
        bodyLimit: batchBodyLimit,
        schema: {
          operationId: 'importRoster',
          summary: 'Load units, residents and remotes from CSV text',
          description:
            'This is what `concierge import` calls. A 422 lists every bad row in `fields`, keyed `line 7`, and nothing is loaded. After a 200, read `held`.',
          params: idParams,
          body: rosterBody,
          response: { 200: rosterReply },
        },
      },
      (request) =>
        request.place.heavy(async (left) => {
          const { params, body } = request;
          const { id: condominiumId, time_zone: timeZone } = await condominiumInPath(db, params.id);
          const now = clock.now();
          const today = dayOf(now, timeZone);
          const movedIn = dayFirstField(today).optional().safeParse(body.moved_in_on);
          if (movedIn.error)
            throw refuseRoster({ moved_in_on: explainFields(movedIn.error.issues).body?.en ?? '' });
          const listed = await readRoster(body.csv, today);

          const tx = await db.startTransaction().execute();
          let shouldCommit = false;
          try {
            const reply = await loadRoster(
              tx,
              listed,
              { today, missing: body.missing },
              {
                condominiumId,
                timeZone,
                movedInOn: movedIn.data,
                now,
              },
            );
            left.throwIfAborted();
            shouldCommit = !body.dry_run;
            return reply;
          } finally {
            await (shouldCommit ? tx.commit() : tx.rollback()).execute();
          }
        }),
    );
  },
};
