import { parseMidiMappings, serializeMidiMappings } from '@braidlight/logic';

import { createInstance } from '../testInstance';
import {
  createMappedInstance,
  FREEZE_PAD_MAPPING,
  sendControlValues,
  SIZE_MAPPING
} from './mappedInstance';

/** Every control change and note-on of channels 1 and 16, at the maximum value. */
const ALL_CONTROLS = [0xb0, 0xbf, 0x90, 0x9f].flatMap((status) =>
  Array.from({ length: 128 }, (_, number) => [status, number, 127]).flat()
);

function countValidMappings(text: string) {
  const instance = createInstance();
  instance.setMidiMappings(text);
  instance.receiveMidiBytes(ALL_CONTROLS);
  return {
    engine: instance.drainParameterEvents().length,
    logic: parseMidiMappings(text).length
  };
}

function createDocument(mappings: unknown, formatVersion: unknown = 1) {
  return JSON.stringify({ formatVersion, mappings });
}

describe('the engine and parseMidiMappings', () => {
  it.each([
    {},
    { channel: 16 },
    { channel: 'omni' },
    { cc: 0 },
    { cc: 127 },
    { controlMode: undefined },
    { controlMode: 'toggle' },
    { id: SIZE_MAPPING.id.toUpperCase() },
    { unknownKey: [null] },
    { paramKey: 'decaySec', min: 0.2, max: 60 },
    { paramKey: 'orbit1RateHz', min: 10, max: 0.01 },
    { paramKey: 'mixLockEnabled', cc: undefined, noteNumber: 0 }
  ])('both accept an entry with %p', (fields) => {
    expect(
      countValidMappings(createDocument([{ ...SIZE_MAPPING, ...fields }]))
    ).toEqual({ engine: 1, logic: 1 });
  });

  it.each([
    { id: undefined },
    { id: SIZE_MAPPING.id.replace('b', 'g') },
    { id: `${SIZE_MAPPING.id}0` },
    { paramKey: 'width' },
    { paramKey: 1 },
    { channel: 0 },
    { channel: 17 },
    { channel: 1.5 },
    { channel: '1' },
    { channel: undefined },
    { cc: -1 },
    { cc: 128 },
    { cc: 1e300 },
    { cc: null },
    { cc: undefined },
    { noteNumber: null },
    { cc: undefined, noteNumber: 21 },
    { paramKey: 'mixLockEnabled', noteNumber: 21 },
    { min: -0.001 },
    { max: 1.001 },
    { max: 1e300 },
    { min: '0' },
    { max: true },
    { max: undefined },
    { controlMode: 'relative' },
    { controlMode: null }
  ])('both skip an entry with %p and keep the next', (fields) => {
    const text = createDocument([
      { ...SIZE_MAPPING, ...fields },
      FREEZE_PAD_MAPPING
    ]);

    expect(countValidMappings(text)).toEqual({ engine: 1, logic: 1 });
  });

  it('both skip entries that are not objects', () => {
    expect(
      countValidMappings(createDocument([null, 5, 'size', [], SIZE_MAPPING]))
    ).toEqual({ engine: 1, logic: 1 });
  });

  it.each([
    ['empty text', ''],
    ['truncated JSON', createDocument([SIZE_MAPPING]).slice(0, -1)],
    ['null', 'null'],
    ['a later version', createDocument([SIZE_MAPPING], 2)],
    ['a version in a string', createDocument([SIZE_MAPPING], '1')],
    ['an object in place of the array', createDocument({ 0: SIZE_MAPPING })]
  ])('both find no mappings in %s', (_, text) => {
    expect(countValidMappings(text)).toEqual({ engine: 0, logic: 0 });
  });
});

describe('setMidiMappings', () => {
  it('keeps the first valid mapping of a parameter', () => {
    const instance = createInstance();

    instance.setMidiMappings(
      createDocument([2, 0.25, 0.75].map((max) => ({ ...SIZE_MAPPING, max })))
    );

    expect(sendControlValues(instance, [127])).toEqual([0.25]);
  });

  it('changes the range of a mapping that is in use', () => {
    const instance = createMappedInstance(SIZE_MAPPING);
    sendControlValues(instance, [0]);

    instance.setMidiMappings(
      serializeMidiMappings([{ ...SIZE_MAPPING, max: 0.25 }])
    );

    expect(sendControlValues(instance, [127])).toEqual([0.25]);
  });

  it('removes a mapping that is in use', () => {
    const instance = createMappedInstance(SIZE_MAPPING);
    sendControlValues(instance, [0]);

    instance.setMidiMappings(serializeMidiMappings([]));

    expect(sendControlValues(instance, [127])).toEqual([0]);
  });

  it('reaches every instance in the process', () => {
    const otherInstance = createInstance();

    createMappedInstance(SIZE_MAPPING);

    expect(sendControlValues(otherInstance, [127])).toEqual([1]);
  });
});
