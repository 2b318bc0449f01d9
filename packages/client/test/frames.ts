import { act, cleanup } from '@testing-library/react-native';
import { runOnUIAsync } from 'react-native-worklets';

export const FRAME_MS = 16;

/** A snapshot reaches a shared value, a derived value and then a view's props, one frame each. */
const PROPAGATION_FRAME_COUNT = 3;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The default is enough for a change in the instance to reach the screen. */
export async function advanceFrames(frameCount = PROPAGATION_FRAME_COUNT) {
  await advanceTime(frameCount * FRAME_MS);
}

export function setFrameDuration(durationMs: number) {
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) =>
      Number(setTimeout(() => callback(performance.now()), durationMs))
    );
}

/** Runs the calling file's tests on fake timers, with an animation frame every `FRAME_MS`. */
export function installFakeFrames() {
  // Worklets queues its setup on a real timer, and runs no later job until that one has run.
  beforeAll(() => runOnUIAsync(() => {}));

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
    // React Native's preset requests frames with no delay, which is 1000 frames per fake second.
    setFrameDuration(FRAME_MS);
  });

  afterEach(async () => {
    cleanup();
    // A frame that Worklets or Reanimated requested must run, or their queues stall in the next test.
    await advanceFrames();
    jest.useRealTimers();
  });
}
