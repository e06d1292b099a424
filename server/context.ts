import type { MessageChannel } from '@concierge/rules';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from './database/database.ts';
import type { Db } from './database/tables.ts';
import type { Senders } from './senders.ts';
import type { EventBus } from './realtime/events.ts';
import type { Clock } from './time/clock.ts';

/** What routes and jobs work with. */
export interface Context {
  db: Db;
  urgentDb: Database['urgentDb'];
  clock: Clock;
  events: EventBus;
  senders: Senders;
  /** The senders that may carry unread battery alerts. */
  batteryMessages: readonly MessageChannel[];
  providerKey: string;
  /** The provider's privacy policy, for the web app to link to. */
  privacyUrl?: string;
  /** A store reviewer's sign-in, which reaches only a sample condominium. */
  reviewer?: { identifier: string; code: string };
  backUp: Database['backUp'];
}

export type Routes = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type AddRoutes = (routes: Routes, context: Context) => void | Promise<void>;

/** Runs on its schedule on one server, and on every server as it starts, so running twice must be harmless. */
export type Job = {
  name: string;
  run(context: Context, log: FastifyBaseLogger, stopping?: AbortSignal): Promise<void>;
} & (
  | { /** In UTC. */ cron: string }
  | {
      /** For jobs that run more often than once a minute. Every server runs these, so each must claim its work in the database. */
      everyMs: number;
      /** The next run starts on time, even if this one has not ended. */
      overlaps?: boolean;
    }
);

/**
 * Who may call a route: anyone, any sign-in, a resident of an active condominium, or the provider. A `gate` route takes
 * the provider's key, or the gate key of the condominium whose `:id` is in its path.
 */
export const audiences = ['anyone', 'account', 'resident', 'provider', 'gate'] as const;
export type Audience = (typeof audiences)[number];

/** What a feature folder exports. Each audience's routes get that audience's guard; the last two go under `/provider`. */
export interface Feature extends Partial<Record<Audience, AddRoutes>> {
  jobs?: Job[];
  /** Its routes go ahead of all others, and they and its jobs get `urgentDb` as `db`. */
  urgent?: true;
}

/** The resident record that a request acts as. */
export interface CurrentResident {
  id: string;
  unit_id: string;
  unit_label: string;
  /** For features/households/access.ts, which says what the resident may see. */
  history_from: string;
  /** The same for all of one person's records. */
  person_id: string;
  /** For http/idempotency.ts. */
  key_salt: string | null;
  condominium_id: string;
  time_zone: string;
  reservations_enabled: boolean;
  qr_access_enabled: boolean;
}
