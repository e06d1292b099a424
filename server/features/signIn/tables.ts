import type { Generated } from 'kysely';
import type { Instant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    one_time_codes: {
      id: string;
      serial: Generated<number>;
      identifier: string;
      purpose: string;
      code_hash: string;
      /** Who asked for it, as `addressOf` gives them. */
      address: string;
      /** Whether a resident held the identifier, or asked for the code. */
      known: boolean;
      /** The resident who asked for it, to confirm a new e-mail or phone. */
      asked_by: string | null;
      tries: Generated<number>;
      /** The tries that came from another address than the one that asked. */
      tries_elsewhere: Generated<number>;
      used: Generated<boolean>;
      /** The sender did not take it, and the caller was told so. */
      failed: Generated<boolean>;
      created_at: Instant;
    };
    sessions: {
      id: string;
      token_hash: string;
      identifier: string;
      /** The records that it belongs to, past ones included. Empty while it waits for its first. */
      resident_ids: string[];
      /** It has reached more than one person, so each request must say whom it acts as. */
      shared: Generated<boolean>;
      created_at: Instant;
    };
  }
}
