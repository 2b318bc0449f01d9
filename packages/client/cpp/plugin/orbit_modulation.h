#pragma once

#include <array>

#include "plugin/parameter_values.h"

// Any thread may call the functions of this file.

namespace braidlight {

inline constexpr int kOrbitCount = 2;

/// Each Orbit's wave, from -1 to 1, before depth.
using OrbitOutputs = std::array<float, kOrbitCount>;

struct OrbitSettings {
  bool isEnabled = false;
  OrbitMode mode = OrbitMode::kFree;
  float rateHz = 0.0F;
  int syncDivisionIndex = 0;
  float depth = 0.0F;
  int targetAddress = 0;
};

OrbitSettings readOrbitSettings(const ParameterValues& baseValues, int orbitIndex);

/// Offsets each enabled Orbit's target by depth * output, in knob position. Two offsets on one
/// target add before the result is clamped, and a locked Mix has none.
SoundValues applyModulation(const ParameterValues& baseValues, const OrbitOutputs& outputs);

}  // namespace braidlight
