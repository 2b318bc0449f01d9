import { serializeMidiMappings } from '@braidlight/logic';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../test/fakeServices';
import { advanceTime, installFakeFrames } from '../../../../../test/frames';
import { dragSlider } from '../../../../../test/gestures';
import { pressControls } from '../../../../../test/interactions';
import {
  DAMPING_MAPPING,
  MIX_MAPPING,
  renderMidiSheet
} from '../../../../../test/midiSheet';
import { getSheet } from '../../../../../test/presetsSheet';
import {
  getAnimatedText,
  getParameter,
  openSheet,
  renderPlugin,
  SHEET_SLIDE_MS
} from '../../../../../test/renderPlugin';
import {
  readMidiMappings,
  writeMidiMappings
} from '../../../../data/midiMappingStorage';

installFakeFrames();

const EMPTY_MESSAGE = 'No mappings yet — tap Learn, then move a control.';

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

describe('a mapping', () => {
  async function renderMixDetails() {
    const view = await renderMidiSheet([MIX_MAPPING, DAMPING_MAPPING]);
    await pressControls('Mix, CC 21');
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

  it('returns a limit to its stored value after a failed save', async () => {
    const { storage } = await renderMixDetails();
    storage.isReadOnly = true;

    await dragSlider('slider-min', 25);
    await pressControls('OK');

    const readouts = getSheet().getAllByTestId('readout-mix', {
      includeHiddenElements: true
    });
    expect(readouts.map(getAnimatedText)).toEqual(['0 %', '100 %']);
  });

  it('responds on the chosen channel', async () => {
    const { instance, sendControlChange } = await renderMixDetails();
    await pressControls('Channel, 1');

    await pressControls('16');
    await sendControlChange(21, 127, 16);

    expect(getParameter(instance, 'mix')).toBe(1);
  });

  it('asks before Omni takes the control from another channel', async () => {
    await renderMixDetails();
    await pressControls('Channel, 1');

    await pressControls('Omni');

    expect(
      screen.getByText('It will control Mix instead of Damping.')
    ).toBeOnTheScreen();
  });

  it('waits for the control in Pickup mode', async () => {
    const { instance, sendControlChange } = await renderMixDetails();

    await pressControls('Pickup');
    await sendControlChange(21, 127);

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.3);
  });

  it('offers no Pickup mode for a note', async () => {
    await renderMidiSheet([
      {
        ...MIX_MAPPING,
        paramKey: 'freezeEnabled',
        cc: undefined,
        noteNumber: 36
      }
    ]);

    await pressControls('Freeze, Note 36');

    expect(screen.getByLabelText(/^(Toggle|Pickup)$/)).toHaveAccessibleName(
      'Toggle'
    );
  });

  it('moves nothing once it is cleared', async () => {
    const { instance, sendControlChange } = await renderMixDetails();

    await pressControls('Clear Mix mapping');
    await sendControlChange(21, 127);

    expect(getParameter(instance, 'mix')).toBeCloseTo(0.3);
  });
});

describe('the stored mappings', () => {
  it('keep what another process added since the sheet opened', async () => {
    const { storage } = await renderMidiSheet([MIX_MAPPING]);
    storage.setString(
      'midiMappings',
      serializeMidiMappings([MIX_MAPPING, DAMPING_MAPPING])
    );

    await pressControls('Clear Mix mapping');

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
    await pressControls('Learn Size');

    await sendControlChange(21, 64);

    expect(screen.getByText("The mapping couldn't be saved")).toBeOnTheScreen();
  });
});
