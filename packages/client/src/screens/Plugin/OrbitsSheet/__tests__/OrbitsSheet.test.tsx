import { screen } from '@testing-library/react-native';

import { advanceFrames, installFakeFrames } from '../../../../../test/frames';
import { dragSlider, startDrag } from '../../../../../test/gestures';
import { pressControls } from '../../../../../test/interactions';
import {
  automateParameter,
  createUntitledInstance,
  getParameter,
  getReadout,
  openSheet,
  renderPlugin
} from '../../../../../test/renderPlugin';

installFakeFrames();

async function renderOrbitsSheet() {
  const view = await renderPlugin({ instance: createUntitledInstance() });
  await openSheet('Orbits');
  return view;
}

describe('the Orbits sheet', () => {
  it('turns on only the selected Orbit', async () => {
    const { instance } = await renderOrbitsSheet();
    await pressControls('Orbit 2');

    await pressControls('On');

    expect([
      getParameter(instance, 'orbit1Enabled'),
      getParameter(instance, 'orbit2Enabled')
    ]).toEqual([0, 1]);
  });

  it('shows both Orbits in a tall view', async () => {
    await renderPlugin({ size: { width: 1366, height: 900 } });

    await openSheet('Orbits');

    expect(screen.getAllByLabelText(/^Orbit [12] depth$/)).toHaveLength(2);
  });

  it('sets the rate in hertz in Free mode', async () => {
    await renderOrbitsSheet();

    await dragSlider('slider-orbit1RateHz', 100);

    expect(getReadout('orbit1RateHz')).toBe('10 Hz');
  });

  it('sets the rate as a note division in Sync mode', async () => {
    await renderOrbitsSheet();
    await pressControls('Sync');

    await dragSlider('slider-orbit1SyncDivision', -30);

    expect(getReadout('orbit1SyncDivision')).toBe('1/4');
  });

  it('sets the depth', async () => {
    const { instance } = await renderOrbitsSheet();

    await dragSlider('slider-orbit1Depth', 50);

    expect(getParameter(instance, 'orbit1Depth')).toBe(0.75);
  });

  it('sets the target from a menu', async () => {
    await renderOrbitsSheet();
    await pressControls('Target, Fragment size');

    await pressControls('Decay');

    expect(screen.getByLabelText('Target, Decay')).toBeOnTheScreen();
  });

  it('follows host automation of the mode', async () => {
    const { instance } = await renderOrbitsSheet();

    await automateParameter(instance, 'orbit1Mode', 2);

    expect(screen.getByLabelText('Coupled')).toBeChecked();
  });

  it('ends a rate drag when the host switches to Sync', async () => {
    const { instance } = await renderOrbitsSheet();
    await startDrag('slider-orbit1RateHz');

    await automateParameter(instance, 'orbit1Mode', 1);

    expect(instance.drainParameterEvents().at(-1)?.type).toBe('gestureEnd');
  });

  it('says in Sync mode that the host sends no tempo', async () => {
    await renderOrbitsSheet();

    await pressControls('Sync');

    expect(screen.getByText('No tempo from host.')).toBeOnTheScreen();
  });

  it('removes that notice once the host sends a tempo', async () => {
    const { instance } = await renderOrbitsSheet();
    await pressControls('Sync');
    const channels = [new Float32Array(64)];
    instance.allocate(48000);

    instance.render(channels, channels, {
      tempoBpm: 96,
      beatPosition: 0,
      isPlaying: true
    });
    await advanceFrames();

    expect(screen.queryByText('No tempo from host.')).toBeNull();
  });
});
