import { useColors } from '@concierge/theme';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { Circle, G, Line, Path } from 'react-native-svg';

const marks = {
  alert: { icon: faBell, color: 'battery' },
  replaced: { icon: faPlus, color: 'good' },
} as const;

export type MarkKind = keyof typeof marks;

/** An event's symbol, centred on a point. With `dropTo`, a thin line ties it to the time axis. */
export function EventMark({ kind, x, y, dropTo }: { kind: MarkKind; x: number; y: number; dropTo?: number }) {
  const colors = useColors();
  const { icon, color } = marks[kind];
  const [width, height, , , path] = icon.icon;
  const scale = 9 / height;
  return (
    <G>
      {dropTo !== undefined && (
        <Line x1={x} x2={x} y1={y} y2={dropTo} stroke={colors[color]} strokeOpacity={0.4} />
      )}
      <Circle cx={x} cy={y} r={8.5} fill={colors[color]} stroke={colors.card} />
      <Path
        d={String(path)}
        fill={colors.onAccent}
        transform={`translate(${x - (width * scale) / 2} ${y - 4.5}) scale(${scale})`}
      />
    </G>
  );
}

export function LimitLine({ from, to, y }: { from: number; to: number; y: number }) {
  return (
    <Line
      x1={from}
      x2={to}
      y1={y}
      y2={y}
      stroke={useColors().danger}
      strokeWidth={1.5}
      strokeDasharray="5 4"
    />
  );
}
