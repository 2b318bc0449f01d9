#include "plugin/host_state.h"

#include <cmath>
#include <span>
#include <string>

namespace braidlight {
namespace {

constexpr const char* kFormatVersionKey = "formatVersion";
constexpr const char* kVisualModeKey = "visualMode";
constexpr const char* kPresetIdKey = "presetId";
constexpr const char* kPresetNameKey = "presetName";
constexpr const char* kPresetValueKeyPrefix = "preset.";

/// Freeze is not saved because the frozen audio is not; Clear tail is momentary.
bool isSaved(const ParameterDefinition& parameter) {
  return parameter.address != ParameterAddress::kFreezeEnabled &&
         parameter.address != ParameterAddress::kClearTailTrigger;
}

void writeValues(StoredRecord& record, const std::string& keyPrefix,
                 std::span<const float> values) {
  for (std::size_t address = 0; address < values.size(); ++address) {
    if (isSaved(kParameters[address])) {
      record[keyPrefix + kParameters[address].key] = static_cast<double>(values[address]);
    }
  }
}

void readValues(const StoredRecord& record, const std::string& keyPrefix, std::span<float> values) {
  for (std::size_t address = 0; address < values.size(); ++address) {
    const ParameterDefinition& parameter = kParameters[address];
    const auto* number = findField<double>(record, keyPrefix + parameter.key);
    const bool isUsable = isSaved(parameter) && number != nullptr && std::isfinite(*number);
    values[address] = isUsable ? constrainValue(parameter, *number) : parameter.defaultValue;
  }
}

std::optional<LoadedPreset> readPreset(const StoredRecord& record) {
  const auto* id = findField<std::string>(record, kPresetIdKey);
  const auto* name = findField<std::string>(record, kPresetNameKey);
  if (id == nullptr || name == nullptr) {
    return std::nullopt;
  }
  LoadedPreset preset{*id, *name};
  readValues(record, kPresetValueKeyPrefix, preset.values);
  return preset;
}

}  // namespace

StoredRecord serializeHostState(const HostState& state) {
  StoredRecord record;
  record[kFormatVersionKey] = static_cast<double>(kHostStateFormatVersion);
  record[kVisualModeKey] = static_cast<double>(state.visualMode);
  writeValues(record, "", state.values);
  if (state.preset) {
    record[kPresetIdKey] = state.preset->id;
    record[kPresetNameKey] = state.preset->name;
    writeValues(record, kPresetValueKeyPrefix, state.preset->values);
  }
  return record;
}

std::optional<HostState> parseHostState(const StoredRecord& record) {
  // A later version is read for the keys that this one knows, so that its session still opens.
  const auto* formatVersion = findField<double>(record, kFormatVersionKey);
  const bool hasFormatVersion = formatVersion != nullptr && *formatVersion >= 1.0;
  if (!hasFormatVersion) {
    return std::nullopt;
  }
  HostState state;
  readValues(record, "", state.values);
  state.preset = readPreset(record);
  if (const auto* index = findField<double>(record, kVisualModeKey)) {
    state.visualMode = convertToVisualMode(convertToIndex(*index)).value_or(state.visualMode);
  }
  return state;
}

std::optional<VisualMode> convertToVisualMode(int index) {
  if (index < 0 || index > static_cast<int>(VisualMode::kStill)) {
    return std::nullopt;
  }
  return static_cast<VisualMode>(index);
}

}  // namespace braidlight
