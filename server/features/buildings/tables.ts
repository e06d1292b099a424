import type { AlertType } from '@concierge/rules';
import type { ColumnType } from 'kysely';
import type { Instant, Json, OptionalInstant } from '../../database/tables.ts';

/** The details that both the provider and the resident can change. */
export interface EditableDetails {
  name: string;
  email: string | null;
  phone: string | null;
}

declare module '../../database/tables.ts' {
  interface Tables {
    condominiums: {
      id: string;
      name: string;
      status: 'active' | 'suspended';
      reservations_enabled: boolean;
      qr_access_enabled: boolean;
      concierge_phone: string;
      duty_phone: string | null;
      plate_rotation_city: boolean;
      time_zone: string;
      created_at: Instant;
    };
    units: { id: string; condominium_id: string; label: string; created_at: Instant };
    residents: EditableDetails & {
      id: string;
      unit_id: string;
      document: string;
      /** The same for all of one person's records. See households/samePerson.ts. */
      person_id: string;
      /** The record that was theirs until it was given to someone else. See households/reassign.ts. */
      split_from: string | null;
      /** New for each later holder of the record, so that their request keys find nothing of an earlier one's. */
      key_salt: string | null;
      /** The `searchKey` of `name`. */
      name_key: string;
      /** How the last roster listed them. Null if none has, or if they were kept though it left them out. */
      listed_as: 'tenant' | 'resident' | null;
      /** The details as the provider last sent them. */
      provided: Json<EditableDetails>;
      photo_url: string | null;
      push_token: string | null;
      /** A type that is missing is on. */
      alert_prefs: ColumnType<Partial<Record<AlertType, boolean>>, never, string>;
      /** When their history starts, or null once they have moved out. Only features/households uses it. */
      history_from: OptionalInstant;
      created_at: Instant;
    };
  }
}
