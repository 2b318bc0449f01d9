import type { Settings } from '../../../test/audio/render';
import { createInstance } from '../testInstance';

export const CALM_INDEX = 1;

/** Every value differs from its default, and is exact as a 32-bit float. */
export const PRESET = {
  id: '5d1c7a90-3b64-4f1e-8a27-c9e04b6d1f83',
  name: 'Höhle 🌀',
  // prettier-ignore
  values: [
    0.5, 0.25, 8, 0.75, 40, 0.5, 0.125, 0.875, 0.25, -5, 100, 8000,
    1, 1, 2, 2, 0.5, 2,
    1, 2, 0.5, 7, 1, 11
  ]
};

/** Applies `settings`, then loads `PRESET`. */
export function createInstanceWithPreset(settings: Settings = {}) {
  const instance = createInstance(settings);
  instance.loadPreset(PRESET, CALM_INDEX);
  return instance;
}
