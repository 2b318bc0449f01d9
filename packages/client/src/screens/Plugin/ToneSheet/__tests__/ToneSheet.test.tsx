import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, installFakeFrames } from '../../../../../test/frames';
import {
  dragSlider,
  layOutSlider,
  performDrag,
  performTap,
  startDrag
} from '../../../../../test/gestures';
import { pressControls } from '../../../../../test/interactions';
import {
  automateParameter,
  createUntitledInstance,
  getParameter,
  getReadout,
  openSheet,
  renderPlugin,
  SHEET_SLIDE_MS
} from '../../../../../test/renderPlugin';

installFakeFrames();

async function renderToneSheet() {
  const view = await renderPlugin({ instance: createUntitledInstance() });
  await openSheet('Tone');
  return view;
}

describe('the Tone sheet', () => {
  it('sets Low cut with a drag', async () => {
    const { instance } = await renderToneSheet();

    await dragSlider('slider-lowCutHz', 50);

    expect(getParameter(instance, 'lowCutHz')).toBeCloseTo(141.42);
  });

  it('sets High cut with a tap on the track', async () => {
    await renderToneSheet();
    layOutSlider('slider-highCutHz');

    await performTap('slider-highCutHz-tap', { x: 61 });

    expect(getReadout('highCutHz')).toBe('4.5 kHz');
  });

  it('ends the gesture of a cancelled drag', async () => {
    const { instance } = await renderToneSheet();
    const { moveFinger, cancelDrag } = await startDrag('slider-lowCutHz');
    await moveFinger({ translationX: 10 });

    await cancelDrag();

    expect(instance.drainParameterEvents().at(-1)?.type).toBe('gestureEnd');
  });

  it('keeps a locked Mix through a preset load', async () => {
    const { instance } = await renderToneSheet();
    await automateParameter(instance, 'mix', 0.875);
    await pressControls('Mix lock', 'Close');

    await pressControls('Next preset');

    expect(getParameter(instance, 'mix')).toBe(0.875);
  });

  it('silences the reverb with Clear tail', async () => {
    const { instance } = await renderToneSheet();
    const impulse = new Float32Array(9600).fill(1, 0, 1);
    const tail = new Float32Array(9600);
    instance.allocate(48000);
    instance.render([impulse], [impulse]);

    await pressControls('Clear tail');
    instance.render([tail], [tail]);

    expect(Math.max(...tail.slice(-480).map(Math.abs))).toBe(0);
  });
});

describe('a closing sheet', () => {
  it('takes no more touches', async () => {
    const { instance } = await renderToneSheet();
    await pressControls('Close');

    await pressControls('Mix lock');

    expect(getParameter(instance, 'mixLockEnabled')).toBe(0);
  });

  it('opens again from the toolbar', async () => {
    await renderToneSheet();
    await pressControls('Close');

    fireEvent.press(screen.getByRole('button', { name: 'Tone' }));
    await advanceTime(SHEET_SLIDE_MS);

    expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  });
});

describe('a drag on the header of a sheet', () => {
  it.each([
    ['a long drag', { translationY: 200 }],
    ['a short, fast drag', { translationY: 20, velocityY: 1500 }]
  ])('closes it after %s', async (_, drag) => {
    await renderToneSheet();

    await performDrag('sheet-drag', drag);
    await advanceTime(SHEET_SLIDE_MS);

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  it('leaves it open after a short, slow drag', async () => {
    await renderToneSheet();

    await performDrag('sheet-drag', { translationY: 20 });
    await advanceTime(SHEET_SLIDE_MS);

    expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  });
});
