#include "js_writers.h"

#include <array>
#include <span>

namespace braidlight {
namespace {

/// Indexed by `ParameterEventType`.
constexpr std::array<const char*, 3> kEventTypeNames{"value", "gestureBegin", "gestureEnd"};

Napi::Value writeNumbers(Napi::Env env, std::span<const float> numbers) {
  auto array = Napi::Array::New(env);
  for (std::uint32_t index = 0; index < numbers.size(); ++index) {
    array.Set(index, numbers[index]);
  }
  return array;
}

Napi::Value writeMidiControl(Napi::Env env, MidiControl control) {
  auto object = Napi::Object::New(env);
  object.Set("isNote", control.isNote);
  object.Set("channel", control.channel);
  object.Set("number", control.number);
  return object;
}

}  // namespace

Napi::Value writeSnapshot(Napi::Env env, const Snapshot& snapshot) {
  auto object = Napi::Object::New(env);
  object.Set("appliedCommandCount", snapshot.appliedCommandCount);
  object.Set("baseValues", writeNumbers(env, snapshot.baseValues));
  object.Set("modulatedValues", writeNumbers(env, snapshot.modulatedValues));
  object.Set("orbitOutputs", writeNumbers(env, snapshot.orbitOutputs));
  object.Set("wetLevel", snapshot.wetLevel);
  object.Set("hasHostTempo", snapshot.hasHostTempo);
  object.Set("isModified", snapshot.isModified);
  object.Set("presetRevision", snapshot.presetRevision);
  object.Set("visualModeIndex", static_cast<int>(snapshot.visualMode));
  if (snapshot.lastMidiControl) {
    object.Set("lastMidiControl", writeMidiControl(env, *snapshot.lastMidiControl));
  }
  if (snapshot.learnedMidiControl) {
    object.Set("learnedMidiControl", writeMidiControl(env, *snapshot.learnedMidiControl));
  }
  return object;
}

Napi::Value writeLoadedPreset(Napi::Env env, const std::optional<LoadedPreset>& preset) {
  if (!preset) {
    return env.Null();
  }
  auto object = Napi::Object::New(env);
  object.Set("id", preset->id);
  object.Set("name", preset->name);
  object.Set("values", writeNumbers(env, preset->values));
  return object;
}

Napi::Value writeStoredRecord(Napi::Env env, const StoredRecord& record) {
  auto object = Napi::Object::New(env);
  for (const auto& [key, value] : record) {
    if (const auto* number = std::get_if<double>(&value)) {
      object.Set(key, *number);
    } else if (const auto* text = std::get_if<std::string>(&value)) {
      object.Set(key, *text);
    }
  }
  return object;
}

Napi::Value writeParameterEvent(Napi::Env env, const ParameterEvent& event) {
  auto object = Napi::Object::New(env);
  object.Set("type", kEventTypeNames[static_cast<int>(event.type)]);
  object.Set("address", event.address);
  object.Set("value", event.value);
  return object;
}

}  // namespace braidlight
