#include "bridge/midi_mappings_json.h"

#include <folly/dynamic.h>
#include <folly/json.h>

#include <exception>
#include <vector>

#include "plugin/midi_mapping_parser.h"

namespace braidlight {
namespace {

StoredValue convertToStoredValue(const folly::dynamic& value) {
  if (value.isNumber()) {
    return value.asDouble();
  }
  if (value.isString()) {
    return value.getString();
  }
  return std::monostate{};
}

/// Returns an empty record unless `value` is an object.
StoredRecord convertToStoredRecord(const folly::dynamic& value) {
  StoredRecord record;
  if (value.isObject()) {
    for (const auto& [key, field] : value.items()) {
      record[key.getString()] = convertToStoredValue(field);
    }
  }
  return record;
}

}  // namespace

MidiMappingTable parseMidiMappingsJson(const std::string& mappingsJson) {
  try {
    const folly::dynamic document = folly::parseJson(mappingsJson);
    std::vector<StoredRecord> entries;
    for (const folly::dynamic& entry : document.at("mappings")) {
      entries.push_back(convertToStoredRecord(entry));
    }
    return parseMidiMappings(convertToStoredRecord(document), entries);
  } catch (const std::exception&) {
    // folly throws for invalid JSON, and for a document without a `mappings` array.
    return {};
  }
}

}  // namespace braidlight
