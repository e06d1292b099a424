export * from './common';
export { currentLanguage, setLanguage, useLanguage } from './instance';
export * from './strings';
export type { Translate } from './types';
