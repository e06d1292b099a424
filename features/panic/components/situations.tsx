import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { toast } from '@concierge/ui';
import { usePathname } from 'expo-router';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { attemptOf } from '../attempts';
import { strings } from '../strings';
import { type ResidentSituation, SituationsContext, useWatchAlarms } from '../useSituations';

/** Draws nothing. Tells a screen reader of each stage. Away from Panic, it toasts those that have no notice. */
function Announcer({ stage, resident }: ResidentSituation) {
  const t = useStrings(strings);
  const chosen = useResident();
  const isInView = usePathname() === links.panic && resident.id === chosen.id;
  // A press that came too soon leaves the alarm before it sent.
  const outcome = stage === 'limited' ? 'sent' : stage;
  const before = useRef(outcome);
  useEffect(() => void AccessibilityInfo.announceForAccessibility(t(`${stage}.title`)), [stage, t]);
  useEffect(() => {
    // Dismissing "not sent" only uncovers an earlier alarm.
    const isDismissed = before.current === 'failed' && !attemptOf(resident.id);
    const isNews = outcome !== before.current && !isDismissed;
    before.current = outcome;
    if (!isNews || isInView) return;
    if (outcome === 'sent') toast.notice(t('news.sent'));
    if (outcome === 'acknowledged') toast.notice(t('news.acknowledged'));
    if (outcome === 'closed') toast.notice(t('news.closed'));
  }, [outcome, isInView, resident.id, t]);
  return null;
}

/** Follows the alarms whichever screen or unit is open. The shell puts it around the tabs. */
export function Situations({ children }: PropsWithChildren) {
  const situations = useWatchAlarms();
  return (
    <SituationsContext value={situations}>
      {children}
      {situations.map((situation) => (
        <Announcer key={situation.resident.id} {...situation} />
      ))}
    </SituationsContext>
  );
}
