import type { PickedPhoto } from '@concierge/device';
import { maxOccurrencePhotos, occurrenceSchema } from '@concierge/rules';
import { z } from 'zod';

export const draftSchema = occurrenceSchema.extend({
  photos: z.array(z.custom<PickedPhoto>()).max(maxOccurrencePhotos),
});
export type Draft = z.output<typeof draftSchema>;
