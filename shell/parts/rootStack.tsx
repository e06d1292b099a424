import { useAccount } from '@concierge/client';
import { LoadingState } from '@concierge/ui';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

void SplashScreen.preventAutoHideAsync();

/** The splash screen stays until there is a screen to show. After this long, a spinner takes its place. */
const longestSplashMs = 2_000;

/** The guard: the tabs exist only while the account has a chosen, enabled unit. */
export function RootStack() {
  const { status } = useAccount();
  const insets = useSafeAreaInsets();

  // Routing waits for the first answer, so that a link opened on a cold start is not turned away.
  const [started, setStarted] = useState(false);
  if (!started && status !== 'loading') setStarted(true);
  useEffect(() => {
    if (started) return SplashScreen.hide();
    const timer = setTimeout(SplashScreen.hide, longestSplashMs);
    return () => clearTimeout(timer);
  }, [started]);
  if (!started) return <LoadingState />;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'ready'} redirectTo="sign-in">
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'ready'} redirectTo="(tabs)">
        <Stack.Screen name="sign-in" options={{ contentStyle: { paddingBottom: insets.bottom } }} />
      </Stack.Protected>
    </Stack>
  );
}
