import { expect } from '@playwright/test';

import { PHONE_VIEWPORT, test } from './support/fixtures';

for (const viewport of [
  { width: 1024, height: 335 },
  { width: 320, height: 240 }
]) {
  test(`a drag interrupted by a resize to ${viewport.width}×${viewport.height} is one undo step`, async ({
    page,
    pluginView
  }) => {
    const readout = pluginView.getReadout('ghostAmount');
    await pluginView.holdKnobAtMaximum('Ghost amount');

    await pluginView.resizeWindow(viewport);
    await page.mouse.up();
    await pluginView.resizeWindow(PHONE_VIEWPORT);

    await expect(readout).toHaveValue(/^100\s%$/);
    await pluginView.getButton('Undo').click();
    await expect(readout).toHaveValue(/^0\s%$/);
  });
}
