import { useAccount } from '@concierge/client';
import { links } from '@concierge/rules';
import { LoadingState } from '@concierge/ui';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { BlockedScreen } from './blocked';
import { PickUnitScreen } from './pickUnit';
import { SignInScreen } from './signIn';

/** Whichever step stands between the account and Home. */
export function EntranceScreen() {
  const { status } = useAccount();
  useEffect(() => {
    if (status === 'ready') router.dismissTo(links.home);
  }, [status]);
  switch (status) {
    case 'signed_out':
      return <SignInScreen />;
    case 'pick_unit':
      return <PickUnitScreen />;
    case 'not_enabled':
      return <BlockedScreen reason="notEnabled" />;
    case 'unreachable':
      return <BlockedScreen reason="unreachable" />;
    default:
      return <LoadingState />;
  }
}
