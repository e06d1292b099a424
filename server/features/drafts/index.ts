import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { id } from '../../http/shapes.ts';
import { formTables, recordOfDraft } from './createOnce.ts';

export const drafts: Feature = {
  resident(routes, { db }) {
    routes.get(
      '/drafts/record',
      {
        schema: {
          operationId: 'findDraftRecord',
          summary: 'The visitor, vehicle, reservation or occurrence that a `Draft-Id` made',
          querystring: z.object({ draft_id: z.string() }),
          response: { 200: z.object({ record_id: id.nullable().describe('Null when it has made none') }) },
        },
      },
      async ({ query, resident }) => {
        for (const table of formTables) {
          const record = await recordOfDraft(db, resident, table, query.draft_id);
          if (record) return { record_id: record.id };
        }
        return { record_id: null };
      },
    );
  },
};
