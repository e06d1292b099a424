import { refreshLists, useGetBatteryMessages, useResident, useUpdateMe } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import {
  type AlertType,
  alertTypes,
  batteryMessageAddress,
  batteryMessageDelayMs,
  formatPhone,
  minuteMs,
} from '@concierge/rules';
import { Group, toast, ToggleRow } from '@concierge/ui';
import { strings } from '../strings';

/** Says where a battery alert goes when it stays unread, if anywhere. */
function useBatteryMessageNote(): string | undefined {
  const t = useStrings(strings);
  const address = batteryMessageAddress(useResident(), useGetBatteryMessages().data?.channels ?? []);
  if (!address) return undefined;
  const to = address.channel === 'sms' ? formatPhone(address.to) : address.to;
  return t(`notifications.unread.${address.channel}`, { to, minutes: batteryMessageDelayMs / minuteMs });
}

/** Moves at once, and moves back if the save fails. */
function AlertToggle({ type, detail }: { type: AlertType; detail?: string }) {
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
      detail={saved[type] ? detail : undefined}
      value={saving?.[type] ?? saved[type]}
      disabled={!online}
      onChange={(on) => update.mutate({ data: { alert_prefs: { [type]: on } } })}
    />
  );
}

export function AlertToggles() {
  const t = useStrings(strings);
  const batteryNote = useBatteryMessageNote();
  const { unit, condominium } = useResident();
  const scope = t('notifications.unit', { unit: unit.label, condominium: condominium.name });
  return (
    <Group title={t('notifications.title')} note={`${scope} ${t('notifications.note')}`}>
      {alertTypes.map((type) => (
        <AlertToggle
          key={type}
          type={type}
          detail={type === 'remote_battery_low' ? batteryNote : undefined}
        />
      ))}
    </Group>
  );
}
