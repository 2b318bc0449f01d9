import {
  FACTORY_COLLECTIONS,
  FACTORY_PRESETS
} from '../../../src/data/factoryPresets';
import { applyOctaveFilter } from '../../../test/audio/filters';
import {
  measureLoudnessDb,
  measureWindowLevelsDb
} from '../../../test/audio/levels';
import { renderEffect } from '../../../test/audio/render';
import {
  appendSilence,
  createPinkNoise,
  createSignal,
  type StereoSignal
} from '../../../test/audio/signals';
import { computeMean, computeRange } from '../../../test/audio/statistics';

const { spaces, textures } = FACTORY_COLLECTIONS;

/** Plucked sawtooth notes, four per second, on a scale of minor thirds from 110 Hz. */
const melody = createSignal(3, (timeSec) => {
  const frequencyHz = 110 * 2 ** (Math.floor(4 * timeSec) / 4);
  const noteTimeSec = timeSec % 0.25;
  return (
    (2 * ((frequencyHz * noteTimeSec) % 1) - 1) * Math.exp(-12 * noteTimeSec)
  );
});

function renderPresets(input: StereoSignal) {
  return FACTORY_PRESETS.map((_, presetIndex) =>
    renderEffect(input, {}, { initialState: presetIndex })
  );
}

/** Returns the level of three octaves in each 100 ms, with a floor 50 dB below the melody. */
function measureEnvelopesDb(output: StereoSignal) {
  return [250, 1000, 4000]
    .flatMap((centerHz) =>
      measureWindowLevelsDb(applyOctaveFilter(output, centerHz), 0.1)
    )
    .map((levelDb) => Math.max(levelDb, -90));
}

describe('the factory presets', () => {
  it.each([
    ['a melody', melody],
    ['pink noise', createPinkNoise(3)]
  ])('are within 4 dB of one another in loudness on %s', (_, input) => {
    const loudnessesDb = renderPresets(input).map(measureLoudnessDb);

    expect(computeRange(loudnessesDb)).toBeLessThanOrEqual(4);
  });

  it('differ from one another by at least 2 dB RMS in their octave envelopes', () => {
    const envelopesDb = renderPresets(appendSilence(melody, 2)).map(
      measureEnvelopesDb
    );

    const distancesDb = envelopesDb.flatMap((first, presetIndex) =>
      envelopesDb
        .slice(presetIndex + 1)
        .map((second) =>
          Math.sqrt(
            computeMean(
              first.map((levelDb, index) => (levelDb - second[index]!) ** 2)
            )
          )
        )
    );
    expect(Math.min(...distancesDb)).toBeGreaterThanOrEqual(2);
  });

  it('start with light grains, so that the touch field works on a new instance', () => {
    const { grainAmount } = FACTORY_PRESETS[0]!.params;

    expect(grainAmount).toBeGreaterThan(0.1);
    expect(grainAmount).toBeLessThan(0.4);
  });
});

describe('the Spaces', () => {
  it('range from a small room to the longest Decay', () => {
    const decaysSec = spaces.map(({ params }) => params.decaySec);

    expect(Math.min(...decaysSec)).toBeLessThanOrEqual(0.5);
    expect(Math.max(...decaysSec)).toBe(60);
  });
});

describe('the Textures', () => {
  it('use every Orbit mode', () => {
    const modes = textures
      .flatMap(({ orbits }) => orbits)
      .filter(({ enabled }) => enabled)
      .map(({ mode }) => mode);

    expect(new Set(modes)).toEqual(new Set(['free', 'sync', 'coupled']));
  });

  it('use both Ghost directions', () => {
    const directions = textures
      .filter(({ params }) => params.ghostAmount > 0)
      .map(({ params }) => Math.sign(params.ghostSemitones));

    expect(new Set(directions)).toEqual(new Set([-1, 1]));
  });

  it.each([
    [0, 0],
    [0, 1],
    [1, 0],
    [1, 1],
    [0.5, 0.5]
  ])('use the touch field near (%d, %d)', (touchX, touchY) => {
    const distances = textures.map(({ params }) =>
      Math.hypot(params.touchX - touchX, params.touchY - touchY)
    );

    expect(Math.min(...distances)).toBeLessThan(0.3);
  });
});
