import { Column, Row, Text } from '@concierge/ui';
import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg from 'react-native-svg';
import { type History, layOutChart, nearestPoint } from '../chartLayout';
import { useRemoteWords } from '../useRemoteWords';
import { ChartAxes } from './chartAxes';
import { ChartLegend } from './chartLegend';
import { EventMark } from './chartMarks';
import { ChartReadings } from './chartReadings';

/** A remote's readings over time. The newest is highlighted until a touch picks another. */
export function BatteryChart({ history }: { history: History }) {
  const { t, day, when, levelOf } = useRemoteWords();
  const [width, setWidth] = useState(300);
  const [touchedX, setTouchedX] = useState<number>();
  const layout = layOutChart(history, width);
  const first = layout.points[0]?.reading;
  const last = layout.points.at(-1);
  if (!first || !last) return <Text color="muted">{t('chart.empty')}</Text>;

  const touched = touchedX === undefined ? undefined : nearestPoint(layout.points, touchedX);
  const touch = (event: GestureResponderEvent) => setTouchedX(event.nativeEvent.locationX);
  const summary = t('chart.summary', {
    first: levelOf(first),
    from: day(first.at),
    last: levelOf(last.reading),
    to: day(last.reading.at),
  });

  return (
    <Column gap="gap">
      <Row gap="gap" minHeight={22}>
        {touched && <Text kind="title">{levelOf(touched.reading)}</Text>}
        <Text kind="detail">{touched ? when(touched.reading.at) : t('chart.hint')}</Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`${summary} ${t('chart.alerts', { count: history.alerts.length })}.`}
        // A screen that another covers measures zero in a browser.
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        <Svg width={width} height={layout.height} style={{ pointerEvents: 'none' }}>
          <ChartAxes layout={layout} />
          {history.replacements.map((at) => (
            <EventMark key={at} kind="replaced" x={layout.x(at)} y={10} dropTo={layout.floor} />
          ))}
          {history.alerts.map((at) => (
            <EventMark key={at} kind="alert" x={layout.x(at)} y={10} dropTo={layout.floor} />
          ))}
          <ChartReadings layout={layout} focus={touched ?? last} />
        </Svg>
      </View>
      <ChartLegend history={history} hasLevels={layout.hasLevels} />
    </Column>
  );
}
