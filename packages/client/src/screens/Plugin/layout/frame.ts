import type { LayoutRectangle, ViewStyle } from 'react-native';

/** A rectangle in points, from the top left corner of its parent. */
export type Frame = LayoutRectangle;
export type Size = Pick<Frame, 'width' | 'height'>;

export function createSquare(x: number, y: number, sideLength: number): Frame {
  return { x, y, width: sideLength, height: sideLength };
}

export function createFrameFromEdges(
  left: number,
  top: number,
  right: number,
  bottom: number
): Frame {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getRightEdge({ x, width }: Frame): number {
  return x + width;
}

export function getBottomEdge({ y, height }: Frame): number {
  return y + height;
}

export function areFramesOverlapping(first: Frame, second: Frame): boolean {
  return (
    first.x < getRightEdge(second) &&
    second.x < getRightEdge(first) &&
    first.y < getBottomEdge(second) &&
    second.y < getBottomEdge(first)
  );
}

export function convertFrameToStyle({ x, y, width, height }: Frame): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
