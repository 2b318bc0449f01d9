import { applyKWeighting } from './filters';
import { computeDotProduct, sliceSignal, type StereoSignal } from './signals';

const { abs, log10, max } = Math;

export function convertPowerToDb(power: number): number {
  return 10 * log10(power);
}

/** Returns the RMS level of both channels, in dB relative to an RMS of 1. */
export function measureLevelDb({ left, right }: StereoSignal): number {
  const energy =
    computeDotProduct(left, left) + computeDotProduct(right, right);
  return convertPowerToDb(energy / (2 * left.length));
}

/** Returns the level of each whole window of `windowSec`. */
export function measureWindowLevelsDb(
  signal: StereoSignal,
  windowSec: number
): number[] {
  const windowCount = Math.floor(
    signal.left.length / (windowSec * signal.sampleRate)
  );
  return Array.from({ length: windowCount }, (_, index) =>
    measureLevelDb(
      sliceSignal(signal, index * windowSec, (index + 1) * windowSec)
    )
  );
}

/** Returns the K-weighted level, with no gate. */
export function measureLoudnessDb(signal: StereoSignal): number {
  return measureLevelDb(applyKWeighting(signal));
}

/** Returns the largest magnitude, or NaN if any sample is NaN. */
export function measurePeak({ left, right }: StereoSignal): number {
  let peak = 0;
  for (let index = 0; index < left.length; index++) {
    peak = max(peak, abs(left[index]!), abs(right[index]!));
  }
  return peak;
}
