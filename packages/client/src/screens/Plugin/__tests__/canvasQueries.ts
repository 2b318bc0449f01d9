import type { SkPath } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { isSharedValue } from 'react-native-reanimated';

import type { BraidUniforms } from '../TouchField/braidShader';
import type { Point } from '../TouchField/fieldGeometry';

export const ORBIT_1_COLOR = '#ffb86b';

type CanvasTestId = 'field-canvas' | 'knobs-canvas';

interface CanvasNode {
  type: unknown;
  props: Record<string, unknown>;
  findAll: (predicate: (node: CanvasNode) => boolean) => CanvasNode[];
}

/** Returns the props of a canvas and of each of its drawings, with shared values read. */
function readDrawings(testId: CanvasTestId): Record<string, unknown>[] {
  const canvas = screen.getByTestId(testId, {
    includeHiddenElements: true
  }) as CanvasNode;
  return canvas
    .findAll(({ type }) => typeof type === 'string')
    .map(({ type, props }) => ({
      type,
      ...Object.fromEntries(
        Object.entries(props).map(([name, value]) => [
          name,
          isSharedValue(value) ? value.get() : value
        ])
      )
    }));
}

/**
 * Returns a function that tells whether the canvas has been redrawn since this call. Skia redraws
 * when React passes new children, or when a shared value among the props gets a new value.
 */
export function watchRedraws(testId: CanvasTestId) {
  const readInputs = () =>
    readDrawings(testId).flatMap((drawing) => Object.values(drawing));
  const initialInputs = readInputs();
  return () =>
    readInputs().some((input, index) => input !== initialInputs[index]);
}

function findFieldDrawing(drawingType: string) {
  return readDrawings('field-canvas').find(({ type }) => type === drawingType);
}

export function getBraidUniforms() {
  return findFieldDrawing('skShader')!.uniforms as BraidUniforms;
}

export function getBraidOpacity() {
  return findFieldDrawing('skFill')!.opacity;
}

/** Returns the center of the dot that has `color`, if there is one. */
export function findDot(testId: CanvasTestId, color: string) {
  const dot = readDrawings(testId).find(
    (drawing) => drawing.type === 'skCircle' && drawing.color === color
  );
  return dot?.c as Point | undefined;
}

/** Trails are the field's only paths. */
export function findTrail() {
  return findFieldDrawing('skPath')?.path as SkPath | undefined;
}
