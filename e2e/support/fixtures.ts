import { test as baseTest, expect, type FrameLocator } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AudioProbe } from './AudioProbe';
import { DEV_HOST_URL, DevHostProcess } from './DevHostProcess';
import { PluginView } from './PluginView';

export const PHONE_VIEWPORT = { width: 390, height: 600 };

interface Preview {
  effect: PluginView;
  app: FrameLocator;
  audio: AudioProbe;
  clickHostButton: (name: string) => Promise<void>;
}

interface Fixtures {
  /** The page at `/`. */
  preview: Preview;
  /** The page at `/plugin`, in `PHONE_VIEWPORT`. */
  pluginView: PluginView;
}

/** Each test starts from a new installation, and fails on an uncaught error in the page. */
export const test = baseTest.extend<Fixtures, { devHost: DevHostProcess }>({
  baseURL: DEV_HOST_URL,

  devHost: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, runTests) => {
      const dataDirectory = await mkdtemp(path.join(tmpdir(), 'braidlight-'));
      const devHost = new DevHostProcess(dataDirectory);
      await devHost.start();
      await runTests(devHost);
      await devHost.stop();
      await rm(dataDirectory, { recursive: true, force: true });
    },
    { scope: 'worker' }
  ],

  page: async ({ page, devHost }, runTest) => {
    await devHost.reset();
    await runTest(page);
    expect(await page.pageErrors()).toEqual([]);
  },

  preview: async ({ page }, runTest) => {
    const audio = await AudioProbe.attachToPage(page);
    const effect = new PluginView(page, page.frameLocator('[title=Effect]'));
    const app = page.frameLocator('[title=App]');
    await page.goto('/');
    await effect.getPresetName().waitFor();
    await app.getByRole('tablist').waitFor();
    await runTest({
      effect,
      app,
      audio,
      clickHostButton: (name) =>
        page.getByRole('button', { name, exact: true }).click()
    });
  },

  pluginView: async ({ page }, runTest) => {
    const pluginView = new PluginView(page);
    await page.setViewportSize(PHONE_VIEWPORT);
    await page.goto('/plugin');
    await pluginView.getPresetName().waitFor();
    await runTest(pluginView);
  }
});
