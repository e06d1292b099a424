import { createOccurrence, refreshLists, useIdempotencyKey } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { occurrenceTypes } from '@concierge/rules';
import { goBack, PickerField, Screen, SubmitButton, TextField, toast, useForm } from '@concierge/ui';
import { PhotosField } from '../components/photosField';
import { draftSchema } from '../draft';
import { strings } from '../strings';

export function NewOccurrenceScreen() {
  const t = useStrings(strings);
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm({
    schema: draftSchema,
    defaultValues: { type: 'suggestion', subject: '', body: '', photos: [] },
    onSubmit: async (draft) => {
      await createOccurrence({ ...draft, photos: draft.photos.map(({ file }) => file) }, { idempotencyKey });
      void refreshLists('/occurrences');
      toast.done(t('sent'));
      goBack();
    },
  });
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
