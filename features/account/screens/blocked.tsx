import { endSession, useAccount, useGetMe } from '@concierge/client';
import { common, useStrings } from '@concierge/i18n';
import { Button, Screen } from '@concierge/ui';
import { faBuildingLock } from '@fortawesome/free-solid-svg-icons/faBuildingLock';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useTransition } from 'react';
import { Intro } from '../components/intro';
import { strings } from '../strings';

const icons = { notEnabled: faBuildingLock, unreachable: faWifi };

/** Signed in, with no way on: no enabled unit, or no answer from the server and no saved one. */
export function BlockedScreen({ reason }: { reason: keyof typeof icons }) {
  const t = useStrings(strings);
  const shared = useStrings(common);
  const { retry } = useAccount();
  // An account that is not enabled has no socket to hear of a reactivation.
  useGetMe({ query: { enabled: reason === 'notEnabled', refetchInterval: 5_000 } });
  const [checking, check] = useTransition();
  return (
    <Screen
      footer={
        <>
          <Button variant="secondary" label={shared('retry')} busy={checking} onPress={() => check(retry)} />
          <Button variant="plain" label={shared('signOut')} onPress={endSession} />
        </>
      }
    >
      <Intro icon={icons[reason]} tone="warning" title={t(`${reason}.title`)} body={t(`${reason}.body`)} />
    </Screen>
  );
}
