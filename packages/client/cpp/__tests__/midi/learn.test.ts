import type { ParameterKey } from '@braidlight/logic';

import { createInstance, getAddress } from '../testInstance';
import {
  createMappedInstance,
  PAD_PRESS,
  PAD_RELEASE,
  sendControlValues,
  SIZE_MAPPING
} from './mappedInstance';

function createLearningInstance(key: ParameterKey, bytes: number[] = []) {
  const instance = createMappedInstance(SIZE_MAPPING);
  instance.startMidiLearn(getAddress(key));
  instance.receiveMidiBytes(bytes);
  return instance;
}

describe('MIDI Learn', () => {
  it.each([0, 21, 127])('captures CC %d with its channel', (number) => {
    const instance = createLearningInstance('size', [0xbf, number, 0]);

    expect(instance.getSnapshot()!.learnedMidiControl).toEqual({
      isNote: false,
      channel: 16,
      number
    });
  });

  it('keeps the first control', () => {
    const instance = createLearningInstance('size', [0xb0, 1, 5, 33, 5]);

    expect(instance.getSnapshot()!.learnedMidiControl?.number).toBe(1);
  });

  it('captures a note for an on/off parameter', () => {
    const instance = createLearningInstance('freezeEnabled', PAD_PRESS);

    expect(instance.getSnapshot()!.learnedMidiControl).toEqual({
      isNote: true,
      channel: 1,
      number: 36
    });
  });

  it('ignores a note for any other parameter', () => {
    expect(
      createLearningInstance('size', PAD_PRESS).getSnapshot()!
        .learnedMidiControl
    ).toBeUndefined();
  });

  it('ignores the release of a pad', () => {
    expect(
      createLearningInstance('freezeEnabled', PAD_RELEASE).getSnapshot()!
        .learnedMidiControl
    ).toBeUndefined();
  });

  it('discards its control when it starts again', () => {
    const instance = createLearningInstance('size', [0xb0, 1, 5]);

    instance.startMidiLearn(getAddress('mix'));

    expect(instance.getSnapshot()!.learnedMidiControl).toBeUndefined();
  });

  it('discards its control when it stops', () => {
    const instance = createLearningInstance('size', [0xb0, 1, 5]);

    instance.stopMidiLearn();

    expect(instance.getSnapshot()!.learnedMidiControl).toBeUndefined();
  });

  it('suspends the mappings, also after it has captured a control', () => {
    expect(sendControlValues(createLearningInstance('mix'), [0, 127])).toEqual([
      0.5, 0.5
    ]);
  });

  it.each(['stopMidiLearn', 'endAllGestures'] as const)(
    'resumes the mappings after %s',
    (methodName) => {
      const instance = createLearningInstance('mix');

      instance[methodName]();

      expect(sendControlValues(instance, [127])).toEqual([1]);
    }
  );
});

describe('the last control received', () => {
  it('is absent at first', () => {
    expect(createInstance().getSnapshot()!.lastMidiControl).toBeUndefined();
  });

  it('is reported even if it has no mapping', () => {
    const instance = createInstance();

    instance.receiveMidiBytes([...PAD_PRESS, 0xb2, 74, 9]);

    expect(instance.getSnapshot()!.lastMidiControl).toEqual({
      isNote: false,
      channel: 3,
      number: 74
    });
  });
});
