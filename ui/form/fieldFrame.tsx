import { fontFamilies, radius, useColors } from '@concierge/theme';
import type { PropsWithChildren } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { Column } from '../base/layout';
import { Text } from '../base/text';

/** What every field takes. */
export interface FieldProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

/** A label over a control, and under it the error or else the hint. */
export function FieldFrame(props: PropsWithChildren<{ label?: string; hint?: string; error?: string }>) {
  const { label, hint, error, children } = props;
  return (
    <Column gap={6}>
      {!!label && (
        <Text kind="label" color="muted" paddingHorizontal="tight">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text
          key="error"
          kind="detail"
          color="danger"
          role="alert"
          aria-live="polite"
          paddingHorizontal="tight"
        >
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text kind="detail" paddingHorizontal="tight">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

/** The box that a field's control is drawn in, and the style of the text inside it. */
export function useFieldStyle({ invalid, focused }: { invalid?: boolean; focused?: boolean }) {
  const colors = useColors();
  const border = focused ? colors.accent : colors.hairline;
  return {
    box: {
      minHeight: 50,
      paddingHorizontal: 14,
      borderRadius: radius.control,
      borderWidth: 1.5,
      borderColor: invalid ? colors.danger : border,
      backgroundColor: colors.card,
    },
    text: { color: colors.text, fontFamily: fontFamilies.regular, fontSize: 16 },
  };
}
