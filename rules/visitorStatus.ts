// Apart from the schemas, so that the list of visitors opens without loading zod.
import type { Wording } from './wording.ts';

export const visitorStatuses = ['active', 'expired', 'cancelled'] as const;
export type VisitorStatus = (typeof visitorStatuses)[number];

/** Who cancelled a visitor, or which kind of departure did. */
export const cancelReasons = ['resident', 'staff', 'host_left', 'handover'] as const;
export type CancelReason = (typeof cancelReasons)[number];

export const visitorStatusNames: Record<VisitorStatus, Wording> = {
  active: { pt: 'Ativo', en: 'Active' },
  expired: { pt: 'Expirado', en: 'Expired' },
  cancelled: { pt: 'Cancelado', en: 'Cancelled' },
};
