import fastq from 'fastq';
import type { Share } from './limits.ts';

/** Is called on being let in, with the function that lets the next one in. */
type Entrant = (leave: () => void) => void;

const letIn = (entrant: Entrant, done: fastq.done) => entrant(() => done(null));

/** A queue in which callers take turns: each has only its own share in the common line, however many it has waiting. */
export class FairQueue {
  readonly #common: fastq.queue<Entrant>;
  readonly #perCaller: number;
  readonly #callers = new Map<string, { waiting: Entrant[]; size: number }>();
  #size = 0;

  constructor({ perCaller, inAll }: Share) {
    // Every request passes here twice, and p-queue takes many times as long.
    this.#common = fastq(letIn, inAll);
    this.#perCaller = perCaller;
  }

  /** How many are waiting or have been let in. */
  get size(): number {
    return this.#size;
  }

  sizeOf(caller: string): number {
    return this.#callers.get(caller)?.size ?? 0;
  }

  /** Waits until the caller is let in, and gives the function that leaves. Calling that again does nothing. */
  enter(caller: string): Promise<() => void> {
    const own = this.#callers.get(caller) ?? { waiting: [], size: 0 };
    this.#callers.set(caller, own);
    this.#size++;
    return new Promise((resolve) => {
      let hasLeft = false;
      const entrant: Entrant = (leave) =>
        resolve(() => {
          if (hasLeft) return;
          hasLeft = true;
          this.#size--;
          if (--own.size === 0) this.#callers.delete(caller);
          leave();
          const next = own.waiting.shift();
          if (next) this.#common.push(next);
        });
      if (++own.size > this.#perCaller) own.waiting.push(entrant);
      else this.#common.push(entrant);
    });
  }
}
