import { links } from '@concierge/rules';
import { router } from 'expo-router';

/** Leaves the screen, for Home when nothing lies under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(links.home);
}
