import { notifications } from '@concierge/device';
import { alertTypes } from '@concierge/rules';
import type { ResidentRecord } from '../account/standing';
import type { PushedAlert } from './pushChannel';

/** What it takes to open an alert. */
export type AlertPointer = Pick<PushedAlert, 'id' | 'resident_id' | 'type' | 'ref_id'>;

export function isAlertPointer(data: Record<string, unknown>): data is AlertPointer {
  return (
    typeof data.id === 'string' &&
    typeof data.resident_id === 'string' &&
    alertTypes.some((type) => type === data.type)
  );
}

/** Shows the phone's notification, unless the resident turned its type off. */
export async function announce(alert: PushedAlert, resident: ResidentRecord) {
  const { id, resident_id, type, ref_id, title, body } = alert;
  if (!resident.alert_prefs[type]) return 'silenced';
  const shown = await notifications.show({ id, title, body, data: { id, resident_id, type, ref_id } });
  return shown ? 'shown' : 'not_allowed';
}
