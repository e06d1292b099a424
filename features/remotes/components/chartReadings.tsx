import { useColors } from '@concierge/theme';
import { Circle, G, Polygon, Polyline } from 'react-native-svg';
import type { ChartLayout, Point } from '../chartLayout';

const outline = (points: Pick<Point, 'x' | 'y'>[]) => points.map(({ x, y }) => `${x},${y}`).join(' ');

/** Levels as a filled line, flags as dots in their lanes, and a ring on the reading in focus. */
export function ChartReadings({ layout, focus }: { layout: ChartLayout; focus: Point }) {
  const { runs, flags, plot } = layout;
  const colors = useColors();
  return (
    <G>
      {runs.map((run, index) => {
        const [first] = run;
        const last = run.at(-1);
        if (!first || !last) return null;
        if (first === last)
          return <Circle key={index} cx={first.x} cy={first.y} r={3} fill={colors.battery} />;
        const ground = [last, first].map(({ x }) => ({ x, y: plot.bottom }));
        return (
          <G key={index}>
            <Polygon points={outline([...run, ...ground])} fill={colors.battery} fillOpacity={0.12} />
            <Polyline
              points={outline(run)}
              fill="none"
              stroke={colors.battery}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          </G>
        );
      })}
      {flags.map(({ x, y, reading }) => (
        <Circle key={reading.at} cx={x} cy={y} r={3} fill={reading.low ? colors.battery : colors.good} />
      ))}
      <Circle cx={focus.x} cy={focus.y} r={5} fill={colors.card} stroke={colors.text} strokeWidth={2.5} />
    </G>
  );
}
