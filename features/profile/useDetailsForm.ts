import { refreshLists, updateMe, useResident } from '@concierge/client';
import { useSaveForm } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { contactKinds, formatPhone, links, profileSchema } from '@concierge/rules';
import { strings } from './strings';
import { useContactChange } from './useContactChange';

/** Saves what was changed: the name, then each contact once its code is confirmed. */
export function useDetailsForm() {
  const t = useStrings(strings);
  const saved = useResident();
  const contact = useContactChange();
  const form = useSaveForm({
    schema: profileSchema(saved),
    defaultValues: { name: saved.name, phone: formatPhone(saved.phone ?? ''), email: saved.email ?? '' },
    link: links.profile,
    title: t('title'),
    done: t('saved'),
    // A tab keeps what was typed when another is opened, and stays open after a save.
    guard: false,
    leave: () => {},
    async save(_values, { changes, request }) {
      try {
        if (changes.name) await updateMe({ name: changes.name }, request);
        for (const kind of contactKinds) if (changes[kind]) await contact.change(changes[kind]);
      } finally {
        contact.closeSheet();
        await refreshLists('/me');
      }
    },
  });
  return { form, pending: contact.pending };
}
