// A faulty receiver can call every remote low, and each SMS costs the provider money.
import { dayOf } from '@concierge/rules';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';

export const smsPerDay = 200;

interface Place {
  condominium_id: string;
  time_zone: string;
}

/** From a condominium's row of `battery_sms_counts`, if it has one. */
export const isOutOfSms = (place: Place & { sms_day: string | null; sms_count: number | null }, now: Date) =>
  (place.sms_count ?? 0) >= smsPerDay && place.sms_day === dayOf(now, place.time_zone);

/** Counts one SMS towards today's limit of each condominium that it is about, or takes it back. */
export async function countSms(db: Db, places: Place[], now: Date, change: 1 | -1): Promise<void> {
  const zones = new Map(places.map(({ condominium_id, time_zone }) => [condominium_id, time_zone]));
  for (const [condominiumId, zone] of zones)
    await sql`
      insert into battery_sms_counts as stored (condominium_id, sms_day, sms_count)
      values (${condominiumId}, ${dayOf(now, zone)}, ${change})
      on conflict (condominium_id) do update set sms_day = excluded.sms_day,
        sms_count = excluded.sms_count + case when stored.sms_day = excluded.sms_day then stored.sms_count else 0 end
    `.execute(db);
}
