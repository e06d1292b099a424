import type { Instant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    gate_keys: { condominium_id: string; key_hash: string; created_at: Instant };
  }
}
