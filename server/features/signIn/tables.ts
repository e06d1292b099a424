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
      address: string;
      /** Whether a resident held the identifier when the code was asked for. */
      known: boolean;
      tries: Generated<number>;
      used: Generated<boolean>;
      created_at: Instant;
    };
    sessions: { id: string; token_hash: string; identifier: string; created_at: Instant };
  }
}
