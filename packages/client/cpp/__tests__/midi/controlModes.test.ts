import { serializeMidiMappings, type MidiMapping } from '@braidlight/logic';

import { applySettings } from '../../../test/audio/render';
import { createSilence } from '../../../test/audio/signals';
import { getAddress, getBaseValue, renderSignal } from '../testInstance';
import {
  createMappedInstance,
  FREEZE_PAD_MAPPING,
  PAD_PRESS,
  PAD_RELEASE,
  sendControlValues,
  SIZE_MAPPING
} from './mappedInstance';

function recordFreezeValues(mapping: MidiMapping, messages: number[][]) {
  const instance = createMappedInstance(mapping);
  return messages.map((bytes) => {
    instance.receiveMidiBytes(bytes);
    return getBaseValue(instance, 'freezeEnabled');
  });
}

describe('an absolute mapping', () => {
  it('sweeps from min to max', () => {
    const instance = createMappedInstance({
      ...SIZE_MAPPING,
      min: 0.2,
      max: 0.8
    });

    expect(sendControlValues(instance, [0, 64, 127])).toEqual([
      0.2, 0.502, 0.8
    ]);
  });

  it('is inverted when min is above max', () => {
    const instance = createMappedInstance({ ...SIZE_MAPPING, min: 1, max: 0 });

    expect(sendControlValues(instance, [0, 32, 127])).toEqual([1, 0.748, 0]);
  });

  it('sweeps a logarithmic parameter in knob position', () => {
    const instance = createMappedInstance({
      ...SIZE_MAPPING,
      paramKey: 'decaySec',
      min: 1,
      max: 16
    });

    expect(sendControlValues(instance, [0, 64, 127], 'decaySec')).toEqual([
      1, 4.044, 16
    ]);
  });

  it('on Omni responds to any channel', () => {
    const instance = createMappedInstance({ ...SIZE_MAPPING, channel: 'omni' });

    instance.receiveMidiBytes([0xbf, 21, 127]);

    expect(getBaseValue(instance, 'size')).toBe(1);
  });

  it('sends max for a note-on of any velocity, and min for a note-off or velocity 0', () => {
    const messages = [PAD_PRESS, PAD_RELEASE, [0x90, 36, 1], [0x90, 36, 0]];

    expect(recordFreezeValues(FREEZE_PAD_MAPPING, messages)).toEqual([
      1, 0, 1, 0
    ]);
  });

  it.each([
    ['a continuous pedal', [30, 70, 127, 80, 0, 70], [0, 1, 0, 0, 0, 1]],
    ['a button that sends nothing on release', [127, 127], [1, 1]]
  ])(
    'triggers Clear tail once per press of %s',
    (_, controlValues, expectedValues) => {
      const instance = createMappedInstance({
        ...SIZE_MAPPING,
        paramKey: 'clearTailTrigger'
      });

      const values = controlValues.flatMap((controlValue) => {
        renderSignal(instance, createSilence(0.005));
        return sendControlValues(instance, [controlValue], 'clearTailTrigger');
      });

      expect(values).toEqual(expectedValues);
    }
  );
});

describe('a toggle mapping', () => {
  const PAD_MAPPING: MidiMapping = {
    ...FREEZE_PAD_MAPPING,
    controlMode: 'toggle'
  };
  const BUTTON_MAPPING: MidiMapping = {
    ...SIZE_MAPPING,
    min: 0.4,
    max: 0.9,
    controlMode: 'toggle'
  };

  it('alternates on each note-on and ignores each note-off', () => {
    const messages = [PAD_PRESS, PAD_RELEASE, PAD_PRESS, PAD_RELEASE];

    expect(recordFreezeValues(PAD_MAPPING, messages)).toEqual([1, 1, 0, 0]);
  });

  it('alternates max and min on each press of a momentary button', () => {
    expect(
      sendControlValues(createMappedInstance(BUTTON_MAPPING), [127, 0, 127, 0])
    ).toEqual([0.9, 0.9, 0.4, 0.4]);
  });

  it('alternates for a button that sends nothing on release', () => {
    expect(
      sendControlValues(createMappedInstance(BUTTON_MAPPING), [127, 127])
    ).toEqual([0.9, 0.4]);
  });

  it('counts one press of a continuous pedal once', () => {
    expect(
      sendControlValues(
        createMappedInstance(BUTTON_MAPPING),
        [63, 64, 100, 127, 70]
      )
    ).toEqual([0.5, 0.9, 0.9, 0.9, 0.9]);
  });

  it('ignores the jitter of a pedal around value 64', () => {
    expect(
      sendControlValues(
        createMappedInstance(BUTTON_MAPPING),
        [64, 63, 64, 31, 64]
      )
    ).toEqual([0.9, 0.9, 0.9, 0.9, 0.4]);
  });

  it('turns off a switch that something else turned on', () => {
    const instance = createMappedInstance(PAD_MAPPING, { freezeEnabled: true });

    instance.receiveMidiBytes(PAD_PRESS);

    expect(getBaseValue(instance, 'freezeEnabled')).toBe(0);
  });
});

describe('a pickup mapping', () => {
  const MAPPING: MidiMapping = { ...SIZE_MAPPING, controlMode: 'pickup' };

  it('has no effect until the control reaches the current value', () => {
    expect(
      sendControlValues(createMappedInstance(MAPPING), [0, 40, 63, 0])
    ).toEqual([0.5, 0.5, 0.496, 0]);
  });

  it('takes over when a fast movement skips past the current value', () => {
    expect(sendControlValues(createMappedInstance(MAPPING), [127, 0])).toEqual([
      0.5, 0
    ]);
  });

  it('follows every jump once it has taken over', () => {
    const instance = createMappedInstance({
      ...MAPPING,
      paramKey: 'ghostSemitones',
      min: -12,
      max: 12
    });

    expect(sendControlValues(instance, [127, 62, 0], 'ghostSemitones')).toEqual(
      [12, 0, -12]
    );
  });

  it('takes over a discrete parameter anywhere within its current step', () => {
    const instance = createMappedInstance({
      ...MAPPING,
      paramKey: 'orbit1Mode',
      max: 2
    });

    expect(sendControlValues(instance, [20, 127], 'orbit1Mode')).toEqual([
      0, 2
    ]);
  });

  it('is re-armed when something else moves the value', () => {
    const instance = createMappedInstance(MAPPING);
    sendControlValues(instance, [63, 10]);

    applySettings(instance, { size: 0.9 });

    expect(sendControlValues(instance, [11, 127])).toEqual([0.9, 1]);
  });

  it('is re-armed when its control moves during Learn', () => {
    const instance = createMappedInstance(MAPPING);
    sendControlValues(instance, [63, 0]);

    instance.startMidiLearn(getAddress('mix'));
    sendControlValues(instance, [60, 120]);
    instance.stopMidiLearn();

    expect(sendControlValues(instance, [121])).toEqual([0]);
  });

  it('takes over at its nearer end when the value is outside its range', () => {
    const instance = createMappedInstance({ ...MAPPING, min: 0.3, max: 0.1 });

    expect(sendControlValues(instance, [60, 0, 127])).toEqual([0.5, 0.3, 0.1]);
  });

  it('keeps control when another mapping is added', () => {
    const instance = createMappedInstance(MAPPING);
    sendControlValues(instance, [63]);

    instance.setMidiMappings(
      serializeMidiMappings([MAPPING, FREEZE_PAD_MAPPING])
    );

    expect(sendControlValues(instance, [127])).toEqual([1]);
  });
});
