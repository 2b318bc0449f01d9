import type { FileEntry } from '@braidlight/client/src/app/services';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  realpathSync,
  statSync
} from 'node:fs';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

import type { FileOperations } from '../protocol/rpc';

/** Resolves the symbolic links in the part of `absolutePath` that exists. */
function resolveLinks(absolutePath: string): string {
  return existsSync(absolutePath)
    ? realpathSync(absolutePath)
    : path.join(
        resolveLinks(path.dirname(absolutePath)),
        path.basename(absolutePath)
      );
}

/** The device's storage. In a `devicePath`, `/` is the data directory. */
export class DataDirectory implements FileOperations {
  private readonly rootDirectory: string;

  constructor(directory: string) {
    mkdirSync(directory, { recursive: true });
    this.rootDirectory = realpathSync(directory);
  }

  async listFiles(devicePath: string): Promise<FileEntry[]> {
    const directory = this.resolvePath(devicePath);
    const names = existsSync(directory) ? await readdir(directory) : [];
    return names.flatMap((name) => {
      // The temporary file of an atomic write can be renamed after it is listed.
      const stats = statSync(path.join(directory, name), {
        throwIfNoEntry: false
      });
      return stats
        ? { name, modifiedAtMs: stats.mtimeMs, sizeBytes: stats.size }
        : [];
    });
  }

  async getFileSizeBytes(devicePath: string): Promise<number> {
    return (await stat(this.resolvePath(devicePath))).size;
  }

  async readTextFile(devicePath: string): Promise<string> {
    return readFile(this.resolvePath(devicePath), 'utf8');
  }

  async writeTextFile(devicePath: string, text: string): Promise<void> {
    const filePath = this.resolvePath(devicePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFileAtomic(filePath, text, { fsync: false });
  }

  async deleteFile(devicePath: string): Promise<void> {
    await rm(this.resolvePath(devicePath), { force: true });
  }

  /** Returns undefined if the file is missing or corrupt. */
  readJson(devicePath: string): unknown {
    try {
      return JSON.parse(readFileSync(this.resolvePath(devicePath), 'utf8'));
    } catch {
      return undefined;
    }
  }

  /** Synchronous, so that it also works while the process exits. */
  writeJson(devicePath: string, value: unknown): void {
    const filePath = this.resolvePath(devicePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    // An fsync would block the event loop, which also renders the audio.
    writeFileAtomic.sync(filePath, JSON.stringify(value), { fsync: false });
  }

  private resolvePath(devicePath: string): string {
    const filePath = resolveLinks(path.join(this.rootDirectory, devicePath));
    if (!filePath.startsWith(this.rootDirectory + path.sep)) {
      throw new Error(`Path ${devicePath} is outside the data directory`);
    }
    return filePath;
  }
}
