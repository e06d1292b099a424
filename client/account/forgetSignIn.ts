import { backgroundCheck, cacheStore, forgetFiles, notifications } from '@concierge/device';
import { saveSignIn } from '@concierge/state';
import { queryClient } from '../cache/queryClient';

/** Leaves nothing of the account on this device. Each step runs even if another fails. */
export async function forgetSignIn(): Promise<void> {
  const steps = [
    () => saveSignIn({ token: null, residentId: null }),
    () => queryClient.clear(),
    cacheStore.clear,
    notifications.dismiss,
    backgroundCheck.stop,
    forgetFiles,
  ];
  await Promise.allSettled(steps.map(async (step) => step()));
}
