import type { MidiMapping } from '@braidlight/logic';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../test/fakeServices';
import {
  advanceFrames,
  advanceTime,
  installFakeFrames
} from '../../../../../test/frames';
import { dragSlider } from '../../../../../test/gestures';
import {
  closeSheet,
  createUntitledInstance,
  getParameter,
  openSheet,
  pressButton,
  renderPlugin,
  SHEET_SLIDE_MS
} from '../../../../../test/renderPlugin';
import {
  readMidiMappings,
  writeMidiMappings
} from '../../../../data/midiMappingStorage';

installFakeFrames();

const EMPTY_MESSAGE = 'No mappings yet — tap Learn, then move a control.';

const MIX_MAPPING: MidiMapping = {
  id: '0b6f3c52-6f0e-4c57-9d55-3a1f6c1d2e01',
  paramKey: 'mix',
  channel: 1,
  cc: 21,
  min: 0,
  max: 1,
  controlMode: 'absolute'
};
const DAMPING_MAPPING: MidiMapping = {
  ...MIX_MAPPING,
  id: '0b6f3c52-6f0e-4c57-9d55-3a1f6c1d2e02',
  paramKey: 'damping',
  channel: 2
};

async function renderMidiSheet(storedMappings: MidiMapping[] = []) {
  const services = createFakeServices();
  const instance = createUntitledInstance();
  const storage = services.keyValueStorage;
  writeMidiMappings(storage, storedMappings);
  const { setVisibility } = await renderPlugin({ instance, services });
  await openSheet('MIDI');

  async function sendMidi(bytes: number[]) {
    instance.receiveMidiBytes(bytes);
    await advanceFrames();
  }

  return {
    instance,
    storage,
    setVisibility,
    sendControlChange: (cc: number, value: number, channel = 1) =>
      sendMidi([0xb0 + channel - 1, cc, value]),
    tapPad: (note: number) => sendMidi([0x90, note, 100, 0x80, note, 0])
  };
}

describe('the MIDI sheet', () => {
  it('says what to do when there are no mappings', async () => {
    await renderMidiSheet();

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('closes with a tap on the dimmed view behind it', async () => {
    await renderMidiSheet();

    fireEvent.press(screen.getByTestId('sheet-backdrop'));
    await advanceTime(SHEET_SLIDE_MS);

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  it('shows the last control received', async () => {
    const { sendControlChange } = await renderMidiSheet();

    await sendControlChange(74, 10, 3);

    expect(screen.getByText('Last: CC 74 · Channel 3')).toBeOnTheScreen();
  });
});

describe('Learn', () => {
  it('acceptance check 8: shows CC 21 as the mapping of Size', async () => {
    const { sendControlChange } = await renderMidiSheet();
    await pressButton('Learn Size');

    await sendControlChange(21, 64);

    expect(screen.getByLabelText('Size, CC 21')).toBeOnTheScreen();
  });

  it('acceptance check 8: lets CC 21 sweep Size across its range', async () => {
    const { instance, sendControlChange } = await renderMidiSheet();
    await pressButton('Learn Size');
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
    await pressButton('Learn Freeze');
    await tapPad(36);

    await tapPad(36);

    expect(getParameter(instance, 'freezeEnabled')).toBe(1);
  });

  it('binds the parameter that was armed last', async () => {
    const { storage, sendControlChange } = await renderMidiSheet();
    await pressButton('Learn Size');
    await pressButton('Learn Decay');

    await sendControlChange(21, 64);

    expect(readMidiMappings(storage)).toMatchObject([{ paramKey: 'decaySec' }]);
  });

  it('ignores a snapshot that still holds the control of the previous Learn', async () => {
    const { instance, storage } = await renderMidiSheet();
    await pressButton('Learn Size');
    instance.receiveMidiBytes([0xb0, 21, 64]);
    const oldSnapshot = instance.getSnapshot();
    jest.spyOn(instance, 'getSnapshot').mockReturnValue(oldSnapshot);

    await pressButton('Learn Decay');

    expect(readMidiMappings(storage)).toEqual([]);
  });

  it('counts down the seconds', async () => {
    await renderMidiSheet();
    await pressButton('Learn Size');

    await advanceTime(1000);

    expect(screen.getByText('Move a control… 9')).toBeOnTheScreen();
  });

  it('times out after 10 s', async () => {
    await renderMidiSheet();
    await pressButton('Learn Size');

    await advanceTime(10_000);

    expect(screen.getByText(/^No control arrived/)).toBeOnTheScreen();
  });

  it.each([
    ['Cancel is pressed', () => pressButton('Cancel learning Size')],
    ['the sheet closes', closeSheet]
  ])('resumes the mappings when %s', async (_, stopLearning) => {
    const { instance, sendControlChange } = await renderMidiSheet([
      MIX_MAPPING
    ]);
    await pressButton('Learn Size');

    await stopLearning();
    await sendControlChange(21, 127);

    expect(getParameter(instance, 'mix')).toBe(1);
  });

  it('resumes the mappings when the view hides', async () => {
    const view = await renderMidiSheet([MIX_MAPPING]);
    await pressButton('Learn Size');

    await view.setVisibility(false);
    await view.sendControlChange(21, 127);

    expect(getParameter(view.instance, 'mix')).toBe(1);
  });
});

describe('learning a control that is already mapped', () => {
  async function renderReassignment() {
    const view = await renderMidiSheet([MIX_MAPPING]);
    await pressButton('Learn Size');
    await view.sendControlChange(21, 64);
    return view;
  }

  it('reassigns it after a confirmation', async () => {
    const { storage } = await renderReassignment();

    await pressButton('Reassign');

    expect(readMidiMappings(storage)).toMatchObject([
      { paramKey: 'size', cc: 21 }
    ]);
  });

  it('changes nothing if the user declines', async () => {
    const { storage } = await renderReassignment();

    await pressButton('Cancel');

    expect(readMidiMappings(storage)).toEqual([MIX_MAPPING]);
  });

  it('keeps the control from moving its old parameter during the question', async () => {
    const { instance, sendControlChange } = await renderReassignment();

    await sendControlChange(21, 127);

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.3);
  });

  it('resumes the mappings when the view hides during the question', async () => {
    const view = await renderReassignment();

    await view.setVisibility(false);
    await view.sendControlChange(21, 127);

    expect(getParameter(view.instance, 'mix')).toBe(1);
  });
});

describe('a mapping', () => {
  async function renderMixDetails() {
    const view = await renderMidiSheet([MIX_MAPPING, DAMPING_MAPPING]);
    await pressButton('Mix, CC 21');
    return view;
  }

  it.each([
    ['min', 25, 0, 0.25],
    ['max', -25, 127, 0.75]
  ])('stops at its %s', async (limit, percent, controlValue, expectedMix) => {
    const { instance, sendControlChange } = await renderMixDetails();

    await dragSlider(`slider-${limit}`, percent);
    await sendControlChange(21, controlValue);

    expect(getParameter(instance, 'mix')).toBe(expectedMix);
  });

  it('responds on the chosen channel', async () => {
    const { instance, sendControlChange } = await renderMixDetails();
    await pressButton('Channel, 1');

    await pressButton('16');
    await sendControlChange(21, 127, 16);

    expect(getParameter(instance, 'mix')).toBe(1);
  });

  it('asks before Omni takes the control from another channel', async () => {
    await renderMixDetails();
    await pressButton('Channel, 1');

    await pressButton('Omni');

    expect(
      screen.getByText('It will control Mix instead of Damping.')
    ).toBeOnTheScreen();
  });

  it('waits for the control in Pickup mode', async () => {
    const { instance, sendControlChange } = await renderMixDetails();

    await pressButton('Pickup');
    await sendControlChange(21, 127);

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.3);
  });

  it('moves nothing once it is cleared', async () => {
    const { instance, sendControlChange } = await renderMixDetails();

    await pressButton('Clear Mix mapping');
    await sendControlChange(21, 127);

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.3);
  });
});

describe('the stored mappings', () => {
  it('keep what another view added since the sheet opened', async () => {
    const { storage } = await renderMidiSheet([MIX_MAPPING]);
    writeMidiMappings(storage, [MIX_MAPPING, DAMPING_MAPPING]);

    await pressButton('Clear Mix mapping');

    expect(readMidiMappings(storage)).toEqual([DAMPING_MAPPING]);
  });

  it('reach the instance when the view appears, with the sheet closed', async () => {
    const { instance, services, setVisibility } = await renderPlugin();
    await setVisibility(false);
    writeMidiMappings(services.keyValueStorage, [MIX_MAPPING]);

    await setVisibility(true);
    instance.receiveMidiBytes([0xb0, 21, 127]);

    expect(getParameter(instance, 'mix')).toBe(1);
  });

  it('are listed without their damaged entries', async () => {
    const services = createFakeServices();
    const mappings = [{ ...MIX_MAPPING, cc: 300 }, null, DAMPING_MAPPING];
    services.keyValueStorage.setString(
      'midiMappings',
      JSON.stringify({ formatVersion: 1, mappings })
    );

    await renderPlugin({ services });
    await openSheet('MIDI');

    expect(screen.getByLabelText(/, CC/)).toHaveAccessibleName(
      'Damping, CC 21'
    );
  });

  it('report a failed save', async () => {
    const { storage, sendControlChange } = await renderMidiSheet();
    storage.isReadOnly = true;
    await pressButton('Learn Size');

    await sendControlChange(21, 64);

    expect(screen.getByText("The mapping couldn't be saved")).toBeOnTheScreen();
  });
});
