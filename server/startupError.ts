/** A fault that the operator can fix. The command line prints its one-line message and no stack. */
export class StartupError extends Error {}
