// Jest's sandbox makes each access to a global slow, so per-sample code uses local bindings.
const { PI, imul, sin } = Math;

export const REFERENCE_SAMPLE_RATE = 48_000;

export interface StereoSignal {
  left: Float32Array;
  right: Float32Array;
  sampleRate: number;
}

interface SignalOptions {
  /** The peak of a sine or an impulse, and the RMS of noise. */
  amplitude?: number;
  sampleRate?: number;
}

/** -26 dBFS: the wet limiter stays idle at any setting. */
const DEFAULT_AMPLITUDE = 0.05;

/** Returns a signal with equal channels. `computeSample` is called once per frame, in order. */
export function createSignal(
  durationSec: number,
  computeSample: (timeSec: number) => number,
  {
    amplitude = DEFAULT_AMPLITUDE,
    sampleRate = REFERENCE_SAMPLE_RATE
  }: SignalOptions = {}
): StereoSignal {
  const left = new Float32Array(Math.round(durationSec * sampleRate));
  for (let index = 0; index < left.length; index++) {
    left[index] = amplitude * computeSample(index / sampleRate);
  }
  return { left, right: left.slice(), sampleRate };
}

export function createSilence(
  durationSec: number,
  options?: SignalOptions
): StereoSignal {
  return createSignal(durationSec, () => 0, options);
}

export function createImpulse(
  durationSec: number,
  options?: SignalOptions
): StereoSignal {
  return createSignal(durationSec, (timeSec) => (timeSec === 0 ? 1 : 0), {
    amplitude: 1,
    ...options
  });
}

export function createSine(
  frequencyHz: number,
  durationSec: number,
  options?: SignalOptions
): StereoSignal {
  return createSignal(
    durationSec,
    (timeSec) => sin(2 * PI * frequencyHz * timeSec),
    options
  );
}

/** Returns a seeded source of uniform noise with unit variance (the Numerical Recipes LCG). */
export function createNoiseGenerator(): () => number {
  const scale = Math.sqrt(3) / 2 ** 31;
  let state = 1;
  return () => {
    state = (imul(state, 1_664_525) + 1_013_904_223) | 0;
    return state * scale;
  };
}

export function createWhiteNoise(
  durationSec: number,
  options?: SignalOptions
): StereoSignal {
  return createSignal(durationSec, createNoiseGenerator(), options);
}

/** Sums white noise through one-pole low-passes two octaves apart: -3 dB per octave from 20 Hz. */
export function createPinkNoise(
  durationSec: number,
  options?: SignalOptions
): StereoSignal {
  const { left: white, sampleRate } = createWhiteNoise(durationSec, options);
  const pink = new Float32Array(white.length);
  for (let cutoffHz = 20; cutoffHz < 2 * sampleRate; cutoffHz *= 4) {
    const coefficient = 1 - Math.exp((-2 * PI * cutoffHz) / sampleRate);
    const gain = 1 / Math.sqrt(cutoffHz);
    let state = 0;
    for (let index = 0; index < white.length; index++) {
      state += coefficient * (white[index]! - state);
      pink[index]! += gain * state;
    }
  }
  const scale = Math.sqrt(
    computeDotProduct(white, white) / computeDotProduct(pink, pink)
  );
  const left = pink.map((sample) => sample * scale);
  return { left, right: left.slice(), sampleRate };
}

/** Sums over the length of `first`. */
export function computeDotProduct(
  first: Float32Array,
  second: Float32Array
): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += first[index]! * second[index]!;
  }
  return sum;
}

export function mapChannels(
  signal: StereoSignal,
  transform: (samples: Float32Array, channel: 'left' | 'right') => Float32Array
): StereoSignal {
  return {
    left: transform(signal.left, 'left'),
    right: transform(signal.right, 'right'),
    sampleRate: signal.sampleRate
  };
}

/** Returns a view of the frames from `startSec` to `endSec`. */
export function sliceSignal(
  signal: StereoSignal,
  startSec: number,
  endSec = Infinity
): StereoSignal {
  return mapChannels(signal, (samples) =>
    samples.subarray(
      Math.round(startSec * signal.sampleRate),
      Math.round(endSec * signal.sampleRate)
    )
  );
}

export function appendSilence(
  signal: StereoSignal,
  silenceSec: number
): StereoSignal {
  return mapChannels(signal, (samples) => {
    const padded = new Float32Array(
      samples.length + Math.round(silenceSec * signal.sampleRate)
    );
    padded.set(samples);
    return padded;
  });
}

export function subtractSignals(
  minuend: StereoSignal,
  subtrahend: StereoSignal
): StereoSignal {
  return mapChannels(minuend, (samples, channel) => {
    const subtrahendSamples = subtrahend[channel];
    return samples.map((sample, index) => sample - subtrahendSamples[index]!);
  });
}
