import { type AlertPointer, readAlert, useAccount, useOwnRecords, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { useSession } from '@concierge/state';
import { confirm, toast, useFeatureAlerts } from '@concierge/ui';
import { router } from 'expo-router';
import { strings } from './strings';

/** Goes to one of the account's records and says so, asking first if it is someone else's. False when it stays. */
export function useSwitchUnit() {
  const t = useStrings(strings);
  const { residents } = useAccount();
  const own = useOwnRecords();
  const { name: current, condominium } = useResident();
  return async (id: string): Promise<boolean> => {
    const { residentId, chooseResident } = useSession.getState();
    const resident = residents.find((record) => record.id === id);
    if (!resident || id === residentId) return !!resident;
    if (own.includes(resident)) {
      // A toast has room for one name.
      const isNextDoor = resident.condominium.id === condominium.id;
      toast.notice(t('switched', { unit: isNextDoor ? resident.unit.label : resident.condominium.name }));
    } else {
      const { name } = resident;
      const question = { title: t('person.title', { name }), body: t('person.body', { name, current }) };
      if (!(await confirm({ ...question, action: t('switch') }))) return false;
    }
    chooseResident(id);
    return true;
  };
}

/** Marks an alert read and opens what it is about, in the unit that it belongs to. */
export function useOpenAlert() {
  const featureAlerts = useFeatureAlerts();
  const switchUnit = useSwitchUnit();

  return async (alert: AlertPointer & { read_at?: string | null }) => {
    if (!(await switchUnit(alert.resident_id))) return;
    if (!alert.read_at) readAlert(alert);
    const linkTo = featureAlerts.find(({ type }) => type === alert.type)?.link;
    router.navigate(linkTo && alert.ref_id ? linkTo(alert.ref_id) : links.inbox);
  };
}
