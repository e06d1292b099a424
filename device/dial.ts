import { openURL } from 'expo-linking';

/** Opens the dialer on a number. False when the device cannot make calls. */
export function dial(digits: string): Promise<boolean> {
  return openURL(`tel:${digits}`).catch(() => false);
}
