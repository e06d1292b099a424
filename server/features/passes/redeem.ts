import { dayOf } from '@concierge/rules';
import type { z } from 'zod';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { idFromText } from '../../http/idempotency.ts';
import { tellUnits } from '../../realtime/events.ts';
import { condominiumInPath } from '../buildings/lookups.ts';
import { statusAt } from '../visitors/lookups.ts';
import { entrance, isNamed } from './areas.ts';
import type { scan, Verdict } from './shapes.ts';

/** How long a gate may repeat a check whose reply it lost. */
const retryMs = 120_000;
/** A faulty reader must not make a pass's row grow without end. */
const mostChecksKept = 100;

const refuse = (reason: Verdict['reason']): Verdict => ({ valid: false, reason });

/** Of two scans at once, the second waits here and then sees what the first did. */
const lockPass = (tx: Tx, condominiumId: string, code: string, now: Date) =>
  tx
    .selectFrom('access_passes')
    .innerJoin('visitors', 'visitors.id', 'visitor_id')
    .innerJoin('units', 'units.id', 'visitors.unit_id')
    .leftJoin('common_areas', 'common_areas.id', 'area_id')
    .select(['access_passes.id', 'visitor_id', 'unit_id', 'valid_from', 'recurring', 'void_reason'])
    .select(['used_at', 'recent_checks', 'area_id', 'common_areas.name as area_name'])
    .select(statusAt(now).as('status'))
    .where('code', '=', code.toLowerCase())
    .where('units.condominium_id', '=', condominiumId)
    .forNoKeyUpdate('access_passes')
    .executeTakeFirst();

type Pass = NonNullable<Awaited<ReturnType<typeof lockPass>>>;

function judge(pass: Pass, area: string | null, timeZone: string, now: Date): Verdict {
  if (pass.status !== 'active') return refuse(pass.status);
  if (pass.void_reason) return refuse(pass.void_reason);
  if (now < new Date(pass.valid_from)) return refuse('not_yet_valid');
  if (area && !isNamed({ id: pass.area_id, name: pass.area_name ?? entrance.name }, area))
    return refuse('wrong_area');
  if (pass.used_at && !(pass.recurring && dayOf(pass.used_at, timeZone) < dayOf(now, timeZone)))
    return refuse('used');
  return { valid: true, visitor_id: pass.visitor_id, unit_id: pass.unit_id };
}

/** Checks a scanned code and, if it is valid, uses it. A retry under the same key gets the first answer again. */
export async function redeemPass(
  tx: Tx,
  condominiumId: string,
  { code, area, idempotencyKey }: z.output<typeof scan> & { idempotencyKey?: string },
  now: Date,
): Promise<Verdict> {
  const { status, qr_access_enabled, time_zone } = await condominiumInPath(tx, condominiumId);
  if (status !== 'active' || !qr_access_enabled) return refuse('not_enabled');
  const pass = /^[\da-f]{32}$/i.test(code) && (await lockPass(tx, condominiumId, code, now));
  if (!pass) return refuse('unknown');

  const key = idempotencyKey && idFromText(idempotencyKey);
  const checks = pass.recent_checks.filter(({ at }) => now.getTime() - at <= retryMs);
  const first = checks.find((check) => check.key === key);
  if (first && pass.status !== 'cancelled' && pass.void_reason !== 'cancelled') return first.verdict;

  const verdict = judge(pass, area, time_zone, now);
  if (key) checks.push({ key, at: now.getTime(), verdict });
  if (verdict.valid || (key && checks.length <= mostChecksKept))
    await tx
      .updateTable('access_passes')
      .set({ recent_checks: jsonb(checks), used_at: verdict.valid ? now : undefined })
      .where('id', '=', pass.id)
      .execute();
  if (verdict.valid) await tellUnits(tx, ['visitors'], [pass.unit_id]);
  return verdict;
}
