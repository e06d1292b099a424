import type { VisitSummary } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import {
  type Bucket,
  bucketDays,
  formatDay,
  formatPeriod,
  monthNames,
  type Period,
  weekdayNames,
  weekdayOf,
} from '@concierge/rules';
import { BarChart, Column, Text } from '@concierge/ui';
import { strings } from '../strings';

interface VisitsChartProps {
  period: Period;
  days: VisitSummary['days'];
  onNarrow: (period: Period) => void;
}

const mostTicks = 4;

export function VisitsChart({ period, days, onNarrow }: VisitsChartProps) {
  const t = useStrings(strings);
  const language = useLanguage();
  const labelOf = (bucket: Bucket) =>
    `${formatPeriod(bucket, language)}: ${t('visits', { count: bucket.count })}`;
  const { size, buckets } = bucketDays(period, days);
  if (buckets.length < 2) return null;

  const tickEvery = Math.ceil(buckets.length / mostTicks);
  const tickOf = ({ from }: Bucket, index: number) => {
    if (size === 'day' && buckets.length <= 7) return weekdayNames[language][weekdayOf(from)]?.slice(0, 3);
    if (index % tickEvery !== Math.floor((tickEvery - 1) / 2)) return undefined;
    if (size === 'year') return from.slice(0, 4);
    if (size !== 'month') return formatDay(from, language, { short: true, year: false });
    const month = monthNames[language][Number(from.slice(5, 7)) - 1] ?? '';
    return t('chart.monthTick', { month: month.slice(0, 3), year: from.slice(2, 4) });
  };
  return (
    <Column marginTop={-8} paddingBottom="gap">
      {size !== 'day' && (
        <Text kind="caption" textAlign="right" aria-hidden>
          {t(`chart.${size}`)}
        </Text>
      )}
      <BarChart
        label={t(`chart.${size}`)}
        bars={buckets.map((bucket, index) => ({
          ...bucket,
          value: bucket.count,
          tick: tickOf(bucket, index),
        }))}
        labelOf={labelOf}
        onPress={onNarrow}
      />
    </Column>
  );
}
