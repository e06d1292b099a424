import { touchTarget, useColors } from '@concierge/theme';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewStyle;
  /** How it shows that it is pressed. */
  feedback?: 'dim' | 'shrink' | 'fill';
}

/** The base of every control: thumb-sized, reachable by keyboard, and visibly pressed. */
export function Touchable({ style, feedback = 'dim', ...props }: TouchableProps) {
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
      style={({ pressed }) => [
        { minHeight: touchTarget, minWidth: touchTarget, justifyContent: 'center' },
        style,
        pressed && pressedStyle,
      ]}
    />
  );
}
