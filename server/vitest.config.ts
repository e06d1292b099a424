import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default leaves a core free, which on two cores is half the machine.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
    // Every file starts its own server, so files can share a worker, its modules and its compiled PGlite.
    isolate: false,
    // No rule may depend on the machine's zone.
    env: { TZ: 'Asia/Tokyo' },
  },
});
