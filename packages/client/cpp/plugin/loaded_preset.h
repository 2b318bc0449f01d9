#pragma once

#include <optional>
#include <string>

#include "plugin/parameter_values.h"

namespace braidlight {

/// The preset that names an instance's sound, and against which "modified" is judged.
struct LoadedPreset {
  std::string id;
  std::string name;
  PresetValues values{};

  bool operator==(const LoadedPreset&) const = default;
};

/// Returns whether `baseValues` differ from the preset's saved values. Any thread.
bool isPresetModified(const LoadedPreset& preset, const ParameterValues& baseValues);

/// Returns the preset's index in `kFactoryPresets`, or nothing for a user preset. Any thread.
std::optional<int> findFactoryPresetIndex(const LoadedPreset& preset);

}  // namespace braidlight
