import { fireEvent, screen } from '@testing-library/react-native';

import { createPluginInstance } from '../../../../../../../dev/addon/createPluginInstance';
import { createFakeServices } from '../../../../../test/fakeServices';
import { installFakeFrames } from '../../../../../test/frames';
import { performDrag } from '../../../../../test/gestures';
import { pressControls } from '../../../../../test/interactions';
import {
  deletePreset,
  expectTitle,
  getSheet,
  openPresetMenu,
  renderPresetsSheet,
  renderSavedPreset,
  saveAs,
  selectPreset
} from '../../../../../test/presetsSheet';
import { renderContainer } from '../../../../../test/renderContainer';
import {
  automateParameter,
  closeSheet,
  layOutPlugin,
  openSheet,
  renderPlugin
} from '../../../../../test/renderPlugin';
import { PluginRoot } from '../../../../app/PluginRoot';
import { readSettings } from '../../../../data/settingsStorage';

installFakeFrames();

describe('the plugin view beside the container app', () => {
  async function renderBothSurfaces() {
    const services = createFakeServices();
    const pluginServices = { ...services, audioUnit: createPluginInstance() };
    const container = await renderContainer(
      services,
      <PluginRoot services={pluginServices} isVisible />
    );
    await layOutPlugin();
    await openSheet('Presets');
    return container;
  }

  it('acceptance check 2: lists a sound saved as "Hall Drift" in both', async () => {
    const { app, openTab } = await renderBothSurfaces();

    await saveAs('Hall Drift');
    await openTab('Presets');

    for (const surface of [getSheet(), app]) {
      expect(surface.getByLabelText('User, 1 preset')).toBeOnTheScreen();
      expect(surface.getByLabelText('Hall Drift')).toBeOnTheScreen();
    }
  });

  it('acceptance check 3: removes a deleted preset from both', async () => {
    const { app, openTab } = await renderBothSurfaces();
    await saveAs('Hall Drift');
    await openTab('Presets');
    await openTab('Guide');

    await deletePreset('Hall Drift');
    await openTab('Presets');

    for (const surface of [getSheet(), app]) {
      expect(
        surface.getByText('Save a sound in the effect to see it here.')
      ).toBeOnTheScreen();
    }
  });
});

describe('the list', () => {
  it('acceptance check 2: shows the modified dot when Decay turns after a load', async () => {
    await renderPresetsSheet();
    await selectPreset('Concert Hall');
    await closeSheet();
    expect(screen.queryByTestId('modified-dot')).toBeNull();

    await performDrag('knob-decaySec', { translationY: -20 });

    expect(screen.getByTestId('modified-dot')).toBeOnTheScreen();
  });

  it('acceptance check 3: offers Duplicate but no Delete for a factory preset', async () => {
    await renderPresetsSheet();

    openPresetMenu('Concert Hall');

    expect(screen.getByLabelText(/^(Duplicate|Delete)$/)).toHaveAccessibleName(
      'Duplicate'
    );
  });

  it('stores the selected preset as the last used', async () => {
    const { instance, services } = await renderPresetsSheet();

    await selectPreset('Concert Hall');

    expect(instance.getLoadedPreset()).toMatchObject({
      name: 'Concert Hall',
      id: readSettings(services.keyValueStorage).lastPresetId
    });
  });

  it('marks the row of the loaded preset', async () => {
    await renderPresetsSheet();

    expect(getSheet().getByLabelText('Woven Hall')).toBeSelected();
  });

  it('says where to import presets', async () => {
    await renderPresetsSheet();

    expect(screen.getByText(/open the Braidlight app/)).toBeOnTheScreen();
  });

  it('has Undo in a view whose bar has no room for it', async () => {
    await renderPlugin({ size: { width: 667, height: 170 } });
    await openSheet('Presets');
    await selectPreset('Concert Hall');

    fireEvent.press(getSheet().getByLabelText('Undo'));

    expectTitle('Woven Hall');
  });
});

describe('saving', () => {
  it('loads the new preset, unmodified', async () => {
    const { instance } = await renderPresetsSheet();
    await automateParameter(instance, 'decaySec', 6);

    await saveAs('Hall Drift');

    expectTitle('Hall Drift');
  });

  it('stores the base value of a parameter that an Orbit moves', async () => {
    const { instance, store } = await renderPresetsSheet();
    await automateParameter(instance, 'touchX', 0.25);
    await automateParameter(instance, 'orbit1Target', 6);
    await automateParameter(instance, 'orbit1Enabled', 1);
    const channels = [new Float32Array(24000)];
    instance.allocate(48000);
    instance.render(channels, channels);

    await saveAs('Hall Drift');

    const { userPresets } = await store.list();
    expect(userPresets[0]?.params.touchX).toBe(0.25);
  });

  it("stores the instance's visual mode", async () => {
    const { instance, store } = await renderPresetsSheet();
    instance.setVisualMode(1);

    await saveAs('Hall Drift');

    expect((await store.list()).userPresets[0]?.visualMode).toBe('calm');
  });

  it.each([
    ['Save', ['Save']],
    ['its menu', ['More for Hall Drift', 'Overwrite']]
  ])('overwrites a modified user preset with %s', async (_control, labels) => {
    const { instance, store, presetId } = await renderSavedPreset();
    await automateParameter(instance, 'decaySec', 6);

    await pressControls(...labels, 'Overwrite');

    expect((await store.load(presetId)).params.decaySec).toBe(6);
  });

  it('offers no Save for a modified factory preset', async () => {
    const { instance } = await renderPresetsSheet();

    await automateParameter(instance, 'decaySec', 6);

    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  it('shows an error beside the typed name when the store is read-only', async () => {
    const { services } = await renderPresetsSheet();
    services.fileSystem.isReadOnly = true;

    await saveAs('Hall Drift');

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Hall Drift')).toBeOnTheScreen();
  });

  it('stays modified after a failed overwrite', async () => {
    const { instance, services } = await renderSavedPreset();
    await automateParameter(instance, 'decaySec', 6);
    services.fileSystem.isReadOnly = true;

    await pressControls('Save', 'Overwrite', 'OK');

    expectTitle('Hall Drift, modified');
  });
});
