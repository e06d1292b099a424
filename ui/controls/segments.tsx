import { radius, useColors } from '@concierge/theme';
import { Row } from '../base/layout';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface SegmentsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two or three tabs within a screen. */
export function Segments<Value extends string>({ options, value, onChange }: SegmentsProps<Value>) {
  const colors = useColors();
  return (
    <Row role="tablist" backgroundColor="fill" borderRadius="control" alignItems="stretch">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={{
              flex: 1,
              borderRadius: radius.control,
              borderWidth: 3,
              borderColor: colors.fill,
              backgroundColor: selected ? colors.card : undefined,
            }}
          >
            <Text
              kind="label"
              color={selected ? 'accent' : 'muted'}
              textAlign="center"
              maxFontSizeMultiplier={1.6}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
