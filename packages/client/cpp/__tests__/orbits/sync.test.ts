import type { Transport } from '../../../../../dev/addon/PluginInstance';
import { createSilence } from '../../../test/audio/signals';
import { createInstance } from '../testInstance';
import {
  computeSine,
  createOrbitInstance,
  expectWave,
  recordOrbits
} from './recordOrbits';

const PLAYING: Transport = { tempoBpm: 120, beatPosition: 0, isPlaying: true };
const QUARTER_NOTE_SYNC = {
  orbit1Enabled: true,
  orbit1Mode: 'sync',
  orbit1SyncDivision: '1/4'
};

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

  it.each([100_000.25, -1.75])('follows a jump to beat %d', (beatPosition) => {
    const instance = createOrbitInstance(QUARTER_NOTE_SYNC);
    recordOrbits(instance, 0.3, PLAYING);

    const { orbit1Outputs } = recordOrbits(instance, 1, {
      ...PLAYING,
      beatPosition
    });

    expectWave(orbit1Outputs, (timeSec) => computeSine(0.25 + timeSec / 0.5));
  });

  it("is unaffected by a rounding error in the host's beat position", () => {
    const [outputs, expectedOutputs] = [1e-11, 0].map(
      (beatPosition) =>
        recordOrbits(createOrbitInstance(QUARTER_NOTE_SYNC), 1, {
          ...PLAYING,
          beatPosition
        }).orbit1Outputs
    );

    expect(outputs).toEqual(expectedOutputs);
  });

  it('continues at the tempo, with no jump, when the transport stops', () => {
    const instance = createOrbitInstance(QUARTER_NOTE_SYNC);
    recordOrbits(instance, 0.3, { ...PLAYING, tempoBpm: 60 });

    const { orbit1Outputs } = recordOrbits(instance, 1, {
      tempoBpm: 60,
      beatPosition: 0,
      isPlaying: false
    });

    expectWave(orbit1Outputs, (timeSec) => computeSine(0.3 + timeSec));
  });

  it.each([22_050, 48_000, 192_000])(
    'keeps time inside a long render call at %d Hz',
    (sampleRate) => {
      const instance = createInstance(QUARTER_NOTE_SYNC, sampleRate);
      const { left } = createSilence(1.125, { sampleRate });

      instance.render([left], [left], PLAYING);

      expect(instance.getSnapshot()!.orbitOutputs[0]).toBeCloseTo(1);
    }
  );

  it('reports the presence of a tempo while the transport is stopped', () => {
    const instance = createOrbitInstance(QUARTER_NOTE_SYNC);

    recordOrbits(instance, 0.01, { ...PLAYING, isPlaying: false });

    expect(instance.getSnapshot()!.hasHostTempo).toBe(true);
  });
});

describe.each([
  ['no transport', undefined],
  ['a tempo of 0', { ...PLAYING, tempoBpm: 0 }],
  ['a tempo of NaN', { ...PLAYING, tempoBpm: NaN }]
])('with %s', (_, transport) => {
  it('Sync falls back to 120 BPM', () => {
    const { orbit1Outputs } = recordOrbits(
      createOrbitInstance(QUARTER_NOTE_SYNC),
      1,
      transport
    );

    expectWave(orbit1Outputs, (timeSec) => computeSine(timeSec / 0.5));
  });

  it('the snapshot reports no host tempo', () => {
    const instance = createOrbitInstance(QUARTER_NOTE_SYNC);
    recordOrbits(instance, 0.01, PLAYING);

    recordOrbits(instance, 0.01, transport);

    expect(instance.getSnapshot()!.hasHostTempo).toBe(false);
  });
});
