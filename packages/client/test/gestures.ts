import { act, screen } from '@testing-library/react-native';
import type { PanGestureActiveEvent } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { advanceFrames } from './frames';
import { fireLayout } from './interactions';

type DragEvent = Partial<
  Pick<
    PanGestureActiveEvent,
    'x' | 'y' | 'translationX' | 'translationY' | 'velocityY'
  >
>;

/** A slider of this width has a track of 100 points, so a point is one percent of its range. */
const SLIDER_SIZE = { width: 122, height: 44 };

async function fireGestureEvents(fireEvents: () => void) {
  await act(async () => fireEvents());
  await advanceFrames();
}

/** Activates the pan gesture that has `gestureTestId`, and keeps the finger down. */
export async function startDrag(gestureTestId: string, start: DragEvent = {}) {
  const gesture = createGestureController(gestureTestId);
  let event = { translationX: 0, translationY: 0, velocityY: 0, ...start };
  await fireGestureEvents(() => {
    gesture.begin(event);
    gesture.activate(event);
  });
  return {
    moveFinger: async (changes: DragEvent) => {
      event = { ...event, ...changes };
      await fireGestureEvents(() => gesture.update(event));
    },
    endDrag: () => fireGestureEvents(() => gesture.end(event)),
    cancelDrag: () => fireGestureEvents(() => gesture.cancel(event))
  };
}

export async function performDrag(gestureTestId: string, end: DragEvent) {
  const { moveFinger, endDrag } = await startDrag(gestureTestId);
  await moveFinger(end);
  await endDrag();
}

/** Completes the tap gesture that has `gestureTestId`, whatever its number of taps. */
export async function performTap(gestureTestId: string, event: DragEvent = {}) {
  const { endDrag } = await startDrag(gestureTestId, event);
  await endDrag();
}

export function layOutSlider(testId: string) {
  fireLayout(screen.getByTestId(testId), SLIDER_SIZE);
}

/** Drags a slider by `percent` of its range. */
export async function dragSlider(testId: string, percent: number) {
  layOutSlider(testId);
  await performDrag(testId, { translationX: percent });
}
