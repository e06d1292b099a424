import { useStrings } from '@concierge/i18n';
import { type Day, maxVisitorDays, visitorFormSchema } from '@concierge/rules';
import { DateField, Screen, SubmitButton, TextField, ToggleField, useDates, useForm } from '@concierge/ui';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { strings } from '../strings';

interface VisitorFormProps {
  title: string;
  defaultValues: z.input<typeof visitorFormSchema>;
  onSubmit: (values: z.output<typeof visitorFormSchema>) => Promise<void>;
}

export function VisitorForm({ title, defaultValues, onSubmit }: VisitorFormProps) {
  const t = useStrings(strings);
  const { today } = useDates();
  const form = useForm({ schema: visitorFormSchema, defaultValues, onSubmit });
  const { control, trigger, getValues, setValue } = form;

  // One rule spans these three fields, and its error shows under the last day.
  const [firstDay, lastDay, recurring] = useWatch({
    control,
    name: ['valid_from', 'valid_until', 'recurring'],
  });
  useEffect(() => void trigger('valid_until'), [firstDay, lastDay, recurring, trigger]);

  const pushLastDay = (first: Day) => {
    if (getValues('valid_until') < first) setValue('valid_until', first);
  };

  return (
    <Screen title={title} footer={<SubmitButton form={form} />}>
      <TextField control={control} name="name" label={t('name')} autoCapitalize="words" autoComplete="off" />
      <TextField
        control={control}
        name="document"
        label={t('document')}
        hint={t('documentHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="phone"
        label={t('optionalPhone')}
        inputMode="tel"
        autoComplete="off"
      />
      <DateField
        control={control}
        name="valid_from"
        label={t('validFrom')}
        min={today}
        onPicked={pushLastDay}
      />
      <DateField control={control} name="valid_until" label={t('validUntil')} min={today} />
      <ToggleField
        control={control}
        name="recurring"
        label={t('recurring')}
        hint={t('recurringHint', { days: maxVisitorDays })}
      />
    </Screen>
  );
}
