import {
  compareNames,
  MAX_PRESET_FILE_BYTES,
  NameRegistry,
  parsePresetFile,
  PresetFileError,
  reserveExportFileName,
  serializePreset,
  type Preset
} from '@braidlight/logic';

import type { FileSystem } from '../app/services';
import type { PresetListing } from './PresetStore';

const STORED_FILE_EXTENSION = '.json';
/** Keeps open files well below the limit of 256 descriptors per process. */
const READ_BATCH_SIZE = 64;

async function getPresetDirectory(fileSystem: FileSystem): Promise<string> {
  return `${await fileSystem.getSharedDirectory()}/Presets`;
}

function getStoredPath(directory: string, id: string): string {
  return `${directory}/${id}${STORED_FILE_EXTENSION}`;
}

async function readPresetInDirectory(
  fileSystem: FileSystem,
  directory: string,
  id: string
): Promise<Preset> {
  const preset = parsePresetFile(
    await fileSystem.readTextFile(getStoredPath(directory, id))
  );
  if (preset.id !== id) {
    throw new Error(`The stored file of preset ${id} has id ${preset.id}`);
  }
  return preset;
}

export async function readStoredPreset(
  fileSystem: FileSystem,
  id: string
): Promise<Preset> {
  return readPresetInDirectory(
    fileSystem,
    await getPresetDirectory(fileSystem),
    id
  );
}

export async function readStoredPresets(
  fileSystem: FileSystem
): Promise<Omit<PresetListing, 'factoryPresets'>> {
  const directory = await getPresetDirectory(fileSystem);
  const ids = (await fileSystem.listFileNames(directory))
    .filter((fileName) => fileName.endsWith(STORED_FILE_EXTENSION))
    .map((fileName) => fileName.slice(0, -STORED_FILE_EXTENSION.length));

  const userPresets: Preset[] = [];
  for (
    let startIndex = 0;
    startIndex < ids.length;
    startIndex += READ_BATCH_SIZE
  ) {
    const results = await Promise.allSettled(
      ids
        .slice(startIndex, startIndex + READ_BATCH_SIZE)
        .map((id) => readPresetInDirectory(fileSystem, directory, id))
    );
    userPresets.push(
      ...results.flatMap((result) =>
        result.status === 'fulfilled' ? [result.value] : []
      )
    );
  }
  userPresets.sort((first, second) => compareNames(first.name, second.name));
  return { userPresets, unreadableFileCount: ids.length - userPresets.length };
}

export async function writeStoredPreset(
  fileSystem: FileSystem,
  preset: Preset
): Promise<void> {
  const path = getStoredPath(await getPresetDirectory(fileSystem), preset.id);
  await fileSystem.writeTextFile(path, serializePreset(preset));
}

export async function deleteStoredPreset(
  fileSystem: FileSystem,
  id: string
): Promise<void> {
  await fileSystem.deleteFile(
    getStoredPath(await getPresetDirectory(fileSystem), id)
  );
}

function throwUnreadableError(): never {
  throw new PresetFileError({ kind: 'unreadable' });
}

/** @throws PresetFileError for every failure. */
export async function readImportFile(
  fileSystem: FileSystem,
  path: string
): Promise<Preset> {
  const sizeBytes = await fileSystem
    .getFileSizeBytes(path)
    .catch(throwUnreadableError);
  if (sizeBytes > MAX_PRESET_FILE_BYTES) {
    throw new PresetFileError({ kind: 'tooLarge' });
  }
  return parsePresetFile(
    await fileSystem.readTextFile(path).catch(throwUnreadableError)
  );
}

/** Resolves to the paths of the written files. */
export async function writeExportFiles(
  fileSystem: FileSystem,
  presets: readonly Preset[]
): Promise<string[]> {
  const directory = `${await fileSystem.getTemporaryDirectory()}/PresetExports`;
  const fileStems = new NameRegistry([]);
  const paths: string[] = [];
  for (const preset of presets) {
    const path = `${directory}/${reserveExportFileName(preset.name, fileStems)}`;
    await fileSystem.writeTextFile(path, serializePreset(preset));
    paths.push(path);
  }
  return paths;
}
