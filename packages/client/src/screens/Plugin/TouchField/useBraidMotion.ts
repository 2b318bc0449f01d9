import { useCallback } from 'react';
import { useSharedValue, type DerivedValue } from 'react-native-reanimated';

import { useIsViewVisible } from '../../../audio/useAudioUnitState';
import { useLiveValues } from '../../../audio/useLiveValues';
import { useThrottledFrames } from './useThrottledFrames';
import type { VisualStyle } from './useVisualStyle';

/** Long enough that a 10 Hz Orbit or a drum hit does not make the braid flash. */
const SMOOTHING_TIME_SEC = 0.14;

/** The smoothed inputs of the animation. Only a frame writes them, so without frames nothing is redrawn. */
const INITIAL_MOTION = {
  phase: 0,
  level: 0,
  offsetX: 0,
  offsetY: 0,
  orbit1Output: 0,
  orbit2Output: 0
};

export type BraidMotion = DerivedValue<typeof INITIAL_MOTION>;

/** Changes on each frame of the animation, which pauses while the view is hidden. */
export function useBraidMotion({
  frameRateHz,
  phaseRate
}: VisualStyle): BraidMotion {
  const {
    basePositions: { touchX, touchY },
    modulatedPositions: { touchX: modulatedX, touchY: modulatedY },
    orbitOutputs,
    wetLevel
  } = useLiveValues();
  const isVisible = useIsViewVisible();
  const motion = useSharedValue(INITIAL_MOTION);

  const advanceMotion = useCallback(
    (elapsedSec: number) => {
      'worklet';
      const previous = motion.get();
      const coefficient = 1 - Math.exp(-elapsedSec / SMOOTHING_TIME_SEC);
      const smoothValue = (value: number, target: number): number =>
        value + coefficient * (target - value);
      motion.set({
        phase: (previous.phase + phaseRate * elapsedSec) % (2 * Math.PI),
        // The square root makes a quiet tail visible, and a level of 0.25 gives the full response.
        level: smoothValue(
          previous.level,
          Math.min(2 * Math.sqrt(wetLevel.get()), 1)
        ),
        offsetX: smoothValue(previous.offsetX, modulatedX.get() - touchX.get()),
        offsetY: smoothValue(previous.offsetY, modulatedY.get() - touchY.get()),
        orbit1Output: smoothValue(previous.orbit1Output, orbitOutputs[0].get()),
        orbit2Output: smoothValue(previous.orbit2Output, orbitOutputs[1].get())
      });
    },
    [
      modulatedX,
      modulatedY,
      motion,
      orbitOutputs,
      phaseRate,
      touchX,
      touchY,
      wetLevel
    ]
  );
  useThrottledFrames(isVisible ? frameRateHz : 0, advanceMotion);
  return motion;
}
