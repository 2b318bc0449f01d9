import type {
  FileEntry,
  FileSystem
} from '@braidlight/client/src/app/services';

import { SHARED_DIRECTORY } from '../../protocol/rpc';
import type { HostConnection } from '../HostConnection';

/** The host's data directory, plus the files that were picked in this page or dropped on it. */
export class PreviewFileSystem implements FileSystem {
  private readonly pickedFilesByPath = new Map<string, File>();

  constructor(private readonly connection: HostConnection) {}

  /** Returns the paths at which `files` can be read. */
  addPickedFiles(files: Iterable<File>): string[] {
    return Array.from(files, (file) => {
      const path = `/picked/${this.pickedFilesByPath.size}/${file.name}`;
      this.pickedFilesByPath.set(path, file);
      return path;
    });
  }

  getSharedDirectory(): Promise<string> {
    return Promise.resolve(SHARED_DIRECTORY);
  }

  getTemporaryDirectory(): Promise<string> {
    return Promise.resolve('/temporary');
  }

  listFiles(directory: string): Promise<FileEntry[]> {
    return this.connection.callHost((host) => host.listFiles(directory));
  }

  async getFileSizeBytes(path: string): Promise<number> {
    return (
      this.pickedFilesByPath.get(path)?.size ??
      this.connection.callHost((host) => host.getFileSizeBytes(path))
    );
  }

  readTextFile(path: string): Promise<string> {
    return (
      this.pickedFilesByPath.get(path)?.text() ??
      this.connection.callHost((host) => host.readTextFile(path))
    );
  }

  writeTextFile(path: string, text: string): Promise<void> {
    return this.connection.callHost((host) => host.writeTextFile(path, text));
  }

  deleteFile(path: string): Promise<void> {
    return this.connection.callHost((host) => host.deleteFile(path));
  }
}
