import { refreshLists, useResident, useUpdateMe } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useLanguage, useStrings } from '@concierge/i18n';
import type { AlertType } from '@concierge/rules';
import { type FeatureAlert, Group, toast, ToggleRow, useFeatureAlerts } from '@concierge/ui';
import { strings } from '../strings';

/** Moves at once, and moves back if the save fails. */
function AlertToggle({ type, toggle, ToggleNote }: FeatureAlert & { type: AlertType }) {
  const language = useLanguage();
  const online = useOnline();
  const saved = useResident().alert_prefs;
  const update = useUpdateMe({
    mutation: { scope: { id: 'alert-prefs' }, onSuccess: () => refreshLists('/me'), onError: toast.failed },
  });
  const saving = update.isPending ? update.variables.data.alert_prefs : undefined;
  return (
    <ToggleRow
      label={toggle[language]}
      detail={saved[type] && ToggleNote ? <ToggleNote /> : undefined}
      value={saving?.[type] ?? saved[type]}
      disabled={!online}
      onChange={(on) => update.mutate({ data: { alert_prefs: { [type]: on } } })}
    />
  );
}

export function AlertToggles() {
  const t = useStrings(strings);
  const alerts = useFeatureAlerts();
  const { unit, condominium } = useResident();
  const scope = t('notifications.unit', { unit: unit.label, condominium: condominium.name });
  return (
    <Group title={t('notifications.title')} note={`${scope} ${t('notifications.note')}`}>
      {alerts.map((alert) => (
        <AlertToggle key={alert.type} {...alert} />
      ))}
    </Group>
  );
}
