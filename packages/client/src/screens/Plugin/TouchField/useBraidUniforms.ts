import { clamp } from '@braidlight/logic';
import { useCallback } from 'react';
import { PixelRatio } from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue
} from 'react-native-reanimated';

import { useLiveValues } from '../../../audio/useLiveValues';
import type { BraidUniforms } from './braidShader';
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

function useBraidMotion({
  frameRateHz,
  phaseRate
}: VisualStyle): DerivedValue<typeof INITIAL_MOTION> {
  const {
    basePositions: { touchX, touchY },
    modulatedPositions: { touchX: modulatedX, touchY: modulatedY },
    orbitOutputs,
    wetLevel
  } = useLiveValues();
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
  useThrottledFrames(frameRateHz, advanceMotion);
  return motion;
}

/** Maps the sound to the braid's shape. The factors were chosen from renderings at 130 to 780 pt. */
export function useBraidUniforms(
  sideLength: number,
  visualStyle: VisualStyle
): DerivedValue<BraidUniforms> {
  const { touchX, touchY } = useLiveValues().basePositions;
  const motion = useBraidMotion(visualStyle);
  const { motionDepth, ribbonScale } = visualStyle;
  const pixelSize = 1 / PixelRatio.get();

  return useDerivedValue((): BraidUniforms => {
    const { phase, level, offsetX, offsetY, orbit1Output, orbit2Output } =
      motion.get();
    const fragmentSize = clamp(touchX.get() + motionDepth * offsetX, 0, 1);
    const fragmentColor = clamp(touchY.get() + motionDepth * offsetY, 0, 1);
    const verticalOffset = 0.5 - fragmentColor;
    return {
      size: [sideLength, sideLength],
      pixelSize,
      focus: [fragmentSize, 0.5 + 0.8 * verticalOffset],
      cycleCount: 3 * 0.42 ** fragmentSize,
      // The braid narrows toward the top and bottom edges, so that it stays inside the field.
      amplitude:
        (0.19 + 0.08 * motionDepth * level) * (1 - 2 * verticalOffset ** 2),
      ribbonWidth: 0.44 * ribbonScale,
      strandCount: Math.round(clamp(sideLength / 20, 8, 24) * ribbonScale),
      strandWidth: clamp(sideLength / 500, 0.7, 1.1),
      brightness: 1.5 + 2.6 * fragmentColor,
      phase,
      orbitOffsets: [
        0.45 * motionDepth * orbit1Output,
        0.45 * motionDepth * orbit2Output
      ]
    };
  });
}
