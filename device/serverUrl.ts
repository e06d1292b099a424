import Constants from 'expo-constants';

/** The server's address, with no slash at the end. */
export function serverUrl(): string {
  const url: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof url !== 'string') throw new Error('This build has no server address in extra.apiUrl.');
  return url.replace(/\/+$/, '');
}
