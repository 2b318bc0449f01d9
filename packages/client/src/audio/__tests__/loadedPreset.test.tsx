import { screen } from '@testing-library/react-native';

import { createPluginInstance } from '../../../../../dev/addon/createPluginInstance';
import { advanceFrames, installFakeFrames } from '../../../test/frames';
import { pressControls } from '../../../test/interactions';
import {
  deletePreset,
  expectTitle,
  renderPresetsSheet,
  renderSavedPreset,
  selectPreset
} from '../../../test/presetsSheet';
import {
  automateParameter,
  createUntitledInstance,
  renderPlugin
} from '../../../test/renderPlugin';

installFakeFrames();

describe('the arrows', () => {
  it('step from the last user preset to the first factory preset', async () => {
    await renderSavedPreset();
    await pressControls('Close');

    await pressControls('Next preset');

    expectTitle('Woven Hall');
  });

  it('wrap from the first preset to the last', async () => {
    await renderPlugin();

    await pressControls('Previous preset');

    expectTitle('Ember Dust');
  });

  it('step back from an untitled sound to the last preset', async () => {
    await renderPlugin({ instance: createUntitledInstance() });

    await pressControls('Previous preset');

    expectTitle('Ember Dust');
  });
});

describe('the loaded preset', () => {
  it('becomes "Untitled", with the same sound, when it is deleted', async () => {
    const { instance } = await renderSavedPreset();
    const { baseValues } = instance.getSnapshot()!;

    await deletePreset('Hall Drift');

    expectTitle('Untitled');
    expect(instance.getSnapshot()?.baseValues).toEqual(baseValues);
  });

  it('takes a name given on another surface and keeps its edits', async () => {
    const view = await renderSavedPreset();
    await automateParameter(view.instance, 'decaySec', 6);
    await view.setVisibility(false);

    await view.store.rename(view.presetId, 'Long Drift');
    await view.setVisibility(true);

    expectTitle('Long Drift, modified');
  });

  it('counts as modified once another instance overwrites it', async () => {
    const { store, presetId, setVisibility } = await renderSavedPreset();
    const { factoryPresets } = await store.list();
    await setVisibility(false);

    await store.overwrite(presetId, factoryPresets[1]!);
    await setVisibility(true);

    expectTitle('Hall Drift, modified');
  });

  it('is "Untitled", with the saved sound, in a host state restored after its deletion', async () => {
    const { instance } = await renderSavedPreset();
    const hostState = instance.getState();
    const { baseValues } = instance.getSnapshot()!;
    await selectPreset('Close Room');
    await deletePreset('Hall Drift');

    instance.restoreState(hostState);
    await advanceFrames();

    expectTitle('Untitled');
    expect(instance.getSnapshot()?.baseValues).toEqual(baseValues);
  });

  it('keeps its name when the store cannot be listed', async () => {
    const { instance, services } = await renderPlugin();
    jest
      .spyOn(services.fileSystem, 'listFiles')
      .mockRejectedValue(new Error('EIO'));

    instance.setLoadedPreset({
      ...instance.getLoadedPreset()!,
      id: services.createUuid(),
      name: 'Hall Drift'
    });
    await advanceFrames();

    expectTitle('Hall Drift');
  });

  it('keeps its name when it was saved after the view listed the presets', async () => {
    const { instance, store } = await renderPresetsSheet();
    const loadedPreset = instance.getLoadedPreset()!;
    const { id, name } = await store.duplicate(loadedPreset.id);
    const otherInstance = createPluginInstance();
    otherInstance.setLoadedPreset({ ...loadedPreset, id, name });

    instance.restoreState(otherInstance.getState());
    await advanceFrames();

    expectTitle('Woven Hall 2');
  });
});

describe('the visual mode', () => {
  it("stays at the user's setting when an Expressive preset loads", async () => {
    await renderPlugin();
    await pressControls('Visuals: Expressive', 'Visuals: Calm');

    await pressControls('Next preset');

    expect(screen.getByLabelText('Visuals: Still')).toBeOnTheScreen();
  });

  it('is set in the instance, which the host and presets save', async () => {
    const { instance } = await renderPlugin();

    await pressControls('Visuals: Expressive');

    expect(instance.getSnapshot()?.visualModeIndex).toBe(1);
  });

  it("follows an instance that is calmer than the user's setting", async () => {
    const instance = createPluginInstance();
    instance.setVisualMode(1);

    await renderPlugin({ instance });

    expect(screen.getByLabelText('Visuals: Calm')).toBeOnTheScreen();
  });
});
