import { backgroundCheck, cacheStore, notifications, onForeground, randomId } from '@concierge/device';
import { queryClient } from '../cache/queryClient';
import { isWorthRetrying, retryDelayMs } from '../cache/retries';
import { getGetMeQueryOptions } from '../generated';
import { onFrame } from '../live/frames';
import { checkForAlerts, type CheckOptions } from './newAlerts';
import type { PushChannel } from './pushChannel';

const tokenKey = 'push-token';

/** The real channel, with no vendor: the socket while the app is open, and the background check while it is not. */
export function devicePushChannel(channelName: string): PushChannel {
  return {
    async register() {
      if ((await notifications.ask(channelName)) !== 'granted') return null;
      await backgroundCheck.start();
      const token = (await cacheStore.getItem(tokenKey)) ?? `local:${randomId()}`;
      await cacheStore.setItem(tokenKey, token);
      return token;
    },

    onMessage(listener) {
      let isListening = true;
      let retry: ReturnType<typeof setTimeout> | undefined;
      // A check that fails has lost nothing: the next one finds the same alerts.
      const check = (options?: CheckOptions, failures = 0) =>
        void checkForAlerts(listener, options).catch((error: unknown) => {
          if (!isListening || !isWorthRetrying(error)) return;
          clearTimeout(retry);
          retry = setTimeout(() => check(options, failures + 1), retryDelayMs(failures + 1, error));
        });
      const knownUnits = () => queryClient.getQueryData(getGetMeQueryOptions().queryKey)?.residents;
      const checkKnownUnits = () => check({ residents: knownUnits() });
      // For a unit that is not known yet, the check asks the server for the account.
      const checkInboxOf = (heard: NonNullable<CheckOptions['heard']>) => {
        const isKnown = knownUnits()?.some(({ id }) => id === heard.resident_id);
        check({ heard, residents: isKnown ? knownUnits() : undefined });
      };
      const stops = [
        onForeground(check),
        onFrame((frame) => {
          if (frame.type === 'alert') checkInboxOf(frame.alert);
          const isRevised = frame.type === 'changed' && frame.topics.includes('alerts');
          if (isRevised || frame.type === 'ready' || frame.type === 'alerts_read') checkKnownUnits();
        }),
      ];
      checkKnownUnits();
      return () => {
        isListening = false;
        clearTimeout(retry);
        stops.forEach((stop) => stop());
      };
    },
  };
}
