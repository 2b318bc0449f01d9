import {
  MIDI_MAPPINGS_STORAGE_KEY,
  parseMidiMappings,
  serializeMidiMappings,
  type MidiMapping
} from '@braidlight/logic';

import type { KeyValueStorage } from '../app/services';
import { publishStoreChange } from './storeChanges';

const UNREADABLE_MAPPINGS_STORAGE_KEY = 'unreadableMidiMappings';

export function readMidiMappings(storage: KeyValueStorage): MidiMapping[] {
  return parseMidiMappings(storage.getString(MIDI_MAPPINGS_STORAGE_KEY));
}

/** Copies the stored text to its own key if parsing drops any of it, as for a later format. */
function preserveUnreadableMappings(storage: KeyValueStorage): void {
  const text = storage.getString(MIDI_MAPPINGS_STORAGE_KEY);
  if (text && text !== serializeMidiMappings(parseMidiMappings(text))) {
    storage.setString(UNREADABLE_MAPPINGS_STORAGE_KEY, text);
  }
}

/** @throws if `storage` rejects the write. */
export function writeMidiMappings(
  storage: KeyValueStorage,
  mappings: readonly MidiMapping[]
): void {
  preserveUnreadableMappings(storage);
  storage.setString(MIDI_MAPPINGS_STORAGE_KEY, serializeMidiMappings(mappings));
  publishStoreChange('midiMappings');
}
