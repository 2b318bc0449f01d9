import type { FileEntry, FileSystem } from '../src/app/services';

export class MemoryFileSystem implements FileSystem {
  /** File contents by path. */
  readonly files = new Map<string, string>();
  /** While true, writes and deletes reject, as on a full or read-only volume. */
  isReadOnly = false;
  private readonly modificationTimesMs = new Map<string, number>();
  private clockMs = 0;

  async getSharedDirectory(): Promise<string> {
    return '/group';
  }

  async getTemporaryDirectory(): Promise<string> {
    return '/temporary';
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    const prefix = `${directory}/`;
    return [...this.files]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, text]) => ({
        name: path.slice(prefix.length),
        modifiedAtMs: this.modificationTimesMs.get(path) ?? 0,
        sizeBytes: Buffer.byteLength(text)
      }));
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
    this.modificationTimesMs.set(path, ++this.clockMs);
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
