import { expect, type Download, type Page } from '@playwright/test';

import { computeLevelDb } from './support/AudioProbe';
import { test } from './support/fixtures';
import {
  deleteStoredPresets,
  readStoredSounds,
  storeVariations
} from './support/storedPresets';
import { createVocalFile } from './support/vocalFile';

/** Returns the paths of the downloaded files. */
async function shareAllPresets(page: Page, presetCount: number) {
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await page
    .getByRole('button', { name: `User, ${presetCount} presets` })
    .waitFor();
  await page.getByRole('button', { name: 'Share all' }).click();
  await expect
    .poll(() => downloads.length, { timeout: 180_000 })
    .toBe(presetCount);
  return Promise.all(downloads.map((download) => download.path()));
}

async function importPresets(page: Page, filePaths: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await (await fileChooser).setFiles(filePaths);
  await page.getByText(`${filePaths.length} presets imported`).waitFor();
}

/** A launch reads the data directory, so the app sees what the test changed there. */
async function launchPresetsTab(page: Page) {
  await page.goto('/app');
  await page.getByRole('tab', { name: 'Presets' }).click();
}

test('a producer browses presets for a vocal on a send, with Mix locked', async ({
  page,
  preview: { effect, audio, clickHostButton }
}) => {
  await page.getByLabel('Audio file').setInputFiles(createVocalFile());
  await expect(page.getByLabel('Source')).toContainText('vocal.wav');
  await clickHostButton('Play');
  await audio.recordLevels({ durationSec: 0.5 });
  await effect.turnKnobToMaximum('Mix');
  await effect.getButton('Tone').click();
  await effect.root.getByRole('switch', { name: 'Mix lock' }).click();
  await effect.closeSheet();

  await effect.getButton('Next preset').click();

  // Decay shows that the readouts have the values of the next preset, Close Room.
  await expect(effect.getReadout('decaySec')).toHaveValue(/^0\.40?\ss$/);
  await expect(effect.getReadout('mix')).toHaveValue(/^100\s%$/);
});

test('a performer holds a tail with a Freeze pad while changing preset and playing a knob', async ({
  page,
  preview: { effect, audio, clickHostButton }
}) => {
  await effect.getButton('MIDI').click();
  await effect.learnMidiControl('Size', () =>
    page.getByLabel('Knob').fill('10')
  );
  await effect.learnMidiControl('Freeze', () => clickHostButton('Pad'));
  await effect.closeSheet();
  await page.getByLabel('Source').selectOption('220 Hz sine');
  await clickHostButton('Play');
  await audio.recordLevels({ durationSec: 1 });

  await clickHostButton('Pad');
  await clickHostButton('Stop');
  await effect.getButton('Next preset').click();
  await expect(effect.getPresetName()).toContainText('Close Room');
  await page.getByLabel('Knob').fill('127');

  await expect(effect.getReadout('size')).toHaveValue(/^100\s%$/);
  const levels = await audio.recordLevels({ durationSec: 3 });
  // Without Freeze, this preset's tail falls by more than 100 dB per second.
  expect(computeLevelDb(levels, 2, 3)).toBeGreaterThan(-45);

  await clickHostButton('Pad');

  await expect(page.getByText('Silent')).toBeVisible();
});

test('a sound designer shares 200 textures and imports them again', async ({
  page,
  devHost,
  pluginView
}) => {
  await pluginView.turnKnobToMaximum('Grain amount');
  await pluginView.enterPresetName('Texture');
  await pluginView.getButton('Save').click();
  await expect(pluginView.getPresetName()).toContainText('Texture');
  storeVariations(devHost, 199);
  const expectedSounds = readStoredSounds(devHost);

  await launchPresetsTab(page);
  const filePaths = await shareAllPresets(page, 200);
  deleteStoredPresets(devHost);
  await launchPresetsTab(page);
  await importPresets(page, filePaths);

  expect(readStoredSounds(devHost)).toEqual(expectedSounds);
});

test('a first-time owner finds out how to load the effect', async ({
  page
}) => {
  await page.goto('/app');

  await page.getByRole('button', { name: 'Loading the effect' }).click();

  await expect(page.getByText('Pick Braidlight')).toBeVisible();
});
