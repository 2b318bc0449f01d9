import type { Point } from '../fieldGeometry';
import { prependTrailPoint } from '../trailPoints';

function recordTrail(stepLength: number, maxLength: number) {
  let points: Point[] = [];
  for (let index = 0; index <= 100; index++) {
    points = prependTrailPoint(
      points,
      { x: index * stepLength, y: 0 },
      maxLength
    );
  }
  return points.map(({ x }) => x);
}

it('keeps 0.6 s of samples of a slow dot', () => {
  expect(recordTrail(1, 200)).toHaveLength(36);
});

it('ends the trail of a fast dot at maxLength', () => {
  expect(recordTrail(100, 200)).toEqual([10_000, 9900, 9800]);
});
