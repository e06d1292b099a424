/** The server's only source of time. No rule reads `Date.now()` or SQL's `now()`. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Follows the system until it is set, then stands still. Tests and the sample data travel in time with it. */
export class SettableClock implements Clock {
  #fixed: number | undefined;

  now(): Date {
    return new Date(this.#fixed ?? Date.now());
  }

  set(instant: string | number | Date): void {
    this.#fixed = new Date(instant).getTime();
  }

  advance(ms: number): void {
    this.#fixed = this.now().getTime() + ms;
  }

  release(): void {
    this.#fixed = undefined;
  }
}
