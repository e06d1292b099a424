import { type Control, type FieldValues, type Path, useController, useFormState } from 'react-hook-form';

/** `useController`, locked while the form is being sent: a change made then would look saved, and not be. */
export function useField<Values extends FieldValues, Name extends Path<Values>, Output>({
  control,
  name,
}: {
  control: Control<Values, unknown, Output>;
  name: Name;
}) {
  const { field, fieldState } = useController({ control, name });
  const { isSubmitting } = useFormState({ control });
  return { field, fieldState, locked: isSubmitting };
}
