import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { panicStatuses } from '@concierge/rules';
import type { Tone } from '@concierge/theme';
import {
  BlockRow,
  CallConcierge,
  Group,
  IconBadge,
  type IconDefinition,
  LoadingState,
  MediaRow,
  Text,
  useDates,
  ValueRow,
} from '@concierge/ui';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faHeadset } from '@fortawesome/free-solid-svg-icons/faHeadset';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { isUnderWay } from '../attempts';
import { strings } from '../strings';
import type { Alarm, Stage } from '../useAlarm';
import { Wait } from './wait';

const looks: Record<Stage, { icon: IconDefinition; tone: Tone }> = {
  sending: { icon: faPaperPlane, tone: 'muted' },
  retrying: { icon: faWifi, tone: 'danger' },
  failed: { icon: faTriangleExclamation, tone: 'danger' },
  limited: { icon: faClock, tone: 'warning' },
  sent: { icon: faCheck, tone: 'good' },
  unanswered: { icon: faTriangleExclamation, tone: 'danger' },
  acknowledged: { icon: faHeadset, tone: 'good' },
  closed: { icon: faCheck, tone: 'muted' },
};

const stamps = { sent: 'created_at', acknowledged: 'acknowledged_at', closed: 'closed_at' } as const;

/** What is happening to the alarm, the call to make until an operator has it, and the time of each step. */
export function AlarmStatus({ stage, event, until }: Alarm & { stage: Stage }) {
  const t = useStrings(strings);
  const dates = useDates();
  const { condominium } = useResident();
  const answered = stage === 'acknowledged' || stage === 'closed';
  const title = t(`${stage}.title`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  const when = (at: string) => (dates.dayOf(at) === dates.today ? dates.time(at) : dates.instant(at));

  return (
    <Group>
      <BlockRow>
        <MediaRow media={<IconBadge {...looks[stage]} size={48} />}>
          <Text kind="heading" role="alert" maxFontSizeMultiplier={1.7}>
            {title}
          </Text>
          {stage !== 'limited' && <Text color="muted">{t(`${stage}.body`)}</Text>}
          {until !== undefined && (
            <Text color="muted">
              <Wait key={until} until={until} />
            </Text>
          )}
        </MediaRow>
        {(!answered || until !== undefined) && (
          <CallConcierge
            phone={condominium.concierge_phone}
            variant={looks[stage].tone === 'danger' ? 'panic' : 'primary'}
          />
        )}
      </BlockRow>
      {isUnderWay(stage) && <LoadingState small />}
      {panicStatuses.map((step) => {
        const at = event?.[stamps[step]];
        return at && <ValueRow key={step} label={t(`steps.${step}`)} value={when(at)} />;
      })}
    </Group>
  );
}
