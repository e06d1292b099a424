import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { formatDocument } from '@concierge/rules';
import { Column, Group, SubmitButton, TextField, ValueRow } from '@concierge/ui';
import { strings } from '../strings';
import { useDetailsForm } from '../useDetailsForm';
import { CodeSheet } from './codeSheet';

export function DetailsForm() {
  const t = useStrings(strings);
  const { document } = useResident();
  const { form, pending } = useDetailsForm();
  return (
    <Column gap="margin">
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField control={form.control} name="phone" label={t('phone')} inputMode="tel" autoComplete="tel" />
      <TextField
        control={form.control}
        name="email"
        label={t('email')}
        hint={t('contactHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Group>
        <ValueRow label={t('document.label')} detail={t('document.note')} value={formatDocument(document)} />
      </Group>
      <SubmitButton form={form} />
      {pending && <CodeSheet {...pending} />}
    </Column>
  );
}
