import { z } from 'zod';
import { blankable, lineField, paragraph } from './fields.ts';

export const occurrenceTypes = ['suggestion', 'complaint', 'request', 'other'] as const;
export type OccurrenceType = (typeof occurrenceTypes)[number];

/** In the order that staff move an occurrence through them. */
export const occurrenceStatuses = ['open', 'in_progress', 'answered', 'closed'] as const;
export type OccurrenceStatus = (typeof occurrenceStatuses)[number];

export const maxOccurrencePhotos = 3;

export const occurrenceSchema = z.object({
  type: z.enum(occurrenceTypes),
  subject: lineField(80, 3),
  body: paragraph(2000, 10),
});

export const occurrenceHandlingSchema = z.object({
  status: z
    .enum(occurrenceStatuses)
    .nullish()
    .describe('The next status; `answered` needs a reply, now or earlier'),
  reply: blankable(paragraph(2000)).describe('Added to the replies, unless it repeats the latest'),
});
