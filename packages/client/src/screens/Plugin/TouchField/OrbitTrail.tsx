import { Path, Skia } from '@shopify/react-native-skia';
import { useCallback, type ReactElement } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue
} from 'react-native-reanimated';

import type { Point } from './fieldGeometry';
import { useThrottledFrames } from './useThrottledFrames';

/** Together these limit a trail to 24 samples. */
const SAMPLE_RATE_HZ = 30;
const TRAIL_DURATION_SEC = 0.8;

interface TrailSample extends Point {
  ageSec: number;
}

interface OrbitTrailProps {
  center: DerivedValue<Point>;
  radius: number;
}

/** The recent positions of an Orbit's dot, as circles that shrink with age, in the color of its group. */
export function OrbitTrail({ center, radius }: OrbitTrailProps): ReactElement {
  const samples = useSharedValue<TrailSample[]>([]);
  const recordSample = useCallback(
    (elapsedSec: number) => {
      'worklet';
      const olderSamples = samples
        .get()
        .map(({ x, y, ageSec }) => ({ x, y, ageSec: ageSec + elapsedSec }))
        .filter(({ ageSec }) => ageSec < TRAIL_DURATION_SEC);
      const { x, y } = center.get();
      samples.set(olderSamples.concat({ x, y, ageSec: 0 }));
    },
    [center, samples]
  );
  useThrottledFrames(SAMPLE_RATE_HZ, recordSample);

  const path = useDerivedValue(() => {
    const builder = Skia.PathBuilder.Make();
    samples.get().forEach(({ x, y, ageSec }) => {
      builder.addCircle(x, y, radius * (1 - ageSec / TRAIL_DURATION_SEC));
    });
    return builder.detach();
  });
  return <Path path={path} opacity={0.6} />;
}
