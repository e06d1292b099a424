import type { VisitorTotals, VisitSummary } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import { formatMinutes, hasTimedVisits, longStayName } from '@concierge/rules';
import { Column, Row, Text, useTextWidth } from '@concierge/ui';
import { strings } from '../strings';

interface FigureProps {
  /** What a screen reader says before the value. */
  label: string;
  /** Under the value, where it must agree with it: "1 Day". */
  caption?: string;
  value: string | number;
  large?: boolean;
}

function Figure({ label, caption = label, value, large }: FigureProps) {
  const language = useLanguage();
  const textWidth = useTextWidth();
  const text = typeof value === 'number' ? value.toLocaleString(language) : value;
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      minWidth={textWidth < 350 && !large ? '45%' : 0}
    >
      <Text kind={large ? 'figure' : 'title'}>{text}</Text>
      <Text kind="caption">{caption}</Text>
    </Column>
  );
}

function Count({ of, count }: { of: 'visits' | 'visitors' | 'days'; count: number }) {
  const t = useStrings(strings);
  return (
    <Figure label={t(`totals.${of}`, { count: 2 })} caption={t(`totals.${of}`, { count })} value={count} />
  );
}

const figures = {
  flexWrap: 'wrap',
  justifyContent: 'space-between',
  alignItems: 'flex-end',
  gap: 'gap',
} as const;

/** Stands for a time that is not known, where "0 min" would be untrue. */
const unknown = '–';

export function ReportTotals({ summary }: { summary: VisitSummary }) {
  const t = useStrings(strings);
  const { visits, visitors, total_minutes, median_minutes } = summary;
  return (
    <Row {...figures}>
      <Count of="visits" count={visits} />
      <Count of="visitors" count={visitors} />
      <Figure
        label={t('totals.typical')}
        value={median_minutes === null ? unknown : formatMinutes(median_minutes)}
      />
      <Figure
        label={t('totals.time')}
        value={hasTimedVisits(summary) ? formatMinutes(total_minutes) : unknown}
      />
    </Row>
  );
}

export function PersonTotals({ person }: { person: VisitorTotals }) {
  const t = useStrings(strings);
  const language = useLanguage();
  return (
    <Row {...figures} columnGap="margin">
      <Figure
        large
        label={t('totals.time')}
        value={hasTimedVisits(person) ? formatMinutes(person.minutes) : unknown}
      />
      <Count of="days" count={person.days} />
      <Count of="visits" count={person.visits} />
      {person.long_stays > 0 && (
        <Figure label={longStayName[language]} value={formatMinutes(person.long_stay_minutes)} />
      )}
    </Row>
  );
}
