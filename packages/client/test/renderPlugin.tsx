import { PARAMETERS_BY_KEY, type ParameterKey } from '@braidlight/logic';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createPluginInstance } from '../../../dev/addon/createPluginInstance';
import type { PluginInstance } from '../../../dev/addon/PluginInstance';
import { PluginRoot } from '../src/app/PluginRoot';
import type { ParameterValues } from '../src/audio/SoundEditor';
import { createFakeServices } from './fakeServices';
import { advanceFrames, advanceTime } from './frames';
import { fireLayout, pressControls } from './interactions';

/** Longer than a sheet's slide. */
export const SHEET_SLIDE_MS = 300;

export const PHONE_SIZE = { width: 390, height: 600 };
/** The default, because it has four knobs on a page and is the quickest to render. A sheet fills it. */
export const SMALLEST_SIZE = { width: 320, height: 240 };

/** Every parameter but `values` is at its default, whatever the first factory preset holds. */
export function createUntitledInstance(values: ParameterValues = {}) {
  const instance = createPluginInstance();
  instance.restoreState({ formatVersion: 1, ...values });
  return instance;
}

/** Gives every rendered plugin view its size, as the host does. */
export async function layOutPlugin(size = SMALLEST_SIZE) {
  const views = screen.getAllByTestId('plugin-view', {
    includeHiddenElements: true
  });
  for (const view of views) {
    fireLayout(view, size);
  }
  await advanceFrames();
}

/** Renders the plugin view over an instance of the C++ engine. The file must call `installFakeFrames`. */
export async function renderPlugin({
  instance = createPluginInstance(),
  services = createFakeServices(),
  size = SMALLEST_SIZE
} = {}) {
  const pluginServices = { ...services, audioUnit: instance };
  render(<PluginRoot services={pluginServices} isVisible />);
  await layOutPlugin(size);

  async function setVisibility(isVisible: boolean) {
    screen.rerender(
      <PluginRoot services={pluginServices} isVisible={isVisible} />
    );
    await advanceFrames();
  }

  return { instance, services, setVisibility };
}

/** Returns the engine's base value. */
export function getParameter(instance: PluginInstance, key: ParameterKey) {
  return instance.getSnapshot()!.baseValues[PARAMETERS_BY_KEY[key].address]!;
}

export async function automateParameter(
  instance: PluginInstance,
  key: ParameterKey,
  value: number
) {
  instance.setHostParameter(PARAMETERS_BY_KEY[key].address, value);
  await advanceFrames();
}

/** Returns what an `AnimatedText` shows. */
export function getAnimatedText(element: { props: unknown }) {
  const { jestAnimatedProps } = element.props as {
    jestAnimatedProps: { value: { text: string } };
  };
  return jestAnimatedProps.value.text;
}

export function getReadout(key: ParameterKey) {
  return getAnimatedText(
    screen.getByTestId(`readout-${key}`, { includeHiddenElements: true })
  );
}

export async function openSheet(name: 'Presets' | 'Orbits' | 'MIDI' | 'Tone') {
  fireEvent.press(
    name === 'Presets'
      ? screen.getByTestId('preset-name')
      : screen.getByLabelText(name)
  );
  await advanceTime(SHEET_SLIDE_MS);
}

export async function closeSheet() {
  await pressControls('Close');
  await advanceTime(SHEET_SLIDE_MS);
}
