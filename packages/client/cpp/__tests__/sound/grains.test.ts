import {
  measureLevelDb,
  measureWindowLevelsDb
} from '../../../test/audio/levels';
import {
  REFERENCE_SETTINGS,
  renderEffect,
  type Settings
} from '../../../test/audio/render';
import {
  appendSilence,
  createPinkNoise,
  createSine,
  sliceSignal,
  type StereoSignal
} from '../../../test/audio/signals';
import { computeSpectrum, measureOctave } from '../../../test/audio/spectrum';
import {
  computeRange,
  computeRelativeError
} from '../../../test/audio/statistics';

const pinkNoise = createPinkNoise(7);

function renderGrains(input: StereoSignal, settings: Settings) {
  return sliceSignal(
    renderEffect(input, { ...REFERENCE_SETTINGS, grainAmount: 1, ...settings }),
    2
  );
}

describe('touch Y at Grain 1', () => {
  function measureTiltDb(touchY: number) {
    const spectrum = computeSpectrum(renderGrains(pinkNoise, { touchY }));
    return (
      measureOctave(spectrum, 4000).levelDb -
      measureOctave(spectrum, 250).levelDb
    );
  }

  it('raises 4 kHz by at least 15 dB against 250 Hz from 0 to 1', () => {
    expect(measureTiltDb(1) - measureTiltDb(0)).toBeGreaterThanOrEqual(15);
  });

  it.each([0, 0.25, 0.75, 1])(
    "keeps the level at %d within 4 dB of the center's",
    (touchY) => {
      const centerLevelDb = measureLevelDb(
        renderGrains(pinkNoise, { touchY: 0.5 })
      );

      const levelDb = measureLevelDb(renderGrains(pinkNoise, { touchY }));

      expect(Math.abs(levelDb - centerLevelDb)).toBeLessThanOrEqual(4);
    }
  );
});

describe('touch X at Grain 1', () => {
  it.each([
    [0, 0.005],
    [0.5, 0.05],
    [1, 0.5]
  ])('at %d plays grains of %d s', (touchX, expectedSec) => {
    // Each grain holds 50 cycles, so the reverb's own pitch spread is negligible.
    const frequencyHz = 50 / expectedSec;

    const output = renderGrains(createSine(frequencyHz, 23), { touchX });

    // A Hann window of duration T spreads a sine by 1 / (sqrt(3) * T) RMS.
    const { spreadHz } = measureOctave(computeSpectrum(output), frequencyHz);
    const durationSec = 1 / (Math.sqrt(3) * spreadHz);
    expect(computeRelativeError(durationSec, expectedSec)).toBeLessThanOrEqual(
      0.15
    );
  });

  it('keeps the level within 3 dB from 0 to 1', () => {
    const levelsDb = [0, 0.25, 0.5, 0.75, 1].map((touchX) =>
      measureLevelDb(renderGrains(pinkNoise, { touchX }))
    );

    expect(computeRange(levelsDb)).toBeLessThanOrEqual(3);
  });

  it('divides a frozen tail into separate grains', () => {
    const output = renderEffect(
      appendSilence(sliceSignal(pinkNoise, 0, 1), 4),
      REFERENCE_SETTINGS,
      {
        events: [
          { timeSec: 1, settings: { freezeEnabled: true } },
          { timeSec: 4, settings: { grainAmount: 1, touchX: 0.45 } }
        ]
      }
    );

    const levelsDb = measureWindowLevelsDb(sliceSignal(output, 4.05), 0.005);
    const frozenLevelDb = measureLevelDb(sliceSignal(output, 3, 4));
    expect(Math.max(...levelsDb)).toBeGreaterThan(frozenLevelDb);
    expect(Math.min(...levelsDb)).toBeLessThan(frozenLevelDb - 20);
  });
});
