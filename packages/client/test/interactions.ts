import { fireEvent, screen } from '@testing-library/react-native';

import { advanceFrames } from './frames';

/** Presses the controls with these accessibility labels, in order. Needs fake timers. */
export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceFrames();
  }
}

/** Sends VoiceOver's action to the adjustable element with the accessibility label `label`. */
export async function adjustControl(
  label: string,
  actionName: 'increment' | 'decrement'
) {
  fireEvent(
    screen.getByRole('adjustable', { name: label }),
    'accessibilityAction',
    { nativeEvent: { actionName } }
  );
  await advanceFrames();
}

export function fireLayout(
  element: ReturnType<typeof screen.getByTestId>,
  size: { width: number; height: number }
) {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...size } }
  });
}
