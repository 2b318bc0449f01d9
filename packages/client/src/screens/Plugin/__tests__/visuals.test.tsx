import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceFrames,
  FRAME_MS,
  installFakeFrames
} from '../../../../test/frames';
import { createFakeServices } from '../../../../test/fakeServices';
import { performDrag } from '../../../../test/gestures';
import {
  automateParameter,
  getParameter,
  pressButton,
  renderPlugin,
  SMALLEST_SIZE
} from '../../../../test/renderPlugin';
import type { PluginInstance } from '../../../../../../dev/addon/PluginInstance';
import type { ParameterValues } from '../../../audio/SoundEditor';
import { writeSettings } from '../../../data/settingsStorage';
import {
  findDot,
  getBraidUniforms,
  hasTrail,
  watchRedraws
} from './canvasQueries';
import { createPlayingInstance, playFrames } from './hostPlayback';

const ORBIT_1_COLOR = '#ffb86b';
/** Orbit 1 in Sync at 1/4. Its default target is touchX. */
const QUARTER_NOTE_ORBIT = {
  orbit1Enabled: 1,
  orbit1Mode: 1,
  orbit1SyncDivision: 2
};
const ORBIT_ON_SIZE = { ...QUARTER_NOTE_ORBIT, orbit1Target: 1 };
const VISUAL_MODE_LABELS = ['Expressive', 'Calm', 'Still'];

installFakeFrames();

async function renderInMode(modeLabel: string, values: ParameterValues = {}) {
  const view = await renderPlugin({
    instance: createPlayingInstance(values),
    size: SMALLEST_SIZE
  });
  for (const label of VISUAL_MODE_LABELS.slice(
    0,
    VISUAL_MODE_LABELS.indexOf(modeLabel)
  )) {
    await pressButton(`Visuals: ${label}`);
  }
  return view;
}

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

describe("an Orbit's dot", () => {
  it('acceptance check 7: completes a cycle every 0.5 s in Sync at 1/4 and 120 BPM', async () => {
    const { instance } = await renderInMode('Expressive', QUARTER_NOTE_ORBIT);
    const positions: number[] = [];

    for (let frameIndex = 0; frameIndex < 112; frameIndex++) {
      await playFrames(instance, 1);
      positions.push(findDot('field-canvas', ORBIT_1_COLOR)!.x);
    }

    const peakTimesSec = positions.flatMap((x, index) =>
      x > positions[index - 1]! && x >= positions[index + 1]!
        ? [(index * FRAME_MS) / 1000]
        : []
    );
    expect((peakTimesSec[3]! - peakTimesSec[0]!) / 3).toBeCloseTo(0.5, 2);
  });

  it('is absent while the Orbit is off', async () => {
    await renderInMode('Expressive');

    expect(findDot('field-canvas', ORBIT_1_COLOR)).toBeUndefined();
  });

  it.each([
    ['a touch target', QUARTER_NOTE_ORBIT],
    ['a knob target', ORBIT_ON_SIZE]
  ])('moves in Still with %s', async (_target, values) => {
    const { instance } = await renderInMode('Still', values);
    const initialX = findDot('field-canvas', ORBIT_1_COLOR)!.x;

    await playFrames(instance, 8);

    expect(findDot('field-canvas', ORBIT_1_COLOR)!.x).toBeGreaterThan(
      initialX + 10
    );
  });

  it.each([
    ['Expressive', true],
    ['Calm', false],
    ['Still', false]
  ])('in %s has a trail: %s', async (modeLabel, isTrailExpected) => {
    await renderInMode(modeLabel, QUARTER_NOTE_ORBIT);

    expect(hasTrail()).toBe(isTrailExpected);
  });
});

describe('the braid', () => {
  it('is redrawn in Expressive', async () => {
    const { instance } = await renderInMode('Expressive');

    expect(await isFieldRedrawnDuringPlayback(instance)).toBe(true);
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

    await pressButton('Visuals: Expressive');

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

    await pressButton('Visuals: Still');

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

  it('animates again when it is shown', async () => {
    const { instance, setVisibility } = await renderInMode('Expressive');

    await setVisibility(false);
    await setVisibility(true);

    expect(await isFieldRedrawnDuringPlayback(instance)).toBe(true);
  });
});
