import { createOccurrence, refreshLists } from '@concierge/client';
import { formFile } from '@concierge/device';
import { useSaveForm } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { links, maxOccurrencePhotos, occurrenceSchema } from '@concierge/rules';
import { formFailure } from '@concierge/ui';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { strings } from './strings';

/** The photos are URIs on this device. */
const schema = occurrenceSchema.extend({ photos: z.array(z.string()).max(maxOccurrencePhotos) });

/** What `links.filledOccurrence` starts the form with. */
const filledIn = z.object({
  type: occurrenceSchema.shape.type.catch('suggestion'),
  subject: z.string().catch(''),
  body: z.string().catch(''),
});

export function useOccurrenceForm() {
  const t = useStrings(strings);
  const start = filledIn.parse(useLocalSearchParams());
  const fileOf = async (uri: string, index: number) => {
    const file = await formFile(uri);
    if (!file) throw formFailure(t('photos.gone', { number: index + 1 }));
    return file;
  };
  return useSaveForm({
    schema,
    defaultValues: { ...start, photos: [] },
    link: start.subject ? links.filledOccurrence(start) : links.newOccurrence,
    title: t('add'),
    async save(values, { request }) {
      const photos = await Promise.all(values.photos.map(fileOf));
      await createOccurrence({ ...values, photos }, request).finally(() => void refreshLists('/occurrences'));
    },
    done: t('sent'),
    createdLink: links.occurrence,
  });
}
