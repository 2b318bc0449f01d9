import { expect } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';
import { PNG } from 'pngjs';

import { test } from './support/fixtures';
import type { PluginView } from './support/PluginView';

const ORBIT_1_RGB = 0xffb86b;

test.use({
  viewport: { width: 390, height: 600 },
  contextOptions: { reducedMotion: 'no-preference' }
});

async function captureField(view: PluginView) {
  return PNG.sync.read(await view.root.getByTestId('touch-field').screenshot());
}

/** Returns the mean x of the pixels in Orbit 1's color. */
async function findOrbitDotX(view: PluginView) {
  const { data, width, height } = await captureField(view);
  const columnIndices = [...Array(width * height).keys()]
    .filter((pixelIndex) => data.readUIntBE(4 * pixelIndex, 3) === ORBIT_1_RGB)
    .map((pixelIndex) => pixelIndex % width);
  expect(columnIndices).not.toHaveLength(0);
  return (
    columnIndices.reduce((sum, index) => sum + index, 0) / columnIndices.length
  );
}

async function hasFieldChanged(view: PluginView, earlierImage: PNG) {
  return !earlierImage.data.equals((await captureField(view)).data);
}

async function isFieldAnimating(view: PluginView) {
  const image = await captureField(view);
  await setTimeout(1500);
  return hasFieldChanged(view, image);
}

async function selectStillMode(view: PluginView) {
  await view.getButton('Visuals: Expressive').click();
  await view.getButton('Visuals: Calm').click();
  await view.getButton('Visuals: Still').waitFor();
  // The change of mode is itself drawn.
  await expect.poll(() => isFieldAnimating(view)).toBe(false);
}

test('the dot of an enabled Orbit moves', async ({ pluginView }) => {
  await pluginView.getButton('Orbits').click();
  await pluginView.root.getByRole('switch', { name: 'On' }).click();
  await pluginView.root.getByRole('radio', { name: 'Sync' }).click();
  await pluginView.closeSheet();
  const positions: number[] = [];

  await expect(async () => {
    positions.push(await findOrbitDotX(pluginView));
    expect(Math.max(...positions) - Math.min(...positions)).toBeGreaterThan(20);
  }).toPass({ intervals: [100] });
});

test('the braid moves in Expressive mode', async ({ pluginView }) => {
  // The first change can be the first frame.
  await expect.poll(() => isFieldAnimating(pluginView)).toBe(true);

  expect(await isFieldAnimating(pluginView)).toBe(true);
});

test('acceptance check 10: in Still mode only a touch changes the field', async ({
  page,
  pluginView
}) => {
  await selectStillMode(pluginView);
  expect(await isFieldAnimating(pluginView)).toBe(false);
  const stillImage = await captureField(pluginView);

  await pluginView.root.getByTestId('touch-field').hover();
  await page.mouse.down();
  await page.mouse.move(120, 120, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => hasFieldChanged(pluginView, stillImage)).toBe(true);
});
