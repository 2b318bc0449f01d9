import {
  convertPositionToValue,
  PARAMETERS,
  PRESET_VALUE_COUNT
} from '@braidlight/logic';
import fc from 'fast-check';

import { measureLevelDb, measurePeak } from '../../../test/audio/levels';
import { renderEffect, type Settings } from '../../../test/audio/render';
import {
  appendSilence,
  createPinkNoise,
  createSine,
  createWhiteNoise,
  sliceSignal
} from '../../../test/audio/signals';

const positionArbitrary = fc.oneof(
  fc.constantFrom(0, 1),
  fc.nat(100).map((percent) => percent / 100)
);

/** Any preset, all wet and with both Orbits on. */
const settingsArbitrary = fc
  .record(
    Object.fromEntries(
      PARAMETERS.slice(0, PRESET_VALUE_COUNT).map((parameter) => [
        parameter.key,
        positionArbitrary.map((position) =>
          convertPositionToValue(parameter, position)
        )
      ])
    )
  )
  .map((settings): Settings => ({
    ...settings,
    mix: 1,
    mixLockEnabled: true,
    orbit1Enabled: true,
    orbit2Enabled: true
  }));

describe('any settings, however they are modulated', () => {
  it.each([
    ['noise', createWhiteNoise(1, { amplitude: 8 })],
    ['a sine', createSine(110, 1, { amplitude: 8 })]
  ])(
    'keep the wet signal of %s at +18 dBFS finite and within full scale',
    (_, input) => {
      fc.assert(
        fc.property(settingsArbitrary, (settings) => {
          expect(
            measurePeak(renderEffect(input, settings))
          ).toBeLessThanOrEqual(1);
        }),
        { seed: 1, numRuns: 60 }
      );
    }
  );

  it('give a tail that decays', () => {
    const input = appendSilence(createPinkNoise(1, { sampleRate: 22_050 }), 41);

    fc.assert(
      fc.property(settingsArbitrary, (settings) => {
        const output = renderEffect(input, settings);

        // The longest Decay, 60 s, gives 40 dB in 40 s. Modulated filters can take some back.
        const decayDb =
          measureLevelDb(sliceSignal(output, 0, 2)) -
          measureLevelDb(sliceSignal(output, 40));
        expect(decayDb).toBeGreaterThan(20);
      }),
      { seed: 1, numRuns: 40 }
    );
  });
});
