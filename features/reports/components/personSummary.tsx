import type { VisitorTotals, VisitSummary } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Calendar, Card, Column } from '@concierge/ui';
import { memo } from 'react';
import { strings } from '../strings';
import { LeftOutNote } from './personCard';
import { PersonTotals } from './totals';

/** One visitor's totals, over a month calendar of the days they came that opens on the last of them. */
export const PersonSummary = memo(function PersonSummary({
  person,
  summary,
}: {
  person: VisitorTotals;
  summary: VisitSummary;
}) {
  const t = useStrings(strings);
  const { from, to, days } = summary;
  const marks = Object.fromEntries(days.map(({ date, visits }) => [date, t('visits', { count: visits })]));
  return (
    <Card gap="tight" paddingTop="inner" paddingBottom="gap">
      <PersonTotals person={person} />
      <LeftOutNote person={person} />
      <Column height={1} marginTop="gap" backgroundColor="hairline" />
      <Calendar key={`${from} ${to}`} min={from} max={to} opensOn={days.at(-1)?.date} marks={marks} />
    </Card>
  );
});
