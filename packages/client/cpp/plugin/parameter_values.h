#pragma once

#include <array>
#include <span>

#include "plugin/generated/parameter_table.h"

// Any thread may call the functions of this file.

namespace braidlight {

/// Indexed by address.
using ParameterValues = std::array<float, kParameterCount>;
using PresetValues = std::array<float, kPresetValueCount>;
using SoundValues = std::array<float, kSoundParameterCount>;

constexpr int getIndex(ParameterAddress address) { return static_cast<int>(address); }

constexpr bool isValidAddress(int address) { return address >= 0 && address < kParameterCount; }

/// Returns the state of a boolean parameter.
constexpr bool isEnabled(const ParameterValues& values, ParameterAddress address) {
  return values[getIndex(address)] != 0.0F;
}

/// Returns whether presets and Orbits must leave the parameter alone. Only Mix has a lock.
constexpr bool isLocked(const ParameterValues& values, int address) {
  return address == getIndex(ParameterAddress::kMix) &&
         isEnabled(values, ParameterAddress::kMixLockEnabled);
}

/// Converts a JavaScript number to an address, id or index. Returns -1 unless `number` is a
/// non-negative integer that fits an int.
int convertToIndex(double number);

/// Clamps a finite `value` to the parameter's range, and rounds it if the parameter is discrete.
float constrainValue(const ParameterDefinition& parameter, double value);

/// Returns the knob position of `value`, from 0 to 1.
float convertValueToPosition(const ParameterDefinition& parameter, float value);

/// Returns the value at a knob position. A `position` outside 0 to 1 gives the nearer limit.
float convertPositionToValue(const ParameterDefinition& parameter, float position);

/// Constrains `numbers`, indexed by address. A missing or non-finite entry takes its default.
PresetValues createPresetValues(std::span<const double> numbers);

}  // namespace braidlight
