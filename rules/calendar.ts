/** A calendar date, `YYYY-MM-DD`. Days sort as text. */
export type Day = string;

export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

export const defaultTimeZone = 'America/Sao_Paulo';

const utcMidnight = (day: Day) => Date.parse(`${day}T00:00:00Z`);

export function addDays(day: Day, count: number): Day {
  return new Date(utcMidnight(day) + count * dayMs).toISOString().slice(0, 10);
}

/** How many days `to` lies after `from`. */
export function daysBetween(from: Day, to: Day): number {
  return (utcMidnight(to) - utcMidnight(from)) / dayMs;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(utcMidnight(day)).getUTCDay();
}

/** The first day of the month that lies `offset` months from the day's own. */
export function monthStart(day: Day, offset = 0): Day {
  const date = new Date(utcMidnight(day));
  date.setUTCMonth(date.getUTCMonth() + offset, 1);
  return date.toISOString().slice(0, 10);
}

export function monthEnd(day: Day): Day {
  return addDays(monthStart(day, 1), -1);
}

const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** The date and the 24-hour time that an instant reads in a zone. Uses only the `Intl` calls that Hermes has. */
export function wallClock(instant: string | number | Date, timeZone: string): { day: Day; time: string } {
  let clock = wallClocks.get(timeZone);
  if (!clock) {
    const digits = '2-digit';
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
      hour12: false,
    });
    wallClocks.set(timeZone, clock);
  }
  const [month, day, year, hour, minute] = clock.format(new Date(instant)).match(/\d+/g) ?? [];
  return { day: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

export function dayOf(instant: string | number | Date, timeZone: string): Day {
  return wallClock(instant, timeZone).day;
}
