import { measureMidT30Sec } from './decay';
import { convertPowerToDb, measurePeak } from './levels';
import {
  computeDotProduct,
  mapChannels,
  sliceSignal,
  type StereoSignal
} from './signals';
import { computeChannelSpectrum, createHannWindow } from './spectrum';
import { computeMean, computeStandardDeviation } from './statistics';

const { abs } = Math;

/** The fraction of Gaussian noise that lies more than one standard deviation from its mean. */
const GAUSSIAN_OUTLIER_FRACTION = 0.3173;
const MAX_MIXING_TIME_MS = 400;

/** Drops the frames before the first one within 40 dB of the peak. */
function trimToOnset(response: StereoSignal): StereoSignal {
  const threshold = measurePeak(response) / 100;
  const onsetIndex = response.left.findIndex(
    (sample, index) =>
      abs(sample) >= threshold || abs(response.right[index]!) >= threshold
  );
  return sliceSignal(response, onsetIndex / response.sampleRate);
}

/** Returns Abel and Huang's normalized echo density around `centerIndex`: 1 for Gaussian noise. */
function measureEchoDensity(
  samples: Float32Array,
  centerIndex: number,
  window: Float32Array
): number {
  const firstIndex = centerIndex - Math.floor(window.length / 2);
  const windowSum = (window.length - 1) / 2;
  const powers = window.map(
    (_, index) => (samples[firstIndex + index] ?? 0) ** 2
  );
  const meanPower = computeDotProduct(window, powers) / windowSum;
  const outliers = powers.map((power) => (power > meanPower ? 1 : 0));
  return (
    computeDotProduct(window, outliers) / windowSum / GAUSSIAN_OUTLIER_FRACTION
  );
}

/**
 * Returns the first millisecond after the onset at which the echo density in a 20 ms window is 0.9
 * and from which it stays above 0.75, or 400 if there is none.
 */
export function measureMixingTimeMs(response: StereoSignal): number {
  const { left, right, sampleRate } = trimToOnset(response);
  const window = createHannWindow(Math.floor(0.02 * sampleRate));
  let mixingTimeMs = MAX_MIXING_TIME_MS;
  for (let timeMs = MAX_MIXING_TIME_MS - 1; timeMs >= 0; timeMs--) {
    const centerIndex = Math.floor((timeMs * sampleRate) / 1000);
    const density = computeMean(
      [left, right].map((samples) =>
        measureEchoDensity(samples, centerIndex, window)
      )
    );
    if (density < 0.75) {
      break;
    }
    if (density >= 0.9) {
      mixingTimeMs = timeMs;
    }
  }
  return mixingTimeMs;
}

/** Returns 1 s of the tail from its -20 dB point, with the decay divided out. */
export function extractLateTail(response: StereoSignal): StereoSignal {
  const trimmed = trimToOnset(response);
  const decaySec = measureMidT30Sec(trimmed);
  const decayFrameCount = decaySec * response.sampleRate;
  return mapChannels(
    sliceSignal(trimmed, decaySec / 3, decaySec / 3 + 1),
    (samples) =>
      samples.map(
        (sample, index) => sample * 10 ** ((3 * index) / decayFrameCount)
      )
  );
}

/**
 * Returns the standard deviation of the spectrum about its 200 Hz moving average, from 200 Hz to
 * 5 kHz. Gaussian noise gives 5.57 dB; resonances give more.
 */
export function measureColorationDb({
  left,
  right,
  sampleRate
}: StereoSignal): number {
  const residualsDb = [left, right].flatMap((samples) => {
    const { powers, binWidthHz } = computeChannelSpectrum(samples, sampleRate);
    const levelsDb = powers.map(convertPowerToDb);
    const radius = Math.round(100 / binWidthHz);
    const firstIndex = Math.round(200 / binWidthHz);
    return levelsDb
      .slice(firstIndex, Math.round(5000 / binWidthHz))
      .map((levelDb, offset) => {
        const index = firstIndex + offset;
        return (
          levelDb -
          computeMean(levelsDb.slice(index - radius, index + radius + 1))
        );
      });
  });
  return computeStandardDeviation(residualsDb);
}

/** Returns the largest normalized left/right cross-correlation within 1 ms of lag. */
export function measureChannelCorrelation({
  left,
  right,
  sampleRate
}: StereoSignal): number {
  let largestProduct = 0;
  for (let lag = 0; lag <= sampleRate / 1000; lag++) {
    largestProduct = Math.max(
      largestProduct,
      abs(computeDotProduct(left.subarray(lag), right)),
      abs(computeDotProduct(right.subarray(lag), left))
    );
  }
  return (
    largestProduct /
    Math.sqrt(computeDotProduct(left, left) * computeDotProduct(right, right))
  );
}

/**
 * Returns how far the highest peak of the energy envelope (0.5 ms Hann window) between `startMs`
 * and `endMs` is above the envelope's median within 10 ms of it, as the mean of the channels.
 */
export function measureReflectionProminenceDb(
  { left, right, sampleRate }: StereoSignal,
  startMs: number,
  endMs: number
): number {
  const framesPerMs = sampleRate / 1000;
  const window = createHannWindow(Math.round(framesPerMs / 2));
  const prominencesDb = [left, right].map((samples) => {
    const powers = samples.map((sample) => sample * sample);
    const envelope = powers
      .subarray(0, -window.length)
      .map((_, index) => computeDotProduct(window, powers.subarray(index)));
    const peak = Math.max(
      ...envelope.subarray(startMs * framesPerMs, endMs * framesPerMs)
    );
    const peakIndex = envelope.indexOf(peak);
    const neighbors = envelope
      .slice(peakIndex - 10 * framesPerMs, peakIndex + 10 * framesPerMs)
      .sort();
    return convertPowerToDb(
      peak / neighbors[Math.floor(neighbors.length / 2)]!
    );
  });
  return computeMean(prominencesDb);
}
