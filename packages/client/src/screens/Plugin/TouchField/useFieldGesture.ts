import { scheduleOnRN } from 'react-native-worklets';

import type { DragWorklets } from '../../../audio/useDragWorklets';
import { useEditParameters } from '../../../audio/useEditParameters';
import { useControlGesture, type ControlGesture } from '../useControlGesture';
import { convertPointToTouch, type Point } from './fieldGeometry';

/** The handle moves to the finger at touch-down, and a double-tap centers it. */
export function useFieldGesture(
  {
    beginDrag: beginDragX,
    updateDrag: updateDragX,
    endDrag: endDragX
  }: DragWorklets,
  {
    beginDrag: beginDragY,
    updateDrag: updateDragY,
    endDrag: endDragY
  }: DragWorklets,
  sideLength: number
): ControlGesture {
  const editParameters = useEditParameters();

  function moveHandle(point: Point): void {
    'worklet';
    const { touchX, touchY } = convertPointToTouch(point, sideLength);
    updateDragX(touchX);
    updateDragY(touchY);
  }

  return useControlGesture({
    testID: 'touch-field',
    onTouchDown: (event) => {
      'worklet';
      beginDragX();
      beginDragY();
      moveHandle(event);
    },
    onMove: moveHandle,
    onRelease: () => {
      'worklet';
      endDragX();
      endDragY();
    },
    onDoubleTap: () => {
      'worklet';
      scheduleOnRN(editParameters, { touchX: 0.5, touchY: 0.5 });
    }
  });
}
