import { fireEvent, screen, within } from '@testing-library/react-native';

import { createMemoryPresetStore } from './fakeServices';
import { advanceFrames } from './frames';
import { pressControls } from './interactions';
import { openSheet, renderPlugin } from './renderPlugin';

export function getSheet() {
  return within(screen.getByTestId('sheet'));
}

export function expectTitle(title: string) {
  expect(
    screen.getByLabelText(`Preset: ${title}`, { includeHiddenElements: true })
  ).toBeOnTheScreen();
}

export async function selectPreset(name: string) {
  fireEvent.press(getSheet().getByLabelText(name));
  await advanceFrames();
}

export function openPresetMenu(name: string) {
  fireEvent(getSheet().getByLabelText(name), 'longPress');
}

export async function saveAs(name: string) {
  await pressControls('Save as');
  fireEvent.changeText(screen.getByLabelText('Preset name'), name);
  await pressControls('Save');
}

export async function deletePreset(name: string) {
  openPresetMenu(name);
  await pressControls('Delete', 'Delete');
}

export async function renderPresetsSheet() {
  const view = await renderPlugin();
  await openSheet('Presets');
  return { ...view, store: createMemoryPresetStore(view.services.fileSystem) };
}

/** The sheet is open, and the user preset "Hall Drift" is loaded. */
export async function renderSavedPreset() {
  const view = await renderPresetsSheet();
  await saveAs('Hall Drift');
  return { ...view, presetId: view.instance.getLoadedPreset()!.id };
}
