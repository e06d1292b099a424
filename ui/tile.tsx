import { radius, space, useColors } from '@concierge/theme';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconBadge, type IconDefinition } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export function Tile({ icon, label, onPress }: { icon: IconDefinition; label: string; onPress: () => void }) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      feedback="shrink"
      onPress={() => onPress()}
      style={{
        flexGrow: 1,
        flexBasis: fontScale > 1.3 ? '100%' : '40%',
        gap: 10,
        padding: space.inner + 2,
        borderRadius: radius.surface,
        backgroundColor: colors.card,
      }}
    >
      <IconBadge icon={icon} />
      <Text kind="title">{label}</Text>
    </Touchable>
  );
}

/** Two tiles a row, or one when the text is large. */
export function TileGrid({ children }: PropsWithChildren) {
  return (
    <Row flexWrap="wrap" alignItems="stretch" gap="gap">
      {children}
    </Row>
  );
}
