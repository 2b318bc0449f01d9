import {
  extractLateTail,
  measureChannelCorrelation,
  measureColorationDb,
  measureMixingTimeMs,
  measureReflectionProminenceDb
} from '../../../test/audio/impulseResponse';
import {
  REFERENCE_SETTINGS,
  renderEffect,
  type Settings
} from '../../../test/audio/render';
import {
  createImpulse,
  createSine,
  sliceSignal
} from '../../../test/audio/signals';
import {
  computeSpectrum,
  convertRatioToCents,
  measureOctave
} from '../../../test/audio/spectrum';

describe('the early response', () => {
  it('mixes within 80 ms', () => {
    const response = renderEffect(createImpulse(0.5), REFERENCE_SETTINGS);

    expect(measureMixingTimeMs(response)).toBeLessThanOrEqual(80);
  });

  // Each cluster's prominence in the hall, at the microphone of four where it is lowest.
  it.each([
    [28, 36, 10.6],
    [48, 63, 10.1]
  ])(
    'has a reflection from %d to %d ms with a prominence of at least %d dB',
    (startMs, endMs, hallProminenceDb) => {
      const response = renderEffect(createImpulse(0.1), REFERENCE_SETTINGS);

      expect(
        measureReflectionProminenceDb(response, startMs, endMs)
      ).toBeGreaterThanOrEqual(hallProminenceDb);
    }
  );
});

describe.each([2, 10])('the late tail at Decay %d s', (decaySec) => {
  function renderLateTail(settings: Settings = {}) {
    return extractLateTail(
      renderEffect(createImpulse(decaySec + 0.5), {
        ...REFERENCE_SETTINGS,
        decaySec,
        ...settings
      })
    );
  }

  it.each([0, 0.6, 1])(
    'has a coloration of at most 5.9 dB at Size %d',
    (size) => {
      expect(measureColorationDb(renderLateTail({ size }))).toBeLessThanOrEqual(
        5.9
      );
    }
  );

  it('has a left/right correlation of at most 0.05', () => {
    expect(measureChannelCorrelation(renderLateTail())).toBeLessThanOrEqual(
      0.05
    );
  });
});

describe('a steady sine at Decay 10 s', () => {
  it.each([110, 1000])(
    'spreads by at most 5 cents RMS at %d Hz',
    (frequencyHz) => {
      const output = renderEffect(createSine(frequencyHz, 20), {
        ...REFERENCE_SETTINGS,
        decaySec: 10
      });

      const { spreadHz } = measureOctave(
        computeSpectrum(sliceSignal(output, 10)),
        frequencyHz
      );

      expect(
        convertRatioToCents(1 + spreadHz / frequencyHz)
      ).toBeLessThanOrEqual(5);
    }
  );
});
