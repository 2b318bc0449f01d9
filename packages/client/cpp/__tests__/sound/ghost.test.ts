import { measureLevelDb } from '../../../test/audio/levels';
import { REFERENCE_SETTINGS, renderEffect } from '../../../test/audio/render';
import {
  createPinkNoise,
  createSine,
  createWhiteNoise,
  sliceSignal,
  subtractSignals,
  type StereoSignal
} from '../../../test/audio/signals';
import {
  computeSpectrum,
  convertRatioToCents,
  measureTone
} from '../../../test/audio/spectrum';

const INTERVALS = Array.from({ length: 25 }, (_, index) => index - 12);

/** The wet path is linear, so the difference that Ghost makes is the reverb of the shifted copy. */
function renderLayers(input: StereoSignal, ghostSemitones: number) {
  const unshifted = renderEffect(input, REFERENCE_SETTINGS);
  const combined = renderEffect(input, {
    ...REFERENCE_SETTINGS,
    ghostAmount: 1,
    ghostSemitones
  });
  return {
    unshifted: sliceSignal(unshifted, 1),
    shifted: sliceSignal(subtractSignals(combined, unshifted), 1)
  };
}

describe.each([110, 311, 880])('Ghost on a %d Hz sine', (frequencyHz) => {
  const input = createSine(frequencyHz, 2.35);

  it.each(INTERVALS)('is within 3 cents at %d semitones', (semitones) => {
    const expectedHz = frequencyHz * 2 ** (semitones / 12);

    const { shifted } = renderLayers(input, semitones);

    const { centroidHz } = measureTone(computeSpectrum(shifted), expectedHz);
    expect(
      Math.abs(convertRatioToCents(centroidHz / expectedHz))
    ).toBeLessThanOrEqual(3);
  });
});

describe.each([
  ['white', createWhiteNoise(2)],
  ['pink', createPinkNoise(2)]
])('Ghost at amount 1 on %s noise', (_, input) => {
  it.each([-12, -5, 0, 1, 7, 12])(
    'is within 6 dB of the unshifted reverb at %d semitones',
    (semitones) => {
      const { shifted, unshifted } = renderLayers(input, semitones);

      expect(
        Math.abs(measureLevelDb(shifted) - measureLevelDb(unshifted))
      ).toBeLessThanOrEqual(6);
    }
  );
});
