import type { Visitor } from '@concierge/client';
import { type SaveFormOptions, useSaveForm } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import {
  type Day,
  formatPhone,
  maxVisitorDays,
  visitorFormEndingFromToday,
  type visitorFormSchema,
} from '@concierge/rules';
import { DateField, Screen, SubmitButton, TextField, ToggleField, useDates } from '@concierge/ui';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { strings } from '../strings';
import { PersonNotices } from './personNotices';

/** The fields other than the dates, as the form holds them: a visitor's, or blank. */
export const detailsOf = (visitor?: Visitor) => ({
  name: visitor?.name ?? '',
  document: visitor?.document ?? '',
  phone: visitor?.phone ? formatPhone(visitor.phone) : '',
  recurring: visitor?.recurring ?? false,
});

type Options = SaveFormOptions<
  z.input<typeof visitorFormSchema>,
  z.output<typeof visitorFormSchema>,
  Visitor
>;

interface VisitorFormProps extends Omit<Options, 'schema'> {
  /** Left out for a new visitor. */
  edited?: Visitor;
}

export function VisitorForm({ edited, ...options }: VisitorFormProps) {
  const t = useStrings(strings);
  const { today, timeZone } = useDates();
  const schema = visitorFormEndingFromToday(timeZone, edited && options.defaultValues.valid_until);
  const form = useSaveForm({ ...options, schema });
  const { control, trigger, getValues, setValue } = form;

  // One rule spans these three fields, and its error shows under the last day.
  const [firstDay, lastDay, recurring] = useWatch({
    control,
    name: ['valid_from', 'valid_until', 'recurring'],
  });
  useEffect(() => void trigger('valid_until'), [firstDay, lastDay, recurring, today, trigger]);
  const [name, document] = useWatch({ control, name: ['name', 'document'] });

  const pushLastDay = (first: Day) => {
    if (getValues('valid_until') < first) setValue('valid_until', first);
  };

  return (
    <Screen title={options.title} footer={<SubmitButton form={form} />}>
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
      <PersonNotices typed={{ name, document }} edited={edited} />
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
