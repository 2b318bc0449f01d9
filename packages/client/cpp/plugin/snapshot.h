#pragma once

#include <cstdint>
#include <optional>

#include "plugin/midi_message.h"
#include "plugin/orbit_modulation.h"
#include "plugin/parameter_values.h"

namespace braidlight {

/// What the view shows. `AudioUnitSnapshot` in src/audio/AudioUnit.ts documents the fields.
struct Snapshot {
  std::uint32_t appliedCommandCount = 0;
  ParameterValues baseValues{};
  SoundValues modulatedValues{};
  OrbitOutputs orbitOutputs{};
  float wetLevel = 0.0F;
  bool hasHostTempo = false;
  bool isModified = false;
  std::uint32_t presetRevision = 0;
  VisualMode visualMode = VisualMode::kExpressive;
  std::optional<MidiControl> lastMidiControl;
  std::optional<MidiControl> learnedMidiControl;
};

}  // namespace braidlight
