import {
  MAX_PRESET_FILE_BYTES,
  NameRegistry,
  parsePresetFile,
  PresetFileError,
  reserveExportFileName,
  serializePreset,
  type Preset
} from '@braidlight/logic';

import type { FileSystem } from '../app/services';
import { mapInBatches } from './mapInBatches';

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
  return mapInBatches(presets, async (preset) => {
    const path = `${directory}/${reserveExportFileName(preset.name, fileStems)}`;
    await fileSystem.writeTextFile(path, serializePreset(preset));
    return path;
  });
}
