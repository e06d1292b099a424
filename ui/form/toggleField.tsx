import type { FieldValues } from 'react-hook-form';
import { Group, ToggleRow } from '../content/group';
import { FieldFrame, type FieldProps } from './fieldFrame';
import { useField } from './useField';

export function ToggleField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { control, name, label, hint } = props;
  const { field, fieldState, locked } = useField({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <Group>
        <ToggleRow
          label={label}
          detail={hint}
          value={!!field.value}
          onChange={field.onChange}
          disabled={locked}
        />
      </Group>
    </FieldFrame>
  );
}
