import { onConnectionChange, onForeground, watchConnection } from '@concierge/device';
import { restoreSignIn } from '@concierge/state';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import { AccountProvider } from './account/accountProvider';
import { revokeLeftovers } from './account/revocations';
import { queryClient } from './cache/queryClient';

/** Gives the app its sign-in, its server data and its live connection. */
export function ClientProvider({ children }: PropsWithChildren) {
  useEffect(() => {
    onlineManager.setEventListener(onConnectionChange);
    focusManager.setEventListener((focused) => onForeground(() => focused()));
    void restoreSignIn();
    void revokeLeftovers();
    const stops = [
      watchConnection(),
      onConnectionChange((online) => online && revokeLeftovers()),
      onForeground(revokeLeftovers),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <AccountProvider>{children}</AccountProvider>
    </QueryClientProvider>
  );
}
