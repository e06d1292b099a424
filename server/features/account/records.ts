import { type AlertType, alertTypes } from '@concierge/rules';
import { z } from 'zod';
import type { Db } from '../../database/tables.ts';
import { id } from '../../http/shapes.ts';
import { condominiumShape, residentShape } from '../buildings/shapes.ts';
import { residentRecords } from '../households/records.ts';
import { reachedBy } from '../signIn/reach.ts';

export const alertPrefsShape = z.object(
  Object.fromEntries(alertTypes.map((type) => [type, z.boolean()])) as Record<AlertType, z.ZodBoolean>,
);

const allOn = Object.fromEntries(alertTypes.map((type) => [type, true])) as Record<AlertType, boolean>;

export const accountShape = z
  .object({
    residents: z.array(
      residentShape
        .omit({ moved_out: true, leaves_on: true, history_from: true })
        .extend({
          auth_user_id: z.string().describe('The e-mail or phone that this sign-in verified'),
          shared_sign_in: z
            .boolean()
            .describe(
              'The sign-in has reached several people. Ask which one is there, and send `X-Resident-Id`',
            ),
          push_token: z.string().nullable(),
          alert_prefs: alertPrefsShape,
          unit: z.object({ id, condominium_id: id, label: z.string() }),
          condominium: condominiumShape,
        })
        .meta({ id: 'Resident' }),
    ),
  })
  .meta({ id: 'Account' });

/** The resident records that a sign-in reaches, with their units and condominiums, enabled or not. */
export async function loadAccount(db: Db, sessionId: string): Promise<z.infer<typeof accountShape>> {
  const records = await residentRecords(db)
    .innerJoin('units', 'units.id', 'residents.unit_id')
    .innerJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .innerJoin('sessions', (join) => join.on('sessions.id', '=', sessionId))
    .select(['sessions.identifier as auth_user_id', 'sessions.shared as shared_sign_in'])
    .select(({ fn }) => [fn.toJson('units').as('unit'), fn.toJson('condominiums').as('condominium')])
    .where(reachedBy(sessionId))
    .orderBy('condominiums.name')
    .orderBy('units.label')
    .orderBy('residents.name')
    .execute();
  return {
    residents: records.map((record) => ({
      ...record,
      alert_prefs: { ...allOn, ...record.alert_prefs },
    })),
  };
}
