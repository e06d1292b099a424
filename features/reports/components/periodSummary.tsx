import type { VisitSummary } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import { daysToCheckNote, type Period } from '@concierge/rules';
import { touchTarget } from '@concierge/theme';
import { Card, Row, Text } from '@concierge/ui';
import { strings } from '../strings';
import { TextLink } from './textLink';
import { showView } from './viewChoice';
import { VisitsChart } from './visitsChart';

function Count({ of, count }: { of: 'visits' | 'visitors'; count: number }) {
  const t = useStrings(strings);
  const number = count.toLocaleString(useLanguage());
  return (
    <Text kind="detail" role="group" aria-label={`${t(`totals.${of}`, { count: 2 })}: ${number}`}>
      <Text kind="title">{number}</Text> {t(`totals.${of}`, { count }).toLowerCase()}
    </Text>
  );
}

interface PeriodSummaryProps {
  summary: VisitSummary;
  period: Period;
  /** Narrows to a bar of the chart. Without it there is no chart. */
  onNarrow?: (period: Period) => void;
}

/** The period's counts, its days to check and its chart. It has no hours: a cleaner's plus a guest's mean nothing. */
export function PeriodSummary({ summary, period, onNarrow }: PeriodSummaryProps) {
  const language = useLanguage();
  const { visits, visitors, days_to_check, days } = summary;
  if (visits + days_to_check === 0) return null;
  return (
    <Card paddingVertical={0}>
      <Row columnGap={10} flexWrap="wrap">
        <Row columnGap={10} minHeight={touchTarget} flexShrink={1}>
          <Count of="visits" count={visits} />
          {visitors > 0 && <Count of="visitors" count={visitors} />}
        </Row>
        {days_to_check > 0 && (
          <TextLink
            tone="warning"
            label={daysToCheckNote(days_to_check, language)}
            onPress={() => showView('to-check')}
          />
        )}
      </Row>
      {visits > 0 && onNarrow && <VisitsChart period={period} days={days} onNarrow={onNarrow} />}
    </Card>
  );
}
