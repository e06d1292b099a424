import type { AlertType } from '@concierge/rules';
import type { Generated } from 'kysely';
import type { Instant, Json, OptionalInstant } from '../../database/tables.ts';
import type { AlertParams } from './wording.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    alerts: {
      id: Generated<string>;
      resident_id: string;
      /** The unit that it is about. A resident who moves to another leaves it behind. */
      unit_id: string;
      type: AlertType;
      params: Json<AlertParams[AlertType]>;
      ref_id: string | null;
      once_key: string | null;
      /** Its record is another unit's or an earlier household's, so the inbox no longer shows it. */
      withdrawn: Generated<boolean>;
      read_at: OptionalInstant;
      /** What it warned of is over, so it is not unread, whatever `read_at` says. */
      settled_at: OptionalInstant;
      stood_again_at: OptionalInstant;
      created_at: Instant;
    };
  }
}
