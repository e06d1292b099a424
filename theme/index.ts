export * from './fonts';
export * from './metrics';
export type { AccentName, ColorName, Palette, Scheme, Tone } from './palette';
export * from './provider';
