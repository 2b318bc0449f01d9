import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { createFakeServices } from '../../../../test/fakeServices';
import { installFakeFrames } from '../../../../test/frames';
import { performDrag, performTap, startDrag } from '../../../../test/gestures';
import {
  automateParameter,
  getParameter,
  getReadout,
  layOutPlugin,
  openSheet,
  PHONE_SIZE,
  renderPlugin
} from '../../../../test/renderPlugin';
import { PluginRoot } from '../../../app/PluginRoot';
import type { ParameterValues } from '../../../audio/SoundEditor';
import { createPlayingInstance, playFrames } from './hostPlayback';

installFakeFrames();

describe('the main panel', () => {
  it('tells VoiceOver that the preset is modified after a drag', async () => {
    await renderPlugin();

    await performDrag('knob-decaySec', { translationY: -20 });

    expect(
      screen.getByLabelText('Preset: Woven Hall, modified')
    ).toBeOnTheScreen();
  });

  it('sizes a factory name so that 6.9 em fit its 89 pt at 667 x 170', async () => {
    await renderPlugin({ size: { width: 667, height: 170 } });

    const { fontSize } = StyleSheet.flatten(
      screen.getByText('Woven Hall').props.style as TextStyle
    );

    expect(6.9 * fontSize!).toBeLessThanOrEqual(89);
  });

  it('shows no modified dot after a touch that moves nothing', async () => {
    await renderPlugin();

    await performDrag('knob-decaySec', {});

    expect(screen.queryByTestId('modified-dot')).not.toBeOnTheScreen();
  });

  it.each([
    [0, 1],
    [1, 0]
  ])('switches Freeze from %i to %i', async (initialValue, expectedValue) => {
    const { instance } = await renderPlugin();
    await automateParameter(instance, 'freezeEnabled', initialValue);

    await performTap('freeze');

    expect(getParameter(instance, 'freezeEnabled')).toBe(expectedValue);
  });

  it.each([
    [320, 240],
    [667, 170],
    [390, 600]
  ])(
    'offers exactly one Undo with the Presets sheet open at %i x %i',
    async (width, height) => {
      await renderPlugin({ size: { width, height } });

      await openSheet('Presets');

      expect(screen.getAllByLabelText('Undo')).toHaveLength(1);
    }
  );

  it('hides from VoiceOver the knobs behind a sheet, but not the field above it', async () => {
    await renderPlugin({ size: PHONE_SIZE });

    await openSheet('Tone');

    expect(screen.queryByLabelText('Decay')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Fragment size')).toBeOnTheScreen();
  });

  it('leaves to VoiceOver the knobs above a side sheet', async () => {
    await renderPlugin({ size: { width: 1366, height: 900 } });

    await openSheet('Tone');

    expect(screen.getByLabelText(/^(Damping|Pre-delay)$/)).toHaveAccessibleName(
      'Damping'
    );
  });

  it('keeps a sheet open while the host collapses the view', async () => {
    await renderPlugin();
    await openSheet('Tone');

    await layOutPlugin({ width: 0, height: 0 });
    await layOutPlugin();

    expect(screen.getByLabelText('Low cut')).toBeOnTheScreen();
  });
});

describe('React does not render', () => {
  async function renderWithProfiler(values: ParameterValues = {}) {
    const instance = createPlayingInstance(values);
    const onRender = jest.fn();
    render(
      <Profiler id='plugin' onRender={onRender}>
        <PluginRoot
          services={{ ...createFakeServices(), audioUnit: instance }}
          isVisible
        />
      </Profiler>
    );
    await layOutPlugin();
    return { instance, onRender: onRender.mockClear() };
  }

  it.each(['knob-decaySec', 'touch-field'])(
    'during a drag on %s',
    async (gestureTestId) => {
      const { onRender } = await renderWithProfiler();

      const { moveFinger } = await startDrag(gestureTestId);
      for (let x = 10; x <= 100; x += 10) {
        await moveFinger({ x, translationX: x, y: x });
      }

      expect(onRender).not.toHaveBeenCalled();
    }
  );

  it('during Orbit motion', async () => {
    const { instance, onRender } = await renderWithProfiler({
      orbit1Enabled: 1,
      orbit2Enabled: 1,
      orbit2Target: 2
    });

    await playFrames(instance, 30);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('during host automation', async () => {
    const { instance, onRender } = await renderWithProfiler();

    for (let decaySec = 1; decaySec <= 10; decaySec++) {
      await automateParameter(instance, 'decaySec', decaySec);
    }

    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('closing and reopening the view', () => {
  it("does not change the instance's state", async () => {
    const { instance, services } = await renderPlugin();
    await performDrag('knob-size', { translationY: -30 });
    const expectedState = instance.getState();

    screen.unmount();
    await renderPlugin({ instance, services });

    expect(instance.getState()).toEqual(expectedState);
  });

  it('shows what the host changed in between', async () => {
    const { instance, services } = await renderPlugin();
    screen.unmount();

    await automateParameter(instance, 'decaySec', 12);
    await renderPlugin({ instance, services });

    expect(getReadout('decaySec')).toBe('12 s');
  });
});
