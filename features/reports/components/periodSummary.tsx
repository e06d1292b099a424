import type { VisitSummary } from '@concierge/client';
import type { Period } from '@concierge/rules';
import { Card } from '@concierge/ui';
import { NameOnlyLink, TotalNotes } from './notes';
import { ReportTotals } from './totals';
import { VisitsChart } from './visitsChart';

interface PeriodSummaryProps {
  summary: VisitSummary;
  period: Period;
  /** Narrows to a bar of the chart. Without it there is no chart. */
  onNarrow?: (period: Period) => void;
  onNameOnly: () => void;
}

/** The period's totals, its chart, and what they leave out. */
export function PeriodSummary({ summary, period, onNarrow, onNameOnly }: PeriodSummaryProps) {
  const { visits, lone_exits, name_only, days } = summary;
  if (visits + lone_exits + name_only === 0) return null;
  return (
    <Card gap="tight" paddingVertical="inner">
      {visits + lone_exits > 0 && <ReportTotals summary={summary} />}
      {visits > 0 && onNarrow && <VisitsChart period={period} days={days} onNarrow={onNarrow} />}
      <TotalNotes compact counts={summary} />
      {name_only > 0 && <NameOnlyLink count={name_only} onPress={onNameOnly} />}
    </Card>
  );
}
