import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './index.ts';

/** One server for a test file, awaited at its top. Each test makes its own condominium and starts on the real clock. */
export async function serverForFile(options?) {
  const server = await startTestServer(options);
  afterEach(() => server.clock.release());
  afterAll(() => server.close());
  return server;
}
