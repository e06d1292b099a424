import { dayMs, hourMs, photosPerDay } from '@concierge/rules';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/tables.ts';
import { ApiError } from '../../http/errors.ts';

function refuseBeyond(used: number, renewsAt: string, now: Date): void {
  if (used <= photosPerDay) return;
  const waitMs = Date.parse(renewsAt) - now.getTime();
  const hours = Math.ceil(waitMs / hourMs);
  const wording = {
    pt: `O limite é de ${photosPerDay} fotos por dia. Envie menos fotos, ou tente de novo em ${hours} h.`,
    en: `The limit is ${photosPerDay} photos a day. Send fewer photos, or try again in ${hours} h.`,
  };
  throw new ApiError(429, 'rate_limited', wording, { retryAfterSeconds: Math.ceil(waitMs / 1000) });
}

/** Refuses photos past the day's allowance before any is decoded. `spendAllowance` checks again as they are stored. */
export async function checkAllowance(db: Db, residentId: string, photos: number, now: Date): Promise<void> {
  const today = await db
    .selectFrom('photo_allowances')
    .selectAll()
    .where('resident_id', '=', residentId)
    .where('renews_at', '>', now.toISOString())
    .executeTakeFirst();
  if (today) refuseBeyond(today.used + photos, today.renews_at, now);
}

/** Counts photos against the day's allowance, or refuses them. A day starts with its first photo. */
export async function spendAllowance(tx: Tx, residentId: string, photos: number, now: Date): Promise<void> {
  const sameDay = sql`photo_allowances.renews_at > ${now.toISOString()}`;
  const { used, renews_at } = await tx
    .insertInto('photo_allowances')
    .values({ resident_id: residentId, used: photos, renews_at: new Date(now.getTime() + dayMs) })
    .onConflict((conflict) =>
      conflict.column('resident_id').doUpdateSet({
        used: sql`excluded.used + case when ${sameDay} then photo_allowances.used else 0 end`,
        renews_at: sql`case when ${sameDay} then photo_allowances.renews_at else excluded.renews_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  refuseBeyond(used, renews_at, now);
}
