import { type Notice, notifications } from '@concierge/device';
import { alertTypes } from '@concierge/rules';
import { ownRecords, type ResidentRecord, unitNameOf } from '../account/residentRecords';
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

/**
 * Shows the phone's notification, unless the resident turned its type off. Where the system will not show it,
 * `inApp` gets it instead.
 */
export async function announce(
  alert: PushedAlert,
  residents: ResidentRecord[],
  inApp?: (notice: Notice) => void,
) {
  const { id, resident_id, type, ref_id, body } = alert;
  const resident = residents.find((record) => record.id === resident_id);
  if (!resident?.alert_prefs[type]) return;
  const own = ownRecords(residents, resident_id);
  const title = own.length > 1 ? `${alert.title} · ${unitNameOf(resident, own)}` : alert.title;
  const notice = { id, title, body, data: { id, resident_id, type, ref_id } };
  if (!(await notifications.show(notice))) inApp?.(notice);
}
