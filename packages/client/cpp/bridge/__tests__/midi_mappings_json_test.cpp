#include "bridge/midi_mappings_json.h"

#include <gtest/gtest.h>

#include <optional>
#include <string>

#include "plugin/parameter_values.h"

namespace braidlight {
namespace {

constexpr const char* kSizeEntry = R"({"id": "0b0e7a52-6a1c-4d0b-9d55-3f6f1c2a7e10",
    "paramKey": "size", "channel": 3, "cc": 21, "min": 0.25, "max": 1, "controlMode": "pickup"})";
constexpr MidiMapping kSizeMapping{.control = {.isNote = false, .channel = 3, .number = 21},
                                   .min = 0.25F,
                                   .max = 1.0F,
                                   .controlMode = MidiControlMode::kPickup};

std::optional<MidiMapping> parseMapping(const std::string& entries, ParameterAddress address) {
  const std::string document = R"({"formatVersion": 1, "mappings": [)" + entries + "]}";
  return parseMidiMappingsJson(document)[getIndex(address)];
}

TEST(MidiMappingsJson, ReadsAControllerMapping) {
  EXPECT_EQ(parseMapping(kSizeEntry, ParameterAddress::kSize), kSizeMapping);
}

TEST(MidiMappingsJson, ReadsAnOmniNoteMapping) {
  const std::string entry = R"({"id": "0b0e7a52-6a1c-4d0b-9d55-3f6f1c2a7e10",
      "paramKey": "freezeEnabled", "channel": "omni", "noteNumber": 36, "min": 0, "max": 1,
      "controlMode": "toggle"})";
  const MidiMapping expected{.control = {.isNote = true, .channel = kOmniChannel, .number = 36},
                             .min = 0.0F,
                             .max = 1.0F,
                             .controlMode = MidiControlMode::kToggle};

  EXPECT_EQ(parseMapping(entry, ParameterAddress::kFreezeEnabled), expected);
}

TEST(MidiMappingsJson, SkipsEntriesThatAreNotObjects) {
  const std::string entries = std::string(R"(null, 7, "size", [], )") + kSizeEntry;

  EXPECT_EQ(parseMapping(entries, ParameterAddress::kSize), kSizeMapping);
}

TEST(MidiMappingsJson, DoesNotCoerceAFieldToANumber) {
  for (const char* controllerNumber : {R"("21")", "true", "null", "[21]"}) {
    const std::string entry = std::string(R"({"id": "0b0e7a52-6a1c-4d0b-9d55-3f6f1c2a7e10",
        "paramKey": "size", "channel": 1, "min": 0, "max": 1, "cc": )") +
                              controllerNumber + "}";

    EXPECT_EQ(parseMapping(entry, ParameterAddress::kSize), std::nullopt) << controllerNumber;
  }
}

TEST(MidiMappingsJson, ReturnsNoMappingsForAnotherFormatVersion) {
  const std::string document =
      std::string(R"({"formatVersion": 2, "mappings": [)") + kSizeEntry + "]}";

  EXPECT_EQ(parseMidiMappingsJson(document), MidiMappingTable{});
}

TEST(MidiMappingsJson, ReturnsNoMappingsForAMalformedDocument) {
  for (const char* document : {"", "{", "null", "[]", R"({"formatVersion": 1})",
                               R"({"formatVersion": 1, "mappings": {}})"}) {
    EXPECT_EQ(parseMidiMappingsJson(document), MidiMappingTable{}) << document;
  }
}

}  // namespace
}  // namespace braidlight
