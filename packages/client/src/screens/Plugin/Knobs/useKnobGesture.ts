import { clamp } from '@braidlight/logic';
import { useSharedValue } from 'react-native-reanimated';

import type { ParameterControl } from '../../../audio/useParameterControl';
import { useControlGesture, type ControlGesture } from '../useControlGesture';

/** A drag of this many points covers the range: two points for each percent. */
const FULL_RANGE_DISTANCE = 200;

/** A drag up or to the right increases the value, relative to its value at touch-down. */
export function useKnobGesture({
  parameter,
  position,
  beginDrag,
  updateDrag,
  endDrag,
  resetToDefault
}: ParameterControl): ControlGesture {
  // position snaps for a discrete parameter, so it cannot accumulate small movements.
  const unsnappedPosition = useSharedValue(0);
  return useControlGesture({
    testID: `knob-${parameter.key}`,
    onTouchDown: () => {
      'worklet';
      unsnappedPosition.set(position.get());
      beginDrag();
    },
    onMove: ({ changeX, changeY }) => {
      'worklet';
      const change = (changeX - changeY) / FULL_RANGE_DISTANCE;
      unsnappedPosition.set(clamp(unsnappedPosition.get() + change, 0, 1));
      updateDrag(unsnappedPosition.get());
    },
    onRelease: endDrag,
    onDoubleTap: resetToDefault
  });
}
