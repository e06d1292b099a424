import type { VisitorTotals, VisitSummary } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import type { Day } from '@concierge/rules';
import { Calendar, Card, Column, type DayMark } from '@concierge/ui';
import { strings } from '../strings';
import { TotalNotes } from './notes';
import { PersonTotals } from './totals';

/** Every day that a stay touches. The solid ones are the days of arrival, which the "Days" figure counts. */
function useMarks({ from, days, began_earlier, stay_days, lone_exit_days }: VisitSummary) {
  const t = useStrings(strings);
  const marks: Record<Day, DayMark> = {};
  for (const day of stay_days) marks[day] = { look: 'tint', label: t('marks.tint') };
  for (const day of lone_exit_days) marks[day] = { look: 'warning', label: t('marks.warning') };
  for (const { date, visits } of days) {
    const count = date === from ? visits - began_earlier : visits;
    if (count > 0) marks[date] = { look: 'solid', label: t('visits', { count }) };
  }
  return marks;
}

/** One visitor's totals, over a month calendar of the days they were here that opens on the last of them. */
export function PersonSummary({ person, summary }: { person: VisitorTotals; summary: VisitSummary }) {
  const t = useStrings(strings);
  const { from, to } = summary;
  const marks = useMarks(summary);
  return (
    <Card gap="tight" paddingTop="inner" paddingBottom="gap">
      <PersonTotals person={person} />
      <TotalNotes counts={person} />
      <Column height={1} marginTop="gap" backgroundColor="hairline" />
      <Calendar
        key={`${from} ${to}`}
        min={from}
        max={to}
        opensOn={Object.keys(marks).sort().at(-1)}
        marks={marks}
        legend={{ solid: t('marks.solid'), tint: t('marks.tint'), warning: t('marks.warning') }}
      />
    </Card>
  );
}
