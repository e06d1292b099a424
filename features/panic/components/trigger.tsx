import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Button, Column, confirm, Text, useShortScreen } from '@concierge/ui';
import { raiseAlarm } from '../delivery';
import { strings } from '../strings';
import { HoldButton } from './holdButton';

/** The two ways to confirm an alarm: by holding, or by answering a question. */
export function Trigger({ again }: { again: boolean }) {
  const t = useStrings(strings);
  const resident = useResident();
  const sizes = useShortScreen() ? { first: 220, again: 168 } : { first: 280, again: 204 };
  const send = () => void raiseAlarm(resident);
  const who = { name: resident.name, unit: resident.unit.label };
  const ask = async () => {
    const body = t('ask.body', who);
    if (await confirm({ title: t('ask.title'), body, action: t('ask.action') })) send();
  };
  return (
    <Column flexGrow={1} alignItems="center" justifyContent="center" gap={again ? 'gap' : 'inner'}>
      <HoldButton size={again ? sizes.again : sizes.first} onHeld={send} onActivate={ask} />
      <Text color="muted" textAlign="center" maxWidth={300}>
        {again ? t('hold.again') : t('hold.first', who)}
      </Text>
      <Button variant="plain" label={t('ask.open')} onPress={ask} />
    </Column>
  );
}
