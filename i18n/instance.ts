import { type Language, languages } from '@concierge/rules';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';

export const i18n = createInstance();

void i18n.init({
  lng: 'pt',
  supportedLngs: languages,
  fallbackLng: false,
  resources: {},
  initAsync: false,
  // React shows text as text, so escaping would only spoil names such as D'Ávila.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

export function currentLanguage(): Language {
  return i18n.language as Language;
}

export function useLanguage(): Language {
  return useTranslation(undefined, { i18n, useSuspense: false }).i18n.language as Language;
}
