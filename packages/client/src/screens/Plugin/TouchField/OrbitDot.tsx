import { clamp, type OrbitIndex, type ParamKey } from '@braidlight/logic';
import { Circle, Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { LiveValues } from '../../../audio/liveValues';
import { ORBIT_COLORS } from '../../../configs/theme';
import { PANEL_COLORS } from '../panelColors';
import {
  convertTouchToPoint,
  getHandleRadius,
  type Point
} from './fieldGeometry';
import { OrbitTrail } from './OrbitTrail';
import type { BraidMotion } from './useBraidMotion';

/** On the ring, Orbit 1 swings around the top and Orbit 2 around the bottom, and they never meet. */
const MAX_SWING_RADIANS = 0.42 * Math.PI;

interface OrbitDotProps {
  orbitIndex: OrbitIndex;
  target: ParamKey;
  liveValues: LiveValues;
  handleCenter: DerivedValue<Point>;
  sideLength: number;
  motion: BraidMotion;
  hasTrail: boolean;
}

/** Shows the modulated position for a touch target, and swings on a ring around the handle for any other. */
export function OrbitDot({
  orbitIndex,
  target,
  liveValues,
  handleCenter,
  sideLength,
  motion,
  hasTrail
}: OrbitDotProps): ReactElement {
  const { touchX, touchY } = liveValues.modulatedPositions;
  const output = liveValues.orbitOutputs[orbitIndex];
  const hasTouchTarget = target === 'touchX' || target === 'touchY';
  const ringRadius = 1.9 * getHandleRadius(sideLength);
  // Orbit 2 is larger and lies below Orbit 1, so both are visible at the same modulated position.
  const radius =
    getHandleRadius(sideLength) *
    (orbitIndex === 1 && hasTouchTarget ? 0.58 : 0.38);

  const center = useDerivedValue(() => {
    if (hasTouchTarget) {
      return convertTouchToPoint(touchX.get(), touchY.get(), sideLength);
    }
    const angle = orbitIndex * Math.PI + output.get() * MAX_SWING_RADIANS;
    const { x, y } = handleCenter.get();
    return {
      x: clamp(x + ringRadius * Math.sin(angle), radius, sideLength - radius),
      y: clamp(y - ringRadius * Math.cos(angle), radius, sideLength - radius)
    };
  });

  return (
    <Group color={ORBIT_COLORS[orbitIndex]}>
      {!hasTouchTarget && (
        <Circle
          c={handleCenter}
          r={ringRadius}
          style='stroke'
          strokeWidth={1}
          opacity={0.35}
        />
      )}
      {hasTrail && (
        <OrbitTrail
          key={sideLength}
          center={center}
          motion={motion}
          width={2 * radius}
          maxLength={0.8 * sideLength}
        />
      )}
      <Circle c={center} r={radius + 1.25} color={PANEL_COLORS.fieldSurface} />
      <Circle c={center} r={radius} color={ORBIT_COLORS[orbitIndex]} />
    </Group>
  );
}
