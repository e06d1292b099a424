import { type FieldValues, useController } from 'react-hook-form';
import { Group, ToggleRow } from '../content/group';
import { FieldFrame, type FieldProps } from './fieldFrame';

export function ToggleField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { control, name, label, hint } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <Group>
        <ToggleRow label={label} detail={hint} value={!!field.value} onChange={field.onChange} />
      </Group>
    </FieldFrame>
  );
}
