import type { StatementDay, VisitorStatement } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { addDays, type Day } from '@concierge/rules';
import { Calendar, Card, type DayMark, useDates } from '@concierge/ui';
import { strings } from '../strings';

const lookOf = ({ check, counted }: StatementDay) =>
  check.length > 0 ? 'warning' : counted ? 'solid' : 'tint';

/** The statement's days on a month, which opens on the last of them. */
export function StatementCalendar({ statement: { from, to, rows } }: { statement: VisitorStatement }) {
  const t = useStrings(strings);
  const { dayOf } = useDates();
  const legend = { solid: t('marks.solid'), tint: t('marks.tint'), warning: t('view.to-check') };

  const stayedOn = rows
    .flatMap(({ visits }) => visits)
    .flatMap(({ arrived_at, nights }) =>
      Array.from({ length: nights }, (_, night) => addDays(dayOf(arrived_at), night + 1)),
    )
    .filter((day) => day >= from && day <= to);
  const marks: Record<Day, DayMark> = {};
  for (const day of stayedOn) marks[day] = { look: 'tint', label: legend.tint };
  for (const row of rows) marks[row.date] = { look: lookOf(row), label: legend[lookOf(row)] };
  return (
    <Card paddingVertical="tight">
      <Calendar
        key={`${from} ${to}`}
        min={from}
        max={to}
        opensOn={rows.at(-1)?.date}
        marks={marks}
        legend={legend}
      />
    </Card>
  );
}
