import type { Occurrence } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import type { OccurrenceStatus } from '@concierge/rules';
import type { Tone } from '@concierge/theme';
import { type Status, useDates } from '@concierge/ui';
import { strings } from './strings';

const tones: Record<OccurrenceStatus, Tone> = {
  open: 'accent',
  in_progress: 'warning',
  answered: 'good',
  closed: 'muted',
};

export function useOccurrenceWords() {
  const t = useStrings(strings);
  return {
    t,
    dates: useDates(),
    statusOf: ({ status }: Occurrence): Status => ({ label: t(`status.${status}`), tone: tones[status] }),
  };
}
