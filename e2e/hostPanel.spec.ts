import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a reopened view shows the state that the host reloaded', async ({
  page,
  preview: { effect, clickHostButton }
}) => {
  await effect.turnKnobToMaximum('Decay');
  await clickHostButton('Save state');
  await clickHostButton('New instance');
  await expect(effect.getReadout('decaySec')).toHaveValue(/^3\.5\ss$/);
  await page.getByLabel('View open').uncheck();

  await clickHostButton('Reload state');
  await page.getByLabel('View open').check();

  await expect(effect.getReadout('decaySec')).toHaveValue(/^60\ss$/);
});

test('a Sync Orbit reports a host with no tempo', async ({
  page,
  preview: { effect }
}) => {
  const notice = effect.root.getByText('No tempo from host.');
  await effect.getButton('Orbits').click();
  await effect.root.getByRole('radio', { name: 'Sync' }).click();
  await expect(notice).toBeHidden();

  await page.getByLabel('Tempo').selectOption('None');

  await expect(notice).toBeVisible();
});

test('a support link reports no connection while Offline is on', async ({
  page,
  preview: { app }
}) => {
  await page.getByLabel('Offline').check();

  await app.getByRole('tab', { name: 'About' }).click();
  await app.getByRole('link', { name: 'Get help' }).click();

  await expect(app.getByText('No connection')).toBeVisible();
});

test('a narrow window shows one pane at a time, with Play in view', async ({
  page,
  preview: { clickHostButton }
}) => {
  await page.setViewportSize({ width: 390, height: 720 });

  await clickHostButton('App');

  await expect(page.getByTitle('App')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTitle('Effect')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Play' })).toBeInViewport();
});
