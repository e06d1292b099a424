import type { Remote, RemoteDetail } from '@concierge/client';
import { capitalize } from '@concierge/rules';
import { ValueRow } from '@concierge/ui';
import { useRemoteWords } from './useRemoteWords';

/** The last alert and the next reminder, as separate rows for a `Group` to rule between. */
export function useAlertRows(remote: Remote | RemoteDetail) {
  const { t, when } = useRemoteWords();
  if (!('history' in remote) || !remote.last_alert_at) return null;
  const { last_alert_at, next_reminder_at: next, retired } = remote;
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
