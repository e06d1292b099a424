import type { getMe } from '../generated';

export type ResidentRecord = Awaited<ReturnType<typeof getMe>>['residents'][number];

export const isEnabled = (resident: ResidentRecord) => resident.condominium.status === 'active';

/** The sign-in has reached more than one person, even if only one is left. */
export const isShared = (residents: ResidentRecord[]) => residents.some((record) => record.shared_sign_in);

/**
 * The enabled records of the person who is using this device. A couple's shared sign-in reaches the other's too, and
 * nobody's are in use until one of them is chosen.
 */
export function ownRecords(residents: ResidentRecord[], chosenId: string | null): ResidentRecord[] {
  const chosen = residents.find(({ id }) => id === chosenId);
  const isOwn = ({ person_id }: ResidentRecord) => !isShared(residents) || person_id === chosen?.person_id;
  return residents.filter((record) => isEnabled(record) && isOwn(record));
}

/** A unit's label. Two condominiums can each have a 101, so an account that is in several also gets the name. */
export function unitNameOf({ unit, condominium }: ResidentRecord, residents: ResidentRecord[]): string {
  const hasOthers = residents.some((other) => other.condominium.id !== condominium.id);
  return hasOthers ? `${unit.label} · ${condominium.name}` : unit.label;
}

/**
 * An account's status, given its records and the one last chosen. An only record needs no choosing, unless it may
 * be someone else's.
 */
export function accountStatusOf(residents: ResidentRecord[], chosenId: string | null) {
  if (!residents.some(isEnabled)) return { status: 'not_enabled' } as const;
  const isObvious = residents.length === 1 && !isShared(residents);
  const resident = isObvious ? residents[0] : residents.find(({ id }) => id === chosenId);
  return resident && isEnabled(resident)
    ? ({ status: 'ready', resident } as const)
    : ({ status: 'pick_unit' } as const);
}
