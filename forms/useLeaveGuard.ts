import { common, useStrings } from '@concierge/i18n';
import { confirm } from '@concierge/ui';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

/** Asks before the screen is left, while `unsaved` holds. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): void {
  const t = useStrings(common);
  const [discarded, setDiscarded] = useState(false);
  usePreventRemove(unsaved && !discarded, async ({ repeat }) => {
    const agreed = await confirm({
      title: t('discard.title'),
      body: t('discard.body'),
      action: t('discard.action'),
      dismiss: t('discard.keep'),
      destructive: true,
    });
    if (!agreed) return;
    onDiscard?.();
    setDiscarded(true);
    repeat();
  });
}
