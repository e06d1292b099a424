import { columnWidth, fontFamilies, useColors, useScheme } from '@concierge/theme';
import { ThemeProvider } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';

const regular = { fontFamily: fontFamilies.regular, fontWeight: 'normal' } as const;
const semibold = { ...regular, fontFamily: fontFamilies.semibold };

/** Wraps the whole app: the navigators' font and colours, and a phone-width column in a wide browser window. */
export function Frame({ children }: PropsWithChildren) {
  const colors = useColors();
  const navigationTheme = {
    dark: useScheme() === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.hairline,
      notification: colors.accent,
    },
    fonts: { regular, medium: semibold, bold: semibold, heavy: semibold },
  };
  return (
    <View style={{ flex: 1, alignItems: 'center', backgroundColor: colors.fill }}>
      <View
        style={{
          flex: 1,
          width: '100%',
          maxWidth: Platform.select({ web: columnWidth }),
          backgroundColor: colors.page,
        }}
      >
        <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      </View>
    </View>
  );
}
