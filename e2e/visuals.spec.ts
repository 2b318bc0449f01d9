import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { test } from './support/fixtures';
import type { PluginView } from './support/PluginView';

const HANDLE_RGB = 0xe9eef3;
const ORBIT_1_RGB = 0xffb86b;
/** Enough for several steps of the slowest animation, which is Calm's at 30 Hz. */
const OBSERVED_FRAME_COUNT = 12;

async function captureField(page: Page) {
  return PNG.sync.read(await page.getByTestId('touch-field').screenshot());
}

function getPixelRgb({ data }: PNG, pixelIndex: number) {
  return data.readUIntBE(4 * pixelIndex, 3);
}

/** Returns the mean x of the pixels in Orbit 1's color. */
async function findOrbitDotX(page: Page) {
  const image = await captureField(page);
  const columnIndices = [...Array(image.width * image.height).keys()]
    .filter((pixelIndex) => getPixelRgb(image, pixelIndex) === ORBIT_1_RGB)
    .map((pixelIndex) => pixelIndex % image.width);
  expect(columnIndices).not.toHaveLength(0);
  return (
    columnIndices.reduce((sum, index) => sum + index, 0) / columnIndices.length
  );
}

/** Counts frames and not time, so that a stalled page does not pass for a still one. */
async function isFieldAnimating(page: Page) {
  const image = await captureField(page);
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) {
      await new Promise(requestAnimationFrame);
    }
  }, OBSERVED_FRAME_COUNT);
  return !image.data.equals((await captureField(page)).data);
}

async function selectStillMode(view: PluginView) {
  await view.getButton('Visuals: Expressive').click();
  await view.getButton('Visuals: Calm').click();
  await view.getButton('Visuals: Still').waitFor();
}

// Reduced motion stops the braid and hides the trail, which have the dot's color.
test('the dot of an enabled Orbit moves', async ({ page, pluginView }) => {
  await pluginView.getButton('Orbits').click();
  await page.getByRole('switch', { name: 'On' }).click();
  await page.getByRole('radio', { name: 'Sync' }).click();
  await pluginView.closeSheet();
  const positions: number[] = [];

  await expect(async () => {
    positions.push(await findOrbitDotX(page));
    expect(Math.max(...positions) - Math.min(...positions)).toBeGreaterThan(20);
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test.describe('without reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('acceptance check 10: Still mode stops the animation', async ({
    page,
    pluginView
  }) => {
    // The first change can be the first frame.
    await expect.poll(() => isFieldAnimating(page)).toBe(true);
    expect(await isFieldAnimating(page)).toBe(true);

    await selectStillMode(pluginView);

    // The change of mode is itself drawn.
    await expect.poll(() => isFieldAnimating(page)).toBe(false);
    expect(await isFieldAnimating(page)).toBe(false);
  });

  test('acceptance check 10: the handle follows a drag in Still mode', async ({
    page,
    pluginView
  }) => {
    const field = page.getByTestId('touch-field');
    const position = { x: 60, y: 70 };
    await selectStillMode(pluginView);

    await field.dragTo(field, { targetPosition: position, steps: 4 });

    await expect
      .poll(async () => {
        const image = await captureField(page);
        return getPixelRgb(image, position.y * image.width + position.x);
      })
      .toBe(HANDLE_RGB);
  });
});
