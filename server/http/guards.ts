import DataLoader from 'dataloader';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Audience, Context, CurrentResident } from '../context.ts';
import type { Db } from '../database/tables.ts';
import { lastLanguage, noteLanguage } from '../features/account/lastLanguage.ts';
import { accessColumns, hasAccess } from '../features/households/access.ts';
import { invalid, notEnabled, unauthenticated } from './errors.ts';
import { hashSecret } from './secrets.ts';

export interface Session {
  id: string;
  /** The e-mail or phone that this sign-in verified. */
  identifier: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on account and resident routes. */
    session: Session;
    /** Set on resident routes. */
    resident: CurrentResident;
  }
}

/** Sessions joined to the records they reach, a row for each; a session that reaches none has one row of nulls. */
export const sessionRecords = (db: Db) =>
  db
    .selectFrom('sessions')
    .leftJoin('residents', (join) =>
      join.on(sql<boolean>`residents.id = any(sessions.resident_ids) and ${hasAccess}`),
    )
    .leftJoin('units', 'units.id', 'residents.unit_id')
    .leftJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .select(['sessions.id as session_id', 'sessions.identifier', 'condominiums.status']);

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/**
 * Asks the database on every request, so a sign-out, a move-out or a suspension holds from the next one. Nothing is
 * remembered, but requests that arrive together share one query.
 */
function signInReader(db: Db) {
  return new DataLoader(
    async (hashes: readonly string[]) => {
      const rows = await sessionRecords(db)
        .select([
          'sessions.token_hash',
          'sessions.shared',
          'residents.id',
          'residents.unit_id',
          ...accessColumns,
        ])
        .select(['units.label as unit_label', 'units.condominium_id', 'condominiums.time_zone'])
        .select(['condominiums.reservations_enabled', 'condominiums.qr_access_enabled'])
        .select(lastLanguage.as('last_language'))
        // The subquery hides the list's length, or PostgreSQL would plan anew for each.
        .where(sql<boolean>`token_hash = any((select ${hashes}::text[])::text[])`)
        .execute();
      const byHash = Map.groupBy(rows, ({ token_hash }) => token_hash);
      return hashes.map((hash) => byHash.get(hash) ?? []);
    },
    { cache: false, batchScheduleFn: (read) => setImmediate(read) },
  );
}

type SignInReader = ReturnType<typeof signInReader>;

async function signIn(request: FastifyRequest, reader: SignInReader, db: Db) {
  const records = await reader.load(hashSecret(bearerToken(request)));
  if (!records[0]) throw unauthenticated();
  request.session = { id: records[0].session_id, identifier: records[0].identifier };
  await noteLanguage(db, request, records);
  return records;
}

async function pickResident(request: FastifyRequest, reader: SignInReader, db: Db) {
  const records = await signIn(request, reader, db);
  const enabled = records.filter(({ status }) => status === 'active');
  const chosen = request.headers['x-resident-id']?.toString().toLowerCase();
  // Once one of two people has left a shared sign-in, its device must not silently become the other.
  const mustChoose = records[0]?.shared || records.length > 1;
  if (!chosen && mustChoose && enabled.length > 0)
    throw invalid({
      'X-Resident-Id': {
        pt: 'Escolha a unidade.',
        en: 'This account has several units or people. Choose one.',
      },
    });
  const record = enabled.find(({ id }) => !chosen || id === chosen);
  if (!record) throw notEnabled();
  // A status means that every join matched, so no column is null.
  request.resident = record as CurrentResident;
}

/** Comparing hashes tells a caller nothing by its timing. */
const isProviderKey = (key: string, { providerKey }: Context) => hashSecret(key) === hashSecret(providerKey);

export function checkProviderKey(key: string, context: Context): void {
  if (!isProviderKey(key, context)) throw unauthenticated();
}

async function checkGateKey(request: FastifyRequest, context: Context) {
  const key = bearerToken(request);
  if (isProviderKey(key, context)) return;
  const { condominium_id } = await context.db
    .selectFrom('gate_keys')
    .select('condominium_id')
    .where('key_hash', '=', hashSecret(key))
    .executeTakeFirstOrThrow(unauthenticated);
  const { id } = request.params as { id?: string };
  if (id?.toLowerCase() !== condominium_id) throw unauthenticated();
}

export function createGuards(context: Context): Record<Audience, (request: FastifyRequest) => unknown> {
  const reader = signInReader(context.db);
  return {
    anyone: () => {},
    account: (request) => signIn(request, reader, context.db),
    resident: (request) => pickResident(request, reader, context.db),
    provider: (request) => checkProviderKey(bearerToken(request), context),
    gate: (request) => checkGateKey(request, context),
  };
}
