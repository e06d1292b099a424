import { type ColorName, type Tone, useColors } from '@concierge/theme';
import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { Column } from './layout';

export type { IconDefinition };

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the words beside it, or its control's label, carry the meaning. */
export function Icon({ icon, size = 18, color = 'accent' }: IconProps) {
  return (
    <Column aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={useColors()[color]} />
    </Column>
  );
}

/** An icon on a tint of its colour. */
export function IconBadge({ icon, size = 40, tone = 'accent' }: Omit<IconProps, 'color'> & { tone?: Tone }) {
  return (
    <Column
      width={size}
      height={size}
      borderRadius={Math.round(size * 0.3)}
      backgroundColor={`${tone}Tint`}
      alignItems="center"
      justifyContent="center"
    >
      <Icon icon={icon} size={Math.round(size * 0.45)} color={tone} />
    </Column>
  );
}
