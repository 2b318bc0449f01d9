import {
  NameRegistry,
  PRESET_FORMAT_VERSION,
  PresetFileError,
  type Preset,
  type PresetContent
} from '@braidlight/logic';

import type { FileSystem } from '../app/services';
import { FACTORY_PRESETS } from './factoryPresets';
import {
  deleteStoredPreset,
  readImportFile,
  readStoredPreset,
  readStoredPresets,
  writeExportFiles,
  writeStoredPreset
} from './presetFiles';
import type { ImportResult, PresetListing, PresetStore } from './PresetStore';

function findFactoryPreset(id: string): Preset | undefined {
  return FACTORY_PRESETS.find((preset) => preset.id === id);
}

function assertUserPreset(id: string): void {
  if (findFactoryPreset(id)) {
    throw new Error(`Preset ${id} is a factory preset, which is read-only`);
  }
}

/** One JSON file per preset. It caches nothing, because another process writes to the same directory. */
export class FilePresetStore implements PresetStore {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly createUuid: () => string
  ) {}

  async list(): Promise<PresetListing> {
    return {
      factoryPresets: FACTORY_PRESETS,
      ...(await readStoredPresets(this.fileSystem))
    };
  }

  async load(id: string): Promise<Preset> {
    return findFactoryPreset(id) ?? readStoredPreset(this.fileSystem, id);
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
    await this.enqueueWrite(() => deleteStoredPreset(this.fileSystem, id));
  }

  import(paths: readonly string[]): Promise<ImportResult> {
    return this.enqueueWrite(async () => {
      const names = await this.readNames();
      const result: ImportResult = { importedPresets: [], failures: [] };
      for (const path of paths) {
        try {
          const original = await readImportFile(this.fileSystem, path);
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
    const presets: Preset[] = [];
    for (const id of ids) {
      presets.push(await this.load(id));
    }
    return writeExportFiles(this.fileSystem, presets);
  }

  /** Runs writes one at a time, so that two concurrent saves cannot choose the same name. */
  private enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = this.lastWrite.then(write, write);
    this.lastWrite = result;
    return result;
  }

  private async readNames(excludedId?: string): Promise<NameRegistry> {
    const { factoryPresets, userPresets } = await this.list();
    const presets = [...factoryPresets, ...userPresets].filter(
      ({ id }) => id !== excludedId
    );
    return new NameRegistry(presets.map(({ name }) => name));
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
    await writeStoredPreset(this.fileSystem, preset);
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
    await writeStoredPreset(this.fileSystem, preset);
    return preset;
  }
}
