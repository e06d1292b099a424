import type { VehicleStatus } from '@concierge/rules';
import type { Tone } from '@concierge/theme';

export const statusTones: Record<VehicleStatus, Tone> = {
  active: 'good',
  removal_requested: 'warning',
  removed: 'muted',
};
