import DataLoader from 'dataloader';
import type { FastifyRequest } from 'fastify';
import { type CompiledQuery, type RawBuilder, sql } from 'kysely';
import type { Audience, Context, CurrentResident } from '../context.ts';
import type { Db } from '../database/tables.ts';
import { lastLanguage, noteLanguage } from '../features/account/lastLanguage.ts';
import { accessColumns } from '../features/households/access.ts';
import { sessionRecords } from '../features/signIn/sessionRecords.ts';
import { invalid, notEnabled, unauthenticated } from './errors.ts';
import { hashSecret } from './secrets.ts';

export interface Session {
  id: string;
  /** The e-mail or phone that this sign-in verified. */
  identifier: string;
}

type Guard = (request: FastifyRequest) => unknown;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on account and resident routes. */
    session: Session;
    /** Set on resident routes. */
    resident: CurrentResident;
  }
  interface FastifyContextConfig {
    /** Set from the route's audience. */
    guard?: Guard;
  }
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/**
 * Asks the database on every request, so a sign-out, a move-out or a suspension holds from the next one. Nothing is
 * remembered, but requests that arrive together share one query, and only one runs at a time.
 */
function secretReader<Row extends { hash: string }>(
  db: Db,
  compile: (anyHash: RawBuilder<string>) => CompiledQuery<Row>,
) {
  const blank = Symbol('hashes');
  let compiled: CompiledQuery<Row> | undefined;
  let reading: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader(
    async (hashes: readonly string[]) => {
      // The subquery hides the list's length, or PostgreSQL would plan anew for each.
      compiled ??= compile(sql`any((select ${blank}::text[])::text[])`);
      const parameters = compiled.parameters.map((value) => (value === blank ? [...new Set(hashes)] : value));
      const rows = db.executeQuery<Row>({ ...compiled, parameters }).then(({ rows }) => rows);
      reading = rows.catch(() => {});
      const byHash = Map.groupBy(await rows, ({ hash }) => hash);
      return hashes.map((hash) => byHash.get(hash) ?? []);
    },
    { cache: false, batchScheduleFn: (start) => setImmediate(() => reading.then(start)) },
  );
  return (request: FastifyRequest) => loader.load(hashSecret(bearerToken(request)));
}

const signInReader = (db: Db) =>
  secretReader(db, (anyHash) =>
    sessionRecords(db)
      .select(['sessions.token_hash as hash', 'sessions.shared', 'residents.id', 'residents.unit_id'])
      .select([...accessColumns, 'residents.key_salt'])
      .select(['units.label as unit_label', 'units.condominium_id', 'condominiums.time_zone'])
      .select(['condominiums.reservations_enabled', 'condominiums.qr_access_enabled'])
      .select(lastLanguage.as('last_language'))
      .where('token_hash', '=', anyHash)
      .compile(),
  );

const gateKeyReader = (db: Db) =>
  secretReader(db, (anyHash) =>
    db
      .selectFrom('gate_keys')
      .select(['key_hash as hash', 'condominium_id'])
      .where('key_hash', '=', anyHash)
      .compile(),
  );

type SignInReader = ReturnType<typeof signInReader>;

async function signIn(request: FastifyRequest, reader: SignInReader, db: Db) {
  const records = await reader(request);
  if (!records[0]) throw unauthenticated();
  request.session = { id: records[0].session_id, identifier: records[0].identifier };
  if (records[0].person_id) request.caller = { kind: 'person', id: records[0].person_id };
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
  request.caller = { kind: 'person', id: request.resident.person_id };
}

/** Comparing hashes tells a caller nothing by its timing. */
const hasProviderKey = (request: FastifyRequest, { providerKey }: Context) =>
  hashSecret(bearerToken(request)) === hashSecret(providerKey);

export function checkProviderKey(request: FastifyRequest, context: Context): void {
  if (!hasProviderKey(request, context)) throw unauthenticated();
  request.caller = { kind: 'key', id: 'provider' };
}

async function checkGateKey(request: FastifyRequest, reader: ReturnType<typeof gateKeyReader>) {
  const [key] = await reader(request);
  const { id } = request.params as { id?: string };
  if (!key || id?.toLowerCase() !== key.condominium_id) throw unauthenticated();
  request.caller = { kind: 'key', id: key.condominium_id };
}

export function createGuards(context: Context): Record<Audience, Guard> {
  const [reader, keyReader] = [signInReader(context.db), gateKeyReader(context.db)];
  return {
    anyone: () => {},
    account: (request) => signIn(request, reader, context.db),
    resident: (request) => pickResident(request, reader, context.db),
    provider: (request) => checkProviderKey(request, context),
    gate: (request) =>
      hasProviderKey(request, context)
        ? checkProviderKey(request, context)
        : checkGateKey(request, keyReader),
  };
}
