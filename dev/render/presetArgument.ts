import { FACTORY_PRESETS } from '@braidlight/client/src/data/factoryPresets';
import {
  MAX_PRESET_FILE_BYTES,
  parsePresetFile,
  PresetFileError,
  type Preset
} from '@braidlight/logic';
import { existsSync, readFileSync, statSync } from 'node:fs';

import { resolveArgumentPath } from '../commandLine';
import { createFileError } from './fileError';

function readPresetFile(path: string): Preset {
  try {
    if (statSync(path).size > MAX_PRESET_FILE_BYTES) {
      throw new PresetFileError({ kind: 'tooLarge' });
    }
    return parsePresetFile(readFileSync(path, 'utf8'));
  } catch (error) {
    throw createFileError('--preset', path, error);
  }
}

/** A factory preset's name, in any case, takes precedence over a file. */
export function resolvePreset(nameOrPath: string): Preset {
  const factoryPreset = FACTORY_PRESETS.find(
    ({ name }) => name.toLowerCase() === nameOrPath.toLowerCase()
  );
  if (factoryPreset) {
    return factoryPreset;
  }
  const path = resolveArgumentPath(nameOrPath);
  if (!existsSync(path)) {
    const names = FACTORY_PRESETS.map(({ name }) => name).join(', ');
    throw new Error(
      `--preset ${JSON.stringify(nameOrPath)} is neither a file nor a factory preset (${names})`
    );
  }
  return readPresetFile(path);
}
