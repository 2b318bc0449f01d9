#include "plugin/loaded_preset.h"

#include <cmath>

#include "plugin/generated/factory_presets.h"

namespace braidlight {
namespace {

/// In knob position. Half a step of a 7-bit controller (1 / 254), so that a controller or a finger
/// can return to a saved value that lies between two of its steps.
constexpr float kModifiedTolerance = 0.004F;

}  // namespace

bool isPresetModified(const LoadedPreset& preset, const ParameterValues& baseValues) {
  for (int address = 0; address < kPresetValueCount; ++address) {
    const ParameterDefinition& parameter = kParameters[address];
    const float distance = convertValueToPosition(parameter, baseValues[address]) -
                           convertValueToPosition(parameter, preset.values[address]);
    if (std::abs(distance) > kModifiedTolerance && !isLocked(baseValues, address)) {
      return true;
    }
  }
  return false;
}

std::optional<int> findFactoryPresetIndex(const LoadedPreset& preset) {
  for (int index = 0; index < std::ssize(kFactoryPresets); ++index) {
    if (preset.id == kFactoryPresets[index].id) {
      return index;
    }
  }
  return std::nullopt;
}

}  // namespace braidlight
