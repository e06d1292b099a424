import type { Tone } from '@concierge/theme';
import { Icon, Text, Touchable } from '@concierge/ui';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';

/** Words and a chevron, at the right of a row. */
export function TextLink({
  label,
  tone = 'accent',
  onPress,
}: {
  label: string;
  tone?: Tone;
  onPress: () => void;
}) {
  return (
    <Touchable
      onPress={() => onPress()}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: 'auto', flexShrink: 1 }}
    >
      <Text kind="label" color={tone}>
        {label}
      </Text>
      <Icon icon={faChevronRight} size={11} color={tone} />
    </Touchable>
  );
}
