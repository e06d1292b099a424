import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { fontFamilies } from './fonts';
import { radius, space } from './metrics';
import { type AccentName, accentNames, type Palette, paletteOf, type Scheme } from './palette';

const schemes: Scheme[] = ['light', 'dark'];

/** `light` and `dark`, and under each a sub-theme per accent, such as `dark_teal`. */
export const themes = Object.fromEntries(
  schemes.flatMap((scheme) => [
    [scheme, paletteOf(scheme)],
    ...accentNames.map((accent) => [`${scheme}_${accent}`, paletteOf(scheme, accent)]),
  ]),
) as Record<Scheme | `${Scheme}_${AccentName}`, Palette>;

const font = (family: string) => createFont({ family, size: { body: 16 } });

export const tamaguiConfig = createTamagui({
  themes,
  tokens: createTokens({ space, radius, size: {}, zIndex: {}, color: {} }),
  fonts: {
    regular: font(fontFamilies.regular),
    semibold: font(fontFamilies.semibold),
    bold: font(fontFamilies.bold),
  },
  settings: {
    defaultFont: 'regular',
    defaultPosition: 'relative',
    styleCompat: 'react-native',
    disableSSR: true,
    // Screens mount far more often than the scheme changes.
    optimizeFor: 'first-render',
  },
});

type Config = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads its types from this merge.
  interface TamaguiCustomConfig extends Config {}
}
