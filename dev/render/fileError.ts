import { getSystemErrorMap } from 'node:util';

/** Returns an error such as `--input /a.wav: no such file or directory`. */
export function createFileError(
  optionName: string,
  path: string,
  cause: unknown
): Error {
  const { errno = 0, message } = cause as NodeJS.ErrnoException;
  const [, description = message] = getSystemErrorMap().get(errno) ?? [];
  return new Error(`${optionName} ${path}: ${description}`, { cause });
}
