import { computeRange } from '../../../test/audio/statistics';
import {
  computeSine,
  computeStepSizes,
  createOrbitInstance,
  expectWave,
  recordOrbits
} from './recordOrbits';

describe('a Free Orbit', () => {
  function recordWalk(orbit1RateHz: number, durationSec: number) {
    return recordOrbits(createOrbitInstance({ orbit1RateHz }), durationSec)
      .orbit1Outputs;
  }

  it('stays within -1 to 1', () => {
    expect(Math.max(...recordWalk(10, 20).map(Math.abs))).toBeLessThanOrEqual(
      1
    );
  });

  it('covers most of that span within 50 steps', () => {
    expect(computeRange(recordWalk(10, 5))).toBeGreaterThan(1.7);
  });

  it('moves less than 0.01 in 5 ms at 1 Hz', () => {
    expect(Math.max(...computeStepSizes(recordWalk(1, 10)))).toBeLessThan(0.01);
  });

  it('takes the same path twice as fast at twice the rate', () => {
    const slowOutputs = recordWalk(2, 4);

    expectWave(recordWalk(4, 2), (_, index) => slowOutputs[2 * index]!);
  });

  it('takes a different path from the other Orbit', () => {
    const instance = createOrbitInstance({
      orbit1RateHz: 10,
      orbit2Enabled: true,
      orbit2RateHz: 10
    });

    const { orbit1Outputs, orbit2Outputs } = recordOrbits(instance, 2);

    expect(
      computeRange(
        orbit1Outputs.map((output, index) => output - orbit2Outputs[index]!)
      )
    ).toBeGreaterThan(1);
  });
});

describe('a Coupled Orbit', () => {
  const COUPLED_ORBIT_2 = {
    orbit2Enabled: true,
    orbit2Mode: 'coupled',
    orbit2RateHz: 0.5
  };

  it('is a plain sine at its own rate while the other Orbit is off', () => {
    const instance = createOrbitInstance({
      ...COUPLED_ORBIT_2,
      orbit1Enabled: false
    });

    expectWave(recordOrbits(instance, 3).orbit2Outputs, (timeSec) =>
      computeSine(0.5 * timeSec)
    );
  });

  it.each(['free', 'sync', 'coupled'])(
    'has its phase offset by the output of a %s Orbit 1',
    (orbit1Mode) => {
      const instance = createOrbitInstance({
        ...COUPLED_ORBIT_2,
        orbit1Mode,
        orbit1RateHz: 2
      });

      const { orbit1Outputs, orbit2Outputs } = recordOrbits(instance, 3);

      expectWave(orbit2Outputs, (timeSec, index) =>
        computeSine(0.5 * timeSec + 0.25 * orbit1Outputs[index]!)
      );
    }
  );

  it('can be Orbit 1, following Orbit 2', () => {
    const instance = createOrbitInstance({
      orbit1Mode: 'coupled',
      orbit1RateHz: 0.5,
      orbit2Enabled: true,
      orbit2RateHz: 2
    });

    const { orbit1Outputs, orbit2Outputs } = recordOrbits(instance, 3);

    expectWave(orbit1Outputs, (timeSec, index) =>
      computeSine(0.5 * timeSec + 0.25 * orbit2Outputs[index]!)
    );
  });

  it("follows Orbit 2's plain sine as Orbit 1 when both are Coupled", () => {
    const instance = createOrbitInstance({
      ...COUPLED_ORBIT_2,
      orbit1Mode: 'coupled',
      orbit1RateHz: 2
    });

    expectWave(recordOrbits(instance, 3).orbit1Outputs, (timeSec) =>
      computeSine(2 * timeSec + 0.25 * computeSine(0.5 * timeSec))
    );
  });
});
