import type { FileSystem } from '../src/app/services';

export class MemoryFileSystem implements FileSystem {
  /** File contents by path. */
  readonly files = new Map<string, string>();
  /** While true, writes and deletes reject, as on a full or read-only volume. */
  isReadOnly = false;

  async getSharedDirectory(): Promise<string> {
    return '/group';
  }

  async getTemporaryDirectory(): Promise<string> {
    return '/temporary';
  }

  async listFileNames(directory: string): Promise<string[]> {
    const prefix = `${directory}/`;
    return [...this.files.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  }

  async getFileSizeBytes(path: string): Promise<number> {
    return Buffer.byteLength(this.getText(path));
  }

  async readTextFile(path: string): Promise<string> {
    return this.getText(path);
  }

  async writeTextFile(path: string, text: string): Promise<void> {
    this.assertWritable(path);
    this.files.set(path, text);
  }

  async deleteFile(path: string): Promise<void> {
    this.assertWritable(path);
    this.files.delete(path);
  }

  private getText(path: string): string {
    const text = this.files.get(path);
    if (text === undefined) {
      throw new Error(`ENOENT: ${path}`);
    }
    return text;
  }

  private assertWritable(path: string): void {
    if (this.isReadOnly) {
      throw new Error(`EROFS: ${path}`);
    }
  }
}
