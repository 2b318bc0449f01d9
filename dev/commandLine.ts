import { constants } from 'node:os';
import path from 'node:path';

/** npm runs a script in the repository's root, and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argumentPath);
}

/** Prints the message of `error`, and exits with status 1. */
export function exitWithError(error: unknown): never {
  const { code, message } = error as NodeJS.ErrnoException;
  // Some of the messages of parseArgs have several lines.
  console.error(
    code?.startsWith('ERR_PARSE_ARGS') ? message.replaceAll('\n', ' ') : message
  );
  process.exit(1);
}

/** Turns termination signals into a normal exit, so that `exit` listeners run. */
export function exitOnSignals(): void {
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
}
