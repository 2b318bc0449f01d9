#pragma once

#include <optional>

#include "plugin/loaded_preset.h"
#include "plugin/parameter_values.h"
#include "plugin/stored_record.h"

// The functions of this file allocate: not on the render thread.

namespace braidlight {

inline constexpr int kHostStateFormatVersion = 1;

/// What a host saves with its session. docs/host-and-midi.md lists the stored keys.
struct HostState {
  ParameterValues values{};
  std::optional<LoadedPreset> preset;
  VisualMode visualMode = VisualMode::kExpressive;
};

/// Returns a flat record of numbers and strings, without Freeze and Clear tail.
StoredRecord serializeHostState(const HostState& state);

/// Ignores unknown keys, clamps out-of-range values, and uses the default for a missing or
/// non-finite value. Returns nothing if `record` has no `formatVersion` of 1 or above.
std::optional<HostState> parseHostState(const StoredRecord& record);

/// Returns nothing if `index` is not a `VisualMode`.
std::optional<VisualMode> convertToVisualMode(int index);

}  // namespace braidlight
