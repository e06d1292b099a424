/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { CreateOccurrenceBodyType } from './createOccurrenceBodyType.ts';

export type CreateOccurrenceBody = {
  type: CreateOccurrenceBodyType;
  /**
     * @minLength 3
     * @maxLength 80
     */
  subject: string;
  /**
     * @minLength 10
     * @maxLength 2000
     */
  body: string;
  photos?: (Blob | File)[];
};
