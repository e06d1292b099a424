import type { Remote } from '@concierge/client';
import { lowBatteryPct } from '@concierge/rules';
import { useColors } from '@concierge/theme';
import { Column, Icon, Text } from '@concierge/ui';
import { StyleSheet } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useConditionOf } from '../condition';
import { useRemoteWords } from '../useRemoteWords';

const size = 116;
const stroke = 11;
const ring = (size - stroke) / 2;

/** The dial opens at the bottom and sweeps three quarters of a turn. */
function onDial(pct: number, radius = ring) {
  const angle = (0.75 + (1.5 * pct) / 100) * Math.PI;
  return { x: size / 2 + radius * Math.cos(angle), y: size / 2 + radius * Math.sin(angle) };
}

function arcTo(pct: number): string {
  const [start, end] = [onDial(0), onDial(pct)];
  return `M ${start.x} ${start.y} A ${ring} ${ring} 0 ${pct > 200 / 3 ? 1 : 0} 1 ${end.x} ${end.y}`;
}

/** A dial notched at the limit. Without a percentage it stays empty, and holds the condition's icon. */
export function BatteryGauge({ remote }: { remote: Remote }) {
  const { t, stateOf } = useRemoteWords();
  const colors = useColors();
  const { tone, paint, icon, pct } = useConditionOf()(remote);
  const arc = { fill: 'none', strokeWidth: stroke, strokeLinecap: 'round' } as const;
  const [inner, outer] = [onDial(lowBatteryPct, ring - stroke), onDial(lowBatteryPct, ring + stroke)];
  return (
    <Column
      accessible
      role="img"
      aria-label={`${t('gauge')}: ${pct === null ? stateOf(remote) : `${pct}%`}`}
      width={size}
      height={size}
      marginBottom={-12}
      alignItems="center"
      justifyContent="center"
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path {...arc} d={arcTo(100)} stroke={pct === null ? colors[`${tone}Tint`] : colors.fill} />
        {!!pct && <Path {...arc} d={arcTo(pct)} stroke={colors[paint]} />}
        {pct !== null && (
          <Line x1={inner.x} y1={inner.y} x2={outer.x} y2={outer.y} stroke={colors.card} strokeWidth={2.5} />
        )}
      </Svg>
      {pct === null ? (
        <Icon icon={icon} size={36} color={tone} />
      ) : (
        <Text kind="figure" maxFontSizeMultiplier={1.2}>{`${pct}%`}</Text>
      )}
    </Column>
  );
}
