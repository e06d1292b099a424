import { requestCode, usePrivacyUrl } from '@concierge/client';
import { useForm } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { codeRequestSchema } from '@concierge/rules';
import { PrivacyLink, Screen, SubmitButton, TextField } from '@concierge/ui';
import { faBellConcierge } from '@fortawesome/free-solid-svg-icons/faBellConcierge';
import { strings } from '../strings';
import { Intro } from './intro';

interface IdentifyStepProps {
  typed: string;
  onSent: (sent: { typed: string; identifier: string }) => void;
}

export function IdentifyStep({ typed, onSent }: IdentifyStepProps) {
  const t = useStrings(strings);
  const privacyUrl = usePrivacyUrl();
  const form = useForm({
    schema: codeRequestSchema,
    defaultValues: { identifier: typed },
    guard: false,
    onSubmit: async ({ identifier }): Promise<void> => {
      await requestCode({ identifier });
      onSent({ typed: form.getValues('identifier'), identifier });
    },
  });
  return (
    <Screen footer={<SubmitButton form={form} label={t('identify.action')} />}>
      <Intro icon={faBellConcierge} title={t('identify.title')} body={t('identify.body')} />
      <TextField
        control={form.control}
        name="identifier"
        label={t('identify.field')}
        hint={t('identify.hint')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <PrivacyLink url={privacyUrl} />
    </Screen>
  );
}
