import {
  fireEvent,
  render,
  screen,
  within
} from '@testing-library/react-native';
import { View } from 'react-native';

import {
  createFakeServices,
  createMemoryPresetStore
} from '../../../../test/fakeServices';
import { advanceFrames, installFakeFrames } from '../../../../test/frames';
import {
  automateParameter,
  createUntitledInstance,
  getAnimatedText,
  getParameter,
  layOutPlugin
} from '../../../../test/renderPlugin';
import { PluginRoot } from '../../../app/PluginRoot';

installFakeFrames();

async function renderTwoViews() {
  const services = createFakeServices();
  const instances = [
    createUntitledInstance(),
    createUntitledInstance()
  ] as const;
  render(
    <>
      {instances.map((audioUnit, index) => (
        <View key={index} testID={`view-${index}`}>
          <PluginRoot services={{ ...services, audioUnit }} isVisible />
        </View>
      ))}
    </>
  );
  await layOutPlugin();
  return { instances, store: createMemoryPresetStore(services.fileSystem) };
}

function getElement(viewIndex: number, label: string | RegExp) {
  return within(screen.getByTestId(`view-${viewIndex}`)).getByLabelText(label);
}

async function pressViewControls(
  viewIndex: number,
  ...labels: (string | RegExp)[]
) {
  for (const label of labels) {
    fireEvent.press(getElement(viewIndex, label));
    await advanceFrames();
  }
}

describe('two open views', () => {
  it('each show their own instance', async () => {
    const { instances } = await renderTwoViews();

    await automateParameter(instances[1], 'mix', 0.8);

    const readouts = screen.getAllByTestId('readout-mix', {
      includeHiddenElements: true
    });
    expect(readouts.map(getAnimatedText)).toEqual(['30 %', '80 %']);
  });

  it('each edit their own instance', async () => {
    const { instances } = await renderTwoViews();

    fireEvent(getElement(0, 'Freeze'), 'accessibilityTap');

    expect(
      instances.map((instance) => getParameter(instance, 'freezeEnabled'))
    ).toEqual([1, 0]);
  });

  it("share the user's visual mode", async () => {
    await renderTwoViews();

    await pressViewControls(0, 'Visuals: Expressive');

    expect(getElement(1, 'Visuals: Calm')).toBeOnTheScreen();
  });

  it('step to a preset that the other has just saved', async () => {
    await renderTwoViews();
    await pressViewControls(0, /^Preset:/, 'Save as', 'Save');

    await pressViewControls(1, 'Next preset');

    expect(getElement(1, 'Preset: New sound')).toBeOnTheScreen();
  });

  it('show "Untitled" when the other deletes the loaded preset', async () => {
    await renderTwoViews();
    await pressViewControls(0, /^Preset:/, 'Save as', 'Save', 'Close');

    await pressViewControls(
      1,
      /^Preset:/,
      'More for New sound',
      'Delete',
      'Delete'
    );

    expect(getElement(0, 'Preset: Untitled')).toBeOnTheScreen();
  });

  it('keep both sounds when they save under one name at once', async () => {
    const { store } = await renderTwoViews();
    await pressViewControls(0, /^Preset:/, 'Save as');
    await pressViewControls(1, /^Preset:/, 'Save as');

    fireEvent.press(getElement(0, 'Save'));
    await pressViewControls(1, 'Save');

    expect((await store.list()).userPresets).toMatchObject([
      { name: 'New sound' },
      { name: 'New sound 2' }
    ]);
  });

  it('list a mapping that the other has just learned', async () => {
    const { instances } = await renderTwoViews();
    await pressViewControls(1, 'MIDI');
    await pressViewControls(0, 'MIDI', 'Learn Size');

    instances[0].receiveMidiBytes([0xb0, 21, 64]);
    await advanceFrames();

    expect(getElement(1, 'Size, CC 21')).toBeOnTheScreen();
  });
});
