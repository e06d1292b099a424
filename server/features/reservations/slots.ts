import { type Day, dayOf, daysBetween, hourMs, type Wording } from '@concierge/rules';
import { DateTime } from 'luxon';
import type { Db } from '../../database/tables.ts';
import { invalid } from '../../http/errors.ts';
import type { CommonArea, Slot } from './shapes.ts';

/** Every whole-hour start of a local day whose slot fits in the opening hours. */
function slotsOn(area: CommonArea, day: Day, zone: string): Slot[] {
  const date = DateTime.fromISO(day, { zone });
  const slots: Slot[] = [];
  for (let hour = area.opens_hour; hour + area.slot_hours <= area.closes_hour; hour++) {
    const start = date.set({ hour });
    // Summer time skipped this hour.
    if (start.hour !== hour) continue;
    slots.push({
      starts_at: start.toJSDate().toISOString(),
      ends_at: date
        .set({ hour: hour + area.slot_hours })
        .toJSDate()
        .toISOString(),
      cancel_until: new Date(start.toMillis() - area.cancel_cutoff_hours * hourMs).toISOString(),
    });
  }
  return slots;
}

/** Why it is too late or too early to book this start, if it is. */
function timingProblem(area: CommonArea, start: Date, zone: string, now: Date): Wording | undefined {
  if (start <= now) return { pt: 'Este horário já passou.', en: 'This time has passed.' };
  const most = area.max_days_ahead;
  if (daysBetween(dayOf(now, zone), dayOf(start, zone)) <= most) return undefined;
  return {
    pt: `A antecedência máxima desta área é de ${most} ${most === 1 ? 'dia' : 'dias'}.`,
    en: `This area can be booked at most ${most} ${most === 1 ? 'day' : 'days'} ahead.`,
  };
}

/** The slot that begins at `start`, free or not. Throws the reason when the area offers none. */
export function slotAt(area: CommonArea, start: Date, zone: string, now: Date): Slot {
  const problem = timingProblem(area, start, zone, now);
  if (problem) throw invalid({ starts_at: problem });
  const slot = slotsOn(area, dayOf(start, zone), zone).find(
    ({ starts_at }) => starts_at === start.toISOString(),
  );
  if (slot) return slot;
  const [first, last] = [area.opens_hour, area.closes_hour - area.slot_hours];
  throw invalid({
    starts_at: {
      pt: `Comece em uma hora cheia, das ${first}:00 às ${last}:00.`,
      en: `Start on a whole hour, from ${first}:00 to ${last}:00.`,
    },
  });
}

/** The slots of a day that could be booked now, earliest first. */
export async function freeSlots(db: Db, area: CommonArea, day: Day, zone: string, now: Date) {
  const offered = slotsOn(area, day, zone).filter(
    ({ starts_at }) => !timingProblem(area, new Date(starts_at), zone, now),
  );
  const [first, last] = [offered.at(0), offered.at(-1)];
  if (!first || !last) return [];
  const taken = await db
    .selectFrom('reservations')
    .select(['starts_at', 'ends_at'])
    .where('area_id', '=', area.id)
    .where('status', '=', 'confirmed')
    .where('ends_at', '>', first.starts_at)
    .where('starts_at', '<', last.ends_at)
    .execute();
  return offered.filter((slot) =>
    taken.every((other) => other.ends_at <= slot.starts_at || other.starts_at >= slot.ends_at),
  );
}
