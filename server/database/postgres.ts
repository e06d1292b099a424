import { setTimeout } from 'node:timers/promises';
import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import { columnParsers, type Database, type Listener } from './database.ts';
import type { Tables } from './tables.ts';

const maxPreparedStatements = 500;
/** Panics have a pool of their own, and one of its connections stays open. */
const poolSizes = { ordinary: { max: 10 }, urgent: { min: 1, max: 3 } };
const retryMs = 500;
const probeMs = 1_000;
/** A database that takes longer than this to answer a probe, or to accept a connection, counts as lost. */
const silenceMs = 5_000;

/**
 * These are statements because PgBouncer refuses start-up options. The timeout frees the locks of a server that
 * vanished in the middle of a transaction.
 */
const sessionSettings = `
  set time zone 'UTC';
  set datestyle = ISO;
  set jit = off;
  set idle_in_transaction_session_timeout = '60s'`;

/** A connection reports its loss as an event too; the query that was using it fails by itself. */
const ignore = () => {};

/** Kysely sends unnamed statements. Naming them lets PostgreSQL parse and plan each once per connection. */
function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string) => {
    if (!names.has(text) && names.size < maxPreparedStatements) names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // With pg's own promise, V8 keeps every result in memory until a full garbage collection.
      const query = (text: string, values: unknown[]) =>
        new Promise((resolve, reject) => {
          const statement = new pg.Query(text, values, (error, result) =>
            error ? reject(error) : resolve(result),
          );
          // Given an object of settings instead, pg makes a slow copy of it.
          client.query(Object.assign(statement, { name: values.length ? nameOf(text) : undefined }));
        });
      return { query, release: client.release } as unknown as Awaited<ReturnType<PostgresPool['connect']>>;
    },
  };
}

/** Listens on a connection of its own, and on a new one whenever that ends or stops answering. */
async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
  closing: AbortSignal,
  onSilence: () => void,
) {
  const connect = async () => {
    const client = new pg.Client({ ...config, query_timeout: silenceMs });
    const end = () => void client.end();
    const giveUp = () => {
      onSilence();
      end();
    };
    const probe = setInterval(() => client.query('select 1').catch(giveUp), probeMs).unref();
    const ended = new Promise<void>((resolve) => client.once('end', resolve)).finally(() => {
      clearInterval(probe);
      closing.removeEventListener('abort', end);
    });
    closing.addEventListener('abort', end);
    client.on('error', end).on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      end();
      throw error;
    }
    return { ended };
  };

  let connection: { ended: Promise<void> } | undefined = await connect();
  void (async () => {
    for (;;) {
      await connection?.ended;
      if (closing.aborted) return;
      listener.onGap();
      await setTimeout(retryMs, undefined, { ref: false });
      if (closing.aborted) return;
      connection = await connect().catch(() => undefined);
      // A socket that opened since the last call has missed messages too.
      if (connection) listener.onGap();
    }
  })();
}

export function openPostgres(url: string): Database {
  const config = { connectionString: url, connectionTimeoutMillis: silenceMs, keepAlive: true };
  const types = new pg.TypeOverrides();
  for (const [type, parser] of Object.entries(columnParsers)) types.setTypeParser(Number(type), parser);
  const connections = new Set<pg.Client>();
  const openPool = (size: pg.PoolConfig) =>
    new pg.Pool({ ...config, ...size, types, onConnect: (client) => client.query(sessionSettings) })
      .on('error', ignore)
      .on('remove', (client) => connections.delete(client))
      .on('connect', (client) => connections.add(client.on('error', ignore)));
  const [pool, urgentPool] = [openPool(poolSizes.ordinary), openPool(poolSizes.urgent)];
  const handleOf = (source: pg.Pool) =>
    new Kysely<Tables>({ dialect: new PostgresDialect({ pool: preparing(source) }) });
  // When the database's machine vanishes, queries would hold the whole pool until TCP gives up, many minutes later.
  const dropConnections = () => connections.forEach((client) => client.connection.stream.destroy());
  const closing = new AbortController();
  return {
    db: handleOf(pool),
    urgentDb: handleOf(urgentPool),
    jobStore: { ...config, max: 2 },
    async listen(channel, listener) {
      await keepListening(config, channel, listener, closing.signal, dropConnections);
      // Only a server listens, and its first panic should find a connection ready.
      (await urgentPool.connect()).release();
    },
    async close() {
      closing.abort();
      await Promise.all([pool.end(), urgentPool.end()]);
    },
  };
}
