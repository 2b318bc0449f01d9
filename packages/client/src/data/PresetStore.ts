import type { Preset, PresetContent, PresetRejection } from '@braidlight/logic';

export interface PresetListing {
  factoryPresets: readonly Preset[];
  /** Saved and imported presets, sorted by name. */
  userPresets: readonly Preset[];
  /** Stored files that were skipped. They stay on disk. */
  unreadableFileCount: number;
}

export interface ImportFailure {
  fileName: string;
  cause: PresetRejection | { kind: 'writeFailed' };
}

export interface ImportResult {
  importedPresets: Preset[];
  failures: ImportFailure[];
}

/**
 * Names are trimmed and made unique. A failed write rejects and leaves the old
 * file. `rename`, `overwrite` and `delete` reject the id of a factory preset.
 */
export interface PresetStore {
  list(): Promise<PresetListing>;
  load(id: string): Promise<Preset>;
  save(name: string, content: PresetContent): Promise<Preset>;
  rename(id: string, name: string): Promise<Preset>;
  overwrite(id: string, content: PresetContent): Promise<Preset>;
  duplicate(id: string): Promise<Preset>;
  delete(id: string): Promise<void>;
  /** A file that fails does not stop the others. */
  import(paths: readonly string[]): Promise<ImportResult>;
  /** Writes one temporary `<name>.preset.json` for each id, and resolves to the paths. */
  export(ids: readonly string[]): Promise<string[]>;
}
