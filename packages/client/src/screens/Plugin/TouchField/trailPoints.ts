import type { Point } from './fieldGeometry';

/** 0.6 s at the Expressive mode's 60 frames per second. */
const MAX_POINT_COUNT = 36;

/**
 * Returns `newPoint` followed by `points`, which are ordered newest first. The result ends at the
 * point where it reaches `maxLength`, so that a fast Orbit does not cover the field.
 */
export function prependTrailPoint(
  points: readonly Point[],
  newPoint: Point,
  maxLength: number
): Point[] {
  'worklet';
  const trail = [newPoint];
  let lastPoint = newPoint;
  let length = 0;
  for (const point of points) {
    if (length >= maxLength || trail.length === MAX_POINT_COUNT) {
      break;
    }
    length += Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y);
    lastPoint = point;
    trail.push(point);
  }
  return trail;
}
