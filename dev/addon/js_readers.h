#pragma once

#include <napi.h>

#include <vector>

#include "plugin/plugin_instance.h"

// Conversions from JavaScript values. Each throws a JavaScript error for a value of the wrong type.

namespace braidlight {

double readNumber(Napi::Value value);

/// Returns -1 for a number that is not an index.
int readIndex(Napi::Value value);

/// `Number` is double or std::uint32_t.
template <typename Number>
std::vector<Number> readNumbers(Napi::Value value) {
  const auto array = value.As<Napi::Array>();
  std::vector<Number> numbers(array.Length());
  for (std::uint32_t index = 0; index < numbers.size(); ++index) {
    numbers[index] = array.Get(index).As<Napi::Number>();
  }
  return numbers;
}

PresetValues readPresetValues(Napi::Value value);

LoadedPreset readLoadedPreset(Napi::Value value);

/// Returns an empty record for a value that is not an object.
StoredRecord readStoredRecord(Napi::Value value);

/// Returns an empty table for text that is not JSON.
MidiMappingTable readMidiMappings(Napi::Value jsonText);

Transport readTransport(Napi::Value value);

RenderBuffers readRenderBuffers(Napi::Value inputs, Napi::Value outputs);

}  // namespace braidlight
