import { type CreateVehicleBody, refreshLists } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { vehicleSchema, vehicleTypes } from '@concierge/rules';
import { goBack, PickerField, Screen, SubmitButton, TextField, toast, useForm } from '@concierge/ui';
import { strings } from '../strings';

interface VehicleFormProps {
  title: string;
  initial: CreateVehicleBody;
  save: (details: CreateVehicleBody) => Promise<unknown>;
}

export function VehicleForm({ title, initial, save }: VehicleFormProps) {
  const t = useStrings(strings);
  const form = useForm({
    schema: vehicleSchema,
    defaultValues: initial,
    onSubmit: async (details) => {
      await save(details);
      void refreshLists('/vehicles');
      toast.done(t('saved'));
      goBack();
    },
  });
  const { control } = form;
  return (
    <Screen title={title} footer={<SubmitButton form={form} />}>
      <TextField
        control={control}
        name="plate"
        label={t('field.plate')}
        hint={t('plateHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      {(['make', 'model', 'color'] as const).map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`field.${name}`)}
          autoCapitalize="words"
          autoCorrect={false}
        />
      ))}
      <PickerField
        control={control}
        name="type"
        label={t('field.type')}
        options={vehicleTypes.map((value) => ({ value, label: t(`type.${value}`) }))}
      />
    </Screen>
  );
}
