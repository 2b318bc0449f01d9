import { measureMidT30Sec } from '../decay';
import { applyHighPass, applyOctaveFilter } from '../filters';
import {
  measureChannelCorrelation,
  measureColorationDb,
  measureMixingTimeMs
} from '../impulseResponse';
import { measureLevelDb, measureLoudnessDb } from '../levels';
import {
  createNoiseGenerator,
  createPinkNoise,
  createSignal,
  createSine,
  createWhiteNoise
} from '../signals';
import { computeSpectrum, measureOctave, measureTone } from '../spectrum';
import { computeRange } from '../statistics';

/** A sine with this peak has a level of 0 dB. */
const UNIT_RMS = { amplitude: Math.SQRT2 };

describe('audio measurements', () => {
  it('finds the decay time of noise that falls 60 dB in 2 s', () => {
    const generateNoise = createNoiseGenerator();
    const response = createSignal(
      2,
      (timeSec) => generateNoise() * 10 ** (-1.5 * timeSec)
    );

    expect(Math.abs(measureMidT30Sec(response) - 2)).toBeLessThan(0.06);
  });

  it.each([707.1, 1414.2])(
    'attenuates the 1 kHz octave by 3 dB at %d Hz',
    (frequencyHz) => {
      const output = applyOctaveFilter(
        createSine(frequencyHz, 1, UNIT_RMS),
        1000
      );

      expect(measureLevelDb(output)).toBeCloseTo(-3.01, 1);
    }
  );

  it('attenuates by 3 dB at the high-pass cutoff', () => {
    const output = applyHighPass(createSine(5000, 1, UNIT_RMS), 5000);

    expect(measureLevelDb(output)).toBeCloseTo(-3.01, 1);
  });

  it('weights 997 Hz by the 0.691 dB of ITU-R BS.1770', () => {
    expect(measureLoudnessDb(createSine(997, 1, UNIT_RMS))).toBeCloseTo(
      0.691,
      1
    );
  });

  it('finds the level and frequency of a tone', () => {
    const spectrum = computeSpectrum(createSine(443, 1, UNIT_RMS));

    const { levelDb, centroidHz } = measureTone(spectrum, 440);

    expect(levelDb).toBeCloseTo(0, 2);
    expect(centroidHz).toBeCloseTo(443, 2);
  });

  it('generates pink noise with equal power per octave', () => {
    const spectrum = computeSpectrum(createPinkNoise(5));

    const levelsDb = [125, 250, 500, 1000, 2000, 4000, 8000].map(
      (centerHz) => measureOctave(spectrum, centerHz).levelDb
    );

    expect(computeRange(levelsDb)).toBeLessThan(1.5);
  });

  it('finds the 5.57 dB coloration of noise', () => {
    expect(
      Math.abs(measureColorationDb(createWhiteNoise(1)) - 5.57)
    ).toBeLessThan(0.2);
  });

  it('finds a correlation of 1 between equal channels', () => {
    expect(measureChannelCorrelation(createWhiteNoise(0.1))).toBeCloseTo(1);
  });

  it('finds the mixing time of a click that noise follows after 100 ms', () => {
    const generateNoise = createNoiseGenerator();
    const response = createSignal(0.5, (timeSec) =>
      timeSec === 0 || timeSec > 0.1 ? generateNoise() : 0
    );

    expect(Math.abs(measureMixingTimeMs(response) - 100)).toBeLessThan(3);
  });
});
