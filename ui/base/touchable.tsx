import { touchTarget, useColors } from '@concierge/theme';
import { useId } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewStyle;
  /** How it shows that it is pressed. */
  feedback?: 'dim' | 'shrink' | 'fill';
}

let lastPressedId: string | undefined;

/**
 * A browser draws a new screen at once, so the second tap of a double tap lands on whatever took the first one's place.
 * Its `detail` counts the taps.
 */
function isStrayTap(id: string, event?: GestureResponderEvent): boolean {
  const { detail = 1 } = (event?.nativeEvent ?? {}) as { detail?: number };
  if (detail > 1 && id !== lastPressedId) return true;
  lastPressedId = id;
  return false;
}

/** The base of every control: thumb-sized, reachable by keyboard, and visibly pressed. */
export function Touchable({ style, feedback = 'dim', onPress, ...props }: TouchableProps) {
  const id = useId();
  const colors = useColors();
  const pressedStyle: ViewStyle = {
    dim: { opacity: 0.65 },
    shrink: { transform: [{ scale: 0.97 }] },
    fill: { backgroundColor: colors.fill },
  }[feedback];
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => isStrayTap(id, event) || onPress?.(event)}
      style={({ pressed }) => [
        { minHeight: touchTarget, minWidth: touchTarget, justifyContent: 'center' },
        style,
        pressed && pressedStyle,
      ]}
    />
  );
}
