import { dayOf } from '@concierge/rules';
import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { batchBodyLimit } from '../../http/batch.ts';
import { idParams } from '../../http/shapes.ts';
import { condominiumInPath } from '../buildings/lookups.ts';
import { dayFirstField } from './cells.ts';
import { loadRoster } from './loadRoster.ts';
import { readRoster } from './readRoster.ts';
import { refuseRoster } from './sheet.ts';

const counts = z.object({ added: z.int(), changed: z.int(), unchanged: z.int() });
const rosterReply = z.object({
  units: counts,
  residents: counts,
  remotes: counts,
  notes: z.array(z.string()),
});
export type RosterReply = z.infer<typeof rosterReply>;

export const roster: Feature = {
  provider(routes, { db, clock, heavyWork }) {
    routes.post(
      '/condominiums/:id/roster',
      {
        onRequest: heavyWork.admit,
        bodyLimit: batchBodyLimit,
        schema: {
          operationId: 'importRoster',
          summary: 'Load units, residents and remotes from CSV text, all or nothing',
          description:
            'This is what `concierge import` calls. A 422 lists every bad row in `fields`, keyed `line 7`.',
          params: idParams,
          body: z.object({
            csv: z.string(),
            moved_in_on: z.string().optional().describe('For rows without a move-in date; day first, or ISO'),
            dry_run: z.boolean().default(false),
          }),
          response: { 200: rosterReply },
        },
      },
      (request) =>
        heavyWork.run(request, async (left) => {
          const { params, body } = request;
          const { id: condominiumId, time_zone: timeZone } = await condominiumInPath(db, params.id);
          const now = clock.now();
          const today = dayOf(now, timeZone);
          const movedIn = dayFirstField(today).optional().safeParse(body.moved_in_on);
          if (movedIn.error) throw refuseRoster({ moved_in_on: movedIn.error.issues[0]?.message ?? '' });
          const listed = await readRoster(body.csv, today);

          const tx = await db.startTransaction().execute();
          let shouldCommit = false;
          try {
            const reply = await loadRoster(tx, listed, {
              condominiumId,
              timeZone,
              movedInOn: movedIn.data,
              now,
            });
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
