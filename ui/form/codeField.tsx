import { codeField } from '@concierge/rules';
import { fontFamilies } from '@concierge/theme';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './fieldFrame';
import { TextField } from './textField';

/** A one-time code, which is submitted as soon as its last digit is typed. */
export function CodeField<Values extends FieldValues, Output>({
  onComplete,
  ...field
}: FieldProps<Values, Output> & { autoFocus?: boolean; onComplete: () => void }) {
  return (
    <TextField
      {...field}
      inputMode="numeric"
      autoComplete="one-time-code"
      onChangeText={(typed) => codeField.safeParse(typed).success && onComplete()}
      onSubmitEditing={onComplete}
      style={{ fontFamily: fontFamilies.semibold, fontSize: 26, letterSpacing: 8, textAlign: 'center' }}
    />
  );
}
