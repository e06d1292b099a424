import { type AlertPointer, readAlert, useAccount } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { useSession } from '@concierge/state';
import { toast, useFeatureAlerts } from '@concierge/ui';
import { router } from 'expo-router';
import { strings } from './strings';

/** Goes to the unit of another of the account's records, and says so. */
export function useSwitchUnit() {
  const t = useStrings(strings);
  const { residents } = useAccount();
  return (id: string) => {
    const { residentId, chooseResident } = useSession.getState();
    const resident = residents.find((record) => record.id === id);
    if (!resident || id === residentId) return;
    chooseResident(id);
    toast.notice(t('switched', { unit: resident.unit.label }));
  };
}

/** Marks an alert read and opens what it is about, in the unit that it belongs to. */
export function useOpenAlert() {
  const featureAlerts = useFeatureAlerts();
  const switchUnit = useSwitchUnit();

  return (alert: AlertPointer & { read_at?: string | null }) => {
    switchUnit(alert.resident_id);
    if (!alert.read_at) readAlert(alert);
    const linkTo = featureAlerts.find(({ type }) => type === alert.type)?.link;
    router.navigate(linkTo && alert.ref_id ? linkTo(alert.ref_id) : links.inbox);
  };
}
