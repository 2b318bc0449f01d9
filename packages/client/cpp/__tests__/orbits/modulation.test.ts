import { clamp, PARAM_KEYS } from '@braidlight/logic';

import { applySettings } from '../../../test/audio/render';
import {
  appendSilence,
  createSilence,
  createWhiteNoise
} from '../../../test/audio/signals';
import {
  areBitIdentical,
  createInstance,
  getAddress,
  getBaseValue,
  renderSignal
} from '../testInstance';
import {
  computeSine,
  createOrbitInstance,
  expectWave,
  recordOrbits
} from './recordOrbits';

/** With no host tempo, each of these Orbits is a 1 Hz sine. */
const ORBIT_1 = {
  orbit1Enabled: true,
  orbit1Mode: 'sync',
  orbit1SyncDivision: '1/2'
};
const ORBIT_2 = {
  orbit2Enabled: true,
  orbit2Mode: 'sync',
  orbit2SyncDivision: '1/2'
};

describe('an Orbit', () => {
  it.each(PARAM_KEYS)('on %s changes the sound', (orbit1Target) => {
    const input = createWhiteNoise(1);

    const [unmodulatedOutput, output] = [0, 0.5].map((orbit1Depth) =>
      renderSignal(
        createInstance({
          ...ORBIT_1,
          grainAmount: 0.5,
          ghostAmount: 0.5,
          orbit1Target,
          orbit1Depth
        }),
        input
      )
    );

    expect(areBitIdentical(output!, unmodulatedOutput!)).toBe(false);
  });

  it('is clamped to the range of its target', () => {
    const instance = createOrbitInstance({
      ...ORBIT_1,
      orbit1Target: 'size',
      orbit1Depth: 1
    });

    expectWave(
      recordOrbits(instance, 1).getModulatedValues('size'),
      (timeSec) => clamp(0.6 + computeSine(timeSec), 0, 1)
    );
  });

  it('moves a logarithmic parameter in knob position', () => {
    const instance = createOrbitInstance({
      ...ORBIT_1,
      decaySec: 2,
      orbit1Target: 'decaySec',
      orbit1Depth: 0.1
    });

    expectWave(
      recordOrbits(instance, 1).getModulatedValues('decaySec'),
      (timeSec) => 2 * (60 / 0.2) ** (0.1 * computeSine(timeSec))
    );
  });

  it('moves Ghost interval in whole semitones', () => {
    const instance = createOrbitInstance({
      ...ORBIT_1,
      ghostSemitones: 0,
      orbit1Target: 'ghostSemitones',
      orbit1Depth: 0.1
    });

    const values = recordOrbits(instance, 1).getModulatedValues(
      'ghostSemitones'
    );

    expect(new Set(values)).toEqual(new Set([-2, -1, 0, 1, 2]));
  });

  it('adds to the other Orbit on the same target before the clamp', () => {
    const instance = createOrbitInstance({
      ...ORBIT_1,
      ...ORBIT_2,
      orbit1Depth: 1,
      orbit2Depth: 0.8,
      orbit2SyncDivision: '1/4',
      orbit2Target: 'touchX'
    });

    expectWave(
      recordOrbits(instance, 1).getModulatedValues('touchX'),
      (timeSec) =>
        clamp(0.5 + computeSine(timeSec) + 0.8 * computeSine(2 * timeSec), 0, 1)
    );
  });

  it('leaves a locked Mix alone', () => {
    const instance = createOrbitInstance({
      ...ORBIT_1,
      orbit1Target: 'mix',
      mixLockEnabled: true
    });

    expectWave(recordOrbits(instance, 1).getModulatedValues('mix'), () => 0.3);
  });
});

describe('an Orbit at its peak', () => {
  function createInstanceAtPeak() {
    const instance = createOrbitInstance(ORBIT_1);
    recordOrbits(instance, 0.255);
    return instance;
  }

  it('has not moved the base value', () => {
    expect(getBaseValue(createInstanceAtPeak(), 'touchX')).toBe(0.5);
  });

  it('has written no host automation', () => {
    expect(createInstanceAtPeak().drainParameterEvents()).toHaveLength(0);
  });

  it('is shown around a new base value even if the host has stopped rendering', () => {
    const instance = createInstanceAtPeak();

    applySettings(instance, { touchX: 0.1 });

    expect(
      instance.getSnapshot()!.modulatedValues[getAddress('touchX')]
    ).toBeCloseTo(0.35);
  });

  it('has an output of 0 as soon as it is turned off', () => {
    const instance = createInstanceAtPeak();

    applySettings(instance, { orbit1Enabled: false });

    expect(instance.getSnapshot()!.orbitOutputs[0]).toBe(0);
  });
});

it('turning an Orbit off returns the sound to the base value', () => {
  const input = createWhiteNoise(0.25);
  const instance = createInstance({ ...ORBIT_1, mix: 0, orbit1Target: 'mix' });
  renderSignal(instance, input);

  applySettings(instance, { orbit1Enabled: false });
  renderSignal(instance, input);

  expect(areBitIdentical(renderSignal(instance, input), input)).toBe(true);
});

it('an Orbit on Size has no lasting effect on a ringing tail', () => {
  const [tail, expectedTail] = [true, false].map((orbit1Enabled) => {
    const instance = createInstance({ mix: 1, decaySec: 20 });
    renderSignal(instance, appendSilence(createWhiteNoise(0.25), 1));
    applySettings(instance, {
      ...ORBIT_1,
      orbit1Target: 'size',
      orbit1Enabled
    });
    renderSignal(instance, createSilence(1));
    applySettings(instance, { orbit1Enabled: false });
    renderSignal(instance, createSilence(1));
    return renderSignal(instance, createSilence(0.25)).left;
  });

  const errors = tail!.map((sample, index) =>
    Math.abs(sample - expectedTail![index]!)
  );

  expect(Math.max(...errors)).toBeLessThan(1e-5);
});
