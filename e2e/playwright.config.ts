import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      CHROMIUM_NAMES.map((name) => path.join(directory, name))
    )
    .find((candidatePath) => existsSync(candidatePath));
}

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  // The tests share a port, and software rendering already takes two cores.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    viewport: { width: 1280, height: 720 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    // Tests that need the animation turn it on.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath()
    }
  }
});
