import { startSession, verifyCode } from '@concierge/client';
import { useForm } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { codeCheckSchema, formatPhone } from '@concierge/rules';
import { Button, CodeField, Column, Screen, SubmitButton } from '@concierge/ui';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { strings } from '../strings';
import { Intro } from './intro';
import { ResendButton } from './resendButton';

export function CodeStep({ identifier, onBack }: { identifier: string; onBack: () => void }) {
  const t = useStrings(strings);
  const form = useForm({
    schema: codeCheckSchema,
    defaultValues: { identifier, code: '' },
    guard: false,
    onSubmit: async (values) => startSession((await verifyCode(values)).token),
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    }).remove;
  }, [onBack]);

  // No-break spaces keep the area code with its number.
  const shown = identifier.includes('@') ? identifier : formatPhone(identifier).replaceAll(' ', '\u00a0');
  return (
    <Screen footer={<SubmitButton form={form} label={t('code.action')} />}>
      <Intro icon={faKey} title={t('code.title')} body={t('code.body', { identifier: shown })} />
      <CodeField
        autoFocus
        control={form.control}
        name="code"
        label={t('code.field')}
        hint={t('code.hint')}
        onComplete={form.submit}
      />
      <Column>
        <ResendButton identifier={identifier} />
        <Button variant="plain" label={t('code.change')} onPress={onBack} />
      </Column>
    </Screen>
  );
}
