import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls back each time that the resident comes back to this screen, from another screen or tab. */
export function useRefreshOnReturn(refresh: () => unknown): void {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(refresh);
  useEffect(() => {
    let wasLeft = false;
    const stops = [
      navigation.addListener('blur', () => (wasLeft = true)),
      navigation.addListener('focus', () => wasLeft && onReturn()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}
