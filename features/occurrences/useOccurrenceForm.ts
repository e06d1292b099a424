import { createOccurrence, refreshLists } from '@concierge/client';
import { formFile } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { links, maxOccurrencePhotos, occurrenceSchema } from '@concierge/rules';
import { formFailure, useSaveForm } from '@concierge/ui';
import { z } from 'zod';
import { strings } from './strings';

/** The photos are URIs on this device. */
const schema = occurrenceSchema.extend({ photos: z.array(z.string()).max(maxOccurrencePhotos) });

export function useOccurrenceForm() {
  const t = useStrings(strings);
  const fileOf = async (uri: string, index: number) => {
    const file = await formFile(uri);
    if (!file) throw formFailure(t('photos.gone', { number: index + 1 }));
    return file;
  };
  return useSaveForm({
    schema,
    defaultValues: { type: 'suggestion', subject: '', body: '', photos: [] },
    link: links.newOccurrence,
    title: t('add'),
    async save(values, { request }) {
      await createOccurrence({ ...values, photos: await Promise.all(values.photos.map(fileOf)) }, request);
      void refreshLists('/occurrences');
    },
    done: t('sent'),
    created: { link: links.occurrence },
  });
}
