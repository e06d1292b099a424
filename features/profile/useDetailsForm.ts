import { refreshLists, requestContactCode, updateMe, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { type ContactKind, contactKinds, formatPhone, profileSchema } from '@concierge/rules';
import { asFailure, explainFailure, toast, useForm } from '@concierge/ui';
import { useEffect, useMemo, useState } from 'react';
import type { PendingContact } from './components/codeSheet';
import { strings } from './strings';

/** Saves the name, then each changed contact once its code is confirmed. `pending` is the one that awaits its code. */
export function useDetailsForm() {
  const t = useStrings(strings);
  const saved = useResident();
  const { name, phone, email } = saved;
  const shown = useMemo(
    () => ({ name, phone: formatPhone(phone ?? ''), email: email ?? '' }),
    [name, phone, email],
  );
  const [pending, setPending] = useState<PendingContact>();

  const changeContact = async (kind: ContactKind, identifier: string) => {
    const besideField = (message: string) =>
      Object.assign(new Error(message), { fields: { [kind]: message } });
    await requestContactCode({ identifier }).catch((error: unknown) => {
      throw besideField(asFailure(error).fields?.identifier ?? explainFailure(error));
    });
    const confirmed = await new Promise<boolean>((onDone) => setPending({ identifier, onDone }));
    setPending({ identifier });
    if (!confirmed) throw besideField(t('code.unconfirmed'));
  };

  const form = useForm({
    schema: profileSchema(saved),
    defaultValues: shown,
    // A tab keeps what was typed when another is opened.
    guard: false,
    async onSubmit(values) {
      try {
        if (values.name !== name) await updateMe({ name: values.name });
        for (const kind of contactKinds)
          if (values[kind] && values[kind] !== saved[kind]) await changeContact(kind, values[kind]);
      } finally {
        setPending(undefined);
        await refreshLists('/me');
      }
      toast.done(t('saved'));
    },
  });

  // The fields follow the server's copy, except those being edited.
  const { reset, busy } = form;
  useEffect(() => {
    if (!busy) reset(shown, { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true });
  }, [shown, busy, reset]);

  return { form, pending };
}
