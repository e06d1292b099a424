import type { RemoteDetail } from '@concierge/client';
import { capitalize } from '@concierge/rules';
import { ValueRow } from '@concierge/ui';
import { useRemoteWords } from './useRemoteWords';

/** The last alert and the next reminder, as separate rows for a `Group` to rule between. */
export function useAlertRows({ last_alert_at, next_reminder_at: next, retired }: RemoteDetail) {
  const { t, when } = useRemoteWords();
  if (!last_alert_at) return null;
  return [
    <ValueRow key="last" label={t('facts.lastAlert')} value={capitalize(when(last_alert_at))} />,
    !retired && (
      <ValueRow
        key="next"
        label={t('facts.nextReminder')}
        value={next ? t('facts.notBefore', { when: when(next) }) : t('facts.nextLow')}
      />
    ),
  ];
}
