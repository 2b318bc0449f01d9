import { screen, within } from '@testing-library/react-native';

import { installFakeFrames } from '../../../../test/frames';
import { performDrag, performTap, startDrag } from '../../../../test/gestures';
import { adjustControl, pressControls } from '../../../../test/interactions';
import {
  automateParameter,
  getParameter,
  getReadout,
  layOutPlugin,
  PHONE_SIZE,
  renderPlugin,
  SMALLEST_SIZE
} from '../../../../test/renderPlugin';
import type { ParameterValues } from '../../../audio/SoundEditor';
import { findDot, ORBIT_1_COLOR } from './canvasQueries';
import { createPlayingInstance, playFrames } from './hostPlayback';

const PADLOCK_GLYPH = '\ue10b';
const ORBIT_ON_MIX = {
  mix: 0.5,
  orbit1Enabled: 1,
  orbit1Mode: 1,
  orbit1Target: 0
};

installFakeFrames();

/** Starts from the parameter defaults, so that no test depends on a factory preset's values. */
function renderKnobs(values: ParameterValues = {}) {
  return renderPlugin({ instance: createPlayingInstance(values) });
}

describe('a drag on Mix at 30 %', () => {
  it.each([
    ['up', { translationY: -40 }, 0.5],
    ['right', { translationX: 40 }, 0.5],
    ['down', { translationY: 40 }, 0.1]
  ])(
    'changes it by 20 %% for 40 pt %s',
    async (_direction, translation, expectedMix) => {
      const { instance } = await renderKnobs();

      await performDrag('knob-mix', translation);

      expect(getParameter(instance, 'mix')).toBeCloseTo(expectedMix);
    }
  );

  it('does not change it at touch-down', async () => {
    const { instance } = await renderKnobs();

    await startDrag('knob-mix', { x: 80, y: 5 });

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.3);
  });

  it('responds at once when it reverses beyond the maximum', async () => {
    await renderKnobs();
    const { moveFinger } = await startDrag('knob-mix');

    await moveFinger({ translationY: -500 });
    await moveFinger({ translationY: -480 });

    expect(getReadout('mix')).toBe('90 %');
  });

  it("ends the host's gesture when it is cancelled", async () => {
    const { instance } = await renderKnobs();
    const { moveFinger, cancelDrag } = await startDrag('knob-mix');

    await moveFinger({ translationY: -40 });
    await cancelDrag();

    expect(instance.drainParameterEvents().map(({ type }) => type)).toEqual([
      'gestureBegin',
      'value',
      'gestureEnd'
    ]);
  });

  it('continues across a resize of the view', async () => {
    const { instance } = await renderKnobs();
    const { moveFinger } = await startDrag('knob-mix');

    await moveFinger({ translationY: -20 });
    await layOutPlugin({ width: 1024, height: 335 });
    await moveFinger({ translationY: -40 });

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.5);
  });
});

it('accumulates movements smaller than one semitone', async () => {
  const { instance } = await renderKnobs();
  await pressControls('More knobs');
  const { moveFinger } = await startDrag('knob-ghostSemitones');

  for (const translationY of [3, 6, 9]) {
    await moveFinger({ translationY });
  }

  expect(getParameter(instance, 'ghostSemitones')).toBe(11);
});

it('restores the default on a double-tap', async () => {
  await renderKnobs({ decaySec: 12 });

  await performTap('knob-decaySec-double-tap');

  expect(getReadout('decaySec')).toBe('2.3 s');
});

it('follows host automation', async () => {
  const { instance } = await renderKnobs();

  await automateParameter(instance, 'decaySec', 12);

  expect(getReadout('decaySec')).toBe('12 s');
});

it('lets VoiceOver adjust a knob', async () => {
  await renderKnobs();

  await adjustControl('Size', 'increment');

  expect(screen.getByLabelText('Size')).toHaveAccessibilityValue({
    text: '65 %'
  });
});

it('shows a padlock on a locked Mix', async () => {
  await renderKnobs({ mixLockEnabled: 1 });

  const knob = within(screen.getByLabelText('Mix'));

  expect(
    knob.getByText(PADLOCK_GLYPH, { includeHiddenElements: true })
  ).toBeOnTheScreen();
});

describe('an Orbit on Mix at 50 %', () => {
  it('moves the modulation dot clockwise from the top as its wave rises', async () => {
    const { instance } = await renderKnobs(ORBIT_ON_MIX);

    await playFrames(instance, 20);

    expect(findDot('knobs-canvas', ORBIT_1_COLOR)!.x).toBeGreaterThan(10);
  });

  it('has no modulation dot while Mix is locked', async () => {
    await renderKnobs({ ...ORBIT_ON_MIX, mixLockEnabled: 1 });

    expect(findDot('knobs-canvas', ORBIT_1_COLOR)).toBeUndefined();
  });
});

describe('in the smallest view', () => {
  it('shows the other four knobs on a second page', async () => {
    await renderPlugin();

    await pressControls('More knobs');

    expect(
      screen.getAllByText(/^(Pre-delay|Grain|Ghost|Interval)$/)
    ).toHaveLength(4);
  });

  it("ends the host's gesture when a resize removes the dragged knob", async () => {
    const { instance } = await renderPlugin({ size: PHONE_SIZE });
    await startDrag('knob-ghostAmount');

    await layOutPlugin(SMALLEST_SIZE);

    expect(instance.drainParameterEvents().at(-1)).toMatchObject({
      type: 'gestureEnd',
      address: 8
    });
  });
});
