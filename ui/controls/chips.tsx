import { haptics } from '@concierge/device';
import { common, useStrings } from '@concierge/i18n';
import { space } from '@concierge/theme';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { type ComponentRef, type PropsWithChildren, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from './button';
import { Icon, type IconDefinition } from '../base/icon';
import { Row } from '../base/layout';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Shows a chevron, for a chip that opens a sheet. */
  opens?: boolean;
  icon?: IconDefinition;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected = false, opens, icon, disabled }: ChipProps) {
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      accessibilityState={{ selected }}
      aria-pressed={opens ? undefined : selected}
      disabled={disabled}
      style={{ paddingVertical: space.tight }}
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      <Row
        gap={6}
        minHeight={34}
        paddingHorizontal="inner"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor={selected ? 'accent' : 'fill'}
        opacity={disabled ? 0.5 : 1}
      >
        {icon && <Icon icon={icon} size={13} color={ink} />}
        <Text kind="label" color={ink} paddingVertical={2}>
          {label}
        </Text>
        {opens && <Icon icon={faChevronDown} size={11} color={ink} />}
      </Row>
    </Touchable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** Pass it while a filter is set. */
  onClear?: () => void;
  /** Scrolls to this end of the row, to bring a chosen chip into view. */
  reveal?: 'start' | 'end';
}

function scrollTo(row: ComponentRef<typeof ScrollView> | null, end: ChipRowProps['reveal']): void {
  if (end === 'start') row?.scrollTo({ x: 0 });
  if (end === 'end') row?.scrollToEnd();
}

/** Runs to the screen's edges from inside the page's margins. */
export function ChipRow({ onClear, reveal, children }: ChipRowProps) {
  const t = useStrings(common);
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => scrollTo(row.current, reveal), [reveal]);
  return (
    <ScrollView
      ref={row}
      onContentSizeChange={() => scrollTo(row.current, reveal)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -space.margin }}
      contentContainerStyle={{ gap: space.gap, paddingHorizontal: space.margin, alignItems: 'center' }}
    >
      {onClear && <IconButton icon={faXmark} label={t('clearFilters')} onPress={onClear} />}
      {children}
    </ScrollView>
  );
}
