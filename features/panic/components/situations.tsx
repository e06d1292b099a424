import { useStrings } from '@concierge/i18n';
import { toast } from '@concierge/ui';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Stage } from '../situation';
import { strings } from '../strings';
import { SituationsContext, useWatchAlarms } from '../useSituations';

/** Draws nothing. Tells a screen reader of each stage, and says why the notice goes when an operator answers. */
function Announcer({ stage }: { stage: Stage }) {
  const t = useStrings(strings);
  const before = useRef(stage);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t(`${stage}.title`));
    if (stage === 'acknowledged' && ['sent', 'unanswered', 'unknown'].includes(before.current))
      toast.notice(t('answered'));
    before.current = stage;
  }, [stage, t]);
  return null;
}

/** Follows the alarms whichever screen or unit is open. The shell puts it around the tabs. */
export function Situations({ children }: PropsWithChildren) {
  const situations = useWatchAlarms();
  return (
    <SituationsContext value={situations}>
      {children}
      {situations.map(({ resident, stage }) => (
        <Announcer key={resident.id} stage={stage} />
      ))}
    </SituationsContext>
  );
}
