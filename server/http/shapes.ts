import { idField } from '@concierge/rules';
import { z } from 'zod';

export const idParams = z.object({ id: idField });

// Replies are built by the server, so their fields are described and not checked again.
export const id = z.string().meta({ format: 'uuid' });
export const instant = z.string().meta({ format: 'date-time' });
export const day = z.string().meta({ format: 'date' });

export const noContent = { 204: z.undefined().describe('Done') };

/** A yes or no in a query string. */
export const queryFlag = z
  .enum(['true', 'false', '1', '0'])
  .transform((text) => text === 'true' || text === '1');
