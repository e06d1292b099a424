import type { ServerResponse } from 'node:http';
import { ApiError } from '../http/errors.ts';
import { letRequestsRun } from '../time/turns.ts';
import type { FairQueue } from './fairQueue.ts';
import { limits } from './limits.ts';

export interface Lane {
  places: FairQueue;
  turns: FairQueue;
  heavyTurns: FairQueue;
}

/** Nobody receives this reply. As a refusal, it stays out of the error log. */
export const callerLeft = new ApiError(400, 'bad_request', {
  pt: 'O pedido foi interrompido.',
  en: 'The request was cut short.',
});

/** One request's place in its lane, and the turns that it takes there. */
export class Place {
  readonly #lane: Lane;
  readonly #caller: string;
  readonly #response: ServerResponse;
  #state: 'waiting' | 'transferring' | 'handling' = 'waiting';
  #isClosed = false;
  #leaving?: AbortController;
  #endPlace?: () => void;
  #endTurn?: () => void;

  constructor(lane: Lane, caller: string, response: ServerResponse) {
    this.#lane = lane;
    this.#caller = caller;
    this.#response = response;
    response.on('close', () => this.close());
    // Silence counts against the caller only while the server waits for it to send or read.
    response.on('timeout', () => this.#state === 'transferring' && response.destroy());
  }

  async take(): Promise<void> {
    this.#endPlace = await this.#lane.places.enter(this.#caller);
    this.#transfer();
    if (this.#isClosed) throw callerLeft;
  }

  async startHandler(): Promise<void> {
    this.#state = 'handling';
    await this.#takeTurn(this.#lane.turns);
  }

  endHandler(): void {
    if (this.#state !== 'handling') return;
    this.endTurn();
    this.#transfer();
  }

  /**
   * For a handler that exports, imports or decodes a photo: changes its turn for one of the few heavy ones, and runs
   * `work`. The signal fires if the caller leaves.
   */
  async heavy<Result>(work: (left: AbortSignal) => Promise<Result>): Promise<Result> {
    const { signal } = (this.#leaving ??= new AbortController());
    await this.#takeTurn(this.#lane.heavyTurns);
    await letRequestsRun();
    return work(signal);
  }

  /** For a handler that is about to wait for another service. */
  endTurn(): void {
    this.#endTurn?.();
  }

  /** The reply has left, or the caller has. A handler keeps its place until it ends, so hanging up gains nothing. */
  close(): void {
    this.#isClosed = true;
    this.#leaving?.abort(callerLeft);
    if (this.#state === 'transferring') this.#endPlace?.();
  }

  async #takeTurn(turns: FairQueue): Promise<void> {
    this.endTurn();
    if (!this.#isClosed) this.#endTurn = await turns.enter(this.#caller);
    if (this.#isClosed) throw callerLeft;
  }

  #transfer(): void {
    this.#state = 'transferring';
    if (this.#isClosed) this.#endPlace?.();
    // The sample data's requests have no connection.
    else this.#response.socket?.setTimeout?.(limits.stalledMs);
  }
}
