import { screen } from '@testing-library/react-native';

import { advanceTime, installFakeFrames } from '../../../../../test/frames';
import { pressControls } from '../../../../../test/interactions';
import { MIX_MAPPING, renderMidiSheet } from '../../../../../test/midiSheet';
import { closeSheet, getParameter } from '../../../../../test/renderPlugin';
import { readMidiMappings } from '../../../../data/midiMappingStorage';

installFakeFrames();

describe('Learn', () => {
  it('acceptance check 8: shows CC 21 as the mapping of Size', async () => {
    const { sendControlChange } = await renderMidiSheet();
    await pressControls('Learn Size');

    await sendControlChange(21, 64);

    expect(screen.getByLabelText('Size, CC 21')).toBeOnTheScreen();
  });

  it('acceptance check 8: lets CC 21 sweep Size across its range', async () => {
    const { instance, sendControlChange } = await renderMidiSheet();
    await pressControls('Learn Size');
    await sendControlChange(21, 64);

    const sizes = [];
    for (const value of [0, 64, 127]) {
      await sendControlChange(21, value);
      sizes.push(getParameter(instance, 'size'));
    }

    expect(sizes).toEqual([0, expect.closeTo(0.5), 1]);
  });

  it('binds a pad that toggles Freeze', async () => {
    const { instance, tapPad } = await renderMidiSheet();
    await pressControls('Learn Freeze');
    await tapPad(36);

    await tapPad(36);

    expect(getParameter(instance, 'freezeEnabled')).toBe(1);
  });

  it('binds the parameter that was armed last', async () => {
    const { storage, sendControlChange } = await renderMidiSheet();
    await pressControls('Learn Size', 'Learn Decay');

    await sendControlChange(21, 64);

    expect(readMidiMappings(storage)).toMatchObject([{ paramKey: 'decaySec' }]);
  });

  it('ignores a snapshot that still holds the control of the previous Learn', async () => {
    const { instance, storage } = await renderMidiSheet();
    await pressControls('Learn Size');
    instance.receiveMidiBytes([0xb0, 21, 64]);
    const oldSnapshot = instance.getSnapshot();
    jest.spyOn(instance, 'getSnapshot').mockReturnValue(oldSnapshot);

    await pressControls('Learn Decay');

    expect(readMidiMappings(storage)).toEqual([]);
  });

  it('counts down to its last second', async () => {
    await renderMidiSheet();
    await pressControls('Learn Size');

    await advanceTime(9800);

    expect(screen.getByText('Move a control… 1')).toBeOnTheScreen();
  });

  it('times out after 10 s', async () => {
    await renderMidiSheet();
    await pressControls('Learn Size');

    await advanceTime(10_000);

    expect(screen.getByText('No control arrived')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel is pressed', () => pressControls('Cancel learning Size')],
    ['the sheet closes', closeSheet]
  ])('resumes the mappings when %s', async (_, stopLearning) => {
    const { instance, sendControlChange } = await renderMidiSheet([
      MIX_MAPPING
    ]);
    await pressControls('Learn Size');

    await stopLearning();
    await sendControlChange(21, 127);

    expect(getParameter(instance, 'mix')).toBe(1);
  });

  it('resumes the mappings when the view hides', async () => {
    const view = await renderMidiSheet([MIX_MAPPING]);
    await pressControls('Learn Size');

    await view.setVisibility(false);
    await view.sendControlChange(21, 127);

    expect(getParameter(view.instance, 'mix')).toBe(1);
  });
});

describe('learning a control that is already mapped', () => {
  async function renderReassignment() {
    const view = await renderMidiSheet([MIX_MAPPING]);
    await pressControls('Learn Size');
    await view.sendControlChange(21, 64);
    return view;
  }

  it('reassigns it after a confirmation', async () => {
    const { storage } = await renderReassignment();

    await pressControls('Reassign');

    expect(readMidiMappings(storage)).toMatchObject([
      { paramKey: 'size', cc: 21 }
    ]);
  });

  it('changes nothing if the user declines', async () => {
    const { storage } = await renderReassignment();

    await pressControls('Cancel');

    expect(readMidiMappings(storage)).toEqual([MIX_MAPPING]);
  });

  it('keeps the control from moving its old parameter during the confirmation', async () => {
    const { instance, sendControlChange } = await renderReassignment();

    await sendControlChange(21, 127);

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.3);
  });

  it('resumes the mappings when the view hides during the confirmation', async () => {
    const view = await renderReassignment();

    await view.setVisibility(false);
    await view.sendControlChange(21, 127);

    expect(getParameter(view.instance, 'mix')).toBe(1);
  });
});
