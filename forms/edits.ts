import type { FieldValues } from 'react-hook-form';

/** The fields of `values` that differ from `base`. */
export const editsIn = (values: FieldValues, base: FieldValues = {}): FieldValues =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(base[name])),
  );

/** The fields of `values` that `other` has too. */
export const fieldsIn = <Values extends object>(values: Values, other: FieldValues) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => name in other)) as Partial<Values>;

export const differs = (values: FieldValues, base?: FieldValues) =>
  Object.keys(editsIn(values, base)).length > 0;
