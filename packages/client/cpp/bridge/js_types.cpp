#include "bridge/js_types.h"

#include <span>

namespace braidlight {
namespace {

JsNumbers convertToJs(std::span<const float> values) { return {values.begin(), values.end()}; }

std::optional<JsMidiControl> convertToJs(const std::optional<MidiControl>& control) {
  if (!control) {
    return std::nullopt;
  }
  return JsMidiControl{.isNote = control->isNote,
                       .channel = static_cast<double>(control->channel),
                       .number = static_cast<double>(control->number)};
}

}  // namespace

JsSnapshot convertToJs(const Snapshot& snapshot) {
  return {.appliedCommandCount = static_cast<double>(snapshot.appliedCommandCount),
          .baseValues = convertToJs(snapshot.baseValues),
          .modulatedValues = convertToJs(snapshot.modulatedValues),
          .orbitOutputs = convertToJs(snapshot.orbitOutputs),
          .wetLevel = snapshot.wetLevel,
          .hasHostTempo = snapshot.hasHostTempo,
          .isModified = snapshot.isModified,
          .presetRevision = static_cast<double>(snapshot.presetRevision),
          .visualModeIndex = static_cast<double>(snapshot.visualMode),
          .lastMidiControl = convertToJs(snapshot.lastMidiControl),
          .learnedMidiControl = convertToJs(snapshot.learnedMidiControl)};
}

std::optional<JsLoadedPreset> convertToJs(const std::optional<LoadedPreset>& preset) {
  if (!preset) {
    return std::nullopt;
  }
  return JsLoadedPreset{
      .id = preset->id, .name = preset->name, .values = convertToJs(preset->values)};
}

LoadedPreset convertFromJs(const JsLoadedPreset& preset) {
  return {.id = preset.id, .name = preset.name, .values = createPresetValues(preset.values)};
}

}  // namespace braidlight
