import { clamp } from '@braidlight/logic';

export interface Point {
  x: number;
  y: number;
}

export function getHandleRadius(sideLength: number): number {
  'worklet';
  return clamp(sideLength * 0.042, 9, 18);
}

/** The handle stops this far from each edge, so that it is never clipped and a finger can reach both limits. */
function getTravelInset(sideLength: number): number {
  'worklet';
  return getHandleRadius(sideLength) + 4;
}

/** Converts `touchX` and `touchY` to a point in the field. `touchY` increases upward. */
export function convertTouchToPoint(
  touchX: number,
  touchY: number,
  sideLength: number
): Point {
  'worklet';
  const inset = getTravelInset(sideLength);
  const travel = sideLength - 2 * inset;
  return { x: inset + touchX * travel, y: inset + (1 - touchY) * travel };
}

/** The inverse of `convertTouchToPoint`. The result is not clamped. */
export function convertPointToTouch(
  { x, y }: Point,
  sideLength: number
): { touchX: number; touchY: number } {
  'worklet';
  const inset = getTravelInset(sideLength);
  const travel = sideLength - 2 * inset;
  return { touchX: (x - inset) / travel, touchY: 1 - (y - inset) / travel };
}
