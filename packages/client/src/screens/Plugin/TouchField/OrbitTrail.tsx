import { Path, Skia } from '@shopify/react-native-skia';
import { useCallback, type ReactElement } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue
} from 'react-native-reanimated';

import { computeTaperedOutline, type Point } from './fieldGeometry';
import { useThrottledFrames } from './useThrottledFrames';

/** Together these make a trail of 0.8 s. */
const SAMPLE_RATE_HZ = 30;
const POINT_COUNT = 24;

interface OrbitTrailProps {
  center: DerivedValue<Point>;
  width: number;
}

/** The recent path of an Orbit's dot, in the color of its group. */
export function OrbitTrail({ center, width }: OrbitTrailProps): ReactElement {
  const recentPoints = useSharedValue<Point[]>([]);
  const recordPoint = useCallback(() => {
    'worklet';
    recentPoints.set(
      [center.get()].concat(recentPoints.get().slice(0, POINT_COUNT - 1))
    );
  }, [center, recentPoints]);
  useThrottledFrames(SAMPLE_RATE_HZ, recordPoint);

  const path = useDerivedValue(() =>
    Skia.Path.Polygon(computeTaperedOutline(recentPoints.get(), width), true)
  );
  return <Path path={path} opacity={0.55} />;
}
