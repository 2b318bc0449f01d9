#pragma once

#include <string>

#include "plugin/midi_mapping.h"

namespace braidlight {

/// Parses the output of `serializeMidiMappings` in packages/logic. Text that is not such a document
/// gives an empty table. Not on the render thread.
MidiMappingTable parseMidiMappingsJson(const std::string& mappingsJson);

}  // namespace braidlight
