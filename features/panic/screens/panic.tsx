import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Screen } from '@concierge/ui';
import { useEffect } from 'react';
import { dismissAttempt, isUnderWay } from '../attempts';
import { AlarmStatus } from '../components/alarmStatus';
import { LocationNote } from '../components/locationNote';
import { Trigger } from '../components/trigger';
import { strings } from '../strings';
import { useSituation } from '../useSituations';

export function PanicScreen() {
  const t = useStrings(strings);
  const { id, name, unit, condominium } = useResident();
  const situation = useSituation();
  useEffect(() => () => dismissAttempt(id, 'limited'), [id]);
  return (
    <Screen undisturbed title={t('title')} subtitle={`${name} · ${unit.label} · ${condominium.name}`}>
      {situation && <AlarmStatus {...situation} />}
      {!isUnderWay(situation?.stage) && <Trigger again={!!situation} />}
      {!situation && <LocationNote />}
    </Screen>
  );
}
