import { radius, space, useColors } from '@concierge/theme';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Children, createContext, type PropsWithChildren, use } from 'react';
import { Icon, IconBadge, type IconDefinition } from '../base/icon';
import { Column, Row } from '../base/layout';
import { Text } from '../base/text';
import { useLargeText, useTextWidth } from '../base/screenSize';
import { Touchable } from '../base/touchable';

const FillsRowContext = createContext(false);

export function Tile({ icon, label, onPress }: { icon: IconDefinition; label: string; onPress: () => void }) {
  const colors = useColors();
  const wide = use(FillsRowContext);
  const largeText = useLargeText();
  return (
    <Touchable
      feedback="shrink"
      onPress={() => onPress()}
      style={{
        flex: 1,
        flexDirection: wide ? 'row' : 'column',
        alignItems: 'center',
        gap: wide ? space.inner : space.gap,
        paddingVertical: space.inner + 2,
        paddingHorizontal: wide ? space.margin : space.tight,
        borderRadius: radius.surface,
        backgroundColor: colors.card,
      }}
    >
      <IconBadge icon={icon} />
      <Text kind={wide ? 'title' : 'label'} flexGrow={wide ? 1 : 0}>
        {label}
      </Text>
      {wide && !largeText && <Icon icon={faChevronRight} size={13} color="muted" />}
    </Touchable>
  );
}

/** Three tiles a row, or fewer as the room for text shrinks. The first row takes the remainder, so the last is full. */
export function TileGrid({ children }: PropsWithChildren) {
  const textWidth = useTextWidth();
  const columns = textWidth >= 355 ? 3 : textWidth >= 250 ? 2 : 1;
  const tiles = Children.toArray(children);
  const rows = [];
  for (let end = tiles.length; end > 0; end -= columns)
    rows.unshift(tiles.slice(Math.max(0, end - columns), end));
  return (
    <Column gap="gap">
      {rows.map((row, index) => (
        <Row key={index} alignItems="stretch" gap="gap">
          <FillsRowContext value={row.length === 1}>{row}</FillsRowContext>
        </Row>
      ))}
    </Column>
  );
}
