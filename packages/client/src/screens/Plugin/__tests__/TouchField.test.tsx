import { screen } from '@testing-library/react-native';

import { installFakeFrames } from '../../../../test/frames';
import { performDrag, performTap, startDrag } from '../../../../test/gestures';
import { pressControls } from '../../../../test/interactions';
import {
  automateParameter,
  getAnimatedText,
  getParameter,
  layOutPlugin,
  renderPlugin
} from '../../../../test/renderPlugin';
import type { PluginInstance } from '../../../../../../dev/addon/PluginInstance';

const TOP_LEFT = { x: 0, y: 0 };
const BEYOND_BOTTOM_RIGHT = { x: 1000, y: 1000 };
const GRAIN_HINT = /^Raise Grain/;

installFakeFrames();

function getTouchValues(instance: PluginInstance) {
  return [getParameter(instance, 'touchX'), getParameter(instance, 'touchY')];
}

it('sets the shortest and brightest fragments at touch-down in the top left corner', async () => {
  const { instance } = await renderPlugin();

  await startDrag('touch-field', TOP_LEFT);

  expect(getTouchValues(instance)).toEqual([0, 1]);
});

it('sets both axes to 0.5 in the middle of a resized field', async () => {
  const { instance } = await renderPlugin();
  // The field fills this view's height but for two margins of 6 pt, so it is 158 pt wide.
  await layOutPlugin({ width: 667, height: 170 });

  await performDrag('touch-field', { x: 79, y: 79 });

  expect(getTouchValues(instance)).toEqual([0.5, 0.5]);
});

it('reads out the limits while the finger is outside the field', async () => {
  await renderPlugin();
  const { moveFinger } = await startDrag('touch-field', TOP_LEFT);

  await moveFinger(BEYOND_BOTTOM_RIGHT);

  const readout = screen.getByTestId('readout-field', {
    includeHiddenElements: true
  });
  expect(getAnimatedText(readout)).toBe('500 ms · −1.00');
});

it('centers on a double-tap that is recognized before the second touch ends', async () => {
  const { instance } = await renderPlugin();
  const { endDrag } = await startDrag('touch-field', TOP_LEFT);

  await performTap('touch-field-double-tap');
  await endDrag();

  expect(getTouchValues(instance)).toEqual([0.5, 0.5]);
});

it("ends the host's gesture on both axes when a drag is cancelled", async () => {
  const { instance } = await renderPlugin();
  const { cancelDrag } = await startDrag('touch-field', TOP_LEFT);

  await cancelDrag();

  const endEvents = instance
    .drainParameterEvents()
    .filter(({ type }) => type === 'gestureEnd');
  expect(endEvents.map(({ address }) => address)).toEqual([6, 7]);
});

it('undoes both axes of a drag in one step', async () => {
  const { instance } = await renderPlugin();
  const initialValues = getTouchValues(instance);
  await performDrag('touch-field', BEYOND_BOTTOM_RIGHT);

  await pressControls('Undo');

  expect(getTouchValues(instance)).toEqual(initialValues);
});

it('follows one finger while another turns a knob', async () => {
  const { instance } = await renderPlugin();
  const { moveFinger } = await startDrag('touch-field', TOP_LEFT);

  await performDrag('knob-size', { translationY: -200 });
  await moveFinger(BEYOND_BOTTOM_RIGHT);

  expect([getParameter(instance, 'size'), ...getTouchValues(instance)]).toEqual(
    [1, 1, 0]
  );
});

it('is two adjustable elements for VoiceOver', async () => {
  await renderPlugin();

  expect(
    screen.getAllByRole('adjustable', { name: /^Fragment (size|colour)$/ })
  ).toHaveLength(2);
});

it('says to raise Grain when Grain is 0', async () => {
  const { instance } = await renderPlugin();

  await automateParameter(instance, 'grainAmount', 0);

  expect(screen.getByText(GRAIN_HINT)).toBeOnTheScreen();
});

it('has no hint on a new instance', async () => {
  await renderPlugin();

  expect(screen.queryByText(GRAIN_HINT)).not.toBeOnTheScreen();
});
