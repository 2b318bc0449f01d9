import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { computeLevelDb } from './support/AudioProbe';
import { test } from './support/fixtures';

test.describe('when the host restarts under an open page', () => {
  test('playback resumes', async ({
    page,
    devHost,
    preview: { audio, clickHostButton }
  }) => {
    await page.getByLabel('Source').selectOption('220 Hz sine');
    await clickHostButton('Play');
    await audio.recordLevels({ durationSec: 0.5 });

    await devHost.stop();
    await page.getByText('Connecting…').waitFor();
    await devHost.start();

    const levels = await audio.recordLevels({ durationSec: 2 });
    expect(computeLevelDb(levels, 1, 2)).toBeGreaterThan(-30);
  });

  test('the engine keeps edits from before and during the outage', async ({
    devHost,
    preview: { effect }
  }) => {
    await effect.turnKnobToMaximum('Decay');
    await effect.root.getByTestId('modified-dot').waitFor();

    await devHost.stop();
    await effect.turnKnobToMaximum('Size');
    await devHost.start();

    const statePath = path.join(devHost.dataDirectory, 'autosavedState.json');
    await expect
      .poll((): unknown => JSON.parse(readFileSync(statePath, 'utf8')))
      .toMatchObject({ decaySec: 60, size: 1 });
  });

  test('a preset saved during the outage is stored', async ({
    devHost,
    preview: { effect, app }
  }) => {
    await app.getByRole('tab', { name: 'Presets' }).click();
    await effect.enterPresetName('Hall Drift');

    await devHost.stop();
    await effect.getButton('Save').click();
    await devHost.start();

    await expect(app.getByText('Hall Drift')).toBeVisible();
  });
});
