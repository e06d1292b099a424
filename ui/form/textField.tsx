import { useColors } from '@concierge/theme';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, type FieldProps, useFieldStyle } from './fieldFrame';
import { useField } from './useField';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextInputProps, 'value'>;

/** Takes `TextInput`'s props too: `multiline`, `inputMode`, `autoComplete` and so on. */
export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { control, name, label, hint, style, onChangeText, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
    locked,
  } = useField({ control, name });
  const [focused, setFocused] = useState(false);
  const { box, text } = useFieldStyle({ invalid, focused });
  const colors = useColors();
  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={invalid}
        // A phone has no `aria-invalid`, and a refused field is given the focus.
        accessibilityHint={error?.message ?? hint}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...input}
        value={value ?? ''}
        // On a phone it would close the keyboard, and a refused field could not take the focus.
        readOnly={Platform.select({ web: locked })}
        onChangeText={(typed) => {
          if (locked) return;
          onChange(typed);
          onChangeText?.(typed);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        style={[
          box,
          text,
          // A refused field's border stays red, so a thicker one shows the focus.
          {
            paddingVertical: 12,
            outlineStyle: 'solid',
            outlineWidth: focused && invalid ? 1 : 0,
            outlineColor: colors.danger,
          },
          input.multiline && { minHeight: 132, textAlignVertical: 'top' },
          style,
        ]}
      />
    </FieldFrame>
  );
}
