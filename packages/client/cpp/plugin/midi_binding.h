#pragma once

#include <optional>

#include "plugin/midi_mapping.h"

namespace braidlight {

/// One mapping, with the history that the toggle and pickup modes need. Render thread only.
class MidiBinding {
 public:
  MidiBinding(const ParameterDefinition& parameter, const MidiMapping& mapping);

  [[nodiscard]] const MidiMapping& getMapping() const { return mapping_; }

  [[nodiscard]] bool matchesControl(MidiControl control) const;

  /// Returns the parameter's new value, or nothing if it stays at `currentValue`.
  std::optional<float> applyControlPosition(float controlPosition, float currentValue);

  /// Updates the history for a message that must not move the parameter.
  void trackControlPosition(float controlPosition);

 private:
  [[nodiscard]] float convertControlPositionToValue(float controlPosition) const;
  [[nodiscard]] float convertValueToControlPosition(float value) const;
  [[nodiscard]] std::optional<float> computeValue(float controlPosition, float currentValue) const;
  [[nodiscard]] bool isPress(float controlPosition) const;
  [[nodiscard]] bool isPickedUp(float controlPosition, float currentValue) const;

  const ParameterDefinition& parameter_;
  MidiMapping mapping_;
  float minKnobPosition_;
  float maxKnobPosition_;
  std::optional<float> previousControlPosition_;
  bool isPressed_ = false;
  /// The value that the previous message produced, if it produced one.
  std::optional<float> previousValue_;
};

}  // namespace braidlight
