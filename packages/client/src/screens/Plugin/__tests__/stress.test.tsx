import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakeServices';
import { advanceFrames, installFakeFrames } from '../../../../test/frames';
import { startDrag } from '../../../../test/gestures';
import { pressControls } from '../../../../test/interactions';
import { expectTitle } from '../../../../test/presetsSheet';
import {
  getReadout,
  layOutPlugin,
  openSheet,
  renderPlugin
} from '../../../../test/renderPlugin';
import { PluginRoot } from '../../../app/PluginRoot';
import { createPlayingInstance, playFrames } from './hostPlayback';

installFakeFrames();

it('shows the last of 200 presets loaded at 20 per second during playback', async () => {
  const { instance } = await renderPlugin({
    instance: createPlayingInstance()
  });
  const nextButton = screen.getByLabelText('Next preset');

  for (let index = 0; index < 200; index++) {
    fireEvent.press(nextButton);
    await playFrames(instance, 3);
  }

  // 200 steps from an untitled sound end on the 13th of 17 presets.
  expectTitle('Paper Moths');
});

describe('with storage that refuses writes', () => {
  async function renderReadOnly() {
    const { services } = await renderPlugin();
    services.keyValueStorage.isReadOnly = true;
  }

  it('still loads a preset', async () => {
    await renderReadOnly();

    await pressControls('Next preset');

    expectTitle('Close Room');
  });

  it('still changes the visual mode', async () => {
    await renderReadOnly();

    await pressControls('Visuals: Expressive');

    expect(screen.getByLabelText('Visuals: Calm')).toBeOnTheScreen();
  });
});

describe('with truncated stored text', () => {
  function renderWithTruncatedValue(storageKey: string) {
    const services = createFakeServices();
    services.keyValueStorage.setString(storageKey, '{"formatVersion":1,"');
    return renderPlugin({ services });
  }

  it('opens with the default settings', async () => {
    await renderWithTruncatedValue('settings');

    expect(screen.getByLabelText('Visuals: Expressive')).toBeOnTheScreen();
  });

  it('learns a mapping', async () => {
    const { instance } = await renderWithTruncatedValue('midiMappings');
    await openSheet('MIDI');
    await pressControls('Learn Size');

    instance.receiveMidiBytes([0xb0, 21, 64]);
    await advanceFrames();

    expect(screen.getByLabelText('Size, CC 21')).toBeOnTheScreen();
  });
});

describe('a destroyed instance', () => {
  it('lets a drag finish', async () => {
    const { instance } = await renderPlugin();
    const { moveFinger, endDrag } = await startDrag('knob-mix');

    instance.destroy();
    await moveFinger({ translationY: -200 });
    await endDrag();

    expect(screen.getByLabelText('Mix')).toBeOnTheScreen();
  });

  it('has an empty view', async () => {
    const audioUnit = createPlayingInstance();
    audioUnit.destroy();

    render(
      <PluginRoot services={{ ...createFakeServices(), audioUnit }} isVisible />
    );
    await advanceFrames();

    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });
});

describe('after a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function renderFailingView() {
    const instance = createPlayingInstance({ decaySec: 12 });
    const getLoadedPreset = jest.fn<null, []>(() => {
      throw new Error('getLoadedPreset failed');
    });
    render(
      <PluginRoot
        services={{
          ...createFakeServices(),
          audioUnit: { ...instance, getLoadedPreset }
        }}
        isVisible
      />
    );
    await advanceFrames();
    getLoadedPreset.mockReturnValue(null);
  }

  it('says that the sound continues', async () => {
    await renderFailingView();

    expect(screen.getByText(/Your sound is still playing/)).toBeOnTheScreen();
  });

  it("reloads the view with the instance's values", async () => {
    await renderFailingView();

    await pressControls('Reload view');
    await layOutPlugin();

    expect(getReadout('decaySec')).toBe('12 s');
  });
});
