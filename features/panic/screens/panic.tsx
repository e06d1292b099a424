import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Screen } from '@concierge/ui';
import { useEffect } from 'react';
import { dismissAttempt, isUnderWay } from '../attempts';
import { AlarmStatus } from '../components/alarmStatus';
import { LocationNote } from '../components/locationNote';
import { Trigger } from '../components/trigger';
import { strings } from '../strings';
import { useAlarm } from '../useAlarm';

export function PanicScreen() {
  const t = useStrings(strings);
  const { id, unit, condominium } = useResident();
  const { stage, ...alarm } = useAlarm();
  useEffect(() => () => dismissAttempt(id), [id]);
  return (
    <Screen undisturbed title={t('title')} subtitle={`${unit.label} · ${condominium.name}`}>
      {stage && <AlarmStatus stage={stage} {...alarm} />}
      {!isUnderWay(stage) && <Trigger again={!!stage} />}
      {!stage && <LocationNote />}
    </Screen>
  );
}
