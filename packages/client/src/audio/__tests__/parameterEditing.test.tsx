import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceFrames,
  advanceTime,
  installFakeFrames
} from '../../../test/frames';
import { performDrag, performTap, startDrag } from '../../../test/gestures';
import {
  automateParameter,
  createUntitledInstance,
  getParameter,
  getReadout,
  pressButton,
  renderPlugin
} from '../../../test/renderPlugin';

installFakeFrames();

/** Turns a knob up by a quarter of its range. */
const QUARTER_TURN = { translationY: -50 };

function renderDefaults() {
  return renderPlugin({ instance: createUntitledInstance() });
}

async function holdMixAt55Percent() {
  const drag = await startDrag('knob-mix');
  await drag.moveFinger(QUARTER_TURN);
  return drag;
}

async function adjustControl(label: string, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName }
  });
  await advanceFrames();
}

describe('a drag', () => {
  it('ignores host automation while the control is held', async () => {
    const { instance } = await renderDefaults();
    await holdMixAt55Percent();

    await automateParameter(instance, 'mix', 0.9);

    expect(getReadout('mix')).toBe('55 %');
  });

  it('ends on its own value after the host wrote another', async () => {
    const { instance } = await renderDefaults();
    const { endDrag } = await holdMixAt55Percent();
    await automateParameter(instance, 'mix', 0.9);

    await endDrag();

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.55);
  });

  it('ignores a snapshot that is older than its release', async () => {
    const { instance } = await renderDefaults();
    const oldSnapshot = instance.getSnapshot();
    jest.spyOn(instance, 'getSnapshot').mockReturnValue(oldSnapshot);

    await performDrag('knob-mix', QUARTER_TURN);

    expect(getReadout('mix')).toBe('55 %');
  });

  it('follows the host again after its release', async () => {
    const { instance } = await renderDefaults();
    await performDrag('knob-mix', QUARTER_TURN);

    await automateParameter(instance, 'mix', 0.3);

    expect(getReadout('mix')).toBe('30 %');
  });

  it('ends its gesture when the view unmounts', async () => {
    const { instance } = await renderDefaults();
    await holdMixAt55Percent();

    screen.unmount();

    expect(instance.drainParameterEvents().map(({ type }) => type)).toEqual([
      'gestureBegin',
      'value',
      'gestureEnd'
    ]);
  });
});

describe('a hidden view', () => {
  it('reads no snapshot', async () => {
    const { instance, setVisibility } = await renderDefaults();
    await setVisibility(false);
    const getSnapshot = jest.spyOn(instance, 'getSnapshot');

    await advanceFrames(10);

    expect(getSnapshot).not.toHaveBeenCalled();
  });
});

describe('VoiceOver', () => {
  it('steps a discrete parameter by one, and speaks semitones in words', async () => {
    await renderDefaults();

    await adjustControl('Ghost interval', 'decrement');

    expect(screen.getByLabelText('Ghost interval')).toHaveAccessibilityValue({
      text: '11 semitones'
    });
  });

  it('speaks an automated value once it stops changing', async () => {
    const { instance } = await renderDefaults();

    await automateParameter(instance, 'decaySec', 8.4);
    await advanceTime(200);

    expect(screen.getByLabelText('Decay')).toHaveAccessibilityValue({
      text: '8.4 s'
    });
  });
});

describe('undo', () => {
  it('reverts a whole drag', async () => {
    const { instance } = await renderDefaults();
    const { moveFinger, endDrag } = await holdMixAt55Percent();
    await moveFinger({ translationY: -80 });
    await endDrag();

    await pressButton('Undo');

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.3);
  });

  it('is reverted by redo', async () => {
    const { instance } = await renderDefaults();
    await performDrag('knob-mix', QUARTER_TURN);
    await pressButton('Undo');

    await pressButton('Redo');

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.55);
  });

  it('reverts both axes of a field drag in one step', async () => {
    const { instance } = await renderDefaults();
    await performDrag('touch-field', { x: 40, y: 40 });

    await pressButton('Undo');

    expect([
      getParameter(instance, 'touchX'),
      getParameter(instance, 'touchY')
    ]).toEqual([0.5, 0.5]);
  });

  it('keeps a knob drag separate from a simultaneous field drag', async () => {
    const { instance } = await renderDefaults();
    const fieldDrag = await startDrag('touch-field', { x: 40, y: 40 });
    await performDrag('knob-mix', QUARTER_TURN);
    await fieldDrag.endDrag();

    await pressButton('Undo');

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.55);
  });

  it('leaves alone what the host automated after the gesture', async () => {
    const { instance } = await renderDefaults();
    await performDrag('knob-mix', QUARTER_TURN);
    await automateParameter(instance, 'size', 0.25);

    await pressButton('Undo');

    expect(getParameter(instance, 'size')).toBe(0.25);
  });

  it('has no step for a touch that changed nothing', async () => {
    await renderDefaults();

    await performTap('knob-decaySec');

    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  it('has no step for Freeze', async () => {
    await renderDefaults();

    await pressButton('Freeze');

    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  it('restores the edited sound that a preset load replaced', async () => {
    const { instance } = await renderPlugin();
    await performDrag('knob-decaySec', QUARTER_TURN);
    const editedState = instance.getState();
    await pressButton('Next preset');

    await pressButton('Undo');

    expect(instance.getState()).toEqual(editedState);
  });

  it('loads the preset again on redo', async () => {
    const { instance } = await renderPlugin();
    await pressButton('Next preset');
    const loadedState = instance.getState();
    await pressButton('Undo');

    await pressButton('Redo');

    expect(instance.getState()).toEqual(loadedState);
  });
});
