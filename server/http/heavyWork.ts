import type { FastifyReply, FastifyRequest } from 'fastify';
import PQueue from 'p-queue';
import { letRequestsRun } from '../time/turns.ts';
import { ApiError } from './errors.ts';

export const heavyLimits = {
  /** Tasks that run at once. Each holds at most one of PostgreSQL's ten pooled connections. */
  running: 2,
  /** Requests under way, from the first byte in to the last byte out. Each may hold megabytes. */
  perAccount: 4,
  inAll: 32,
};

/** How long an upload or a download may stand still before it is cut. */
const stalledMs = 30_000;

/** Closes the connection after `ms` without traffic; 0 means never. The sample data's requests have no connection. */
const cutWhenStalled = (reply: FastifyReply, ms: number) => reply.raw.socket?.setTimeout?.(ms);

const busy = () =>
  new ApiError(
    429,
    'rate_limited',
    {
      pt: 'Há muitos envios e relatórios em andamento. Tente de novo em instantes.',
      en: 'Too many uploads and exports are under way. Try again in a moment.',
    },
    { retryAfterSeconds: 5 },
  );

/** Nobody receives this reply. As a refusal, it stays out of the error log. */
const callerLeft = () =>
  new ApiError(400, 'bad_request', { pt: 'O pedido foi interrompido.', en: 'The request was cut short.' });

interface Account {
  requests: number;
  /** Hands the shared queue one task at a time, so that accounts take turns. */
  queue: PQueue;
}

/**
 * The one queue for exports, imports and photo decoding, which would otherwise take the memory, processor and database
 * connections that a panic needs. Give the route `onRequest: heavyWork.admit`, and do its work inside `run`.
 */
export class HeavyWork {
  readonly #shared = new PQueue({ concurrency: heavyLimits.running });
  readonly #accounts = new Map<string, Account>();
  readonly #admitted = new Map<
    FastifyRequest,
    { account: Account; reply: FastifyReply; left: AbortSignal }
  >();

  /** Refuses a request past the limits before its body is read. */
  readonly admit = async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    if (reply.raw.destroyed) throw callerLeft();
    const name = request.session?.identifier ?? 'provider';
    const account = this.#accounts.get(name) ?? { requests: 0, queue: new PQueue({ concurrency: 1 }) };
    if (account.requests >= heavyLimits.perAccount || this.#admitted.size >= heavyLimits.inAll) throw busy();

    // Fastify's own `request.signal` also fires when the body has been read.
    const leaving = new AbortController();
    account.requests++;
    this.#accounts.set(name, account);
    this.#admitted.set(request, { account, reply, left: leaving.signal });
    cutWhenStalled(reply, stalledMs);
    reply.raw.once('close', async () => {
      account.requests--;
      this.#admitted.delete(request);
      leaving.abort(callerLeft());
      await account.queue.onIdle();
      if (account.requests === 0) this.#accounts.delete(name);
    });
  };

  /** Runs `work` in the account's turn. When the caller leaves, waiting work is dropped and running work gets the signal. */
  async run<Result>(request: FastifyRequest, work: (left: AbortSignal) => Promise<Result>): Promise<Result> {
    const admitted = this.#admitted.get(request);
    if (!admitted) throw callerLeft();
    const { account, reply, left } = admitted;

    // p-queue starts the next task as soon as one is aborted, even if that one still runs. So abort only waiting tasks.
    const waiting = new AbortController();
    const drop = () => waiting.abort(left.reason);
    const options = { signal: waiting.signal };
    const start = async () => {
      left.removeEventListener('abort', drop);
      await letRequestsRun();
      left.throwIfAborted();
      return work(left);
    };
    left.addEventListener('abort', drop);
    cutWhenStalled(reply, 0);
    try {
      return await account.queue.add(() => this.#shared.add(start, options), options);
    } finally {
      cutWhenStalled(reply, stalledMs);
    }
  }
}
