import { styled, Text as BaseText } from '@tamagui/core';

/** All text. `kind` picks a style of LOOK.md, and `color` takes a theme colour such as `muted`. */
export const Text = styled(BaseText, {
  color: 'text',
  fontFamily: 'regular',
  fontSize: 16,
  lineHeight: '22px',
  // A browser would centre it inside a button.
  textAlign: 'left',
  flexShrink: 1,
  minWidth: 0,
  variants: {
    kind: {
      largeTitle: { fontFamily: 'bold', fontSize: 32, lineHeight: '38px', letterSpacing: -0.6 },
      figure: { fontFamily: 'bold', fontSize: 26, lineHeight: '32px', letterSpacing: -0.4 },
      heading: { fontFamily: 'semibold', fontSize: 20, lineHeight: '26px', letterSpacing: -0.2 },
      title: { fontFamily: 'semibold' },
      body: {},
      label: { fontFamily: 'semibold', fontSize: 14, lineHeight: '19px' },
      detail: { fontSize: 14, lineHeight: '19px', color: 'muted' },
      caption: { fontSize: 12, lineHeight: '16px', color: 'muted' },
    },
  } as const,
});
