import FFT from 'fft.js';

import { convertPowerToDb } from './levels';
import { computeDotProduct, type StereoSignal } from './signals';
import { computeSum } from './statistics';

const { PI, cos } = Math;

interface PowerSpectrum {
  /** From 0 Hz to the Nyquist frequency. They sum to the signal's mean square. */
  powers: number[];
  binWidthHz: number;
}

/** Creating a transform costs more than running it. */
const transformsBySize = new Map<number, FFT>();

export function createHannWindow(length: number): Float32Array {
  return new Float32Array(length).map(
    (_, index) => 0.5 - 0.5 * cos((2 * PI * index) / (length - 1))
  );
}

/** Returns the Hann-windowed spectrum, zero-padded to a power of two. */
export function computeChannelSpectrum(
  samples: Float32Array,
  sampleRate: number
): PowerSpectrum {
  const size = 2 ** Math.ceil(Math.log2(samples.length));
  const transform = transformsBySize.get(size) ?? new FFT(size);
  transformsBySize.set(size, transform);

  const window = createHannWindow(samples.length);
  const input = new Float64Array(size);
  input.set(samples.map((sample, index) => sample * window[index]!));
  const output = new Float64Array(2 * size);
  transform.realTransform(output, input);

  const scale = 2 / (size * computeDotProduct(window, window));
  const powers: number[] = [];
  for (let index = 0; index <= size; index += 2) {
    powers.push(scale * (output[index]! ** 2 + output[index + 1]! ** 2));
  }
  return { powers, binWidthHz: sampleRate / size };
}

/** Returns the mean of the channels' spectra. */
export function computeSpectrum(signal: StereoSignal): PowerSpectrum {
  const left = computeChannelSpectrum(signal.left, signal.sampleRate);
  const right = computeChannelSpectrum(signal.right, signal.sampleRate);
  return {
    ...left,
    powers: left.powers.map(
      (power, index) => (power + right.powers[index]!) / 2
    )
  };
}

interface BandMeasurement {
  levelDb: number;
  /** The power-weighted mean frequency. */
  centroidHz: number;
  /** The power-weighted RMS distance from the centroid. */
  spreadHz: number;
}

export function measureBand(
  { powers, binWidthHz }: PowerSpectrum,
  lowHz: number,
  highHz: number
): BandMeasurement {
  const firstIndex = Math.ceil(lowHz / binWidthHz);
  const bandPowers = powers.slice(firstIndex, Math.ceil(highHz / binWidthHz));
  const totalPower = computeSum(bandPowers);
  const meanIndex =
    computeSum(bandPowers.map((power, index) => power * index)) / totalPower;
  const indexVariance =
    computeSum(
      bandPowers.map((power, index) => power * (index - meanIndex) ** 2)
    ) / totalPower;
  return {
    levelDb: convertPowerToDb(totalPower),
    centroidHz: (firstIndex + meanIndex) * binWidthHz,
    spreadHz: Math.sqrt(indexVariance) * binWidthHz
  };
}

export function measureOctave(
  spectrum: PowerSpectrum,
  centerHz: number
): BandMeasurement {
  return measureBand(spectrum, centerHz / Math.SQRT2, centerHz * Math.SQRT2);
}

/** Measures the band within 2.5 % of `frequencyHz`. */
export function measureTone(
  spectrum: PowerSpectrum,
  frequencyHz: number
): BandMeasurement {
  return measureBand(spectrum, 0.975 * frequencyHz, 1.025 * frequencyHz);
}

export function convertRatioToCents(frequencyRatio: number): number {
  return 1200 * Math.log2(frequencyRatio);
}
