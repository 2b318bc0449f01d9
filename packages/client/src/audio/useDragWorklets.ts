import {
  convertPositionToValue,
  convertValueToPosition,
  type ParameterDefinition
} from '@braidlight/logic';
import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Worklets for a control's gestures. Destructure them, so that a gesture captures nothing else. */
export interface DragWorklets {
  /** @worklet */
  beginDrag: () => void;
  /**
   * `targetPosition` is clamped, and snapped if the parameter is discrete. Ignored outside a drag.
   * @worklet
   */
  updateDrag: (targetPosition: number) => void;
  /**
   * Call it from `onFinalize`, which also follows a cancellation. Ignored outside a drag.
   * @worklet
   */
  endDrag: () => void;
}

/** These run on the JavaScript thread. */
export interface DragListeners {
  onBegin?: () => void;
  onChange?: (value: number) => void;
  onEnd: (finalValue: number) => void;
}

/** A drag moves `position` on the UI thread, so drawing never waits for JavaScript. */
export function useDragWorklets(
  parameter: ParameterDefinition,
  position: SharedValue<number>,
  { onBegin, onChange, onEnd }: DragListeners
): DragWorklets {
  const draggedValue = useSharedValue<number | null>(null);

  return useMemo(() => {
    function beginDrag(): void {
      'worklet';
      draggedValue.set(convertPositionToValue(parameter, position.get()));
      if (onBegin) {
        scheduleOnRN(onBegin);
      }
    }

    function updateDrag(targetPosition: number): void {
      'worklet';
      const previousValue = draggedValue.get();
      const value = convertPositionToValue(parameter, targetPosition);
      if (previousValue !== null && value !== previousValue) {
        draggedValue.set(value);
        position.set(convertValueToPosition(parameter, value));
        if (onChange) {
          scheduleOnRN(onChange, value);
        }
      }
    }

    function endDrag(): void {
      'worklet';
      const finalValue = draggedValue.get();
      if (finalValue !== null) {
        draggedValue.set(null);
        scheduleOnRN(onEnd, finalValue);
      }
    }

    return { beginDrag, updateDrag, endDrag };
  }, [draggedValue, onBegin, onChange, onEnd, parameter, position]);
}
