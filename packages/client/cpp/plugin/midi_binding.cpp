#include "plugin/midi_binding.h"

#include <algorithm>
#include <cmath>

#include "plugin/parameter_values.h"

namespace braidlight {
namespace {

/// A MIDI switch controller is off up to value 63 and on from value 64.
constexpr float kSwitchThreshold = 0.5F;
/// A pressed control is released below value 32, so that jitter around 64 is not a second press.
constexpr float kReleaseThreshold = 0.25F;
/// One step of a 7-bit controller.
constexpr float kPickupTolerance = 1.0F / kMaxMidiDataByte;

}  // namespace

MidiBinding::MidiBinding(const ParameterDefinition& parameter, const MidiMapping& mapping)
    : parameter_(parameter),
      mapping_(mapping),
      minKnobPosition_(convertValueToPosition(parameter, mapping.min)),
      maxKnobPosition_(convertValueToPosition(parameter, mapping.max)) {}

bool MidiBinding::matchesControl(MidiControl control) const {
  if (mapping_.control.channel == kOmniChannel) {
    control.channel = kOmniChannel;
  }
  return control == mapping_.control;
}

std::optional<float> MidiBinding::applyControlPosition(float controlPosition, float currentValue) {
  const std::optional<float> value = computeValue(controlPosition, currentValue);
  trackControlPosition(controlPosition);
  previousValue_ = value;
  return value;
}

void MidiBinding::trackControlPosition(float controlPosition) {
  previousControlPosition_ = controlPosition;
  isPressed_ = controlPosition >= (isPressed_ ? kReleaseThreshold : kSwitchThreshold);
  previousValue_ = std::nullopt;
}

float MidiBinding::convertControlPositionToValue(float controlPosition) const {
  // A round trip through knob position would miss a logarithmic limit by a rounding error.
  if (controlPosition == 0.0F || controlPosition == 1.0F) {
    return constrainValue(parameter_, controlPosition == 0.0F ? mapping_.min : mapping_.max);
  }
  return convertPositionToValue(parameter_,
                                std::lerp(minKnobPosition_, maxKnobPosition_, controlPosition));
}

float MidiBinding::convertValueToControlPosition(float value) const {
  if (minKnobPosition_ == maxKnobPosition_) {
    return 0.0F;
  }
  const float offset = convertValueToPosition(parameter_, value) - minKnobPosition_;
  return std::clamp(offset / (maxKnobPosition_ - minKnobPosition_), 0.0F, 1.0F);
}

std::optional<float> MidiBinding::computeValue(float controlPosition, float currentValue) const {
  if (mapping_.controlMode == MidiControlMode::kToggle) {
    if (!isPress(controlPosition)) {
      return std::nullopt;
    }
    const bool isNearerToMax = convertValueToControlPosition(currentValue) >= kSwitchThreshold;
    return convertControlPositionToValue(isNearerToMax ? 0.0F : 1.0F);
  }
  if (mapping_.controlMode == MidiControlMode::kPickup &&
      !isPickedUp(controlPosition, currentValue)) {
    return std::nullopt;
  }
  // Clear tail turns itself off, so every further message of a pressed pedal would trigger it.
  if (parameter_.address == ParameterAddress::kClearTailTrigger &&
      controlPosition >= kSwitchThreshold && !isPress(controlPosition)) {
    return std::nullopt;
  }
  return convertControlPositionToValue(controlPosition);
}

bool MidiBinding::isPress(float controlPosition) const {
  // Some buttons send their maximum on every press and nothing on release.
  const bool isRepeatedMaximum = controlPosition == 1.0F && previousControlPosition_ == 1.0F;
  const bool isRisingEdge = controlPosition >= kSwitchThreshold && !isPressed_;
  return isRisingEdge || isRepeatedMaximum;
}

bool MidiBinding::isPickedUp(float controlPosition, float currentValue) const {
  if (previousValue_ == currentValue ||
      convertControlPositionToValue(controlPosition) == currentValue) {
    return true;
  }
  // A fast movement skips steps, so crossing the current value counts as reaching it.
  const float currentPosition = convertValueToControlPosition(currentValue);
  const float distance = controlPosition - currentPosition;
  const float previousDistance =
      previousControlPosition_.value_or(controlPosition) - currentPosition;
  return std::abs(distance) < kPickupTolerance || distance * previousDistance <= 0.0F;
}

}  // namespace braidlight
