import { useWindowDimensions } from 'react-native';

/** The screen's width divided by the text scale: with text at 200%, half as much fits. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on the smallest phones, where generous spacing would push the point of a screen out of sight. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height < 700;
}

/** True when words need the whole width, so that what sits beside them must stack or go. */
export function useLargeText(): boolean {
  return useTextWidth() < 280;
}
