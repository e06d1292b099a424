import { unitNameOf, useAccount, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Button, callConcierge, Column, IconButton, Row, Text } from '@concierge/ui';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { dismissAttempt } from '../attempts';
import { isUrgent } from '../situation';
import { strings } from '../strings';
import { type ResidentSituation, SituationsContext } from '../useSituations';

function AlarmNotice({ resident, stage }: ResidentSituation) {
  const t = useStrings(strings);
  const { residents } = useAccount();
  const chosen = useResident();
  if (!useIsFocused()) return null;
  const about = [
    t('title'),
    resident.person_id !== chosen.person_id && resident.name,
    resident.unit_id !== chosen.unit_id && unitNameOf(resident, residents),
  ];
  return (
    <Row
      role="alert"
      flexWrap="wrap"
      gap="gap"
      paddingHorizontal="margin"
      paddingVertical="inner"
      backgroundColor="dangerTint"
    >
      <Column flexGrow={1} flexBasis={120}>
        <Text kind="title" maxFontSizeMultiplier={1.4}>
          {t(`${stage}.title`)}
        </Text>
        <Text kind="detail" color="text" maxFontSizeMultiplier={1.4}>
          {about.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Button
        variant="panic"
        icon={faPhone}
        label={t('call')}
        onPress={() => callConcierge(resident.condominium.concierge_phone)}
      />
      {stage === 'failed' && (
        <IconButton
          bare
          icon={faXmark}
          color="muted"
          label={t('dismiss')}
          onPress={() => dismissAttempt(resident.id, 'failed')}
        />
      )}
    </Row>
  );
}

/** Says on any screen, and for any of the person's units, that they should call. */
export function AlarmNotices() {
  return use(SituationsContext)
    .filter(({ stage }) => isUrgent(stage))
    .map((situation) => <AlarmNotice key={situation.resident.id} {...situation} />);
}
