import type { Preset } from '@braidlight/logic';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { DevHostProcess } from './DevHostProcess';

function resolvePresetPath({ dataDirectory }: DevHostProcess, fileName = '') {
  return path.join(dataDirectory, 'shared/Presets', fileName);
}

function readStoredPresets(devHost: DevHostProcess) {
  return readdirSync(resolvePresetPath(devHost)).map(
    (fileName) =>
      JSON.parse(
        readFileSync(resolvePresetPath(devHost, fileName), 'utf8')
      ) as Preset
  );
}

/** Returns the content of each stored preset, by name. */
export function readStoredSounds(devHost: DevHostProcess) {
  return Object.fromEntries(
    readStoredPresets(devHost).map(({ name, params, orbits, visualMode }) => [
      name,
      { params, orbits, visualMode }
    ])
  );
}

/** Stores copies of the first stored preset, each with another fragment size. */
export function storeVariations(
  devHost: DevHostProcess,
  variationCount: number
) {
  const original = readStoredPresets(devHost)[0]!;
  for (let index = 0; index < variationCount; index++) {
    const preset: Preset = {
      ...original,
      id: randomUUID(),
      name: `${original.name} ${index + 2}`,
      params: { ...original.params, touchX: index / variationCount }
    };
    writeFileSync(
      resolvePresetPath(devHost, `${preset.id}.json`),
      JSON.stringify(preset)
    );
  }
}

export function deleteStoredPresets(devHost: DevHostProcess) {
  rmSync(resolvePresetPath(devHost), { recursive: true });
}
