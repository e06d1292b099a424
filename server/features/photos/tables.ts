import type { Instant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    photos: { id: string; resident_id: string; jpeg: Uint8Array; created_at: Instant };
    /** The photos stored since the resident's day began, replaced ones included. */
    photo_allowances: { resident_id: string; used: number; renews_at: Instant };
  }
}
