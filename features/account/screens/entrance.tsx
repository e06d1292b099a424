import { useAccount } from '@concierge/client';
import { LoadingState } from '@concierge/ui';
import { BlockedScreen } from './blocked';
import { PickUnitScreen } from './pickUnit';
import { SignInScreen } from './signIn';

/** Whichever step stands between the account and Home. */
export function EntranceScreen() {
  const { status } = useAccount();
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
