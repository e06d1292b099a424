const surfaces = {
  light: {
    page: '#F2F2F5',
    card: '#FFFFFF',
    fill: '#E4E4E9',
    hairline: '#D9D9DE',
    text: '#17171A',
    muted: '#5B5B64',
    good: '#17703A',
    warning: '#A34400',
    battery: '#DE6400',
    danger: '#B9232B',
    onAccent: '#FFFFFF',
    scrim: '#00000066',
  },
  dark: {
    page: '#000000',
    card: '#1A1A1D',
    fill: '#2C2C31',
    hairline: '#35353B',
    text: '#F2F2F4',
    muted: '#A8A8B1',
    good: '#5FD38A',
    warning: '#FFB84D',
    battery: '#FFB84D',
    danger: '#FF8F8A',
    onAccent: '#000000',
    scrim: '#000000B3',
  },
};

const accents = {
  purple: { light: '#7A3DB8', dark: '#C79BF2' },
  amber: { light: '#A34400', dark: '#FFB84D' },
  blue: { light: '#0D5DB0', dark: '#6FB7FF' },
  teal: { light: '#066D66', dark: '#45D0BF' },
  indigo: { light: '#4550C4', dark: '#A3ADFF' },
  pink: { light: '#A8216F', dark: '#FF94CF' },
  green: { light: '#17703A', dark: '#5FD38A' },
  slate: { light: '#475A70', dark: '#A9BDD4' },
};

export type Scheme = keyof typeof surfaces;
export type AccentName = keyof typeof accents;
export const accentNames = Object.keys(accents) as AccentName[];

/** The colour at 12%. */
const tint = (color: string) => `${color}1F`;

export function paletteOf(scheme: Scheme, accentName: AccentName = 'purple') {
  const surface = surfaces[scheme];
  const accent = accents[accentName][scheme];
  return {
    ...surface,
    accent,
    accentTint: tint(accent),
    goodTint: tint(surface.good),
    warningTint: tint(surface.warning),
    dangerTint: tint(surface.danger),
    mutedTint: tint(surface.muted),
    panic: '#CE2029',
    onPanic: '#FFFFFF',
  };
}

export type Palette = ReturnType<typeof paletteOf>;
export type ColorName = keyof Palette;

/** The colours that carry a meaning. Each has a tint. */
export type Tone = 'accent' | 'good' | 'warning' | 'danger' | 'muted';
