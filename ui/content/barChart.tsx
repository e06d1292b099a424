import { haptics } from '@concierge/device';
import { fontFamilies, useColors } from '@concierge/theme';
import { Pressable } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { Column } from '../base/layout';

export interface Bar {
  value: number;
  /** What a screen reader says of it. */
  label: string;
  /** Under it, on the axis. */
  tick?: string;
  onPress: () => void;
}

const top = 22;
const floor = 76;
const height = floor + 20;
const mostBarsWithValues = 14;

const percent = (share: number) => `${Math.round(share * 10_000) / 100}%` as const;

/** They lie unseen over the bars. */
function BarButtons({ bars }: { bars: Bar[] }) {
  const colors = useColors();
  // A bar takes half of an empty neighbour's room, since a month's bars are thin.
  const taken = (index: number) => (bars[index]?.value === 0 ? 0.5 : 0);
  return bars.map(
    ({ value, label, onPress }, index) =>
      value > 0 && (
        <Pressable
          key={index}
          role="button"
          aria-label={label}
          onPress={() => {
            haptics.select();
            onPress();
          }}
          style={({ pressed }) => ({
            position: 'absolute',
            height,
            left: percent((index - taken(index - 1)) / bars.length),
            right: percent(1 - (index + 1 + taken(index + 1)) / bars.length),
            borderRadius: 6,
            backgroundColor: pressed ? colors.accentTint : undefined,
          })}
        />
      ),
  );
}

/** Each bar that has a value is a named button, so the buttons in turn are the chart's text equivalent. */
export function BarChart({ label, bars }: { label: string; bars: Bar[] }) {
  const colors = useColors();
  const slot = 1 / bars.length;
  const width = Math.min(slot * 0.66, 0.09);
  const most = Math.max(1, ...bars.map(({ value }) => value));
  const valued = bars.length <= mostBarsWithValues;
  const type = { fill: colors.muted, fontFamily: fontFamilies.regular, fontSize: 12 };
  const placed = bars.map((bar, index) => {
    const middle = (index + 0.5) * slot;
    const rise = Math.max(bar.value ? 7 : 4, ((floor - top) * bar.value) / most);
    return { ...bar, middle, rise };
  });
  const filled = placed.filter(({ value }) => value > 0);
  return (
    <Column role="group" aria-label={label} height={height}>
      <Column aria-hidden>
        <Svg width="100%" height={height}>
          {!valued && (
            <>
              <Line x1="0" x2="100%" y1={top} y2={top} stroke={colors.hairline} strokeDasharray="2 4" />
              <SvgText {...type} x="0" y={top - 4}>
                {most}
              </SvgText>
            </>
          )}
          {/* An empty day keeps a grey stub, so that the days can be counted off. */}
          {placed.map(({ value, middle, rise }, index) => (
            <Rect
              key={index}
              x={percent(middle - width / 2)}
              y={floor - rise}
              width={percent(width)}
              height={rise}
              rx={value ? 3 : 2}
              fill={value ? colors.accent : colors.hairline}
            />
          ))}
          {valued &&
            filled.map(({ value, middle, rise }, index) => (
              <SvgText key={index} {...type} x={percent(middle)} y={floor - rise - 4} textAnchor="middle">
                {value}
              </SvgText>
            ))}
          {placed.map(({ tick, middle }, index) => {
            if (!tick) return null;
            const edge = middle < 0.06 ? 'start' : middle > 0.94 ? 'end' : 'middle';
            const x = middle + { start: -width / 2, middle: 0, end: width / 2 }[edge];
            return (
              <SvgText key={index} {...type} x={percent(x)} y={height - 3} textAnchor={edge}>
                {tick}
              </SvgText>
            );
          })}
        </Svg>
      </Column>
      <BarButtons bars={bars} />
    </Column>
  );
}
