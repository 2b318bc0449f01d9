import {
  compareNames,
  parsePresetFile,
  serializePreset,
  type Preset
} from '@braidlight/logic';

import type { FileEntry, FileSystem } from '../app/services';
import { mapInBatches } from './mapInBatches';
import type { PresetListing } from './PresetStore';

const FILE_EXTENSION = '.json';

interface ParsedFile extends FileEntry {
  preset: Preset;
}

/** The user presets, as one `<id>.json` file each. Another process writes to the same directory. */
export class PresetDirectory {
  private parsedFilesByName = new Map<string, ParsedFile>();
  private sortedPresets: readonly Preset[] = [];
  private path: string | undefined;

  constructor(private readonly fileSystem: FileSystem) {}

  /** Reads only the files whose modification time or size changed since the previous call. */
  async listPresets(): Promise<Omit<PresetListing, 'factoryPresets'>> {
    const files = (
      await this.fileSystem.listFiles(await this.getPath())
    ).filter(({ name }) => name.endsWith(FILE_EXTENSION));
    const unchangedFiles = files.flatMap(
      (file) => this.findParsedFile(file) ?? []
    );
    const changedFiles = await this.parseFiles(
      files.filter((file) => !this.findParsedFile(file))
    );

    if (
      changedFiles.length > 0 ||
      unchangedFiles.length < this.sortedPresets.length
    ) {
      const parsedFiles = [...unchangedFiles, ...changedFiles];
      this.parsedFilesByName = new Map(
        parsedFiles.map((file) => [file.name, file])
      );
      this.sortedPresets = parsedFiles
        .map(({ preset }) => preset)
        .sort((first, second) => compareNames(first.name, second.name));
    }
    return {
      userPresets: this.sortedPresets,
      unreadableFileCount: files.length - this.sortedPresets.length
    };
  }

  async readPreset(id: string): Promise<Preset> {
    const text = await this.fileSystem.readTextFile(await this.getFilePath(id));
    const preset = parsePresetFile(text);
    if (preset.id !== id) {
      throw new Error(`The stored file of preset ${id} has id ${preset.id}`);
    }
    return preset;
  }

  async writePreset(preset: Preset): Promise<void> {
    const path = await this.getFilePath(preset.id);
    await this.fileSystem.writeTextFile(path, serializePreset(preset));
    // Two consecutive writes can have the same modification time.
    this.parsedFilesByName.delete(preset.id + FILE_EXTENSION);
  }

  async deletePreset(id: string): Promise<void> {
    await this.fileSystem.deleteFile(await this.getFilePath(id));
  }

  private async getPath(): Promise<string> {
    this.path ??= `${await this.fileSystem.getSharedDirectory()}/Presets`;
    return this.path;
  }

  private async getFilePath(id: string): Promise<string> {
    return `${await this.getPath()}/${id}${FILE_EXTENSION}`;
  }

  private findParsedFile(file: FileEntry): ParsedFile | undefined {
    const parsedFile = this.parsedFilesByName.get(file.name);
    return parsedFile?.modifiedAtMs === file.modifiedAtMs &&
      parsedFile.sizeBytes === file.sizeBytes
      ? parsedFile
      : undefined;
  }

  /** Omits the files that cannot be read. */
  private async parseFiles(files: readonly FileEntry[]): Promise<ParsedFile[]> {
    const results = await mapInBatches(files, (file) =>
      this.readPreset(file.name.slice(0, -FILE_EXTENSION.length)).then(
        (preset) => ({ ...file, preset }),
        () => null
      )
    );
    return results.filter((result) => result !== null);
  }
}
