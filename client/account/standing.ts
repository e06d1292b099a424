import type { getMe } from '../generated';

export type ResidentRecord = Awaited<ReturnType<typeof getMe>>['residents'][number];

export const isEnabled = (resident: ResidentRecord) => resident.condominium.status === 'active';

/** Where an account stands, given its records and the one last chosen. An only record needs no choosing. */
export function standingOf(residents: ResidentRecord[], chosenId: string | null) {
  if (!residents.some(isEnabled)) return { status: 'not_enabled' } as const;
  const resident = residents.length === 1 ? residents[0] : residents.find(({ id }) => id === chosenId);
  return resident && isEnabled(resident)
    ? ({ status: 'ready', resident } as const)
    : ({ status: 'pick_unit' } as const);
}
