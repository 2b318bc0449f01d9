import {
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type PanGestureActiveEvent,
  type PanGestureBeginEvent
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/** A finger that moves farther is dragging, so two quick adjustments do not reset the control. */
const MAX_TAP_DISTANCE = 16;
const MAX_TAP_DURATION_MS = 250;
/** Between the two taps. Gesture Handler's default on iOS, 200 ms, misses a slow double-tap. */
const MAX_TAP_INTERVAL_MS = 300;

interface ControlGestureOptions {
  testID: string;
  /** @worklet */
  onTouchDown: (event: PanGestureBeginEvent) => void;
  /** @worklet */
  onMove: (event: PanGestureActiveEvent) => void;
  /**
   * Also follows a cancellation.
   * @worklet
   */
  onRelease: () => void;
  /** @worklet */
  onDoubleTap: () => void;
}

export interface ControlGesture {
  gesture: ComposedGesture;
  isPressed: SharedValue<boolean>;
}

/** The drag and the double-tap of a knob or of the field. Each control tracks its own finger. */
export function useControlGesture({
  testID,
  onTouchDown,
  onMove,
  onRelease,
  onDoubleTap
}: ControlGestureOptions): ControlGesture {
  const isPressed = useSharedValue(false);
  const pan = usePanGesture({
    testID,
    minDistance: 1,
    // A second finger would move the reported position to the midpoint of both.
    maxPointers: 1,
    onBegin: (event) => {
      'worklet';
      isPressed.set(true);
      onTouchDown(event);
    },
    onUpdate: onMove,
    onFinalize: () => {
      'worklet';
      isPressed.set(false);
      onRelease();
    }
  });
  const doubleTap = useTapGesture({
    testID: `${testID}-double-tap`,
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    maxDuration: MAX_TAP_DURATION_MS,
    maxDelay: MAX_TAP_INTERVAL_MS,
    onActivate: onDoubleTap
  });
  return { gesture: useSimultaneousGestures(pan, doubleTap), isPressed };
}
