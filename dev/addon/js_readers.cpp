#include "js_readers.h"

#include <string>

#include "plugin/host_buffers.h"
#include "plugin/midi_mapping_parser.h"

namespace braidlight {
namespace {

/// Returns undefined for text that is not JSON.
Napi::Value parseJson(Napi::Value text) {
  const auto json = text.Env().Global().Get("JSON").As<Napi::Object>();
  try {
    return json.Get("parse").As<Napi::Function>().Call({text});
  } catch (const Napi::Error&) {
    return text.Env().Undefined();
  }
}

/// Leaves `number` alone if `value` is undefined.
void readOptionalNumber(Napi::Value value, double& number) {
  if (!value.IsUndefined()) {
    number = readNumber(value);
  }
}

float* readChannel(const Napi::Array& channels, std::uint32_t index, std::size_t frameCount) {
  auto channel = channels.Get(index).As<Napi::Float32Array>();
  if (channel.TypedArrayType() != napi_float32_array || channel.ElementLength() != frameCount) {
    throw Napi::TypeError::New(channels.Env(), "every channel must be a Float32Array of length " +
                                                   std::to_string(frameCount));
  }
  return channel.Data();
}

}  // namespace

double readNumber(Napi::Value value) { return value.As<Napi::Number>().DoubleValue(); }

int readIndex(Napi::Value value) { return convertToIndex(readNumber(value)); }

PresetValues readPresetValues(Napi::Value value) {
  return createPresetValues(readNumbers<double>(value));
}

LoadedPreset readLoadedPreset(Napi::Value value) {
  const auto object = value.As<Napi::Object>();
  return {object.Get("id").As<Napi::String>(), object.Get("name").As<Napi::String>(),
          readPresetValues(object.Get("values"))};
}

StoredRecord readStoredRecord(Napi::Value value) {
  StoredRecord record;
  if (!value.IsObject()) {
    return record;
  }
  const auto object = value.As<Napi::Object>();
  for (const auto& [key, property] : object) {
    const Napi::Value field = property;
    StoredValue& storedValue = record[key.ToString()];
    if (field.IsNumber()) {
      storedValue = readNumber(field);
    } else if (field.IsString()) {
      storedValue = field.As<Napi::String>().Utf8Value();
    }
  }
  return record;
}

MidiMappingTable readMidiMappings(Napi::Value jsonText) {
  const Napi::Value document = parseJson(jsonText);
  std::vector<StoredRecord> entries;
  if (document.IsObject() && document.As<Napi::Object>().Get("mappings").IsArray()) {
    const auto array = document.As<Napi::Object>().Get("mappings").As<Napi::Array>();
    for (std::uint32_t index = 0; index < array.Length(); ++index) {
      entries.push_back(readStoredRecord(array.Get(index)));
    }
  }
  return parseMidiMappings(readStoredRecord(document), entries);
}

Transport readTransport(Napi::Value value) {
  Transport transport;
  if (value.IsUndefined()) {
    return transport;
  }
  const auto object = value.As<Napi::Object>();
  transport.tempoBpm = readNumber(object.Get("tempoBpm"));
  transport.beatPosition = readNumber(object.Get("beatPosition"));
  transport.isPlaying = object.Get("isPlaying").As<Napi::Boolean>();
  readOptionalNumber(object.Get("timeSignatureNumerator"), transport.timeSignatureNumerator);
  readOptionalNumber(object.Get("timeSignatureDenominator"), transport.timeSignatureDenominator);
  readOptionalNumber(object.Get("downbeatPosition"), transport.downbeatPosition);
  return transport;
}

RenderBuffers readRenderBuffers(Napi::Value inputs, Napi::Value outputs) {
  const auto inputChannels = inputs.As<Napi::Array>();
  const auto outputChannels = outputs.As<Napi::Array>();
  const auto inputCount = static_cast<int>(inputChannels.Length());
  const auto outputCount = static_cast<int>(outputChannels.Length());
  if (!isSupportedChannelLayout({inputCount, outputCount})) {
    throw Napi::RangeError::New(
        inputs.Env(), "channel counts must be 1 to 1, 1 to 2 or 2 to 2, got " +
                          std::to_string(inputCount) + " to " + std::to_string(outputCount));
  }
  const std::size_t frameCount = inputChannels.Get(0U).As<Napi::Float32Array>().ElementLength();
  return {
      .inputLeft = readChannel(inputChannels, 0, frameCount),
      .inputRight = readChannel(inputChannels, inputCount - 1, frameCount),
      .outputLeft = readChannel(outputChannels, 0, frameCount),
      .outputRight = outputCount == 1 ? nullptr : readChannel(outputChannels, 1, frameCount),
      .frameCount = static_cast<int>(frameCount),
  };
}

}  // namespace braidlight
