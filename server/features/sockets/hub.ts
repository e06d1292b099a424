import type { Language, TicketFrame } from '@concierge/rules';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import PQueue from 'p-queue';
import type { Context } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import type { Session } from '../../http/guards.ts';
import { closeCodes, keepAlive, sendFrame } from '../../realtime/connection.ts';
import type { Events } from '../../realtime/events.ts';
import type { Clock } from '../../time/clock.ts';
import { alertShape } from '../alerts/shapes.ts';
import { wordAlert } from '../alerts/wording.ts';
import { hasAccess, livesThereSince } from '../households/access.ts';
import { sessionRecords } from '../signIn/sessionRecords.ts';
import { refetchSpreader } from './spread.ts';

export const maxSocketsPerAccount = 20;

export interface Client {
  socket: WebSocket;
  session: Session;
  /** Opened with a ticket, a socket gets every frame, with ids only. With a token, it gets whole alerts and panic statuses. */
  byTicket: boolean;
  language: Language;
}

interface SignInRow {
  session_id: string;
  identifier: string;
}

/**
 * This server's resident sockets, by the identifier that each signed in with. Whom a sign-in reaches is read from the
 * database at each delivery, so nothing reaches someone who has just lost access.
 */
export class Hub {
  readonly #clients = new Map<string, Set<Client>>();
  readonly #db: Db;
  readonly #log: FastifyBaseLogger;
  readonly #deliveries = new PQueue({ concurrency: 1 });
  readonly #panicDeliveries = new PQueue({ concurrency: 1 });
  readonly #spreadFor = refetchSpreader();
  readonly #clock: Clock;

  constructor({ db, urgentDb, clock, events }: Context, log: FastifyBaseLogger) {
    this.#db = db;
    this.#clock = clock;
    this.#log = log;
    events.on('alerts_raised', ({ ids }) => this.#inTurn(() => this.#deliverAlerts(ids)));
    events.on('records_changed', (change) => this.#inTurn(() => this.#deliverChange(change)));
    events.on('resident_frame', ({ residentId, frame }) =>
      frame.type === 'panic_status'
        ? this.#inTurn(() => this.#deliverFrame(residentId, frame, urgentDb), this.#panicDeliveries)
        : this.#inTurn(() => this.#deliverFrame(residentId, frame, db)),
    );
    events.on('accounts_changed', ({ identifiers }) =>
      this.#inTurn(() => this.#accountsChanged(identifiers)),
    );
    events.on('condominium_changed', ({ id }) => this.#inTurn(() => this.#condominiumChanged(id)));
    events.on('gap', () => this.#askAllToReconnect());
  }

  add(client: Client): void {
    const { socket, session } = client;
    const siblings = this.#clients.get(session.identifier) ?? new Set();
    this.#clients.set(session.identifier, siblings.add(client));
    socket.on('close', () => this.#forget(client));
    keepAlive(socket);
    const [oldest] = siblings;
    if (oldest && siblings.size > maxSocketsPerAccount) this.#dismiss(oldest, closeCodes.replaced);
    // Access may have ended between the handshake's check and this moment.
    this.#dismissUnwelcome([client]).then(
      () => this.#send(client, { type: 'ready' }),
      () => this.#dismiss(client, closeCodes.restart),
    );
  }

  /** Keeps frames in the order of their events. If one cannot be delivered, clients reconnect and fetch what is new. */
  #inTurn(deliver: () => Promise<void>, queue = this.#deliveries): void {
    if (this.#clients.size === 0) return;
    queue.add(deliver).catch((err: unknown) => {
      this.#log.error({ err }, 'an event could not be delivered');
      this.#askAllToReconnect();
    });
  }

  #clientsOf(identifiers: string[]): Client[] {
    return [...new Set(identifiers)].flatMap((identifier) => [...(this.#clients.get(identifier) ?? [])]);
  }

  #devicesOf({ session_id, identifier }: SignInRow): Client[] {
    return this.#clientsOf([identifier]).filter(({ session }) => session.id === session_id);
  }

  #send({ socket, byTicket }: Client, frame: TicketFrame): void {
    if (byTicket || frame.type === 'panic_status') sendFrame(socket, frame);
  }

  #forget(client: Client): void {
    const siblings = this.#clients.get(client.session.identifier);
    if (siblings?.delete(client) && siblings.size === 0) this.#clients.delete(client.session.identifier);
  }

  #dismiss(client: Client, code: number): void {
    this.#forget(client);
    client.socket.close(code);
  }

  #askAllToReconnect(): void {
    this.#deliveries.clear();
    for (const client of this.#clientsOf([...this.#clients.keys()]))
      this.#dismiss(client, closeCodes.restart);
  }

  /** A row for each sign-in of each current resident. */
  #signIns(db = this.#db) {
    return db
      .selectFrom('residents')
      .innerJoin('units', 'units.id', 'residents.unit_id')
      .innerJoin('sessions', (join) => join.on(sql<boolean>`sessions.resident_ids @> array[residents.id]`))
      .select(['sessions.id as session_id', 'sessions.identifier'])
      .where(hasAccess);
  }

  #enabledSignIns(db = this.#db) {
    return this.#signIns(db)
      .innerJoin('condominiums', 'condominiums.id', 'units.condominium_id')
      .where('condominiums.status', '=', 'active');
  }

  async #deliverAlerts(ids: string[]) {
    const alerts = await this.#enabledSignIns()
      .innerJoin('alerts', 'alerts.resident_id', 'residents.id')
      .selectAll('alerts')
      .where(sql<boolean>`alerts.id = any(${ids}::uuid[])`)
      // A battery alert can stand again after its resident has moved.
      .whereRef('alerts.unit_id', '=', 'residents.unit_id')
      .where(livesThereSince(sql.ref('alerts.created_at')))
      .execute();
    for (const alert of alerts)
      for (const client of this.#devicesOf(alert))
        if (client.byTicket)
          this.#send(client, { type: 'alert', alert: { id: alert.id, resident_id: alert.resident_id } });
        else
          sendFrame(client.socket, {
            type: 'alert',
            alert: alertShape.parse(wordAlert(alert, client.language)),
          });
  }

  async #deliverChange({ topics, viewers }: Events['records_changed']) {
    const signIns = await this.#enabledSignIns()
      .select('residents.id as resident_id')
      .where(
        'unitIds' in viewers
          ? sql<boolean>`units.id = any(${viewers.unitIds}::uuid[])`
          : sql<boolean>`units.condominium_id = ${viewers.condominiumId}`,
      )
      .execute();
    const apps = signIns.flatMap((signIn) =>
      this.#devicesOf(signIn).map((client) => ({ client, resident_id: signIn.resident_id })),
    );
    const spread_ms = this.#spreadFor(apps.length, this.#clock.now());
    for (const { client, resident_id } of apps)
      this.#send(client, { type: 'changed', resident_id, topics, spread_ms });
  }

  async #deliverFrame(residentId: string, frame: TicketFrame, db: Db) {
    const signIns = await this.#enabledSignIns(db).where('residents.id', '=', residentId).execute();
    for (const client of signIns.flatMap((signIn) => this.#devicesOf(signIn))) this.#send(client, frame);
  }

  async #condominiumChanged(id: string) {
    const signIns = await this.#signIns().where('units.condominium_id', '=', id).execute();
    await this.#accountsChanged(signIns.map(({ identifier }) => identifier));
  }

  async #accountsChanged(identifiers: string[]) {
    const clients = this.#clientsOf(identifiers);
    for (const client of clients) this.#send(client, { type: 'account_changed' });
    if (clients.length > 0) await this.#dismissUnwelcome(clients);
  }

  async #dismissUnwelcome(clients: Client[]) {
    const records = await sessionRecords(this.#db)
      .where(sql<boolean>`sessions.id = any(${clients.map(({ session }) => session.id)}::uuid[])`)
      .execute();
    const bySession = Map.groupBy(records, ({ session_id }) => session_id);
    for (const client of clients) {
      const reached = bySession.get(client.session.id);
      if (!reached) this.#dismiss(client, closeCodes.signedOut);
      else if (!reached.some(({ status }) => status === 'active'))
        this.#dismiss(client, closeCodes.notEnabled);
      else if (reached[0]?.identifier !== client.session.identifier)
        this.#dismiss(client, closeCodes.restart);
    }
  }
}
