import {
  assignMidiMapping,
  createMidiMapping,
  findConflictingMappings
} from '../midiMappingRules';
import type { MidiMapping } from '../midiMappingSchema';

const sizeMapping: MidiMapping = {
  id: 'id',
  paramKey: 'size',
  channel: 3,
  cc: 21,
  min: 0,
  max: 1,
  controlMode: 'absolute'
};
const mixMapping: MidiMapping = { ...sizeMapping, paramKey: 'mix' };

describe('createMidiMapping', () => {
  it('binds a control change on its channel across the full range', () => {
    expect(
      createMidiMapping('id', 'size', { isNote: false, channel: 3, number: 21 })
    ).toEqual(sizeMapping);
  });

  it.each([
    ['freezeEnabled', 'toggle'],
    ['clearTailTrigger', 'absolute']
  ] as const)('binds a note on %s as %s', (paramKey, controlMode) => {
    const mapping = createMidiMapping('id', paramKey, {
      isNote: true,
      channel: 10,
      number: 36
    });

    expect(mapping).toMatchObject({ noteNumber: 36, controlMode });
  });
});

describe('findConflictingMappings', () => {
  it.each([
    [3, 3, 1],
    [3, 4, 0],
    [3, 'omni', 1],
    ['omni', 4, 1]
  ] as const)(
    'between channels %s and %s finds %d',
    (channel, candidateChannel, expectedCount) => {
      const conflicts = findConflictingMappings([{ ...sizeMapping, channel }], {
        ...mixMapping,
        channel: candidateChannel
      });

      expect(conflicts).toHaveLength(expectedCount);
    }
  );

  it('separates a note from the control change with the same number', () => {
    expect(
      findConflictingMappings([sizeMapping], {
        ...mixMapping,
        cc: undefined,
        noteNumber: 21
      })
    ).toEqual([]);
  });

  it('ignores the previous mapping of the same parameter', () => {
    expect(findConflictingMappings([sizeMapping], sizeMapping)).toEqual([]);
  });
});

describe('assignMidiMapping', () => {
  it('removes a conflicting mapping', () => {
    expect(assignMidiMapping([sizeMapping], mixMapping)).toEqual([mixMapping]);
  });

  it('replaces the previous mapping of the parameter', () => {
    expect(assignMidiMapping([{ ...sizeMapping, cc: 7 }], sizeMapping)).toEqual(
      [sizeMapping]
    );
  });
});
