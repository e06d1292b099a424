import { type ColorName, radius, space, useColors } from '@concierge/theme';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconDefinition } from '../base/icon';
import { Column } from '../base/layout';
import { Text } from '../base/text';
import { useLargeText } from '../base/screenSize';
import { Touchable } from '../base/touchable';

const variants = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'accent', ground: 'accentTint' },
  plain: { ink: 'accent' },
  destructive: { ink: 'danger', ground: 'card' },
  panic: { ink: 'onPanic', ground: 'panic' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconDefinition;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, busy, disabled }: ButtonProps) {
  const colors = useColors();
  const largeText = useLargeText();
  const look: { ink: ColorName; ground?: ColorName } = variants[variant];
  const ink = disabled ? 'muted' : look.ink;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.gap,
        minHeight: look.ground ? 50 : 44,
        paddingHorizontal: space.margin,
        paddingVertical: space.gap,
        borderRadius: radius.control,
        backgroundColor: look.ground && colors[disabled ? 'fill' : look.ground],
      }}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && !largeText && <Icon icon={icon} size={16} color={ink} />
      )}
      <Text kind="title" color={ink} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconDefinition;
  /** Without the tinted disc behind the icon. */
  bare?: boolean;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, disabled, bare, color = 'accent' }: IconButtonProps) {
  const disc = disabled ? 'fill' : 'accentTint';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={{ alignItems: 'center' }}
    >
      <Column
        width={38}
        height={38}
        borderRadius="pill"
        backgroundColor={bare ? undefined : disc}
        alignItems="center"
        justifyContent="center"
      >
        <Icon icon={icon} size={bare ? 20 : 17} color={disabled ? 'muted' : color} />
      </Column>
    </Touchable>
  );
}
