import {
  measureMidT30Sec,
  measureOctaveT30Sec,
  measureT30Sec
} from '../../../test/audio/decay';
import {
  REFERENCE_SETTINGS,
  renderEffect,
  type Settings
} from '../../../test/audio/render';
import { createImpulse } from '../../../test/audio/signals';
import { computeRelativeError } from '../../../test/audio/statistics';

function renderResponse(decaySec: number, settings: Settings = {}) {
  return renderEffect(createImpulse(decaySec + 0.5), {
    ...REFERENCE_SETTINGS,
    decaySec,
    ...settings
  });
}

describe('mid T30', () => {
  it.each([1, 2, 5, 10, 30, 60])(
    'is within 3 percent of Decay %d s',
    (decaySec) => {
      const t30Sec = measureMidT30Sec(renderResponse(decaySec));

      expect(computeRelativeError(t30Sec, decaySec)).toBeLessThanOrEqual(0.03);
    }
  );

  it.each([0.2, 0.3, 0.5, 0.8])(
    'is within 20 percent of Decay %d s',
    (decaySec) => {
      const t30Sec = measureMidT30Sec(renderResponse(decaySec));

      expect(computeRelativeError(t30Sec, decaySec)).toBeLessThanOrEqual(0.2);
    }
  );

  describe.each([0, 0.3, 0.6, 1])('at Size %d', (size) => {
    describe.each([0, 0.5, 1])('and Damping %d', (damping) => {
      it.each([1, 2.3, 12])('is within 7 percent of Decay %d s', (decaySec) => {
        const t30Sec = measureMidT30Sec(
          renderResponse(decaySec, { size, damping })
        );

        expect(computeRelativeError(t30Sec, decaySec)).toBeLessThanOrEqual(
          0.07
        );
      });
    });
  });
});

describe('broadband decay at Decay 2 s', () => {
  it.each([0, 0.5])('is within 10 percent at Damping %d', (damping) => {
    const t30Sec = measureT30Sec(renderResponse(2, { damping }));

    expect(computeRelativeError(t30Sec, 2)).toBeLessThanOrEqual(0.1);
  });
});

describe('T30 per octave at the default Decay and Damping', () => {
  // St Paul's Hall, University of Huddersfield, from the MAIR library (docs/engine.md).
  it.each([
    [250, 2.66],
    [500, 2.45],
    [1000, 2.21],
    [2000, 1.88],
    [4000, 1.38],
    [8000, 0.86]
  ])(
    "at %d Hz is within 15 percent of the hall's %d s",
    (centerHz, hallT30Sec) => {
      const response = renderEffect(createImpulse(3), {
        mix: 1,
        predelayMs: 0
      });

      const t30Sec = measureOctaveT30Sec(response, centerHz);

      expect(computeRelativeError(t30Sec, hallT30Sec)).toBeLessThanOrEqual(
        0.15
      );
    }
  );
});
