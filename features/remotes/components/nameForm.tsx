import { nameRemote, refreshLists, type Remote } from '@concierge/client';
import { useSaveForm } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { links, remoteSchema } from '@concierge/rules';
import { Screen, SubmitButton, TextField } from '@concierge/ui';
import { strings } from '../strings';

export function NameForm({ remote }: { remote: Remote }) {
  const t = useStrings(strings);
  const form = useSaveForm({
    schema: remoteSchema.pick({ label: true }),
    defaultValues: { label: remote.label ?? '' },
    link: links.nameRemote(remote.id),
    title: t('name.title'),
    async save({ label }, { changes, request }) {
      if ('label' in changes) await nameRemote(remote.id, { label }, request);
      void refreshLists('/remotes');
    },
    done: t('name.saved'),
  });
  return (
    <Screen
      title={t('name.title')}
      subtitle={t('unnamed', { serial: remote.serial })}
      footer={<SubmitButton form={form} />}
    >
      <TextField
        control={form.control}
        name="label"
        label={t('name.field')}
        hint={t('name.hint')}
        autoFocus
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
