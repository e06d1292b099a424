import PQueue from 'p-queue';
import type { Share } from './limits.ts';

/** A queue in which callers take turns: each has only its own share in the common line, however many it has waiting. */
export class FairQueue {
  readonly #common: PQueue;
  readonly #perCaller: number;
  readonly #callers = new Map<string, { line: PQueue; size: number }>();
  #size = 0;

  constructor({ perCaller, inAll }: Share) {
    this.#common = new PQueue({ concurrency: inAll });
    this.#perCaller = perCaller;
  }

  /** How many are waiting or have been let in. */
  get size(): number {
    return this.#size;
  }

  sizeOf(caller: string): number {
    return this.#callers.get(caller)?.size ?? 0;
  }

  /** Waits until the caller is let in, and gives the function that lets the next one in. */
  enter(caller: string): Promise<() => void> {
    const own = this.#callers.get(caller) ?? { line: new PQueue({ concurrency: this.#perCaller }), size: 0 };
    this.#callers.set(caller, own);
    own.size++;
    this.#size++;
    const forget = () => {
      this.#size--;
      if (--own.size === 0) this.#callers.delete(caller);
    };
    return new Promise((letIn) => {
      const stay = () => new Promise<void>((leave) => letIn(leave)).then(forget);
      void own.line.add(() => this.#common.add(stay));
    });
  }
}
