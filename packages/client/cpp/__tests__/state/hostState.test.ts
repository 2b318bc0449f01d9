import { createPluginInstance } from '../../../../../dev/addon/createPluginInstance';
import type { HostState } from '../../../../../dev/addon/PluginInstance';
import { applySettings } from '../../../test/audio/render';
import { createWhiteNoise } from '../../../test/audio/signals';
import {
  areBitIdentical,
  createInstance,
  getBaseValue,
  renderSignal
} from '../testInstance';
import sampleState from './hostState.v1.json';
import { CALM_INDEX, createInstanceWithPreset, PRESET } from './testPreset';

/** Returns the instance that `sampleState` was saved from. */
function createSampleInstance() {
  const instance = createInstanceWithPreset({ mix: 1, mixLockEnabled: true });
  applySettings(instance, { size: 0.75 });
  return instance;
}

function createRestoredInstance(state: HostState) {
  const instance = createInstance({ damping: 1, freezeEnabled: true });
  instance.restoreState(state);
  return instance;
}

describe('the version 1 sample', () => {
  it('restores every value, Mix lock, the visual mode and the modified mark', () => {
    expect(createRestoredInstance(sampleState).getSnapshot()).toMatchObject({
      baseValues: [1, 0.75, ...PRESET.values.slice(2), 0, 0, 1],
      visualModeIndex: CALM_INDEX,
      isModified: true
    });
  });

  it('restores a preset that exists nowhere else', () => {
    expect(createRestoredInstance(sampleState).getLoadedPreset()).toEqual(
      PRESET
    );
  });

  it('is what the engine saves, without Freeze', () => {
    const instance = createSampleInstance();

    applySettings(instance, { freezeEnabled: true });

    expect(instance.getState()).toEqual(sampleState);
  });

  it('gives the saved sound when it arrives before allocation', () => {
    const input = createWhiteNoise(0.5);
    const instance = createPluginInstance();

    instance.restoreState(sampleState);
    instance.allocate(input.sampleRate);

    expect(
      areBitIdentical(
        renderSignal(instance, input),
        renderSignal(createSampleInstance(), input)
      )
    ).toBe(true);
  });
});

describe('restoreState', () => {
  it.each<[string, HostState, number]>([
    ['uses the default for a missing value', {}, 0.5],
    ['clamps an out-of-range value', { damping: -1e300 }, 0],
    ['treats NaN as missing', { damping: NaN }, 0.5],
    ['treats infinity as missing', { damping: Infinity }, 0.5],
    ['treats a string as missing', { damping: '0.25' }, 0.5],
    ['ignores an unknown key', { damping: 0.25, width: 2 }, 0.25],
    [
      'reads the known keys of a later version',
      { formatVersion: 2, damping: 0.25 },
      0.25
    ]
  ])('%s', (_, fields, expectedDamping) => {
    expect(
      getBaseValue(
        createRestoredInstance({ formatVersion: 1, ...fields }),
        'damping'
      )
    ).toBe(expectedDamping);
  });

  it.each<HostState>([
    {},
    { formatVersion: 0 },
    { formatVersion: NaN },
    { formatVersion: '1' }
  ])('changes nothing for %p', (state) => {
    const instance = createSampleInstance();

    instance.restoreState(state);

    expect(instance.getState()).toEqual(sampleState);
  });

  it('turns Freeze off even if the state has it on', () => {
    expect(
      getBaseValue(
        createRestoredInstance({ ...sampleState, freezeEnabled: 1 }),
        'freezeEnabled'
      )
    ).toBe(0);
  });

  it('sets Mix although it is locked', () => {
    const instance = createSampleInstance();

    instance.restoreState({ ...sampleState, mix: 0.25 });

    expect(getBaseValue(instance, 'mix')).toBe(0.25);
  });

  it('keeps an untitled sound untitled', () => {
    const savedInstance = createSampleInstance();
    savedInstance.setLoadedPreset(null);
    const instance = createPluginInstance();

    instance.restoreState(savedInstance.getState());

    expect(instance.getLoadedPreset()).toBeNull();
  });

  it('advances presetRevision, so that an open view shows the restored name', () => {
    const instance = createInstance();
    const { presetRevision } = instance.getSnapshot()!;

    instance.restoreState(sampleState);

    expect(instance.getSnapshot()!.presetRevision).not.toBe(presetRevision);
  });

  it('uses Expressive for an unknown visual mode', () => {
    expect(
      createRestoredInstance({ ...sampleState, visualMode: 3 }).getSnapshot()!
        .visualModeIndex
    ).toBe(0);
  });

  it('writes no host automation', () => {
    expect(
      createRestoredInstance(sampleState).drainParameterEvents()
    ).toHaveLength(0);
  });
});
