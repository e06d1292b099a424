import { dayOf, explainFields } from '@concierge/rules';
import type { Feature } from '../../context.ts';
import { batchBodyLimit } from '../../http/batch.ts';
import { idParams } from '../../http/shapes.ts';
import { condominiumInPath } from '../buildings/lookups.ts';
import { dayFirstField } from './cells.ts';
import { loadRoster } from './loadRoster.ts';
import { readRoster } from './readRoster.ts';
import { rosterBody, rosterReply } from './shapes.ts';
import { refuseRoster } from './sheet.ts';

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

          const target = { condominiumId, timeZone, movedInOn: movedIn.data, now };
          const tx = await db.startTransaction().execute();
          let wordReply;
          let shouldCommit = false;
          try {
            wordReply = await loadRoster(tx, listed, { today, missing: body.missing }, target);
            left.throwIfAborted();
            shouldCommit = !body.dry_run;
          } finally {
            await (shouldCommit ? tx.commit() : tx.rollback()).execute();
          }
          return wordReply();
        }),
    );
  },
};
