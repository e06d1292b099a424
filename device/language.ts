import { getLocales } from 'expo-localization';

/** The device's languages in order of preference, written as in an `Accept-Language` header. */
export function deviceLanguageTags(): string {
  return getLocales()
    .map((locale) => locale.languageTag)
    .join(',');
}
