import { randomUUID } from 'node:crypto';
import {
  createWriteStream,
  openSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync
} from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Several batches, so that the next one renders while the previous one is written. */
const WRITE_BUFFER_BYTE_COUNT = 4 * 2 ** 20;

/** Returns the path to replace, which is the target if `outputPath` is a symbolic link. */
export function resolveOutputPath(
  outputPath: string,
  inputPath: string
): string {
  const outputStats = statSync(outputPath, { throwIfNoEntry: false });
  if (!outputStats) {
    return outputPath;
  }
  if (!outputStats.isFile()) {
    throw new Error('not a regular file');
  }
  const inputStats = statSync(inputPath);
  if (
    outputStats.dev === inputStats.dev &&
    outputStats.ino === inputStats.ino
  ) {
    throw new Error('the output would replace the input');
  }
  return realpathSync(outputPath);
}

/** Replaces `filePath` only when all of `content` is written. A failure or an exit leaves no partial file. */
export async function writeOutputFile(
  filePath: string,
  content: AsyncIterable<Buffer>
): Promise<void> {
  const temporaryPath = path.join(
    path.dirname(filePath),
    `.${randomUUID()}.tmp`
  );
  function deleteTemporaryFile(): void {
    rmSync(temporaryPath, { force: true });
  }

  const stream = createWriteStream(temporaryPath, {
    // Opening synchronously ensures that the file exists before any attempt to delete it.
    fd: openSync(temporaryPath, 'wx'),
    highWaterMark: WRITE_BUFFER_BYTE_COUNT
  });
  process.on('exit', deleteTemporaryFile);
  try {
    await pipeline(content, stream);
    renameSync(temporaryPath, filePath);
  } finally {
    process.off('exit', deleteTemporaryFile);
    deleteTemporaryFile();
  }
}
