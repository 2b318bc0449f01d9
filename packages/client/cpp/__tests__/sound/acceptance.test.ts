import { measureMidT30Sec } from '../../../test/audio/decay';
import { measureWindowLevelsDb } from '../../../test/audio/levels';
import {
  REFERENCE_SETTINGS,
  renderEffect,
  type RenderOptions,
  type Settings
} from '../../../test/audio/render';
import {
  createImpulse,
  createSine,
  createWhiteNoise,
  sliceSignal
} from '../../../test/audio/signals';
import { computeSpectrum, measureTone } from '../../../test/audio/spectrum';
import {
  computeRelativeError,
  computeSlope
} from '../../../test/audio/statistics';

describe.each<[string, Settings, RenderOptions]>([
  ['the reference settings', REFERENCE_SETTINGS, {}],
  ['a new instance', {}, { initialState: 'newInstance' }]
])('from %s', (_, settings, options) => {
  it('acceptance check 4: the output equals the input at Mix 0', () => {
    const input = createWhiteNoise(0.5, { amplitude: 0.5 });

    const output = renderEffect(input, { ...settings, mix: 0 }, options);

    expect(output).toEqual(input);
  });

  it('acceptance check 5: Ghost +12 at amount 1 adds 440 Hz to a 220 Hz sine', () => {
    const output = renderEffect(
      createSine(220, 3),
      { ...settings, ghostSemitones: 12, ghostAmount: 1 },
      options
    );

    const spectrum = computeSpectrum(sliceSignal(output, 1));
    expect(
      measureTone(spectrum, 440).levelDb - measureTone(spectrum, 220).levelDb
    ).toBeGreaterThan(-15);
  });

  it('acceptance check 6: the tail of an impulse falls 60 dB in 2 s at Decay 2 s', () => {
    const response = renderEffect(
      createImpulse(2.1),
      { ...settings, decaySec: 2 },
      options
    );

    // The tail starts after the dry impulse and the early reflections.
    const levelsDb = measureWindowLevelsDb(sliceSignal(response, 0.1), 0.05);
    const decaySec = (0.05 * -60) / computeSlope(levelsDb);
    expect(computeRelativeError(decaySec, 2)).toBeLessThanOrEqual(0.1);
  });

  it('acceptance check 6: the whole output has a mid T30 of 2 s at Decay 2 s', () => {
    const response = renderEffect(
      createImpulse(2.5),
      { ...settings, decaySec: 2 },
      options
    );

    expect(
      computeRelativeError(measureMidT30Sec(response), 2)
    ).toBeLessThanOrEqual(0.1);
  });
});
