/** A fault that the operator can fix. The command line prints its one-line message and no stack. */
export class StartupError extends Error {}

/** Puts an error from a library or the system into one line, after words that name the setting or file at fault. */
export function blame(what: string, error: unknown): StartupError {
  if (error instanceof StartupError) return error;
  const { code, message, syscall } = error as NodeJS.ErrnoException;
  const reason = (syscall ? code : message) || code || 'unknown error';
  return new StartupError(`${what} (${reason.split('\n')[0]}).`, { cause: error });
}
