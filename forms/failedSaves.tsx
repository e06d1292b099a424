import { common, useStrings } from '@concierge/i18n';
import { Banner, Column } from '@concierge/ui';
import { router, useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { closeBanner, placeOf, useBanners } from './drafts';
import { useResidentId } from './useResidentId';

const useKeyInSight = create<string | null>(() => null);

/** A form that is in sight shows its own failure, so its draft's banner hides meanwhile. */
export function useHiddenBanner(key: string, inSight: boolean): void {
  useLayoutEffect(() => (inSight ? hideBanner(key) : undefined), [key, inSight]);
}

function hideBanner(key: string) {
  useKeyInSight.setState(key, true);
  return () => useKeyInSight.setState((shown) => (shown === key ? null : shown), true);
}

function FailedSaveBanner({ draftKey, message }: { draftKey: string; message: string }) {
  const t = useStrings(common);
  const { residentId, link } = placeOf(draftKey);
  const isChosenUnit = residentId === useResidentId();
  if (!useIsFocused()) return null;
  return (
    <Column paddingHorizontal="margin" paddingVertical="gap">
      <Banner
        tone="danger"
        message={message}
        action={isChosenUnit ? { label: t('draft.open'), onPress: () => router.navigate(link) } : undefined}
        onClose={() => closeBanner(draftKey)}
      />
    </Column>
  );
}

/** Tells other screens of a save that failed. A toast is too brief for that, and a dialog would block Panic. */
export function FailedSaves() {
  const inSight = useKeyInSight();
  const [key, message] =
    Object.entries(useBanners()).find(([other, banner]) => banner && other !== inSight) ?? [];
  return key && message ? <FailedSaveBanner draftKey={key} message={message} /> : null;
}
