import { haptics } from '@concierge/device';
import { fontFamilies, useColors } from '@concierge/theme';
import { useDeferredValue } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import { Column } from '../base/layout';

interface Bar {
  value: number;
  /** Under it, on the axis. */
  tick?: string;
}

interface BarsProps<Kind extends Bar> {
  bars: Kind[];
  /** What a screen reader says of a bar. */
  labelOf: (bar: Kind) => string;
  onPress: (bar: Kind) => void;
}

const top = 22;
const floor = 76;
const height = floor + 20;
/** The bars are drawn this wide, about a phone's card, and stretched to fit. */
const drawnWidth = 326;
const mostBarsWithValues = 14;

const percent = (share: number) => `${Math.round(share * 10_000) / 100}%` as const;

/** The outline of a bar with round corners. `middle` and `width` are shares of the chart's width. */
function outline(middle: number, width: number, rise: number): string {
  const across = width * drawnWidth;
  const r = Math.min(3, rise / 2, across / 2);
  const corner = (x: number, y: number) => `a${r} ${r} 0 0 1 ${x * r} ${y * r}`;
  const [side, edge] = [rise - 2 * r, across - 2 * r];
  const start = `M${middle * drawnWidth - across / 2} ${floor - r}`;
  return `${start}v${-side}${corner(1, -1)}h${edge}${corner(1, 1)}v${side}${corner(-1, 1)}h${-edge}${corner(-1, -1)}z`;
}

/** They lie unseen over the bars. */
function BarButtons<Kind extends Bar>({ bars, labelOf, onPress }: BarsProps<Kind>) {
  const colors = useColors();
  // A bar takes half of an empty neighbour's room, since a month's bars are thin.
  const taken = (index: number) => (bars[index]?.value === 0 ? 0.5 : 0);
  return bars.map(
    (bar, index) =>
      bar.value > 0 && (
        <Pressable
          key={index}
          role="button"
          aria-label={labelOf(bar)}
          onPress={() => {
            haptics.select();
            onPress(bar);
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
export function BarChart<Kind extends Bar>({
  label,
  bars,
  labelOf,
  onPress,
}: BarsProps<Kind> & { label: string }) {
  // The buttons cannot be seen, so they are made after the chart is painted.
  const pressable = useDeferredValue(bars);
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
  const outlines = (some: typeof placed) =>
    some.map(({ middle, rise }) => outline(middle, width, rise)).join('');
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
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${drawnWidth} ${height}`}
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          {/* An empty day keeps a grey stub, so that the days can be counted off. */}
          <Path d={outlines(placed.filter(({ value }) => value === 0))} fill={colors.hairline} />
          <Path d={outlines(filled)} fill={colors.accent} />
        </Svg>
      </Column>
      <BarButtons bars={pressable} labelOf={labelOf} onPress={onPress} />
    </Column>
  );
}
