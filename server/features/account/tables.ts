import type { ContactKind } from '@concierge/rules';
import type { Generated } from 'kysely';
import type { Instant, Json } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    /** Changes that residents made to their own e-mail or phone, kept while the provider can undo them. */
    contact_changes: {
      serial: Generated<number>;
      resident_id: string;
      kind: ContactKind;
      old_value: string | null;
      new_value: string;
      /** The ids of all the records that had the old value then. */
      old_holders: Json<string[]>;
      changed_at: Instant;
    };
  }
}
