import { z } from 'zod';
import { identifierField, plainText } from './fields.ts';
import { problem } from './wording.ts';

export const codeField = plainText
  .overwrite((text) => text.replace(/[ -]/g, ''))
  .refine(
    (text) => /^\d{6}$/.test(text),
    problem({ pt: 'Digite os 6 números do código.', en: 'Enter the 6 digits of the code.' }),
  );

export const codeRequestSchema = z.object({ identifier: identifierField });
export const codeCheckSchema = z.object({ identifier: identifierField, code: codeField });
