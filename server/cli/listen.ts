import { fileURLToPath } from 'node:url';
import { graceMs } from '../http/shutdown.ts';
import type { Server } from '../server.ts';
import { blame } from '../startupError.ts';

/** The web build. This file and the bundle that replaces it, in `dist/server`, both sit two folders below the root. */
export const webRoot = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** A database that does not answer must not keep the process alive. What was acknowledged is already on disk. */
const stopWithinMs = graceMs + 10_000;

/** How many connections may wait to be accepted. Past this, a client's system waits a second before it tries again. */
const backlog = 4_096;

function stopOnSignal(server: Server): void {
  let stopping: Promise<never> | undefined;
  // A signal can come twice: from a service manager, and again from the launcher that it also reached.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => {
      setTimeout(() => process.exit(1), stopWithinMs);
      stopping ??= server.close().then(() => process.exit(0));
    });
}

/** Starts the jobs, listens until a signal asks to stop, and returns the address. */
export async function listen(server: Server, host: string, port: number): Promise<string> {
  await server.startJobs();
  const url = await server.app.listen({ host, port, backlog }).catch(async (error: NodeJS.ErrnoException) => {
    await server.close();
    const setting = error.code === 'EADDRINUSE' || error.code === 'EACCES' ? 'PORT' : 'HOST';
    throw blame(`${setting}: cannot listen on ${host}:${port}`, error);
  });
  stopOnSignal(server);
  return url;
}
