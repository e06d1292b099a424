import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { panicStatuses } from '@concierge/rules';
import type { Tone } from '@concierge/theme';
import {
  Button,
  CallConcierge,
  Column,
  Group,
  IconBadge,
  type IconDefinition,
  LoadingState,
  MediaRow,
  Text,
  useDates,
} from '@concierge/ui';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faHeadset } from '@fortawesome/free-solid-svg-icons/faHeadset';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { dismissAttempt, isUnderWay } from '../attempts';
import { isUrgent, type Situation, type Stage } from '../situation';
import { strings } from '../strings';
import { Wait } from './wait';

const looks: Record<Stage, { icon: IconDefinition; tone: Tone }> = {
  sending: { icon: faPaperPlane, tone: 'muted' },
  retrying: { icon: faWifi, tone: 'danger' },
  failed: { icon: faTriangleExclamation, tone: 'danger' },
  limited: { icon: faClock, tone: 'warning' },
  sent: { icon: faCheck, tone: 'good' },
  unanswered: { icon: faTriangleExclamation, tone: 'danger' },
  unknown: { icon: faWifi, tone: 'danger' },
  acknowledged: { icon: faHeadset, tone: 'good' },
  closed: { icon: faCheck, tone: 'muted' },
};

const stamps = { sent: 'created_at', acknowledged: 'answered_at', closed: 'closed_at' } as const;

/** What is happening to the alarm, and the time of each step. The call is there whatever the stage. */
export function AlarmStatus({ stage, alarm, failedAt, waitUntil }: Situation) {
  const t = useStrings(strings);
  const dates = useDates();
  const { id, condominium } = useResident();
  const when = (at: string) => (dates.dayOf(at) === dates.today ? dates.time(at) : dates.instant(at));
  const steps = [
    { step: 'tried', at: failedAt && new Date(failedAt).toISOString() } as const,
    ...panicStatuses.map((step) => ({ step, at: alarm?.[stamps[step]] })),
  ].flatMap(({ step, at }) => (at ? `${t(`steps.${step}`)}\u00a0${when(at)}` : []));

  return (
    <Group note={steps.join(' · ')}>
      <Column padding="margin" gap="inner">
        <MediaRow media={<IconBadge {...looks[stage]} size={44} />}>
          <Text kind="heading" role="alert" maxFontSizeMultiplier={1.7}>
            {t(`${stage}.title`)}
          </Text>
        </MediaRow>
        {stage !== 'limited' && <Text color="muted">{t(`${stage}.body`)}</Text>}
        {waitUntil !== undefined && (
          <Text>
            <Wait key={waitUntil} until={waitUntil} />
          </Text>
        )}
        <CallConcierge phone={condominium.concierge_phone} variant={isUrgent(stage) ? 'panic' : 'primary'} />
      </Column>
      {stage === 'failed' && (
        <Button variant="plain" label={t('dismiss')} onPress={() => dismissAttempt(id, 'failed')} />
      )}
      {isUnderWay(stage) && <LoadingState small />}
    </Group>
  );
}
