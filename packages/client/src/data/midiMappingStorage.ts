import {
  MIDI_MAPPINGS_STORAGE_KEY,
  parseMidiMappings,
  serializeMidiMappings,
  type MidiMapping
} from '@braidlight/logic';

import type { KeyValueStorage } from '../app/services';
import { publishStoreChange } from './storeChanges';

export function readMidiMappings(storage: KeyValueStorage): MidiMapping[] {
  return parseMidiMappings(storage.getString(MIDI_MAPPINGS_STORAGE_KEY));
}

/** @throws if `storage` rejects the write. */
export function writeMidiMappings(
  storage: KeyValueStorage,
  mappings: readonly MidiMapping[]
): void {
  storage.setString(MIDI_MAPPINGS_STORAGE_KEY, serializeMidiMappings(mappings));
  publishStoreChange('midiMappings');
}
