import type { KeyValueStorage } from '../src/app/services';

export class MemoryKeyValueStorage implements KeyValueStorage {
  /** While true, writes throw, as on a full volume. */
  isReadOnly = false;
  private readonly values = new Map<string, string>();

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  setString(key: string, value: string): void {
    if (this.isReadOnly) {
      throw new Error(`Failed to set the value for key ${key}`);
    }
    this.values.set(key, value);
  }
}
