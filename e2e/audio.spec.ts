import { expect } from '@playwright/test';

import { computeLevelDb } from './support/AudioProbe';
import { test } from './support/fixtures';

/** A full-scale impulse in 128 frames has an RMS level of 0.09, and its reverb far less. */
const IMPULSE_TRIGGER_LEVEL = 0.04;

function blockMainThread(durationMs: number) {
  const endTimeMs = performance.now() + durationMs;
  while (performance.now() < endTimeMs) {
    // Busy wait.
  }
}

test.describe('with the visuals animating', () => {
  // A shared machine can suspend the host for longer than the page buffers. A defect fails every attempt.
  test.describe.configure({ retries: 2 });
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('Play sounds the loop through the engine without dropouts, even while the main thread is blocked', async ({
    page,
    preview: { audio, clickHostButton }
  }) => {
    const levels = await audio.recordLevels({
      durationSec: 8,
      action: async () => {
        await clickHostButton('Play');
        await audio.recordLevels({ durationSec: 1 });
        await page.evaluate(blockMainThread, 2000);
      }
    });

    // Only the engine's tail fills the loop's rests, so a bypass is exactly silent, as a dropout is.
    expect(levels.filter((level) => level === 0)).toHaveLength(0);
  });
});

test('turning Decay up lengthens the tail', async ({
  page,
  preview: { effect, audio, clickHostButton }
}) => {
  async function measureDecayDbPerSec() {
    const levels = await audio.recordLevels({
      durationSec: 2,
      triggerLevel: IMPULSE_TRIGGER_LEVEL,
      action: () => clickHostButton('Play')
    });
    await clickHostButton('Stop');
    return computeLevelDb(levels, 0.5, 1) - computeLevelDb(levels, 1.5, 2);
  }
  await page.getByLabel('Source').selectOption('Impulse every 8 s');
  expect(await measureDecayDbPerSec()).toBeGreaterThan(10);

  await effect.turnKnobToMaximum('Decay');

  expect(await measureDecayDbPerSec()).toBeLessThan(6);
});
