import type { Language } from '@concierge/rules';
import { i18n, useLanguage } from './instance';
import type { Phrases, SameKeys, Translate } from './types';

/** A namespace's translator for each language. */
export type Strings<Tree> = Record<Language, Translate<Tree>>;

/** Registers a namespace. The compiler checks that both languages have the same keys, and each call's values. */
export function defineStrings<const Tree extends Phrases>(
  namespace: string,
  phrases: { en: Tree; pt: NoInfer<SameKeys<Tree>> },
): Strings<Tree> {
  const translator = (language: Language) => {
    i18n.addResourceBundle(language, namespace, phrases[language]);
    return (path: string, values?: { count?: number }) => {
      // Hermes has no `Intl.PluralRules`, and where it exists it words a Portuguese zero as singular.
      const counted = `${path}_${values?.count === 1 ? 'one' : 'other'}`;
      return i18n.t([counted, path], { lng: language, ns: namespace, replace: values });
    };
  };
  return { en: translator('en'), pt: translator('pt') } as Strings<Tree>;
}

/** The translator in the reader's language. Outside a component, use `strings[currentLanguage()]`. */
export function useStrings<Translator>(strings: Record<Language, Translator>): Translator {
  return strings[useLanguage()];
}
