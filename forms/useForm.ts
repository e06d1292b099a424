import { currentLanguage } from '@concierge/i18n';
import { explainIssue } from '@concierge/rules';
import { asFailure, explainFailure } from '@concierge/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm as useHookForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import type { z } from 'zod';
import { differs, editsIn, fieldsIn } from './edits';
import { useLeaveGuard } from './useLeaveGuard';

/** Words an issue as the server would, in the reader's language. */
const inWords = (issue: z.core.$ZodRawIssue) => explainIssue(issue as z.core.$ZodIssue)[currentLanguage()];

/** Updates untouched fields when the record changes. During a save, it waits for the save to end. */
function useFollowRecord<Input extends FieldValues, Output>(
  { getValues, setValue, resetDefaultValues, control }: UseFormReturn<Input, unknown, Output>,
  record: DefaultValues<Input>,
) {
  const { defaultValues, isSubmitting } = useFormState({ control });
  const followed = useRef(record);
  useEffect(() => {
    if (isSubmitting || !differs(record, followed.current)) return;
    followed.current = record;
    const edits = editsIn(getValues(), defaultValues);
    for (const [name, value] of Object.entries(record))
      if (!(name in edits)) setValue(name as Path<Input>, value);
    resetDefaultValues(record);
  }, [record, defaultValues, isSubmitting, getValues, setValue, resetDefaultValues]);
}

export interface FormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  /** What the form starts with. When these change, the fields that were left alone follow. */
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Takes the parsed values, and those of them that the resident changed. Whatever it throws is shown in the form. */
  onSubmit: (values: NoInfer<Output>, edit: { changes: Partial<NoInfer<Output>> }) => Promise<unknown>;
  /** Whether to ask before changes are lost; true by default. */
  guard?: boolean;
}

/**
 * react-hook-form's `useForm`, plus `submit`, `busy` and the `failure` that belongs to no field. A form that can be
 * left while it saves takes `useSaveForm`.
 */
export function useForm<Input extends FieldValues, Output extends object>(
  options: FormOptions<Input, Output>,
) {
  const { schema, defaultValues, onSubmit, guard = true } = options;
  const form = useHookForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: inWords }),
  });
  const [failure, setFailure] = useState<string>();
  const running = useRef(false);
  const { isDirty, isSubmitting, defaultValues: base } = useFormState({ control: form.control });
  useLeaveGuard(guard && isDirty && !isSubmitting);
  useFollowRecord(form, defaultValues);

  const edits = () => editsIn(form.getValues(), base);

  const showFailure = (error: unknown) => {
    const refused = Object.entries(asFailure(error).fields ?? {}).filter(
      ([name]) => name in form.getValues(),
    );
    refused.forEach(([name, message], index) =>
      form.setError(name as Path<Input>, { type: 'server', message }, { shouldFocus: index === 0 }),
    );
    if (refused.length === 0) setFailure(explainFailure(error));
  };

  /** Checks the fields, then does the work with the form busy. */
  const run = async (work: (values: Output) => Promise<unknown>) => {
    // A second tap can land before the button has been drawn as busy.
    if (running.current) return;
    running.current = true;
    setFailure(undefined);
    await form
      .handleSubmit((values) => work(values).catch(showFailure))()
      .finally(() => (running.current = false));
  };

  const submit = () =>
    run(async (values) => {
      const typed = { ...form.getValues() };
      await onSubmit(values, { changes: fieldsIn(values, edits()) });
      form.resetDefaultValues(typed);
    });

  return { ...form, edits, run, submit, isDirty, busy: isSubmitting, failure, setFailure };
}
