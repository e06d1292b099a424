import type { Instant, OptionalInstant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    /** A pass has no dates or status of its own: it follows its visitor's. */
    access_passes: {
      id: string;
      visitor_id: string;
      code: string;
      /** A common area, or null for the main entrance. */
      area_id: string | null;
      /** The latest use. */
      used_at: OptionalInstant;
      created_at: Instant;
    };
  }
}
