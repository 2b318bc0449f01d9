import { createInstance, getAddress, getBaseValue } from '../testInstance';
import {
  createMappedInstance,
  FREEZE_PAD_MAPPING,
  SIZE_MAPPING
} from './mappedInstance';

describe('a MIDI byte stream', () => {
  it.each([
    ['alone', [0xb0, 21, 127]],
    ['under running status', [0xb0, 7, 0, 21, 127]],
    ['around a clock byte', [0xb0, 21, 0xf8, 127]],
    ['after a program change', [0xc0, 5, 0xb0, 21, 127]],
    ['after a system exclusive message', [0xf0, 1, 2, 3, 0xf7, 0xb0, 21, 127]],
    ['after a truncated message', [0xb0, 7, 0xb0, 21, 127]]
  ])('delivers a control change %s', (_, bytes) => {
    const instance = createMappedInstance(SIZE_MAPPING);

    instance.receiveMidiBytes(bytes);

    expect(getBaseValue(instance, 'size')).toBe(1);
  });

  it.each([
    ['no bytes', []],
    ['a truncated control change', [0xb0, 21]],
    ['data bytes with no status', [21, 127]],
    ['another controller', [0xb0, 22, 127]],
    ['another channel', [0xb1, 21, 127]],
    ['a note with the same number', [0x90, 21, 127]],
    ['pitch bend', [0xe0, 21, 127]],
    [
      'system exclusive data after a control change',
      [0xb0, 7, 0, 0xf0, 21, 127, 0xf7]
    ]
  ])('moves nothing for %s', (_, bytes) => {
    const instance = createMappedInstance(SIZE_MAPPING);

    instance.receiveMidiBytes(bytes);

    expect(getBaseValue(instance, 'size')).toBe(0.5);
  });
});

describe('Universal MIDI Packets', () => {
  it.each([
    ['a MIDI 1.0 control change', [0x20b0157f], 1],
    ['a control change in another group', [0x25b0157f], 1],
    ['the largest MIDI 2.0 value', [0x40b01500, 0xffffffff], 1],
    [
      'a MIDI 2.0 value between two 7-bit steps',
      [0x40b01500, 0x00400000],
      1 / 1024
    ],
    ['a truncated MIDI 2.0 packet', [0x40b01500], 0.5],
    ['another channel', [0x40b11500, 0xffffffff], 0.5]
  ])('with %s give the expected Size', (_, words, expectedSize) => {
    const instance = createMappedInstance(SIZE_MAPPING);

    instance.receiveMidiPackets(words);

    expect(getBaseValue(instance, 'size')).toBe(expectedSize);
  });

  describe.each([
    [1, [0x0, 0x1, 0x2, 0x6, 0x7]],
    [2, [0x3, 0x4, 0x8, 0x9, 0xa]],
    [3, [0xb, 0xc]],
    [4, [0x5, 0xd, 0xe, 0xf]]
  ])('of %d words', (wordCount, messageTypes) => {
    it.each(messageTypes)(
      'are skipped whole for message type %d',
      (messageType) => {
        const instance = createInstance();
        instance.startMidiLearn(getAddress('size'));
        // Each payload word would read as CC 22. CC 21 follows the packet.
        const payloadWords = new Array<number>(wordCount - 1).fill(0x20b0167f);

        instance.receiveMidiPackets([
          messageType * 2 ** 28,
          ...payloadWords,
          0x20b0157f
        ]);

        expect(instance.getSnapshot()!.learnedMidiControl?.number).toBe(21);
      }
    );
  });

  it.each([
    ['a MIDI 1.0 note-on', [0x20902464], 1],
    ['a MIDI 1.0 note-on of velocity 0', [0x20902400], 0],
    ['a MIDI 2.0 note-on of velocity 0', [0x40902400, 0], 1],
    ['a MIDI 2.0 note-off', [0x40802400, 0x80000000], 0]
  ])('with %s give the expected Freeze', (_, words, expectedValue) => {
    const instance = createMappedInstance(FREEZE_PAD_MAPPING, {
      freezeEnabled: 1 - expectedValue
    });

    instance.receiveMidiPackets(words);

    expect(getBaseValue(instance, 'freezeEnabled')).toBe(expectedValue);
  });
});
