import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceFrames, installFakeFrames } from '../../../../test/frames';
import { createFakeServices } from '../../../../test/fakeServices';
import { performDrag } from '../../../../test/gestures';
import { pressControls } from '../../../../test/interactions';
import {
  automateParameter,
  getParameter,
  renderPlugin
} from '../../../../test/renderPlugin';
import type { PluginInstance } from '../../../../../../dev/addon/PluginInstance';
import { writeSettings } from '../../../data/settingsStorage';
import {
  getBraidOpacity,
  getBraidUniforms,
  watchRedraws
} from './canvasQueries';
import { createPlayingInstance, playFrames } from './hostPlayback';
import { ORBIT_ON_SIZE, renderInMode } from './visualModes';

installFakeFrames();

async function isFieldRedrawnDuringPlayback(instance: PluginInstance) {
  await advanceFrames();
  const wasRedrawn = watchRedraws('field-canvas');
  await playFrames(instance, 10);
  return wasRedrawn();
}

async function measurePhaseAdvance() {
  const initialPhase = getBraidUniforms().phase;
  await advanceFrames(20);
  return getBraidUniforms().phase - initialPhase;
}

describe('the braid', () => {
  it('is redrawn in Expressive', async () => {
    const { instance } = await renderInMode('Expressive');

    expect(await isFieldRedrawnDuringPlayback(instance)).toBe(true);
  });

  it('bends toward a touch in the top right corner', async () => {
    await renderInMode('Expressive');

    await performDrag('touch-field', { x: 1000, y: 0 });

    expect(getBraidUniforms().focus).toEqual([1, expect.closeTo(0.1)]);
  });

  it.each([
    [0, 0.35],
    [0.01, 1]
  ])('at Grain %d has opacity %d', async (grainAmount, expectedOpacity) => {
    await renderInMode('Expressive', { grainAmount });

    expect(getBraidOpacity()).toBe(expectedOpacity);
  });

  it('swells with the wet level', async () => {
    const { instance } = await renderInMode('Expressive');
    const silentAmplitude = getBraidUniforms().amplitude;

    await playFrames(instance, 20);

    expect(getBraidUniforms().amplitude).toBeGreaterThan(1.1 * silentAmplitude);
  });

  it('moves at about a third of the speed in Calm', async () => {
    await renderInMode('Expressive');
    const expressiveAdvance = await measurePhaseAdvance();

    await pressControls('Visuals: Expressive');

    expect((await measurePhaseAdvance()) / expressiveAdvance).toBeCloseTo(
      0.3,
      1
    );
  });
});

describe('Still', () => {
  it('acceptance check 10: stops redrawing the field while audio plays', async () => {
    const { instance } = await renderInMode('Still');

    expect(await isFieldRedrawnDuringPlayback(instance)).toBe(false);
  });

  it('acceptance check 10: leaves the touch field responsive', async () => {
    const { instance } = await renderInMode('Still');

    await performDrag('touch-field', { x: 1000, y: 0 });

    expect(getParameter(instance, 'touchX')).toBe(1);
  });

  it('does not redraw the knobs while audio plays', async () => {
    const { instance } = await renderInMode('Still');
    const wasRedrawn = watchRedraws('knobs-canvas');

    await playFrames(instance, 10);

    expect(wasRedrawn()).toBe(false);
  });

  it('is followed by Expressive', async () => {
    await renderInMode('Still');

    await pressControls('Visuals: Still');

    expect(screen.getByText('Expressive')).toBeOnTheScreen();
  });
});

describe('reduced motion stops the animation', () => {
  it("when the app's setting is on", async () => {
    const services = createFakeServices();
    writeSettings(services.keyValueStorage, { reduceMotion: true });

    const { instance } = await renderPlugin({
      services,
      instance: createPlayingInstance()
    });

    expect(await isFieldRedrawnDuringPlayback(instance)).toBe(false);
  });

  it("when the system's setting is on", async () => {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValue(true);
    const { instance } = await renderInMode('Expressive');
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValue(false);

    expect(await isFieldRedrawnDuringPlayback(instance)).toBe(false);
  });

  it("when the system's setting turns on while the view is open", async () => {
    const addEventListener = jest
      .spyOn(AccessibilityInfo, 'addEventListener')
      .mockClear();
    const { instance } = await renderInMode('Expressive');
    const subscriptions = addEventListener.mock.calls as unknown as [
      string,
      (isEnabled: boolean) => void
    ][];

    act(() => {
      subscriptions
        .filter(([eventName]) => eventName === 'reduceMotionChanged')
        .forEach(([, listener]) => listener(true));
    });

    expect(await isFieldRedrawnDuringPlayback(instance)).toBe(false);
  });
});

describe('a hidden view', () => {
  it.each(['field-canvas', 'knobs-canvas'] as const)(
    'does not redraw %s',
    async (testId) => {
      const { instance, setVisibility } = await renderInMode(
        'Expressive',
        ORBIT_ON_SIZE
      );
      await setVisibility(false);
      const wasRedrawn = watchRedraws(testId);

      await automateParameter(instance, 'touchY', 1);
      await playFrames(instance, 10);

      expect(wasRedrawn()).toBe(false);
    }
  );

  it('does not render the field one last time as it hides', async () => {
    const { setVisibility } = await renderInMode('Expressive');
    const expectedProps: unknown = screen.getByTestId('field-canvas').props;

    await setVisibility(false);

    expect(screen.getByTestId('field-canvas').props === expectedProps).toBe(
      true
    );
  });

  it('animates again when it is shown', async () => {
    const { instance, setVisibility } = await renderInMode('Expressive');

    await setVisibility(false);
    await setVisibility(true);

    expect(await isFieldRedrawnDuringPlayback(instance)).toBe(true);
  });
});
