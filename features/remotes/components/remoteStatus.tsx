import type { Remote } from '@concierge/client';
import { daysBetween } from '@concierge/rules';
import { BlockRow, Column, Group, Text, useDates, useTextWidth, ValueRow } from '@concierge/ui';
import { useConditionOf } from '../condition';
import { useRemoteWords } from '../useRemoteWords';
import { BatteryGauge } from './batteryGauge';

/** After this long without a reading, the level on show may be out of date. */
const staleAfterDays = 7;

/** The level, and what it means. */
export function RemoteStatus({ remote }: { remote: Remote }) {
  const { t, levelOf, stateOf } = useRemoteWords();
  const dates = useDates();
  const { name, tone, needsBattery } = useConditionOf()(remote);
  const stacked = useTextWidth() < 350;
  const textAlign = stacked ? 'center' : 'left';
  const heard = needsBattery || name === 'ok';
  const silence = remote.last_seen ? daysBetween(dates.dayOf(remote.last_seen), dates.today) : 0;
  const notes = [
    heard && remote.battery_pct === null && t('advice.flagOnly'),
    heard && silence > staleAfterDays && t('advice.stale', { count: silence }),
  ];
  return (
    <Group note={notes.filter(Boolean).join(' ')}>
      <BlockRow>
        <Column
          flexDirection={stacked ? 'column' : 'row'}
          alignItems="center"
          gap={stacked ? 'gap' : 'margin'}
        >
          <BatteryGauge remote={remote} />
          <Column flexShrink={1} gap="tight">
            <Text
              kind="heading"
              color={name === 'changed' ? 'text' : tone}
              textAlign={textAlign}
              maxFontSizeMultiplier={1.7}
            >
              {stateOf(remote)}
            </Text>
            <Text kind="detail" textAlign={textAlign}>
              {t(`advice.${name}`)}
            </Text>
          </Column>
        </Column>
      </BlockRow>
      {name === 'silent' && <ValueRow label={t('facts.lastLevel')} value={levelOf(remote)} />}
      {!needsBattery && !!remote.battery_type && (
        <ValueRow label={t('facts.batteryType')} value={remote.battery_type} />
      )}
    </Group>
  );
}
