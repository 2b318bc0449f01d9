import fc from 'fast-check';

import type { Frame, Size } from '../frame';

/** Absorbs floating-point error, in points. */
export const TOLERANCE = 1e-6;

const HOST_SIZES: Size[] = [
  { width: 320, height: 240 },
  { width: 667, height: 170 },
  { width: 390, height: 600 },
  { width: 1024, height: 335 },
  { width: 1366, height: 900 }
];

/** In steps of one pixel of a 3x display. Small lengths are frequent, because the layout changes most there. */
const EXTRA_LENGTHS = fc
  .oneof(fc.nat(60), fc.nat(1200), fc.nat(7500))
  .map((pixelCount) => pixelCount / 3);

/** Every size on or above the line from 320 x 240 to 667 x 170. */
export const SUPPORTED_SIZES = fc
  .tuple(fc.nat(100), EXTRA_LENGTHS, EXTRA_LENGTHS)
  .map(([percent, extraWidth, extraHeight]) => ({
    width: 320 + (347 * percent) / 100 + extraWidth,
    height: 240 - (70 * percent) / 100 + extraHeight
  }));

export function expectForAllSizes(
  sizes: fc.Arbitrary<Size>,
  predicate: (size: Size) => boolean
) {
  fc.assert(fc.property(sizes, predicate), {
    seed: 1,
    numRuns: 1000,
    examples: HOST_SIZES.map((size) => [size])
  });
}

export function isInside({ x, y, width, height }: Frame, size: Size) {
  return (
    Math.min(x, y) >= -TOLERANCE &&
    x + width <= size.width + TOLERANCE &&
    y + height <= size.height + TOLERANCE
  );
}

export function isOverlapping(first: Frame, second: Frame) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) -
    Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) -
    Math.max(first.y, second.y);
  return Math.min(width, height) > TOLERANCE;
}
