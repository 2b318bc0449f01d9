import { screen } from '@testing-library/react-native';

import {
  advanceFrames,
  advanceTime,
  installFakeFrames,
  setFrameDuration
} from '../../../test/frames';
import { performDrag, performTap, startDrag } from '../../../test/gestures';
import { adjustControl, pressControls } from '../../../test/interactions';
import {
  automateParameter,
  createUntitledInstance,
  getParameter,
  getReadout,
  renderPlugin
} from '../../../test/renderPlugin';
import { AudioUnitStore } from '../AudioUnitStore';
import { createLiveValues } from '../liveValues';

installFakeFrames();

const MIX_ADDRESS = 0;
/** Turns a knob up by a quarter of its range. */
const QUARTER_TURN = { translationY: -50 };

function renderDefaults() {
  return renderPlugin({ instance: createUntitledInstance() });
}

async function startMixDragTo55Percent() {
  const drag = await startDrag('knob-mix');
  await drag.moveFinger(QUARTER_TURN);
  return drag;
}

describe('a drag', () => {
  it('ignores host automation until its release', async () => {
    const { instance } = await renderDefaults();
    await startMixDragTo55Percent();

    await automateParameter(instance, 'mix', 0.9);

    expect(getReadout('mix')).toBe('55 %');
  });

  it('keeps the position of a UI thread that is ahead of JavaScript', () => {
    const instance = createUntitledInstance();
    const store = new AudioUnitStore(instance, instance.getSnapshot()!);
    const position = createLiveValues(store).basePositions.mix;
    store.beginGesture(MIX_ADDRESS);
    position.set(0.9);

    store.setParameter(MIX_ADDRESS, 0.6);
    store.refreshState();

    expect(position.get()).toBe(0.9);
  });

  it('ends on its own value after the host wrote another', async () => {
    const { instance } = await renderDefaults();
    const { endDrag } = await startMixDragTo55Percent();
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
    await startMixDragTo55Percent();

    screen.unmount();

    expect(instance.drainParameterEvents().map(({ type }) => type)).toEqual([
      'gestureBegin',
      'value',
      'gestureEnd'
    ]);
  });
});

describe('polling', () => {
  it('reads a snapshot on every second frame of a 120 Hz display', async () => {
    setFrameDuration(8);
    const { instance } = await renderDefaults();
    const getSnapshot = jest.spyOn(instance, 'getSnapshot');

    await advanceTime(20 * 8);

    expect(getSnapshot).toHaveBeenCalledTimes(10);
  });

  it('reads no snapshot while the view is hidden', async () => {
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
    await pressControls('More knobs');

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
    const { moveFinger, endDrag } = await startMixDragTo55Percent();
    await moveFinger({ translationY: -80 });
    await endDrag();

    await pressControls('Undo');

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.3);
  });

  it('is reverted by redo', async () => {
    const { instance } = await renderDefaults();
    await performDrag('knob-mix', QUARTER_TURN);
    await pressControls('Undo');

    await pressControls('Redo');

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.55);
  });

  it('has no step for a touch that changed nothing', async () => {
    await renderDefaults();

    await performTap('knob-decaySec');

    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });
});
