import { measureWindowLevelsDb } from '../../../test/audio/levels';
import {
  renderEffect,
  type RenderOptions,
  type Settings
} from '../../../test/audio/render';
import {
  appendSilence,
  createPinkNoise,
  sliceSignal
} from '../../../test/audio/signals';
import { computeMean } from '../../../test/audio/statistics';

/** A drag of 3 s from 2 s, at 60 values per second. */
function createSweepEvents(startSize: number, endSize: number) {
  return Array.from({ length: 181 }, (_, index) => ({
    timeSec: 2 + index / 60,
    settings: { size: startSize + ((endSize - startSize) * index) / 180 }
  }));
}

function createOrbitEvents(orbit1RateHz: number) {
  const settings = {
    orbit1Enabled: true,
    orbit1Mode: 'coupled',
    orbit1Target: 'size',
    orbit1Depth: 1,
    orbit1RateHz
  };
  return [{ timeSec: 2, settings }];
}

describe.each<[string, Settings, RenderOptions['events']]>([
  ['by its control from 0 to 1', { size: 0 }, createSweepEvents(0, 1)],
  ['by its control from 1 to 0', { size: 1 }, createSweepEvents(1, 0)],
  ['by an Orbit at 0.5 Hz', {}, createOrbitEvents(0.5)],
  ['by an Orbit at 10 Hz', {}, createOrbitEvents(10)]
])('Size swept %s while a 20 s tail rings', (_, sizeSettings, events) => {
  let levelDifferencesDb: number[];

  beforeAll(() => {
    const input = appendSilence(createPinkNoise(1), 4.5);
    const settings = { mix: 1, decaySec: 20, ...sizeSettings };
    const [sweptLevelsDb, unsweptLevelsDb] = [{ events }, {}].map((options) =>
      measureWindowLevelsDb(
        sliceSignal(renderEffect(input, settings, options), 2),
        0.05
      )
    );
    levelDifferencesDb = sweptLevelsDb!.map(
      (levelDb, index) => levelDb - unsweptLevelsDb![index]!
    );
  });

  it('leaves no gap', () => {
    expect(Math.min(...levelDifferencesDb)).toBeGreaterThan(-10);
  });

  it('is within 6 dB of an unswept tail after 3 s', () => {
    expect(
      Math.abs(computeMean(levelDifferencesDb.slice(60)))
    ).toBeLessThanOrEqual(6);
  });
});
