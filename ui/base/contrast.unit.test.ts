import { accentNames, paletteOf } from '@concierge/theme/palette';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The luminance of a colour, laid over another when it is a tint. */
function luminance(hex, under = hex) {
  const [red, green, blue, alpha = 1] = channels(hex);
  const [r, g, b] = [red, green, blue]
    .map((value, index) => value * alpha + channels(under)[index] * (1 - alpha))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink, ground, under = ground) {
  const both = [luminance(ink) + 0.05, luminance(ground, under) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

const inks = ['text', 'muted', 'good', 'warning', 'danger', 'accent'];
const pairs = [
  ...inks.flatMap((ink) => ['page', 'card', 'fill'].map((ground) => [ink, ground])),
  ['accent', 'accentTint'],
  ['onAccent', 'accent'],
  ['onPanic', 'panic'],
];

test.each(['light', 'dark'])('text has AA contrast in the %s theme, with every accent', (scheme) => {
  const faint = accentNames.flatMap((accent) => {
    const colors = paletteOf(scheme, accent);
    return pairs.flatMap(([ink, ground]) =>
      ['page', 'card'].flatMap((under) => {
        const ratio = contrast(colors[ink], colors[ground], colors[under]);
        return ratio < 4.5 ? `${accent}: ${ink} on ${ground} over ${under} is ${ratio.toFixed(2)}` : [];
      }),
    );
  });
  expect(faint).toEqual([]);
});

test.each(['light', 'dark'])(
  'the battery gauge stands out 3 to 1 from its card in the %s theme',
  (scheme) => {
    const { battery, card } = paletteOf(scheme);
    expect(contrast(battery, card)).toBeGreaterThan(3);
  },
);
