import {
  NameRegistry,
  PRESET_FORMAT_VERSION,
  PresetFileError,
  type Preset,
  type PresetContent
} from '@braidlight/logic';

import type { FileSystem } from '../app/services';
import { FACTORY_PRESETS } from './factoryPresets';
import { PresetDirectory } from './PresetDirectory';
import type { ImportResult, PresetListing, PresetStore } from './PresetStore';
import { readImportFile, writeExportFiles } from './presetTransfer';

function findFactoryPreset(id: string): Preset | undefined {
  return FACTORY_PRESETS.find((preset) => preset.id === id);
}

function assertUserPreset(id: string): void {
  if (findFactoryPreset(id)) {
    throw new Error(`Preset ${id} is a factory preset, which is read-only`);
  }
}

export class FilePresetStore implements PresetStore {
  private readonly directory: PresetDirectory;
  private lastOperation: Promise<unknown> = Promise.resolve();

  /** `onWrite` also follows a failed write, whose cause can be that another process deleted the file. */
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly createUuid: () => string,
    private readonly onWrite?: () => void
  ) {
    this.directory = new PresetDirectory(fileSystem);
  }

  list(): Promise<PresetListing> {
    return this.enqueueOperation(async () => ({
      factoryPresets: FACTORY_PRESETS,
      ...(await this.directory.listPresets())
    }));
  }

  async load(id: string): Promise<Preset> {
    return findFactoryPreset(id) ?? this.directory.readPreset(id);
  }

  save(name: string, content: PresetContent): Promise<Preset> {
    return this.enqueueWrite(async () => {
      const names = await this.readNames();
      return this.createPreset(names.reserveUniqueName(name), 'user', content);
    });
  }

  rename(id: string, name: string): Promise<Preset> {
    return this.enqueueWrite(async () => {
      const otherNames = await this.readNames(id);
      return this.updatePreset(id, {
        name: otherNames.reserveUniqueName(name)
      });
    });
  }

  overwrite(
    id: string,
    { params, orbits, visualMode }: PresetContent
  ): Promise<Preset> {
    return this.enqueueWrite(() =>
      this.updatePreset(id, { params, orbits, visualMode })
    );
  }

  async duplicate(id: string): Promise<Preset> {
    const original = await this.load(id);
    return this.save(original.name, original);
  }

  async delete(id: string): Promise<void> {
    assertUserPreset(id);
    await this.enqueueWrite(() => this.directory.deletePreset(id));
  }

  import(paths: readonly string[]): Promise<ImportResult> {
    return this.enqueueWrite(async () => {
      let names: NameRegistry | undefined;
      const result: ImportResult = { importedPresets: [], failures: [] };
      for (const path of paths) {
        try {
          const original = await readImportFile(this.fileSystem, path);
          names ??= await this.readNames();
          const name = names.reserveUniqueName(original.name);
          result.importedPresets.push(
            await this.createPreset(name, 'imported', original)
          );
        } catch (error) {
          result.failures.push({
            fileName: path.slice(path.lastIndexOf('/') + 1),
            cause:
              error instanceof PresetFileError
                ? error.rejection
                : { kind: 'writeFailed' }
          });
        }
      }
      return result;
    });
  }

  async export(ids: readonly string[]): Promise<string[]> {
    const allPresets = await this.enqueueOperation(() => this.readAllPresets());
    const presetsById = new Map(
      allPresets.map((preset) => [preset.id, preset])
    );
    const presets = ids.map((id) => {
      const preset = presetsById.get(id);
      if (!preset) {
        throw new Error(`Preset ${id} is missing or unreadable`);
      }
      return preset;
    });
    return writeExportFiles(this.fileSystem, presets);
  }

  /** Runs one operation at a time, so that concurrent saves get different names and listings resolve in order. */
  private enqueueOperation<Result>(
    operation: () => Promise<Result>
  ): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return this.enqueueOperation(write).finally(() => this.onWrite?.());
  }

  private async readAllPresets(): Promise<Preset[]> {
    const { userPresets } = await this.directory.listPresets();
    return [...FACTORY_PRESETS, ...userPresets];
  }

  private async readNames(excludedId?: string): Promise<NameRegistry> {
    const presets = await this.readAllPresets();
    return new NameRegistry(
      presets.filter(({ id }) => id !== excludedId).map(({ name }) => name)
    );
  }

  private async createPreset(
    name: string,
    source: Preset['source'],
    { params, orbits, visualMode }: PresetContent
  ): Promise<Preset> {
    const timestamp = new Date().toISOString();
    const preset: Preset = {
      id: this.createUuid(),
      name,
      source,
      createdAt: timestamp,
      updatedAt: timestamp,
      formatVersion: PRESET_FORMAT_VERSION,
      params,
      orbits,
      visualMode
    };
    await this.directory.writePreset(preset);
    return preset;
  }

  private async updatePreset(
    id: string,
    changes: Partial<Preset>
  ): Promise<Preset> {
    assertUserPreset(id);
    const preset = {
      ...(await this.load(id)),
      ...changes,
      updatedAt: new Date().toISOString()
    };
    await this.directory.writePreset(preset);
    return preset;
  }
}
