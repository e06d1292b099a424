import { useStrings } from '@concierge/i18n';
import { lowBatteryPct } from '@concierge/rules';
import { fontFamilies, useColors } from '@concierge/theme';
import { useDates } from '@concierge/ui';
import { G, Line, Text } from 'react-native-svg';
import type { ChartLayout } from '../chartLayout';
import { strings } from '../strings';
import { LimitLine } from './chartMarks';

export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const { plot, lanes, floor, x, y, hasLevels, flags, ticks } = layout;
  const t = useStrings(strings);
  const dates = useDates();
  const colors = useColors();
  const caption = { fontFamily: fontFamilies.regular, fontSize: 12, fill: colors.muted };

  const rules = hasLevels ? [100, 60, 0].map((pct) => ({ label: `${pct}%`, at: y(pct) })) : [];
  if (flags.length)
    rules.push({ label: t('chart.ok'), at: lanes.ok }, { label: t('chart.low'), at: lanes.low });

  return (
    <G>
      {rules.map(({ label, at }) => (
        <G key={label}>
          <Line x1={plot.left} x2={plot.right} y1={at} y2={at} stroke={colors.hairline} />
          <Text {...caption} x={plot.left - 6} y={at + 4} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {hasLevels && (
        <G>
          <LimitLine from={plot.left} to={plot.right} y={y(lowBatteryPct)} />
          <Text {...caption} fill={colors.danger} x={plot.left - 6} y={y(lowBatteryPct) + 4} textAnchor="end">
            {`${lowBatteryPct}%`}
          </Text>
        </G>
      )}
      {ticks.map((tick, index) => (
        <Text
          key={index}
          {...caption}
          x={x(tick)}
          y={floor + 20}
          textAnchor={index === 0 ? 'start' : index === ticks.length - 1 ? 'end' : 'middle'}
        >
          {dates.relativeDay(dates.dayOf(tick), { short: true, year: false })}
        </Text>
      ))}
    </G>
  );
}
