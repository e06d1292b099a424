import { confirmContact } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { codeCheckSchema, contactKind, formatPhone } from '@concierge/rules';
import { CodeField, LoadingState, Sheet, SubmitButton, Text, useForm } from '@concierge/ui';
import { strings } from '../strings';

export interface PendingContact {
  /** Where the code was sent. */
  identifier: string;
  /** Undefined once it is answered, while the rest is being saved. */
  onDone?: (confirmed: boolean) => void;
}

function CodeForm({ identifier, onDone }: Required<PendingContact>) {
  const t = useStrings(strings);
  const form = useForm({
    schema: codeCheckSchema,
    defaultValues: { identifier, code: '' },
    guard: false,
    onSubmit: (values) => confirmContact(values).then(() => onDone(true)),
  });
  const shown = contactKind(identifier) === 'phone' ? formatPhone(identifier) : identifier;
  return (
    <>
      <Text color="muted">{t('code.body', { identifier: shown })}</Text>
      <CodeField
        control={form.control}
        name="code"
        label={t('code.field')}
        hint={t('code.hint')}
        onComplete={form.submit}
      />
      <SubmitButton form={form} label={t('code.action')} />
    </>
  );
}

/** Stays open from one code to the next, since iOS shows no sheet while another is still closing. */
export function CodeSheet({ identifier, onDone }: PendingContact) {
  const t = useStrings(strings);
  return (
    <Sheet open title={t(`code.${contactKind(identifier)}`)} onClose={() => onDone?.(false)}>
      {onDone ? <CodeForm key={identifier} identifier={identifier} onDone={onDone} /> : <LoadingState />}
    </Sheet>
  );
}
