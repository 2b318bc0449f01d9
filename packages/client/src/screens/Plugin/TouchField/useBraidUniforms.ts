import { clamp } from '@braidlight/logic';
import { PixelRatio } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { useLiveValues } from '../../../audio/useLiveValues';
import type { BraidUniforms } from './braidShader';
import type { BraidMotion } from './useBraidMotion';
import type { VisualStyle } from './useVisualStyle';

/** Maps the sound to the braid's shape. The factors were chosen from renderings at 130 to 780 pt. */
export function useBraidUniforms(
  sideLength: number,
  { motionDepth, ribbonScale }: VisualStyle,
  motion: BraidMotion
): DerivedValue<BraidUniforms> {
  const { touchX, touchY } = useLiveValues().basePositions;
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
