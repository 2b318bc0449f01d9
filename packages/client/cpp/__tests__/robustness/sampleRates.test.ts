import { measureMidT30Sec } from '../../../test/audio/decay';
import { measureLevelDb, measurePeak } from '../../../test/audio/levels';
import { renderEffect } from '../../../test/audio/render';
import {
  createImpulse,
  createSine,
  createWhiteNoise,
  sliceSignal
} from '../../../test/audio/signals';
import {
  computeSpectrum,
  convertRatioToCents,
  measureBand,
  measureTone
} from '../../../test/audio/spectrum';
import { computeRelativeError } from '../../../test/audio/statistics';
import {
  areBitIdentical,
  createInstance,
  FULL_CHAIN_SETTINGS,
  renderSignal
} from '../testInstance';

/** Returns when an impulse response first comes within 40 dB of its peak. */
function measureOnsetMs(sampleRate: number) {
  const response = renderEffect(createImpulse(0.3, { sampleRate }), {
    mix: 1,
    predelayMs: 100
  });
  const threshold = 0.01 * measurePeak(response);
  return (
    (1000 * response.left.findIndex((sample) => Math.abs(sample) > threshold)) /
    sampleRate
  );
}

/** Returns the gain of steady noise in the band that every sample rate carries. */
function measureGainDb(sampleRate: number) {
  const input = createWhiteNoise(2, { sampleRate });
  const output = renderEffect(input, {
    mix: 1,
    decaySec: 1,
    grainAmount: 0.5,
    ghostAmount: 0.5
  });
  const [inputLevelDb, outputLevelDb] = [input, output].map(
    (signal) =>
      measureBand(computeSpectrum(sliceSignal(signal, 0.7)), 100, 8000).levelDb
  );
  return outputLevelDb! - inputLevelDb!;
}

describe.each([22_050, 44_100, 96_000, 192_000])('at %d Hz', (sampleRate) => {
  it('Decay 2 s gives a T30 within 3 %', () => {
    const response = renderEffect(createImpulse(2.5, { sampleRate }), {
      mix: 1,
      decaySec: 2,
      damping: 0
    });

    expect(
      computeRelativeError(measureMidT30Sec(response), 2)
    ).toBeLessThanOrEqual(0.03);
  });

  it('the reverb starts within 0.2 ms of its time at 48 kHz', () => {
    expect(
      Math.abs(measureOnsetMs(sampleRate) - measureOnsetMs(48_000))
    ).toBeLessThanOrEqual(0.2);
  });

  it('Ghost at +7 semitones is in tune within 3 cents', () => {
    const expectedHz = 440 * 2 ** (7 / 12);
    const output = renderEffect(createSine(440, 2, { sampleRate }), {
      mix: 1,
      decaySec: 0.5,
      ghostAmount: 1,
      ghostSemitones: 7
    });

    const { centroidHz } = measureTone(
      computeSpectrum(sliceSignal(output, 0.7)),
      expectedHz
    );

    expect(
      Math.abs(convertRatioToCents(centroidHz / expectedHz))
    ).toBeLessThanOrEqual(3);
  });

  it('the wet level is within 1 dB of the level at 48 kHz', () => {
    expect(
      Math.abs(measureGainDb(sampleRate) - measureGainDb(48_000))
    ).toBeLessThanOrEqual(1);
  });

  it('a live instance sounds as a new instance does', () => {
    const input = createWhiteNoise(0.5, { sampleRate });
    const expectedOutput = renderSignal(
      createInstance(FULL_CHAIN_SETTINGS, sampleRate),
      input
    );
    const instance = createInstance(FULL_CHAIN_SETTINGS, 48_000);
    renderSignal(instance, createWhiteNoise(0.5));

    instance.allocate(sampleRate);

    expect(areBitIdentical(renderSignal(instance, input), expectedOutput)).toBe(
      true
    );
  });
});

it.each([11_025, 15_000, 19_999])(
  'a High cut of %d Hz, at or above Nyquist, leaves the level alone',
  (highCutHz) => {
    const input = createSine(1000, 0.5, { sampleRate: 22_050 });
    const openLevelDb = measureLevelDb(
      renderEffect(input, { mix: 1, highCutHz: 20_000 })
    );

    expect(
      measureLevelDb(renderEffect(input, { mix: 1, highCutHz }))
    ).toBeCloseTo(openLevelDb, 0);
  }
);

it.each([7999, 384_001, NaN])('rejects a sample rate of %d', (sampleRate) => {
  expect(() => createInstance({}, sampleRate)).toThrow(
    `sampleRate must be 8000 to 384000, got ${sampleRate}`
  );
});
