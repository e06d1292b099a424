import type { Instant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    photos: { id: string; resident_id: string; jpeg: Uint8Array; created_at: Instant };
  }
}
