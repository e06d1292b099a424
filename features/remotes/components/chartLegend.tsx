import { useStrings } from '@concierge/i18n';
import { lowBatteryPct } from '@concierge/rules';
import { Row, Text } from '@concierge/ui';
import type { PropsWithChildren } from 'react';
import Svg from 'react-native-svg';
import type { History } from '../chartLayout';
import { strings } from '../strings';
import { EventMark, LimitLine } from './chartMarks';

function Key({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Row gap={6}>
      <Svg width={18} height={18}>
        {children}
      </Svg>
      <Text kind="caption">{label}</Text>
    </Row>
  );
}

export function ChartLegend({ history, hasLevels }: { history: History; hasLevels: boolean }) {
  const t = useStrings(strings);
  return (
    <Row aria-hidden flexWrap="wrap" columnGap="margin" rowGap="tight">
      {hasLevels && (
        <Key label={t('chart.limit', { limit: lowBatteryPct })}>
          <LimitLine from={2} to={16} y={9} />
        </Key>
      )}
      {history.alerts.length > 0 && (
        <Key label={t('chart.alert')}>
          <EventMark kind="alert" x={9} y={9} />
        </Key>
      )}
      {history.replacements.length > 0 && (
        <Key label={t('chart.replaced')}>
          <EventMark kind="replaced" x={9} y={9} />
        </Key>
      )}
    </Row>
  );
}
