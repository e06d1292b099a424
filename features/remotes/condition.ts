import type { Remote } from '@concierge/client';
import { silentAfterMs } from '@concierge/rules';
import type { ColorName, Tone } from '@concierge/theme';
import { type IconDefinition, useNow } from '@concierge/ui';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBatteryFull } from '@fortawesome/free-solid-svg-icons/faBatteryFull';
import { faBatteryQuarter } from '@fortawesome/free-solid-svg-icons/faBatteryQuarter';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faQuestion } from '@fortawesome/free-solid-svg-icons/faQuestion';

const conditions = {
  low: { name: 'low', tone: 'warning', paint: 'battery', icon: faBatteryQuarter },
  weak: { name: 'weak', tone: 'warning', paint: 'battery', icon: faBatteryQuarter },
  changed: { name: 'changed', tone: 'muted', paint: 'muted', icon: faHourglassHalf },
  silent: { name: 'silent', tone: 'warning', paint: 'muted', icon: faClockRotateLeft },
  ok: { name: 'ok', tone: 'good', paint: 'good', icon: faBatteryFull },
  unheard: { name: 'unheard', tone: 'muted', paint: 'muted', icon: faQuestion },
  retired: { name: 'retired', tone: 'muted', paint: 'muted', icon: faBan },
} as const satisfies Record<string, { name: string; tone: Tone; paint: ColorName; icon: IconDefinition }>;

function conditionOf(
  { retired, condition, last_seen, battery_changed_at, alert_stands }: Remote,
  now: number,
) {
  if (retired) return conditions.retired;
  // An alert can bring a saved copy a reading that is newer than the change.
  if (battery_changed_at && battery_changed_at >= (last_seen ?? '')) return conditions.changed;
  // A copy saved for offline use can be weeks old.
  const fellSilent = condition === 'ok' && now - Date.parse(last_seen ?? '') > silentAfterMs;
  if (fellSilent) return conditions.silent;
  // A tired battery can creep back over the limit, by too little to settle its alert.
  return conditions[condition === 'ok' && alert_stands ? 'weak' : condition];
}

/**
 * Gives a remote's condition and how to draw it: `tone` colours its words and icon, `paint` its gauge, and `pct` is the
 * level to show. A silent remote has none, nor one with a new battery, since the last may be far off by now.
 */
export function useConditionOf() {
  const now = useNow();
  return (remote: Remote) => {
    const condition = conditionOf(remote, now);
    const { name } = condition;
    const needsPress = name === 'silent' || name === 'changed';
    const pct = needsPress ? null : remote.battery_pct;
    return { ...condition, pct, needsPress, needsBattery: name === 'low' || name === 'weak' };
  };
}
