import { Group, Path, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue
} from 'react-native-reanimated';

import type { Point } from './fieldGeometry';
import { prependTrailPoint } from './trailPoints';
import type { BraidMotion } from './useBraidMotion';

/** The fraction of the trail that each stroke covers. A shorter stroke is wider, so together they taper. */
const STROKE_ENDS = [0.15, 0.3, 0.45, 0.6, 0.8, 1];

interface OrbitTrailProps {
  center: DerivedValue<Point>;
  /** `center` is sampled whenever this changes. */
  motion: BraidMotion;
  /** At the dot. */
  width: number;
  maxLength: number;
}

/** The recent path of an Orbit's dot, in the color of its group. */
export function OrbitTrail({
  center,
  motion,
  width,
  maxLength
}: OrbitTrailProps): ReactElement {
  const points = useSharedValue<Point[]>([]);
  useAnimatedReaction(
    () => motion.get(),
    () => points.set(prependTrailPoint(points.get(), center.get(), maxLength))
  );

  // The dot can move after a frame's sample, so the path starts at `center`.
  const path = useDerivedValue(() =>
    Skia.PathBuilder.Make()
      .addPoly([center.get()].concat(points.get()), false)
      .detach()
  );
  return (
    <Group style='stroke' strokeCap='round' strokeJoin='round' opacity={0.2}>
      {STROKE_ENDS.map((end) => (
        <Path
          key={end}
          path={path}
          end={end}
          strokeWidth={width * (1 - 0.8 * end)}
        />
      ))}
    </Group>
  );
}
