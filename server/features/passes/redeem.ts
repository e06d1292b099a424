import { dayOf } from '@concierge/rules';
import type { z } from 'zod';
import type { Context } from '../../context.ts';
import { startOfDay } from '../../time/zones.ts';
import { condominiumInPath } from '../buildings/lookups.ts';
import { statusAt } from '../visitors/lookups.ts';
import { entrance, isNamed } from './areas.ts';
import type { scan, Verdict } from './shapes.ts';

const refuse = (reason: Verdict['reason']): Verdict => ({ valid: false, reason });

/** Checks a scanned code and, if it is valid, uses it. */
export async function redeemPass(
  { db, clock }: Context,
  condominiumId: string,
  { code, area }: z.output<typeof scan>,
): Promise<Verdict> {
  const now = clock.now();
  const { status, qr_access_enabled, time_zone } = await condominiumInPath(db, condominiumId);
  if (status !== 'active' || !qr_access_enabled) return refuse('not_enabled');
  if (!/^[\da-f]{32}$/i.test(code)) return refuse('unknown');

  const pass = await db
    .selectFrom('access_passes')
    .innerJoin('visitors', 'visitors.id', 'visitor_id')
    .innerJoin('units', 'units.id', 'visitors.unit_id')
    .leftJoin('common_areas', 'common_areas.id', 'area_id')
    .select(['access_passes.id', 'visitor_id', 'unit_id', 'valid_from', 'recurring', 'void_reason'])
    .select(['area_id', 'common_areas.name as area_name', statusAt(now).as('status')])
    .where('code', '=', code.toLowerCase())
    .where('units.condominium_id', '=', condominiumId)
    .executeTakeFirst();
  if (!pass) return refuse('unknown');
  if (pass.status !== 'active') return refuse(pass.status);
  if (pass.void_reason) return refuse(pass.void_reason);
  if (now < new Date(pass.valid_from)) return refuse('not_yet_valid');
  if (area && !isNamed({ id: pass.area_id, name: pass.area_name ?? entrance.name }, area))
    return refuse('wrong_area');

  // Of two scans at once, the second waits for the row and then fails this condition.
  const renewedAt = pass.recurring ? startOfDay(dayOf(now, time_zone), time_zone) : new Date(0);
  const used = await db
    .updateTable('access_passes')
    .set({ used_at: now })
    .where('id', '=', pass.id)
    .where((where) => where('used_at', 'is', null).or('used_at', '<', renewedAt.toISOString()))
    .returning('id')
    .executeTakeFirst();
  return used ? { valid: true, visitor_id: pass.visitor_id, unit_id: pass.unit_id } : refuse('used');
}
