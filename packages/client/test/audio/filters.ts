import { mapChannels, type StereoSignal } from './signals';

/** The coefficients of s^2, s and 1, with s in prewarped units: tan(pi * frequency / sampleRate). */
type Quadratic = [number, number, number];

interface AnalogSection {
  numerator: Quadratic;
  denominator: Quadratic;
}

function applyBilinearTransform([
  second,
  first,
  constant
]: Quadratic): Quadratic {
  return [
    constant + first + second,
    2 * (constant - second),
    constant - first + second
  ];
}

function filterInPlace(samples: Float32Array, section: AnalogSection): void {
  const denominator = applyBilinearTransform(section.denominator);
  const normalize = (coefficients: Quadratic) =>
    coefficients.map(
      (coefficient) => coefficient / denominator[0]
    ) as Quadratic;
  const [b0, b1, b2] = normalize(applyBilinearTransform(section.numerator));
  const [, a1, a2] = normalize(denominator);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < samples.length; index++) {
    const input = samples[index]!;
    const output = b0 * input + state1;
    state1 = b1 * input + state2 - a1 * output;
    state2 = b2 * input - a2 * output;
    samples[index] = output;
  }
}

function applySections(
  signal: StereoSignal,
  sections: AnalogSection[]
): StereoSignal {
  return mapChannels(signal, (samples) => {
    const output = samples.slice();
    sections.forEach((section) => filterInPlace(output, section));
    return output;
  });
}

function prewarpFrequency(
  frequencyHz: number,
  { sampleRate }: StereoSignal
): number {
  return Math.tan((Math.PI * frequencyHz) / sampleRate);
}

/** Returns the angles, from the negative real axis, of the upper poles of an even-order prototype. */
function getButterworthAngles(order: number): number[] {
  return Array.from(
    { length: order / 2 },
    (_, index) => (Math.PI * (2 * index + 1)) / (2 * order)
  );
}

/** Applies a causal eight-pole Butterworth band-pass, one octave wide. */
export function applyOctaveFilter(
  signal: StereoSignal,
  centerHz: number
): StereoSignal {
  const low = prewarpFrequency(centerHz / Math.SQRT2, signal);
  const high = prewarpFrequency(centerHz * Math.SQRT2, signal);
  const halfWidth = (high - low) / 2;
  // Each prototype pole p becomes p * halfWidth +- sqrt((p * halfWidth)^2 - low * high).
  const sections = getButterworthAngles(4).flatMap((angle) => {
    const radicandReal = halfWidth ** 2 * Math.cos(2 * angle) - low * high;
    const radicandImaginary = halfWidth ** 2 * Math.sin(2 * angle);
    const rootMagnitude = Math.sqrt(
      Math.hypot(radicandReal, radicandImaginary)
    );
    const rootAngle = Math.atan2(radicandImaginary, radicandReal) / 2;
    return [rootMagnitude, -rootMagnitude].map((root): AnalogSection => {
      const real = halfWidth * Math.cos(angle) + root * Math.cos(rootAngle);
      const imaginary =
        halfWidth * Math.sin(angle) + root * Math.sin(rootAngle);
      return {
        numerator: [0, 2 * halfWidth, 0],
        denominator: [1, 2 * real, real ** 2 + imaginary ** 2]
      };
    });
  });
  return applySections(signal, sections);
}

/** Applies a causal eight-pole Butterworth high-pass. */
export function applyHighPass(
  signal: StereoSignal,
  cutoffHz: number
): StereoSignal {
  const cutoff = prewarpFrequency(cutoffHz, signal);
  return applySections(
    signal,
    getButterworthAngles(8).map((angle) => ({
      numerator: [1, 0, 0],
      denominator: [1, 2 * cutoff * Math.cos(angle), cutoff ** 2]
    }))
  );
}

/** Applies the loudness weighting of ITU-R BS.1770: a 4 dB high shelf and a 38 Hz high-pass. */
export function applyKWeighting(signal: StereoSignal): StereoSignal {
  const shelf = prewarpFrequency(1682, signal);
  const shelfGain = 10 ** (4 / 20);
  const cutoff = prewarpFrequency(38, signal);
  return applySections(signal, [
    {
      numerator: [shelfGain, Math.sqrt(2 * shelfGain) * shelf, shelf ** 2],
      denominator: [1, Math.SQRT2 * shelf, shelf ** 2]
    },
    { numerator: [1, 0, 0], denominator: [1, 2 * cutoff, cutoff ** 2] }
  ]);
}
