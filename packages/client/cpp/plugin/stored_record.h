#pragma once

#include <map>
#include <string>
#include <variant>

namespace braidlight {

/// A field of a JSON object or a property list. `std::monostate` stands for a value of any other
/// type: null, a boolean, an array or an object.
using StoredValue = std::variant<std::monostate, double, std::string>;

/// A JSON object or a property list dictionary, before validation.
using StoredRecord = std::map<std::string, StoredValue>;

/// Returns null if `key` is absent or its value is not a `Value`. Not on the render thread.
template <typename Value>
const Value* findField(const StoredRecord& record, const std::string& key) {
  const auto entry = record.find(key);
  return entry == record.end() ? nullptr : std::get_if<Value>(&entry->second);
}

}  // namespace braidlight
