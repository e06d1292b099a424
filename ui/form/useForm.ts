import { common, currentLanguage, useStrings } from '@concierge/i18n';
import { explainFields } from '@concierge/rules';
import { toNestErrors } from '@hookform/resolvers';
import { usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  useForm as useHookForm,
} from 'react-hook-form';
import type { z } from 'zod';
import { confirm } from '../confirm';
import { asFailure, explainFailure } from '../failure';

/** Words each issue as the server would, in the reader's language. */
function resolverOf<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };
    const errors = Object.entries(explainFields(result.error.issues)).map(([name, wording]) => [
      name,
      { type: 'rule', message: wording[currentLanguage()] },
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}

/** Asks before the screen is left, while `unsaved` holds. */
function useLeaveGuard(unsaved: boolean): void {
  const t = useStrings(common);
  const [discarded, setDiscarded] = useState(false);
  usePreventRemove(unsaved && !discarded, async ({ repeat }) => {
    const agreed = await confirm({
      title: t('discard.title'),
      body: t('discard.body'),
      action: t('discard.action'),
      dismiss: t('discard.keep'),
      destructive: true,
    });
    if (!agreed) return;
    setDiscarded(true);
    repeat();
  });
}

interface FormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Saves the parsed values, and may then navigate. Whatever it throws is shown in the form. */
  onSubmit: (values: NoInfer<Output>) => Promise<unknown>;
  /** Whether to ask before changes are lost; true by default. */
  guard?: boolean;
}

/** react-hook-form's `useForm`, plus `submit`, `busy` and the `failure` that belongs to no field. */
export function useForm<Input extends FieldValues, Output>(options: FormOptions<Input, Output>) {
  const { schema, defaultValues, onSubmit, guard = true } = options;
  const form = useHookForm<Input, unknown, Output>({ defaultValues, resolver: resolverOf(schema) });
  const [failure, setFailure] = useState<string>();
  const running = useRef(false);
  const { isDirty, isSubmitting } = form.formState;
  useLeaveGuard(guard && isDirty && !isSubmitting);

  const save = async (values: Output) => {
    try {
      await onSubmit(values);
      form.reset(form.getValues());
    } catch (error) {
      const refused = Object.entries(asFailure(error).fields ?? {}).filter(
        ([name]) => name in form.getValues(),
      );
      refused.forEach(([name, message], index) =>
        form.setError(name as Path<Input>, { type: 'server', message }, { shouldFocus: index === 0 }),
      );
      if (refused.length === 0) setFailure(explainFailure(error));
    }
  };

  const submit = async () => {
    // A second tap can land before the button has been drawn as busy.
    if (running.current) return;
    running.current = true;
    setFailure(undefined);
    await form
      .handleSubmit(save)()
      .finally(() => (running.current = false));
  };

  return { ...form, submit, busy: isSubmitting, failure };
}
