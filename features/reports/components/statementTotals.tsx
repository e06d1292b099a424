import type { Visitor, VisitorStatement } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import { formatMinutes, links } from '@concierge/rules';
import type { Tone } from '@concierge/theme';
import { Column, Group, LinkRow, Row, Text, useAddAction } from '@concierge/ui';
import { router } from 'expo-router';
import { strings } from '../strings';

interface FigureProps {
  /** What a screen reader says before the value. */
  label: string;
  /** Under the value, where it must agree with it: "1 Day". */
  caption?: string;
  value: string | number;
  tone?: Tone;
}

function Figure({ label, caption = label, value, tone }: FigureProps) {
  const text = value.toLocaleString(useLanguage());
  return (
    <Column accessible role="group" aria-label={`${label}: ${text}`}>
      <Text kind="figure" color={tone ?? 'text'}>
        {text}
      </Text>
      <Text kind="caption">{caption}</Text>
    </Column>
  );
}

function PassLink({ visitor: { id, status } }: { visitor: Visitor }) {
  const t = useStrings(strings);
  const inviteAgain = useAddAction(t('statement.inviteAgain'), links.inviteAgain(id));
  if (status !== 'active') return <LinkRow {...inviteAgain} />;
  return <LinkRow label={t('statement.pass')} onPress={() => router.navigate(links.visitor(id))} />;
}

/** Days, hours and days to check, over the way to the person's pass. */
export function StatementTotals({ statement }: { statement: VisitorStatement }) {
  const t = useStrings(strings);
  const { days, minutes, days_to_check, long_stay_minutes, rows, visitor } = statement;
  if (rows.length === 0 && !visitor) return null;
  return (
    <Group>
      {rows.length > 0 && (
        <Column paddingHorizontal="margin" paddingVertical="inner" gap="gap">
          <Row flexWrap="wrap" justifyContent="space-between" gap="inner">
            <Figure
              label={t('totals.days', { count: 2 })}
              caption={t('totals.days', { count: days })}
              value={days}
            />
            {/* "0 min" would be untrue of someone whose times are not known. */}
            <Figure label={t('totals.time')} value={minutes ? formatMinutes(minutes) : '–'} />
            <Figure
              label={t('view.to-check')}
              value={days_to_check}
              tone={days_to_check ? 'warning' : 'muted'}
            />
          </Row>
          {long_stay_minutes > 0 && (
            <Text kind="caption">
              {t('statement.longStays', { length: formatMinutes(long_stay_minutes) })}
            </Text>
          )}
        </Column>
      )}
      {visitor && <PassLink visitor={visitor} />}
    </Group>
  );
}
