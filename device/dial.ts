import { openURL } from 'expo-linking';

/** Opens the dialer on a number. False when the device cannot make calls. */
export function dial(phone: string): Promise<boolean> {
  return openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => false);
}
