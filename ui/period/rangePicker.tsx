import { useLanguage, useStrings } from '@concierge/i18n';
import { type Day, formatPeriod, type Period } from '@concierge/rules';
import { useState } from 'react';
import { Button } from '../controls/button';
import { Calendar } from '../calendar/calendar';
import { useDates } from '../calendar/dates';
import { Column } from '../base/layout';
import { Text } from '../base/text';
import { strings } from './strings';

/** One tap picks a day, a second stretches it to a range, and a third starts again. */
export function RangePicker({ period, onDone }: { period: Period; onDone: (period: Period) => void }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const { today } = useDates();
  const [range, setRange] = useState(period);
  const [anchor, setAnchor] = useState<Day>();
  const pick = (day: Day) => {
    const other = anchor ?? day;
    setRange(other < day ? { from: other, to: day } : { from: day, to: other });
    setAnchor(anchor ? undefined : day);
  };
  return (
    <Column gap="gap">
      <Text kind="detail" aria-live="polite">
        {t(anchor ? 'secondTap' : 'firstTap')}
      </Text>
      <Calendar
        steady
        min="1970-01-01"
        max={today}
        opensOn={period.to}
        selected={range.from && { from: range.from, to: range.to }}
        onPick={pick}
      />
      <Button label={t('show', { period: formatPeriod(range, language) })} onPress={() => onDone(range)} />
    </Column>
  );
}
