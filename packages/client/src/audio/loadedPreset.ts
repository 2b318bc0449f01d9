import { convertPresetToValues, type Preset } from '@braidlight/logic';

import type { LoadedPreset } from './AudioUnit';

export function convertToLoadedPreset(preset: Preset): LoadedPreset {
  return {
    id: preset.id,
    name: preset.name,
    values: convertPresetToValues(preset)
  };
}

/** Values are compared as the 32-bit floats that the instance stores. */
export function isSamePreset(
  loadedPreset: LoadedPreset,
  preset: Preset
): boolean {
  return (
    preset.id === loadedPreset.id &&
    preset.name === loadedPreset.name &&
    convertPresetToValues(preset).every(
      (value, address) => Math.fround(value) === loadedPreset.values[address]
    )
  );
}
