#include "plugin/midi_mapping_parser.h"

#include <algorithm>
#include <cctype>
#include <string>
#include <string_view>

#include "plugin/parameter_values.h"

namespace braidlight {
namespace {

bool hasString(const StoredRecord& entry, const char* key, const char* expectedText) {
  const auto* text = findField<std::string>(entry, key);
  return text != nullptr && *text == expectedText;
}

bool hasValidId(const StoredRecord& entry) {
  constexpr std::string_view kUuidPattern = "xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx";
  const auto* id = findField<std::string>(entry, "id");
  return id != nullptr && std::equal(id->begin(), id->end(), kUuidPattern.begin(),
                                     kUuidPattern.end(), [](unsigned char character, char pattern) {
                                       return pattern == '-' ? character == '-'
                                                             : std::isxdigit(character) != 0;
                                     });
}

std::optional<std::uint8_t> readInteger(const StoredRecord& entry, const char* key, int min,
                                        int max) {
  const auto* number = findField<double>(entry, key);
  const int integer = number == nullptr ? -1 : convertToIndex(*number);
  if (integer < min || integer > max) {
    return std::nullopt;
  }
  return static_cast<std::uint8_t>(integer);
}

std::optional<MidiControl> readControl(const StoredRecord& entry,
                                       const ParameterDefinition& parameter) {
  const bool isNote = entry.contains("noteNumber");
  if (isNote && (entry.contains("cc") || parameter.scale != ParameterScale::kBoolean)) {
    return std::nullopt;
  }
  const auto number = readInteger(entry, isNote ? "noteNumber" : "cc", 0, kMaxMidiDataByte);
  const auto channel = hasString(entry, "channel", "omni")
                           ? kOmniChannel
                           : readInteger(entry, "channel", 1, kMidiChannelCount);
  if (!number || !channel) {
    return std::nullopt;
  }
  return MidiControl{isNote, *channel, *number};
}

std::optional<float> readLimit(const StoredRecord& entry, const char* key,
                               const ParameterDefinition& parameter) {
  const auto* number = findField<double>(entry, key);
  if (number == nullptr) {
    return std::nullopt;
  }
  // The comparison is between floats, because the double 0.2 is below the float 0.2.
  const auto limit = static_cast<float>(*number);
  if (limit >= parameter.min && limit <= parameter.max) {
    return limit;
  }
  return std::nullopt;
}

std::optional<MidiControlMode> readControlMode(const StoredRecord& entry) {
  if (!entry.contains("controlMode")) {
    return MidiControlMode::kAbsolute;
  }
  for (std::size_t index = 0; index < kMidiControlModeNames.size(); ++index) {
    if (hasString(entry, "controlMode", kMidiControlModeNames[index])) {
      return static_cast<MidiControlMode>(index);
    }
  }
  return std::nullopt;
}

std::optional<MidiMapping> readMapping(const StoredRecord& entry,
                                       const ParameterDefinition& parameter) {
  const auto control = readControl(entry, parameter);
  const auto min = readLimit(entry, "min", parameter);
  const auto max = readLimit(entry, "max", parameter);
  const auto controlMode = readControlMode(entry);
  if (!hasValidId(entry) || !control || !min || !max || !controlMode) {
    return std::nullopt;
  }
  return MidiMapping{*control, *min, *max, *controlMode};
}

}  // namespace

MidiMappingTable parseMidiMappings(const StoredRecord& document,
                                   std::span<const StoredRecord> entries) {
  MidiMappingTable mappings;
  const auto* formatVersion = findField<double>(document, "formatVersion");
  if (formatVersion == nullptr || *formatVersion != kMidiMappingsFormatVersion) {
    return mappings;
  }
  for (const ParameterDefinition& parameter : kParameters) {
    std::optional<MidiMapping>& mapping = mappings[getIndex(parameter.address)];
    for (const StoredRecord& entry : entries) {
      if (!mapping && hasString(entry, "paramKey", parameter.key)) {
        mapping = readMapping(entry, parameter);
      }
    }
  }
  return mappings;
}

}  // namespace braidlight
