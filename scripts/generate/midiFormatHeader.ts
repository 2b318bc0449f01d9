import {
  MIDI_CONTROL_MODES,
  MIDI_MAPPINGS_FORMAT_VERSION,
  MIDI_MAPPINGS_STORAGE_KEY
} from '@braidlight/logic';

import { formatArray, formatEnum, formatHeader } from './cppSyntax';

export function formatMidiFormatHeader(): string {
  const modeNames = MIDI_CONTROL_MODES.map((mode) => JSON.stringify(mode));
  return formatHeader(
    ['<array>', '<cstdint>'],
    `
inline constexpr const char* kMidiMappingsStorageKey = ${JSON.stringify(MIDI_MAPPINGS_STORAGE_KEY)};
inline constexpr int kMidiMappingsFormatVersion = ${MIDI_MAPPINGS_FORMAT_VERSION};

${formatEnum('MidiControlMode', MIDI_CONTROL_MODES)}

/// The stored spelling of each MidiControlMode.
${formatArray('const char*', 'kMidiControlModeNames', modeNames)}`
  );
}
