import { TamaguiProvider, Theme, useThemeName } from '@tamagui/core';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { tamaguiConfig, themes } from './config';
import type { AccentName, Palette, Scheme } from './palette';

export function useScheme(): Scheme {
  return useThemeName().startsWith('dark') ? 'dark' : 'light';
}

/** Light or dark as the system is, with the purple accent. */
export function ThemeRoot({ children }: PropsWithChildren) {
  // Asked here only: Chromium drops the change event if a render reads the new scheme first.
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
      {children}
    </TamaguiProvider>
  );
}

/** Gives everything inside it this accent. */
export function Accent({ name, children }: PropsWithChildren<{ name: AccentName }>) {
  // Tamagui would leave out the class of an accent that is already in force, which a modal does not inherit.
  return (
    <Theme forceClassName name={name}>
      {children}
    </Theme>
  );
}

export function useAccentName(): AccentName {
  return (useThemeName().split('_')[1] ?? 'purple') as AccentName;
}

/** The current colours as plain values, for SVG and for components that are not Tamagui's. */
export function useColors(): Palette {
  return themes[useThemeName() as keyof typeof themes];
}
