/** Asked of the browser itself: `expo-localization` would work out each language's currency and separators as well. */
export const deviceLanguageTags = (): string => navigator.languages.join(',');
