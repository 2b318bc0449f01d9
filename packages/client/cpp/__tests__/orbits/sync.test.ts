import { createSilence } from '../../../test/audio/signals';
import { createInstance } from '../testInstance';
import {
  computeSine,
  createOrbitInstance,
  expectWave,
  PLAYING,
  QUARTER_NOTE_SYNC,
  recordOrbits
} from './recordOrbits';

it('acceptance check 7: Sync at 1/4 and 120 BPM moves touch X through a cycle every 0.5 s', () => {
  const instance = createOrbitInstance({
    ...QUARTER_NOTE_SYNC,
    orbit1Target: 'touchX'
  });

  const values = recordOrbits(instance, 3, PLAYING).getModulatedValues(
    'touchX'
  );

  expectWave(values, (timeSec) => 0.5 + 0.25 * computeSine(timeSec / 0.5));
});

describe('a Sync Orbit', () => {
  it.each([
    ['1/16', 0.125],
    ['1/8', 0.25],
    ['1/2', 1],
    ['1', 2],
    ['2', 4],
    ['4', 8],
    ['8', 16]
  ])(
    'at division %s and 120 BPM has a period of %d s',
    (orbit1SyncDivision, periodSec) => {
      const instance = createOrbitInstance({
        orbit1Mode: 'sync',
        orbit1SyncDivision
      });

      expectWave(recordOrbits(instance, 1, PLAYING).orbit1Outputs, (timeSec) =>
        computeSine(timeSec / periodSec)
      );
    }
  );

  it.each([
    ['1', 3, 4, 1.5],
    ['1', 6, 8, 1.5],
    ['1', 7, 8, 1.75],
    ['1/4', 6, 8, 0.5],
    ['1', 0, 0, 2]
  ])(
    'at division %s in %d/%d time has a period of %d s',
    (
      orbit1SyncDivision,
      timeSignatureNumerator,
      timeSignatureDenominator,
      periodSec
    ) => {
      const instance = createOrbitInstance({
        orbit1Mode: 'sync',
        orbit1SyncDivision
      });
      const transport = {
        ...PLAYING,
        timeSignatureNumerator,
        timeSignatureDenominator
      };

      expectWave(
        recordOrbits(instance, 1, transport).orbit1Outputs,
        (timeSec) => computeSine(timeSec / periodSec)
      );
    }
  );

  it.each([22_050, 48_000, 192_000])(
    'keeps time inside a long render call at %d Hz',
    (sampleRate) => {
      const instance = createInstance(QUARTER_NOTE_SYNC, sampleRate);
      const { left } = createSilence(1.125, { sampleRate });

      instance.render([left], [left], PLAYING);

      expect(instance.getSnapshot()!.orbitOutputs[0]).toBeCloseTo(1);
    }
  );
});
