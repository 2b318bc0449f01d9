import { Canvas, Fill, Shader, Skia } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { useLiveValues } from '../../../audio/useLiveValues';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useOrbitTargets } from '../useOrbitTargets';
import { BRAID_SHADER_SOURCE } from './braidShader';
import { convertTouchToPoint } from './fieldGeometry';
import { FieldHandle } from './FieldHandle';
import { OrbitDot } from './OrbitDot';
import type { BraidMotion } from './useBraidMotion';
import { useBraidUniforms } from './useBraidUniforms';
import type { VisualStyle } from './useVisualStyle';

const DIMMED_BRAID_OPACITY = 0.35;
const ORBIT_DRAW_ORDER = [1, 0] as const;

interface FieldCanvasProps {
  sideLength: number;
  visualStyle: VisualStyle;
  motion: BraidMotion;
  isDimmed: boolean;
  isPressed: DerivedValue<boolean>;
}

/**
 * Memoized, because each render records and draws the whole canvas again. It must not render when
 * the view hides, since iOS refuses Metal commands from a process in the background.
 */
export const FieldCanvas = memo(function FieldCanvas({
  sideLength,
  visualStyle,
  motion,
  isDimmed,
  isPressed
}: FieldCanvasProps): ReactElement {
  const liveValues = useLiveValues();
  const orbitTargets = useOrbitTargets();
  const uniforms = useBraidUniforms(sideLength, visualStyle, motion);
  const { touchX, touchY } = liveValues.basePositions;
  const handleCenter = useDerivedValue(() =>
    convertTouchToPoint(touchX.get(), touchY.get(), sideLength)
  );
  const braidEffect = useMemo(
    () => Skia.RuntimeEffect.Make(BRAID_SHADER_SOURCE),
    []
  );
  if (!braidEffect) {
    throw new Error('BRAID_SHADER_SOURCE does not compile');
  }

  return (
    <Canvas testID='field-canvas' colorSpace='srgb' style={layoutStyles.fill}>
      <Fill opacity={isDimmed ? DIMMED_BRAID_OPACITY : 1}>
        <Shader source={braidEffect} uniforms={uniforms} />
      </Fill>
      <FieldHandle
        center={handleCenter}
        isPressed={isPressed}
        sideLength={sideLength}
      />
      {ORBIT_DRAW_ORDER.map((orbitIndex) => {
        const target = orbitTargets[orbitIndex];
        return (
          target && (
            <OrbitDot
              key={orbitIndex}
              orbitIndex={orbitIndex}
              target={target}
              liveValues={liveValues}
              handleCenter={handleCenter}
              sideLength={sideLength}
              motion={motion}
              hasTrail={visualStyle.hasTrails}
            />
          )
        );
      })}
    </Canvas>
  );
});
