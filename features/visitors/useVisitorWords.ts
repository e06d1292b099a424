import type { Visitor } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import type { Day, DayStyle } from '@concierge/rules';
import { useDates } from '@concierge/ui';
import { strings } from './strings';

export function useVisitorWords() {
  const t = useStrings(strings);
  const dates = useDates();

  /** The first and last days. A pass that ends at midnight does not reach into the new day. */
  const daysOf = ({ valid_from, valid_until }: Visitor) => ({
    first: dates.dayOf(valid_from),
    last: dates.dayOf(new Date(Date.parse(valid_until) - 1).toISOString()),
  });

  /** A day alone where the limit is the day's own edge, and with its time where the concierge set one. */
  const limit = (instant: string, day: Day, edges: string[], style?: DayStyle) =>
    edges.includes(dates.time(instant)) ? dates.day(day, style) : dates.instant(instant);

  return {
    t,
    daysOf,
    startOf: (visitor: Visitor, style?: DayStyle) =>
      limit(visitor.valid_from, daysOf(visitor).first, ['00:00'], style),
    endOf: (visitor: Visitor, style?: DayStyle) =>
      limit(visitor.valid_until, daysOf(visitor).last, ['23:59', '00:00'], style),
    periodOf(visitor: Visitor) {
      const days = [...new Set(Object.values(daysOf(visitor)))];
      // Beside a date with its year, one without would read as the same year.
      const year = days.some((day) => day.slice(0, 4) !== dates.today.slice(0, 4));
      return days.map((day) => dates.relativeDay(day, { short: true, year })).join(' – ');
    },
  };
}
