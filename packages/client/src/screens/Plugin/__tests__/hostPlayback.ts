import type { PluginInstance } from '../../../../../../dev/addon/PluginInstance';
import { advanceFrames, FRAME_MS } from '../../../../test/frames';
import { createUntitledInstance } from '../../../../test/renderPlugin';
import type { ParameterValues } from '../../../audio/SoundEditor';

const SAMPLE_RATE = 48_000;
const STOPPED_TRANSPORT = { tempoBpm: 120, beatPosition: 0, isPlaying: false };
const SINE_BLOCK = Float32Array.from(
  { length: (SAMPLE_RATE * FRAME_MS) / 1000 },
  (_, index) => 0.5 * Math.sin((2 * Math.PI * index) / 96)
);

/** Returns an instance that can render, with the parameter defaults and then `values`. */
export function createPlayingInstance(values: ParameterValues = {}) {
  const instance = createUntitledInstance(values);
  instance.allocate(SAMPLE_RATE);
  return instance;
}

/** Renders a sine at 120 BPM, in step with `frameCount` animation frames. */
export async function playFrames(instance: PluginInstance, frameCount: number) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const block = SINE_BLOCK.slice();
    instance.render([block], [block], STOPPED_TRANSPORT);
    await advanceFrames(1);
  }
}
