import { clamp } from '@braidlight/logic';
import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSlideTiming } from './useSlideTiming';

/** In points. A shorter movement is still a tap on a control in the header. */
const DRAG_THRESHOLD = 8;
/** A release dismisses the sheet if its velocity would carry it past `DISMISS_FRACTION` in this time. */
const PROJECTION_SEC = 0.2;
const DISMISS_FRACTION = 0.35;

export interface SheetPresentation {
  /** The sheet slides out when this turns false. */
  isOpen: boolean;
  onRequestClose: () => void;
  /** Called once the sheet has slid out, so that the parent can unmount it. Must be memoized. */
  onClosed: () => void;
}

interface SheetMotion {
  /** From 0 (open) to 1 (below its frame). */
  hiddenFraction: SharedValue<number>;
  dragGesture: PanGesture;
}

/** Slides a sheet in when it mounts. */
export function useSheetMotion(
  height: number,
  { isOpen, onRequestClose, onClosed }: SheetPresentation
): SheetMotion {
  const timing = useSlideTiming();
  const hiddenFraction = useSharedValue(1);

  useEffect(() => {
    hiddenFraction.set(
      withTiming(isOpen ? 0 : 1, timing, () => {
        // An interrupted slide counts too, or a drag in progress would leave a closed sheet mounted.
        if (!isOpen) {
          scheduleOnRN(onClosed);
        }
      })
    );
  }, [hiddenFraction, isOpen, onClosed, timing]);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: DRAG_THRESHOLD,
    onUpdate: ({ translationY }) => {
      hiddenFraction.set(clamp(translationY / height, 0, 1));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const projectedY = translationY + velocityY * PROJECTION_SEC;
      if (!canceled && projectedY > height * DISMISS_FRACTION) {
        scheduleOnRN(onRequestClose);
      } else {
        hiddenFraction.set(withTiming(0, timing));
      }
    }
  });

  return { hiddenFraction, dragGesture };
}
