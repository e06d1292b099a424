import type { Instant, OptionalInstant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    packages: {
      id: string;
      unit_id: string;
      carrier: string | null;
      received_at: Instant;
      picked_up_at: OptionalInstant;
    };
  }
}
