import type { ParameterKey } from '@braidlight/logic';

import { measurePeak } from '../../../test/audio/levels';
import { createSilence, createSine } from '../../../test/audio/signals';
import {
  createInstance,
  getAddress,
  getBaseValue,
  renderSignal
} from '../testInstance';
import { CALM_INDEX, PRESET } from './testPreset';

describe.each(['setParameter', 'setHostParameter'] as const)(
  '%s',
  (methodName) => {
    it.each<[ParameterKey, number, number]>([
      ['predelayMs', 1e300, 250],
      ['predelayMs', -1, 0],
      ['predelayMs', NaN, 10],
      ['predelayMs', Infinity, 10],
      ['ghostSemitones', -0.4, 0],
      ['ghostSemitones', -6.5, -6],
      ['orbit1Mode', 1.6, 2],
      ['freezeEnabled', 0.5, 1]
    ])('of %s to %d leaves it at %d', (key, value, expectedValue) => {
      const instance = createInstance();

      instance[methodName](getAddress(key), value);

      expect(getBaseValue(instance, key)).toBe(expectedValue);
    });

    it.each([-1, 0.5, 27, 2 ** 32, NaN])('ignores address %d', (address) => {
      const instance = createInstance();
      const { baseValues } = instance.getSnapshot()!;

      instance[methodName](address, 1);

      expect(instance.getSnapshot()!.baseValues).toEqual(baseValues);
    });
  }
);

describe('appliedCommandCount', () => {
  it("counts each of the view's commands, also one that is ignored", () => {
    const instance = createInstance();

    instance.setParameter(99, 1);
    instance.beginGesture(99);
    instance.endGesture(99);
    instance.loadPreset(PRESET, CALM_INDEX);
    instance.setLoadedPreset(null);
    instance.restoreValues(PRESET.values);
    instance.setVisualMode(99);
    instance.startMidiLearn(99);
    instance.stopMidiLearn();

    expect(instance.getSnapshot()!.appliedCommandCount).toBe(9);
  });

  it("counts neither the host's calls nor setMidiMappings", () => {
    const instance = createInstance();

    instance.setHostParameter(0, 1);
    instance.loadFactoryPreset(1);
    instance.restoreState(instance.getState());
    instance.endAllGestures();
    instance.setMidiMappings('');

    expect(instance.getSnapshot()!.appliedCommandCount).toBe(0);
  });
});

it('wetLevel follows the amplitude of the wet signal', () => {
  const instance = createInstance({ mix: 1, decaySec: 0.2 });
  renderSignal(instance, createSine(200, 1, { amplitude: 0.25 }));

  const output = renderSignal(
    instance,
    createSine(200, 0.05, { amplitude: 0.25 })
  );

  expect(instance.getSnapshot()!.wetLevel / measurePeak(output)).toBeCloseTo(
    1,
    1
  );
});

it('wetLevel falls slowly enough for a display frame to catch a peak', () => {
  const instance = createInstance();
  renderSignal(instance, createSine(200, 1));
  const { wetLevel } = instance.getSnapshot()!;

  instance.setParameter(getAddress('clearTailTrigger'), 1);
  renderSignal(instance, createSilence(0.04));

  expect(instance.getSnapshot()!.wetLevel).toBeGreaterThan(0.5 * wetLevel);
});

it('a destroyed instance ignores a command and has no snapshot', () => {
  const instance = createInstance();

  instance.destroy();
  instance.setParameter(0, 1);

  expect(instance.getSnapshot()).toBeNull();
});
