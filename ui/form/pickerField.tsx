import { common, useStrings } from '@concierge/i18n';
import { useColors } from '@concierge/theme';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { Picker } from '@react-native-picker/picker';
import type { FieldValues } from 'react-hook-form';
import { Platform, type TextStyle } from 'react-native';
import { Icon } from '../base/icon';
import { Column } from '../base/layout';
import type { Option } from '../controls/segments';
import { FieldFrame, type FieldProps, useFieldStyle } from './fieldFrame';
import { useField } from './useField';

interface SelectProps<Value extends string> {
  /** The screen-reader name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  invalid?: boolean;
  disabled?: boolean;
}

/** The platform's picker: a wheel on iOS, a menu on Android and in a browser. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  invalid,
  disabled,
}: SelectProps<Value>) {
  const colors = useColors();
  const { box, text } = useFieldStyle({ invalid });
  const browserStyle = { ...box, appearance: 'none', paddingRight: 40 } as TextStyle;
  return (
    <Column justifyContent="center" style={Platform.select({ native: { ...box, paddingHorizontal: 0 } })}>
      <Picker
        // On a phone the picker passes on no `aria-` props.
        {...Platform.select({ web: { 'aria-label': label }, default: { accessibilityLabel: label } })}
        mode="dropdown"
        selectedValue={value}
        enabled={!disabled}
        // iOS's wheel cannot be disabled.
        onValueChange={(picked) => disabled || onChange(picked)}
        dropdownIconColor={colors.muted}
        style={[text, Platform.select({ web: browserStyle })]}
        itemStyle={{ ...text, height: 132 }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      {Platform.OS === 'web' && (
        <Column position="absolute" right={16} pointerEvents="none">
          <Icon icon={faChevronDown} size={13} color="muted" />
        </Column>
      )}
    </Column>
  );
}

export function PickerField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { options: readonly Option[] },
) {
  const { control, name, label, hint, options } = props;
  const t = useStrings(common);
  const { field, fieldState, locked } = useField({ control, name });
  const value: string = field.value ?? '';
  const known = options.some((option) => option.value === value);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Select
        label={label}
        options={known ? options : [{ value, label: t('choose') }, ...options]}
        value={value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        disabled={locked}
      />
    </FieldFrame>
  );
}
