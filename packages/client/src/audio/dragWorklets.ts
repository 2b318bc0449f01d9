import {
  convertPositionToValue,
  convertValueToPosition,
  type ParameterDefinition
} from '@braidlight/logic';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Worklets for a control's gestures. Destructure them, so that a gesture captures nothing else. */
export interface DragWorklets {
  beginDrag: () => void;
  /** `targetPosition` is clamped, and snapped if the parameter is discrete. Ignored outside a drag. */
  updateDrag: (targetPosition: number) => void;
  /** Call it from `onFinalize`, which also follows a cancellation. Ignored outside a drag. */
  endDrag: () => void;
}

/** These run on the JavaScript thread. */
interface DragListeners {
  onBegin: () => void;
  onChange: (value: number) => void;
  onEnd: (finalValue: number) => void;
}

/** A drag moves `position` on the UI thread, so drawing never waits for JavaScript. */
export function createDragWorklets(
  parameter: ParameterDefinition,
  position: SharedValue<number>,
  { onBegin, onChange, onEnd }: DragListeners
): DragWorklets {
  const draggedValue = makeMutable<number | null>(null);

  function beginDrag(): void {
    'worklet';
    draggedValue.set(convertPositionToValue(parameter, position.get()));
    scheduleOnRN(onBegin);
  }

  function updateDrag(targetPosition: number): void {
    'worklet';
    const previousValue = draggedValue.get();
    const value = convertPositionToValue(parameter, targetPosition);
    if (previousValue !== null && value !== previousValue) {
      draggedValue.set(value);
      position.set(convertValueToPosition(parameter, value));
      scheduleOnRN(onChange, value);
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
}
