import { useStrings } from '@concierge/i18n';
import { occurrenceTypes } from '@concierge/rules';
import { PickerField, Screen, SubmitButton, TextField } from '@concierge/ui';
import { PhotosField } from '../components/photosField';
import { strings } from '../strings';
import { useOccurrenceForm } from '../useOccurrenceForm';

export function NewOccurrenceScreen() {
  const t = useStrings(strings);
  const form = useOccurrenceForm();
  const { control } = form;
  return (
    <Screen title={t('add')} footer={<SubmitButton form={form} label={t('send')} />}>
      <PickerField
        control={control}
        name="type"
        label={t('field.type')}
        options={occurrenceTypes.map((value) => ({ value, label: t(`type.${value}`) }))}
      />
      <TextField control={control} name="subject" label={t('field.subject')} />
      <TextField control={control} name="body" label={t('field.body')} multiline />
      <PhotosField form={form} />
    </Screen>
  );
}
