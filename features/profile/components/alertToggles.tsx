import { refreshLists, useResident, useUpdateMe } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { type AlertType, alertTypes } from '@concierge/rules';
import { Group, toast, ToggleRow } from '@concierge/ui';
import { strings } from '../strings';

/** Moves at once, and moves back if the save fails. */
function AlertToggle({ type }: { type: AlertType }) {
  const t = useStrings(strings);
  const online = useOnline();
  const saved = useResident().alert_prefs;
  const update = useUpdateMe({
    mutation: { scope: { id: 'alert-prefs' }, onSuccess: () => refreshLists('/me'), onError: toast.failed },
  });
  const saving = update.isPending ? update.variables.data.alert_prefs : undefined;
  return (
    <ToggleRow
      label={t(`notifications.${type}`)}
      value={saving?.[type] ?? saved[type]}
      disabled={!online}
      onChange={(on) => update.mutate({ data: { alert_prefs: { [type]: on } } })}
    />
  );
}

export function AlertToggles() {
  const t = useStrings(strings);
  return (
    <Group title={t('notifications.title')} note={t('notifications.note')}>
      {alertTypes.map((type) => (
        <AlertToggle key={type} type={type} />
      ))}
    </Group>
  );
}
