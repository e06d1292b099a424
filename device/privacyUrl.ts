import Constants from 'expo-constants';

/** The privacy policy that this build was made with. A release always has one. */
export function builtInPrivacyUrl(): string | undefined {
  const url: unknown = Constants.expoConfig?.extra?.privacyUrl;
  return typeof url === 'string' && url ? url : undefined;
}
