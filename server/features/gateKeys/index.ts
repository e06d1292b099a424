import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { hashSecret, newSecret } from '../../http/secrets.ts';
import { idParams } from '../../http/shapes.ts';
import { condominiumInPath } from '../buildings/lookups.ts';

export const gateKeys: Feature = {
  provider(routes, { db, clock }) {
    routes.post(
      '/condominiums/:id/gate-key',
      {
        schema: {
          operationId: 'createGateKey',
          summary: "A key for this condominium's readings, events and passes alone. It replaces the last",
          params: idParams,
          response: { 200: z.object({ key: z.string().describe('Shown only this once') }) },
        },
      },
      async ({ params }) => {
        const { id } = await condominiumInPath(db, params.id);
        const key = newSecret();
        const stored = { key_hash: hashSecret(key), created_at: clock.now() };
        await db
          .insertInto('gate_keys')
          .values({ condominium_id: id, ...stored })
          .onConflict((conflict) => conflict.column('condominium_id').doUpdateSet(stored))
          .execute();
        return { key };
      },
    );
  },
};
