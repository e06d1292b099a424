import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { CallConcierge, Screen } from '@concierge/ui';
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
  const unanswered = stage && stage !== 'acknowledged' && stage !== 'closed';
  return (
    <Screen
      undisturbed
      title={t('title')}
      subtitle={`${unit.label} · ${condominium.name}`}
      footer={
        unanswered && (
          <CallConcierge
            phone={condominium.concierge_phone}
            variant={stage === 'retrying' || stage === 'failed' ? 'panic' : 'primary'}
          />
        )
      }
    >
      {stage && <AlarmStatus stage={stage} {...alarm} />}
      {!isUnderWay(stage) && <Trigger again={!!stage} />}
      {!stage && <LocationNote />}
    </Screen>
  );
}
