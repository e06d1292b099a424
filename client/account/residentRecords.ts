import type { getMe } from '../generated';

export type ResidentRecord = Awaited<ReturnType<typeof getMe>>['residents'][number];

export const isEnabled = (resident: ResidentRecord) => resident.condominium.status === 'active';

/** The sign-in has reached more than one person, even if only one is left. */
export const isShared = (residents: ResidentRecord[]) => residents.some((record) => record.shared_sign_in);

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
