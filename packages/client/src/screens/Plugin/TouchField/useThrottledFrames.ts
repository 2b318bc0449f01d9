import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo
} from 'react-native-reanimated';

/** Lets a display frame that arrives slightly early count as due. */
const FRAME_JITTER_SEC = 0.002;

/** @worklet */
type FrameListener = (elapsedSec: number) => void;

/**
 * Calls `onFrame`, which must be memoized, on the UI thread at no more than `frameRateHz`,
 * even on a 120 Hz display. A rate of 0 requests no frames.
 */
export function useThrottledFrames(
  frameRateHz: number,
  onFrame: FrameListener
): void {
  const pendingSec = useSharedValue(0);
  const handleDisplayFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const elapsedSec =
        pendingSec.get() + (timeSincePreviousFrame ?? 0) / 1000;
      const isDue = elapsedSec + FRAME_JITTER_SEC >= 1 / frameRateHz;
      pendingSec.set(isDue ? 0 : elapsedSec);
      if (isDue) {
        onFrame(elapsedSec);
      }
    },
    [frameRateHz, onFrame, pendingSec]
  );
  const frameCallback = useFrameCallback(handleDisplayFrame, false);
  useEffect(
    () => frameCallback.setActive(frameRateHz > 0),
    [frameCallback, frameRateHz]
  );
}
