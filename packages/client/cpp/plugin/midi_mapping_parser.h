#pragma once

#include <span>

#include "plugin/midi_mapping.h"
#include "plugin/stored_record.h"

namespace braidlight {

/// Validates the stored mappings by the rules of `parseMidiMappings` in packages/logic: an invalid
/// entry, or a second one for a parameter, is skipped, and an unknown version gives an empty table.
/// `document` is the top-level JSON object and `entries` are the objects of its `mappings` array.
/// Not on the render thread.
MidiMappingTable parseMidiMappings(const StoredRecord& document,
                                   std::span<const StoredRecord> entries);

}  // namespace braidlight
