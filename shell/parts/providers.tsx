import { ClientProvider } from '@concierge/client';
import { deviceLanguageTags } from '@concierge/device';
import { features } from '@concierge/features';
import { setLanguage } from '@concierge/i18n';
import { pickLanguage } from '@concierge/rules';
import { ThemeRoot } from '@concierge/theme';
import { ConfirmHost, FeaturesContext, ToastHost } from '@concierge/ui';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Frame } from './frame';
import { clearMessagesAtSignOut } from './signOut';

const language = pickLanguage(deviceLanguageTags());
setLanguage(language);
if (Platform.OS === 'web') document.documentElement.lang = language;
clearMessagesAtSignOut();

export function Providers({ children }: PropsWithChildren) {
  return (
    // In a browser, the router's own provider always reports insets of zero.
    <SafeAreaProvider>
      <ThemeRoot>
        <ClientProvider>
          <FeaturesContext value={features}>
            <Frame>{children}</Frame>
          </FeaturesContext>
        </ClientProvider>
        <ConfirmHost />
        <ToastHost />
        <StatusBar style="auto" />
      </ThemeRoot>
    </SafeAreaProvider>
  );
}
