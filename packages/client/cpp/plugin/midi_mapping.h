#pragma once

#include <array>
#include <cstdint>
#include <optional>

#include "plugin/generated/midi_format.h"
#include "plugin/generated/parameter_table.h"
#include "plugin/midi_message.h"

namespace braidlight {

/// The channel of a mapping that responds to every channel.
inline constexpr std::uint8_t kOmniChannel = 0;

struct MidiMapping {
  MidiControl control;
  /// The parameter values at the two ends of the control's travel. `min` above `max` inverts it.
  float min = 0.0F;
  float max = 1.0F;
  MidiControlMode controlMode = MidiControlMode::kAbsolute;

  bool operator==(const MidiMapping&) const = default;
};

/// Indexed by address, since a parameter has at most one mapping.
using MidiMappingTable = std::array<std::optional<MidiMapping>, kParameterCount>;

}  // namespace braidlight
