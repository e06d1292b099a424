import { onBackground, onForeground } from '@concierge/device';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(listener: () => void) {
  const stops = [onForeground(listener), onBackground(listener)];
  return () => stops.forEach((stop) => stop());
}

/** Whether the resident can see this screen: no other covers it, and the app is in front. */
export function useIsOnScreen(): boolean {
  const isInFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && isInFront;
}
