import { useResident } from '@concierge/client';
import { useForm } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { codeCheckSchema, contactKind, formatPhone } from '@concierge/rules';
import { CodeField, LoadingState, Sheet, SubmitButton, Text } from '@concierge/ui';
import { useIsFocused } from 'expo-router';
import { strings } from '../strings';

export interface PendingContact {
  /** Where the code was sent. */
  identifier: string;
  /** Undefined once it is answered, while the rest is being saved. */
  answers?: { onCode: (code: string) => Promise<void>; onClose: () => void };
}

function CodeForm({ identifier, answers }: Required<PendingContact>) {
  const t = useStrings(strings);
  const form = useForm({
    schema: codeCheckSchema,
    defaultValues: { identifier, code: '' },
    guard: false,
    onSubmit: ({ code }) => answers.onCode(code),
  });
  const kind = contactKind(identifier);
  const shown = (contact: string) =>
    kind === 'phone' ? formatPhone(contact).replaceAll(' ', '\u00a0') : contact;
  const old = useResident()[kind];
  return (
    <>
      <Text color="muted">{t('code.body', { identifier: shown(identifier) })}</Text>
      {!!old && old !== identifier && <Text color="warning">{t('code.signsOut', { old: shown(old) })}</Text>}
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
export function CodeSheet({ identifier, answers }: PendingContact) {
  const t = useStrings(strings);
  // The code may be sent after the resident has gone on to another screen, such as Panic.
  if (!useIsFocused()) return null;
  return (
    <Sheet open title={t(`code.${contactKind(identifier)}`)} onClose={() => answers?.onClose()}>
      {answers ? <CodeForm key={identifier} identifier={identifier} answers={answers} /> : <LoadingState />}
    </Sheet>
  );
}
