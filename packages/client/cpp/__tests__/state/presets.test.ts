import { convertPresetToValues, VISUAL_MODES } from '@braidlight/logic';

import { createPluginInstance } from '../../../../../dev/addon/createPluginInstance';
import { FACTORY_PRESETS } from '../../../src/data/factoryPresets';
import { measureWindowLevelsDb } from '../../../test/audio/levels';
import { applySettings, type Settings } from '../../../test/audio/render';
import { createPinkNoise, createSilence } from '../../../test/audio/signals';
import { createInstance, getBaseValue, renderSignal } from '../testInstance';
import { CALM_INDEX, createInstanceWithPreset, PRESET } from './testPreset';

const LOADED_FACTORY_PRESETS = FACTORY_PRESETS.map((preset) => ({
  id: preset.id,
  name: preset.name,
  values: convertPresetToValues(preset).map(Math.fround)
}));

describe('factory presets', () => {
  it('start a new instance on the first', () => {
    const instance = createPluginInstance();

    expect({
      ...instance.getLoadedPreset(),
      values: instance.getSnapshot()!.baseValues.slice(0, 24)
    }).toEqual(LOADED_FACTORY_PRESETS[0]);
  });

  it("are the same in the host's menu as in the view", () => {
    const instance = createInstance();

    const loadedPresets = FACTORY_PRESETS.map((_, index) => {
      instance.loadFactoryPreset(index);
      return instance.getLoadedPreset();
    });

    expect(loadedPresets).toEqual(LOADED_FACTORY_PRESETS);
  });

  it("leave a locked Mix alone when the host's menu loads them", () => {
    const instance = createInstance({ mix: 1, mixLockEnabled: true });

    instance.loadFactoryPreset(1);

    expect(getBaseValue(instance, 'mix')).toBe(1);
  });

  it("restore their visual mode when the host's menu loads them", () => {
    const instance = createInstanceWithPreset();

    instance.loadFactoryPreset(0);

    expect(VISUAL_MODES[instance.getSnapshot()!.visualModeIndex]).toBe(
      FACTORY_PRESETS[0]!.visualMode
    );
  });

  it.each([-1, 17])('do not include index %d', (index) => {
    const instance = createInstanceWithPreset();

    instance.loadFactoryPreset(index);

    expect(instance.getLoadedPreset()).toEqual(PRESET);
  });
});

describe('loadPreset', () => {
  it('applies every value and the visual mode', () => {
    expect(createInstanceWithPreset().getSnapshot()).toMatchObject({
      baseValues: [...PRESET.values, 0, 0, 0],
      visualModeIndex: CALM_INDEX
    });
  });

  it('leaves a locked Mix alone', () => {
    expect(
      getBaseValue(
        createInstanceWithPreset({ mix: 1, mixLockEnabled: true }),
        'mix'
      )
    ).toBe(1);
  });

  it('leaves Freeze on', () => {
    expect(
      getBaseValue(
        createInstanceWithPreset({ freezeEnabled: true }),
        'freezeEnabled'
      )
    ).toBe(1);
  });

  it('keeps the tail ringing', () => {
    const instance = createInstance({ mix: 0.5, decaySec: 8 });
    renderSignal(instance, createPinkNoise(1));

    instance.loadPreset(PRESET, CALM_INDEX);

    const levelsDb = measureWindowLevelsDb(
      renderSignal(instance, createSilence(0.25)),
      0.025
    );
    expect(Math.min(...levelsDb)).toBeGreaterThan(-55);
  });

  it('clamps an out-of-range value, and uses the default for a non-finite or missing one', () => {
    const instance = createInstanceWithPreset();

    instance.loadPreset({ ...PRESET, values: [7, 0, 1, NaN] }, CALM_INDEX);

    expect(instance.getSnapshot()!.baseValues.slice(0, 5)).toEqual([
      1, 0, 1, 0.5, 10
    ]);
  });
});

describe('isModified', () => {
  it.each<[string, boolean, Settings]>([
    ['no edit', false, {}],
    ['an edit of Decay', true, { decaySec: 8.5 }],
    ['an edit of Size by 1 %', true, { size: 0.26 }],
    ['an edit of the last Orbit field', true, { orbit2Target: 'lowCutHz' }],
    ['an edit of Mix', true, { mix: 1 }],
    ['an edit of a locked Mix', false, { mix: 1, mixLockEnabled: true }],
    ['Freeze', false, { freezeEnabled: true }]
  ])('after %s is %s', (_, expected, settings) => {
    const instance = createInstanceWithPreset();

    applySettings(instance, settings);

    expect(instance.getSnapshot()!.isModified).toBe(expected);
  });

  it('clears at the MIDI step nearest to the saved value', () => {
    const instance = createInstanceWithPreset();
    applySettings(instance, { mix: 1 });

    applySettings(instance, { mix: 64 / 127 });

    expect(instance.getSnapshot()!.isModified).toBe(false);
  });

  it('is not set by Orbit motion', () => {
    const instance = createInstanceWithPreset();

    renderSignal(instance, createSilence(0.1));

    expect(instance.getSnapshot()!.isModified).toBe(false);
  });

  it('is not set by the visual mode', () => {
    const instance = createInstanceWithPreset();

    instance.setVisualMode(2);

    expect(instance.getSnapshot()).toMatchObject({
      visualModeIndex: 2,
      isModified: false
    });
  });
});

describe('setLoadedPreset', () => {
  it('leaves the sound alone', () => {
    const instance = createInstance({ size: 1 });

    instance.setLoadedPreset(PRESET);

    expect(getBaseValue(instance, 'size')).toBe(1);
  });

  it.each([
    ['a new name', { ...PRESET, name: 'Cave' }, 1],
    ['no preset', null, 1],
    ['the same preset', PRESET, 0]
  ])(
    'with %s advances presetRevision only if it is a change',
    (_, preset, expectedIncrement) => {
      const instance = createInstanceWithPreset();
      const { presetRevision } = instance.getSnapshot()!;

      instance.setLoadedPreset(preset);

      expect(instance.getSnapshot()!.presetRevision).toBe(
        presetRevision + expectedIncrement
      );
    }
  );
});

describe('restoreValues', () => {
  it('applies every value but a locked Mix', () => {
    const instance = createInstance({ mix: 1, mixLockEnabled: true });

    instance.restoreValues(PRESET.values);

    expect(instance.getSnapshot()!.baseValues).toEqual([
      1,
      ...PRESET.values.slice(1),
      0,
      0,
      1
    ]);
  });

  it('keeps the loaded preset', () => {
    const instance = createInstanceWithPreset();

    instance.restoreValues(LOADED_FACTORY_PRESETS[0]!.values);

    expect(instance.getLoadedPreset()).toEqual(PRESET);
  });
});
