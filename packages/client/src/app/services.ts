import type { AudioUnit } from '../audio/AudioUnit';

export interface FileEntry {
  name: string;
  modifiedAtMs: number;
  sizeBytes: number;
}

/** Paths are absolute, use `/`, and are not percent-encoded. */
export interface FileSystem {
  /** The App Group container, which the app and the extension both read. */
  getSharedDirectory(): Promise<string>;
  getTemporaryDirectory(): Promise<string>;
  /** Resolves to an empty list if `directory` does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  getFileSizeBytes(path: string): Promise<number>;
  /** Decodes UTF-8, with U+FFFD in place of invalid bytes. */
  readTextFile(path: string): Promise<string>;
  /** Creates or replaces the file atomically, with its parent directories. A failure leaves the old file. */
  writeTextFile(path: string, text: string): Promise<void>;
  /** Resolves if the file is already gone. */
  deleteFile(path: string): Promise<void>;
}

export interface KeyValueStorage {
  /** Also sees what another process wrote. */
  getString(key: string): string | undefined;
  /** @throws if the value cannot be stored. */
  setString(key: string, value: string): void;
}

/** Files that other apps opened in Braidlight, queued until they are taken. */
export interface IncomingFiles {
  takePendingPaths(): Promise<string[]>;
  /** Calls `listener` when files join the queue. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** What both the container app and the plugin view need. */
export interface CommonServices {
  fileSystem: FileSystem;
  keyValueStorage: KeyValueStorage;
  createUuid: () => string;
  /** Opens the share sheet. Resolves when it closes, also if the user cancels. */
  shareFiles: (paths: readonly string[]) => Promise<void>;
}

export interface ContainerServices extends CommonServices {
  incomingFiles: IncomingFiles;
  /** Resolves to the paths of local copies, or to an empty list if the user cancels. */
  pickFiles: () => Promise<string[]>;
  openUrl: (url: string) => Promise<void>;
  isOnline: () => Promise<boolean>;
  appVersion: { version: string; buildNumber: string };
}

/** Created once per view, for that view's instance. */
export interface PluginServices extends CommonServices {
  audioUnit: AudioUnit;
}
