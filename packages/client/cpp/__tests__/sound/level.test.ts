import { measureLevelDb } from '../../../test/audio/levels';
import {
  REFERENCE_SETTINGS,
  renderEffect,
  type Settings
} from '../../../test/audio/render';
import {
  appendSilence,
  createPinkNoise,
  createWhiteNoise,
  sliceSignal,
  type StereoSignal
} from '../../../test/audio/signals';

const pinkNoise = createPinkNoise(65);

describe('the wet level of steady pink noise', () => {
  /** After `buildUpSec`, a third of Decay, the level is within 0.05 dB of its final value. */
  function measureGainDb(settings: Settings, buildUpSec: number) {
    const input = sliceSignal(pinkNoise, 0, buildUpSec + 5);
    return (
      measureLevelDb(sliceSignal(renderEffect(input, settings), buildUpSec)) -
      measureLevelDb(input)
    );
  }

  it('is within 3 dB of the input at the defaults', () => {
    expect(Math.abs(measureGainDb({ mix: 1 }, 1))).toBeLessThanOrEqual(3);
  });

  describe.each([0, 0.6, 1])('at Size %d', (size) => {
    it.each([0.2, 2.3, 60])(
      'is within 9 dB of the input at Decay %d s',
      (decaySec) => {
        const gainDb = measureGainDb(
          { ...REFERENCE_SETTINGS, size, decaySec },
          decaySec / 3
        );

        expect(Math.abs(gainDb)).toBeLessThanOrEqual(9);
      }
    );
  });
});

describe('Freeze', () => {
  const pinkBurst = appendSilence(sliceSignal(pinkNoise, 0, 2), 63);

  it.each<[string, StereoSignal, Settings]>([
    ['after pink noise', pinkBurst, {}],
    ['after white noise', appendSilence(createWhiteNoise(2), 63), {}],
    ['with input playing', pinkNoise, {}],
    [
      'with an Orbit on Size',
      pinkBurst,
      {
        orbit1Enabled: true,
        orbit1Target: 'size',
        orbit1Depth: 1,
        orbit1RateHz: 2
      }
    ],
    ['with a new Size and Decay', pinkBurst, { size: 0.1, decaySec: 0.2 }]
  ])('holds the level within 1 dB for 60 s %s', (_, input, settings) => {
    const output = renderEffect(input, REFERENCE_SETTINGS, {
      events: [
        { timeSec: 2, settings: { freezeEnabled: true } },
        { timeSec: 4, settings }
      ]
    });

    const changeDb =
      measureLevelDb(sliceSignal(output, 62.5)) -
      measureLevelDb(sliceSignal(output, 2.5, 4));
    expect(Math.abs(changeDb)).toBeLessThanOrEqual(1);
  });
});
