import type { Remote } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { daysBetween } from '@concierge/rules';
import { BlockRow, Column, Group, Row, Text, useDates } from '@concierge/ui';
import { conditionOf } from '../condition';
import { strings } from '../strings';
import { BatteryGauge } from './batteryGauge';

/** After this long without a reading, the level on show may be out of date. */
const silentDays = 7;

/** The level, what it means and what to do about it. */
export function RemoteStatus({ remote }: { remote: Remote }) {
  const t = useStrings(strings);
  const dates = useDates();
  const { name, tone } = conditionOf(remote);
  const heard = name === 'low' || name === 'ok';
  const silence = remote.last_seen ? daysBetween(dates.dayOf(remote.last_seen), dates.today) : 0;
  const notes = [
    heard && remote.battery_pct === null && t('advice.flagOnly'),
    heard && silence > silentDays && t('advice.silent', { count: silence }),
  ];
  return (
    <Group note={notes.filter(Boolean).join(' ')}>
      <BlockRow>
        <Row gap="margin">
          <BatteryGauge remote={remote} />
          <Column flex={1} gap="tight">
            <Text kind="heading" color={tone}>
              {t(`state.${name}`)}
            </Text>
            <Text kind="detail">{t(`advice.${name}`)}</Text>
          </Column>
        </Row>
      </BlockRow>
    </Group>
  );
}
