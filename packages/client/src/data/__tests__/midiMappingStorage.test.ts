import { createMidiMapping } from '@braidlight/logic';
import { randomUUID } from 'node:crypto';

import { MemoryKeyValueStorage } from '../../../test/MemoryKeyValueStorage';
import { writeMidiMappings } from '../midiMappingStorage';

it('keeps a copy of unreadable mappings through later writes', () => {
  const storage = new MemoryKeyValueStorage();
  const control = { isNote: false, channel: 1, number: 21 };
  storage.setString('midiMappings', '{"formatVersion":2}');

  writeMidiMappings(storage, [
    createMidiMapping(randomUUID(), 'size', control)
  ]);
  writeMidiMappings(storage, []);

  expect(storage.getString('unreadableMidiMappings')).toBe(
    '{"formatVersion":2}'
  );
});
