import type { PluginInstance } from '../../../../../dev/addon/PluginInstance';
import { measurePeak } from '../../../test/audio/levels';
import { createWhiteNoise, sliceSignal } from '../../../test/audio/signals';
import {
  createInstance,
  FULL_CHAIN_SETTINGS,
  renderSignal
} from '../testInstance';

/** At -120 dBFS: it keeps the engine out of its idle state, which would hide old audio. */
export const FAINT_NOISE = createWhiteNoise(3, { amplitude: 1e-6 });
export const FAINT_PEAK = 1e-4;

export function createRingingInstance() {
  const instance = createInstance({
    ...FULL_CHAIN_SETTINGS,
    decaySec: 60,
    predelayMs: 250,
    touchX: 1
  });
  renderSignal(instance, createWhiteNoise(3));
  return instance;
}

export function measureRemainingPeak(instance: PluginInstance, startSec = 0) {
  return measurePeak(
    sliceSignal(renderSignal(instance, FAINT_NOISE), startSec)
  );
}
