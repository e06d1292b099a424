import { isShared, unitNameOf, useAccount } from '@concierge/client';
import { common, useStrings } from '@concierge/i18n';
import { Banner, callConcierge, Column } from '@concierge/ui';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { dismissAttempt } from '../attempts';
import { isUrgent } from '../situation';
import { strings } from '../strings';
import { type ResidentSituation, SituationsContext } from '../useSituations';

function AlarmNotice({ resident, stage }: ResidentSituation) {
  const t = useStrings(strings);
  const shared = useStrings(common);
  const { residents } = useAccount();
  if (!useIsFocused()) return null;
  const about = [
    t('title'),
    isShared(residents) && resident.name,
    residents.length > 1 && unitNameOf(resident, residents),
  ];
  return (
    <Column paddingHorizontal="margin" paddingVertical="gap">
      <Banner
        tone="danger"
        icon={faTriangleExclamation}
        message={`${about.filter(Boolean).join(' · ')}\n${t(`${stage}.title`)}`}
        action={{
          label: shared('callConcierge'),
          onPress: () => callConcierge(resident.condominium.concierge_phone),
        }}
        onClose={stage === 'failed' ? () => dismissAttempt(resident.id, 'failed') : undefined}
      />
    </Column>
  );
}

/** Says on any screen, and for any of the person's units, that they should call. */
export function AlarmNotices() {
  return use(SituationsContext)
    .filter(({ stage }) => isUrgent(stage))
    .map((situation) => <AlarmNotice key={situation.resident.id} {...situation} />);
}
