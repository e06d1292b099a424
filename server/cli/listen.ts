import { fileURLToPath } from 'node:url';
import type { Server } from '../server.ts';
import { StartupError } from '../startupError.ts';

/** The web build. This file and the bundle that replaces it, in `dist/server`, both sit two folders below the root. */
export const webRoot = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** Starts the jobs, listens until a signal asks to stop, and returns the address. */
export async function listen(server: Server, host: string, port: number): Promise<string> {
  await server.startJobs();
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  return server.app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`HOST, PORT: cannot listen on ${host}:${port} (${error.code}).`);
  });
}
