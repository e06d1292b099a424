import { confirmContact } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { codeCheckSchema, contactKind, formatPhone } from '@concierge/rules';
import { CodeField, Sheet, SubmitButton, Text, useForm } from '@concierge/ui';
import { strings } from '../strings';

export interface PendingContact {
  /** Where the code was sent. */
  identifier: string;
  onDone: (confirmed: boolean) => void;
}

export function CodeSheet({ identifier, onDone }: PendingContact) {
  const t = useStrings(strings);
  const kind = contactKind(identifier);
  const form = useForm({
    schema: codeCheckSchema,
    defaultValues: { identifier, code: '' },
    guard: false,
    onSubmit: (values) => confirmContact(values).then(() => onDone(true)),
  });
  return (
    <Sheet open title={t(`code.${kind}`)} onClose={() => onDone(false)}>
      <Text color="muted">
        {t('code.body', { identifier: kind === 'phone' ? formatPhone(identifier) : identifier })}
      </Text>
      <CodeField
        control={form.control}
        name="code"
        label={t('code.field')}
        hint={t('code.hint')}
        onComplete={form.submit}
      />
      <SubmitButton form={form} label={t('code.action')} />
    </Sheet>
  );
}
