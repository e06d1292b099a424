import { common, useStrings } from '@concierge/i18n';
import { Banner, Column } from '@concierge/ui';
import { router, useIsFocused, usePathname } from 'expo-router';
import { closeBanner, draftKey, placeOf, useBanners } from './drafts';
import { useResidentId } from './useResidentId';

function FirstBanner() {
  const t = useStrings(common);
  const chosenId = useResidentId();
  // A form that is in sight shows its own failure.
  const inSight = draftKey(chosenId, usePathname());
  const [key, message] =
    Object.entries(useBanners()).find(([other, banner]) => banner && other.split('?')[0] !== inSight) ?? [];
  if (!useIsFocused() || !key || !message) return null;
  const { residentId, link } = placeOf(key);
  const open = { label: t('draft.open'), onPress: () => router.navigate(link) };
  return (
    <Column paddingHorizontal="margin" paddingVertical="gap">
      <Banner
        tone="danger"
        message={message}
        action={residentId === chosenId ? open : undefined}
        onClose={() => closeBanner(key)}
      />
    </Column>
  );
}

/** Tells other screens of a save that failed. A toast is too brief for that, and a dialog would block Panic. */
export function FailedSaves() {
  return useBanners((banners) => Object.values(banners).some(Boolean)) && <FirstBanner />;
}
