import { clamp } from '@braidlight/logic';
import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsMotionReduced } from './useIsMotionReduced';

const SLIDE_TIMING: WithTimingConfig = {
  duration: 220,
  easing: Easing.out(Easing.cubic)
};
const REDUCED_MOTION_TIMING: WithTimingConfig = {
  reduceMotion: ReduceMotion.Always
};

/** In points. A shorter movement is still a tap on a control in the header. */
const DRAG_THRESHOLD = 8;
/** A release dismisses the sheet if its velocity would carry it past `DISMISS_FRACTION` in this time. */
const PROJECTION_SEC = 0.2;
const DISMISS_FRACTION = 0.35;

interface SheetMotion {
  /** From 0 (open) to 1 (below its frame). */
  hiddenFraction: SharedValue<number>;
  dragGesture: PanGesture;
  /** Slides the sheet out, then calls `onClose`. */
  dismissSheet: () => void;
}

/** Slides a sheet in when it mounts. */
export function useSheetMotion(
  height: number,
  onClose: () => void
): SheetMotion {
  const timing = useIsMotionReduced() ? REDUCED_MOTION_TIMING : SLIDE_TIMING;
  const hiddenFraction = useSharedValue(1);

  useEffect(() => {
    hiddenFraction.set(withTiming(0, timing));
  }, [hiddenFraction, timing]);

  function dismissSheet(): void {
    'worklet';
    hiddenFraction.set(
      withTiming(1, timing, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(onClose);
        }
      })
    );
  }

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: DRAG_THRESHOLD,
    onUpdate: ({ translationY }) => {
      hiddenFraction.set(clamp(translationY / height, 0, 1));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const projectedY = translationY + velocityY * PROJECTION_SEC;
      if (!canceled && projectedY > height * DISMISS_FRACTION) {
        dismissSheet();
      } else {
        hiddenFraction.set(withTiming(0, timing));
      }
    }
  });

  return { hiddenFraction, dragGesture, dismissSheet };
}
