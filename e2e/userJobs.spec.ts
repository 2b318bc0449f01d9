import { expect, type Download } from '@playwright/test';

import { computeLevelDb } from './support/AudioProbe';
import { test } from './support/fixtures';
import {
  deleteStoredPresets,
  readStoredSounds,
  storeVariations
} from './support/storedPresets';
import { createVocalFile } from './support/vocalFile';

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

  await expect(effect.getPresetName()).toHaveAccessibleName(
    'Preset: Close Room'
  );
  await expect(effect.getReadout('mix')).toHaveValue(/^100\s%$/);
});

test('a performer freezes a tail from a pad, changes preset and plays a knob', async ({
  page,
  preview: { effect, audio, clickHostButton }
}) => {
  await effect.getButton('MIDI').click();
  await effect.getButton('Learn Size').click();
  await effect.getButton('Cancel learning Size').waitFor();
  await page.getByLabel('Knob').fill('10');
  await effect.getButton('Clear Size mapping').waitFor();
  await effect.getButton('Learn Freeze').click();
  await effect.getButton('Cancel learning Freeze').waitFor();
  await clickHostButton('Pad');
  await effect.getButton('Clear Freeze mapping').waitFor();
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
  expect(computeLevelDb(levels, 2, 3)).toBeGreaterThan(
    computeLevelDb(levels, 1, 2) - 20
  );
});

test('a sound designer shares 200 textures and imports them again', async ({
  page,
  devHost,
  preview: { effect, app }
}) => {
  await effect.turnKnobToMaximum('Grain amount');
  await effect.enterPresetName('Texture');
  await effect.getButton('Save').click();
  await expect(effect.getPresetName()).toContainText('Texture');
  storeVariations(devHost, 199);
  const expectedSounds = readStoredSounds(devHost);
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));

  await app.getByRole('tab', { name: 'Presets' }).click();
  await app.getByRole('button', { name: 'User, 200 presets' }).waitFor();
  await app.getByRole('button', { name: 'Share all' }).click();
  await expect.poll(() => downloads.length, { timeout: 180_000 }).toBe(200);
  deleteStoredPresets(devHost);
  const fileChooser = page.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Import' }).click();
  await (
    await fileChooser
  ).setFiles(await Promise.all(downloads.map((download) => download.path())));

  await expect(app.getByText('200 presets imported')).toBeVisible();
  expect(readStoredSounds(devHost)).toEqual(expectedSounds);
});

test('a first-time owner, offline, finds out how to load the effect', async ({
  page,
  preview: { app }
}) => {
  await page.getByLabel('Offline').check();
  await app.getByRole('tab', { name: 'About' }).click();
  await app.getByRole('link', { name: 'Get help' }).click();
  await expect(app.getByText('No connection')).toBeVisible();
  await app.getByRole('button', { name: 'OK' }).click();

  await app.getByRole('tab', { name: 'Guide' }).click();
  await app.getByRole('button', { name: 'Loading the effect' }).click();

  await expect(app.getByText('Pick Braidlight')).toBeVisible();
});
