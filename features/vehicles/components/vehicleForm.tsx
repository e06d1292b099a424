import type { CreateVehicleBody } from '@concierge/client';
import { type SaveFormOptions, useSaveForm } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { vehicleSchema, vehicleTypes } from '@concierge/rules';
import { PickerField, Screen, SubmitButton, TextField } from '@concierge/ui';
import { strings } from '../strings';

type VehicleFormProps = Omit<
  SaveFormOptions<CreateVehicleBody, CreateVehicleBody, unknown>,
  'schema' | 'done'
>;

export function VehicleForm(options: VehicleFormProps) {
  const t = useStrings(strings);
  const form = useSaveForm({ ...options, schema: vehicleSchema, done: t('saved') });
  const { control } = form;
  return (
    <Screen title={options.title} footer={<SubmitButton form={form} />}>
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
