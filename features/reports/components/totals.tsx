import type { VisitorTotals, VisitSummary } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import { formatMinutes } from '@concierge/rules';
import type { ColorName } from '@concierge/theme';
import { Column, Row, Text, useTextRoom } from '@concierge/ui';
import { memo } from 'react';
import { strings } from '../strings';
import { minutesOfPerson } from './personCard';

function Figure({
  label,
  value,
  color = 'text',
}: {
  label: string;
  value: string | number;
  color?: ColorName;
}) {
  const language = useLanguage();
  const room = useTextRoom();
  const text = typeof value === 'number' ? value.toLocaleString(language) : value;
  return (
    <Column accessible role="group" aria-label={`${label}: ${text}`} minWidth={room < 320 ? '45%' : 0}>
      <Text kind={room < 375 ? 'title' : 'heading'} color={color}>
        {text}
      </Text>
      <Text kind="caption">{label}</Text>
    </Column>
  );
}

const figures = { flexWrap: 'wrap', justifyContent: 'space-between', gap: 'gap' } as const;

const lengthOf = (minutes: number | null) => (minutes === null ? '–' : formatMinutes(minutes));

export const ReportTotals = memo(function ReportTotals({ summary }: { summary: VisitSummary }) {
  const t = useStrings(strings);
  return (
    <Row {...figures}>
      <Figure label={t('totals.visits')} value={summary.visits} />
      <Figure label={t('totals.visitors')} value={summary.visitors} />
      <Figure label={t('totals.typical')} value={lengthOf(summary.median_minutes)} />
      <Figure
        label={t('totals.inside')}
        value={summary.inside_now}
        color={summary.inside_now ? 'good' : 'text'}
      />
    </Row>
  );
});

export function PersonTotals({ person }: { person: VisitorTotals }) {
  const t = useStrings(strings);
  return (
    <Row {...figures}>
      <Figure label={t('totals.days')} value={person.days} />
      <Figure label={t('totals.visits')} value={person.visits} />
      <Figure label={t('totals.time')} value={lengthOf(minutesOfPerson(person))} />
    </Row>
  );
}
