import { addDays, digitsRestrictedOn, rotationAlertTime, wallClock, weekdayOf } from '@concierge/rules';
import { sql } from 'kysely';
import type { Job } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { inSlices } from '../../time/turns.ts';
import { raiseAlerts } from '../alerts/raise.ts';

const rotationCities = (db: Db) => db.selectFrom('condominiums').where('plate_rotation_city', '=', true);

/** From 20:00 until midnight in a zone, tells its residents of tomorrow's restriction, once each. */
async function announceIn(db: Db, zone: string, now: Date) {
  const { day, time } = wallClock(now, zone);
  const date = addDays(day, 1);
  const digits = digitsRestrictedOn(weekdayOf(date));
  if (time < rotationAlertTime || digits.length === 0) return;

  const restricted = await rotationCities(db)
    .innerJoin('vehicles', 'vehicles.condominium_id', 'condominiums.id')
    .select(['vehicles.id', 'vehicles.unit_id', 'vehicles.plate'])
    .where('time_zone', '=', zone)
    .where('vehicles.status', '=', 'active')
    .where(sql`right(plate, 1)`, 'in', digits)
    .execute();
  for await (const vehicles of inSlices(restricted)) {
    const alerts = vehicles.map(({ id, unit_id, plate }) => ({
      unit_id,
      ref_id: id,
      params: { plate, date },
      once_key: `plate_rotation ${id} ${date}`,
    }));
    await db.transaction().execute((tx) => raiseAlerts(tx, 'plate_rotation', alerts, now));
  }
}

export const plateRotation = {
  name: 'plate-rotation',
  // In every zone, 20:00 falls on a quarter hour of UTC.
  cron: '*/15 * * * *',
  async run({ db, clock }) {
    const zones = await rotationCities(db).select('time_zone').distinct().execute();
    for (const { time_zone } of zones) await announceIn(db, time_zone, clock.now());
  },
} satisfies Job;
