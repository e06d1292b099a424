import PQueue from 'p-queue';
import { tooSoon } from '../../http/errors.ts';
import { letRequestsRun } from '../../time/turns.ts';

const mostWaiting = { perAddress: 1_000, inAll: 5_000 };

/**
 * Anyone can ask for codes and guess them, so that work takes one database connection at a time and leaves the rest to
 * residents. An address with little waiting goes ahead of a flood.
 */
export class CodeQueue {
  readonly #queue = new PQueue({ concurrency: 1 });
  readonly #waiting = new Map<string, number>();

  async run<Result>(address: string, work: () => Promise<Result>): Promise<Result> {
    const ahead = this.#waiting.get(address) ?? 0;
    if (ahead >= mostWaiting.perAddress || (ahead > 0 && this.#queue.size >= mostWaiting.inAll))
      throw tooSoon(10_000);
    this.#waiting.set(address, ahead + 1);
    try {
      // The embedded database answers without yielding, so a long queue would keep other requests from being read.
      return await this.#queue.add(() => letRequestsRun().then(work), { priority: -ahead });
    } finally {
      const left = (this.#waiting.get(address) ?? 1) - 1;
      if (left > 0) this.#waiting.set(address, left);
      else this.#waiting.delete(address);
    }
  }
}
