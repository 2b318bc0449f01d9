#pragma once

#include <array>
#include <atomic>
#include <cstdint>
#include <optional>

#include "plugin/midi_binding.h"
#include "plugin/midi_mapping.h"
#include "plugin/parameter_store.h"
#include "plugin/triple_buffer.h"

namespace braidlight {

/// Sends each MIDI message to the parameters that it is mapped to, or to Learn. No method locks or
/// allocates.
class MidiRouter {
 public:
  explicit MidiRouter(ParameterStore& store) : store_(store) {}

  /// Takes effect from the next message. One thread at a time.
  void setMappings(const MidiMappingTable& mappings) { mappings_.writeValue(mappings); }

  /// Suspends the mappings and captures the next control that suits `parameter`. Any thread.
  void startLearn(const ParameterDefinition& parameter);

  /// Any thread.
  void stopLearn();

  /// Any thread.
  [[nodiscard]] std::optional<MidiControl> getLastControl() const;

  /// Returns the first eligible control since `startLearn`. Any thread.
  [[nodiscard]] std::optional<MidiControl> getLearnedControl() const;

  /// Render thread.
  void routeMessage(const MidiMessage& message);

 private:
  enum class CaptureStatus : std::uint8_t { kIdle, kAwaitingController, kAwaitingAny, kCaptured };

  /// One machine word, so that the status and the control change together.
  struct alignas(std::uint32_t) Capture {
    CaptureStatus status;
    MidiControl control;
  };
  static_assert(std::atomic<Capture>::is_always_lock_free);

  static std::optional<MidiControl> getCapturedControl(Capture capture);
  void captureControl(Capture learnCapture, const MidiMessage& message);
  void updateBindings();

  ParameterStore& store_;
  TripleBuffer<MidiMappingTable> mappings_;
  std::array<std::optional<MidiBinding>, kParameterCount> bindings_;
  std::atomic<Capture> lastCapture_{Capture{CaptureStatus::kIdle, {}}};
  std::atomic<Capture> learnCapture_{Capture{CaptureStatus::kIdle, {}}};
};

}  // namespace braidlight
