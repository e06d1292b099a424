import type { Remote } from '@concierge/client';
import type { ColorName, Tone } from '@concierge/theme';
import type { IconDefinition } from '@concierge/ui';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBatteryFull } from '@fortawesome/free-solid-svg-icons/faBatteryFull';
import { faBatteryQuarter } from '@fortawesome/free-solid-svg-icons/faBatteryQuarter';
import { faQuestion } from '@fortawesome/free-solid-svg-icons/faQuestion';

const conditions = {
  low: { name: 'low', tone: 'warning', paint: 'battery', icon: faBatteryQuarter },
  ok: { name: 'ok', tone: 'good', paint: 'good', icon: faBatteryFull },
  unheard: { name: 'unheard', tone: 'muted', paint: 'muted', icon: faQuestion },
  retired: { name: 'retired', tone: 'muted', paint: 'muted', icon: faBan },
} as const satisfies Record<string, { name: string; tone: Tone; paint: ColorName; icon: IconDefinition }>;

/** How a remote is doing, and what says so: `tone` colours its words and icon, `paint` its gauge. */
export function conditionOf({ retired, last_seen, low }: Remote) {
  if (retired) return conditions.retired;
  if (!last_seen) return conditions.unheard;
  return low ? conditions.low : conditions.ok;
}

export const needsBattery = (remote: Remote) => conditionOf(remote).name === 'low';
