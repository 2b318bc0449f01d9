#pragma once

#include <array>
#include <cstdint>
#include <vector>

#include "plugin/parameter_store.h"

namespace braidlight {

enum class ParameterEventType : std::uint8_t { kValue, kGestureBegin, kGestureEnd };

/// Something that the host must be told about a parameter.
struct ParameterEvent {
  ParameterEventType type;
  int address;
  /// The parameter's value at the time of the event.
  float value;
};

/// Orders the store's dirty values with gesture boundaries, so that the host records each value
/// inside the gesture that produced it. Not on the render thread; callers share one mutex.
class ParameterEventQueue {
 public:
  explicit ParameterEventQueue(ParameterStore& store) : store_(store) {}

  /// Overlapping gestures on one parameter merge into one.
  void beginGesture(int address);

  /// Does nothing if the parameter has no open gesture.
  void endGesture(int address);

  void endAllGestures();

  /// Returns the pending events, oldest first, and empties the queue.
  std::vector<ParameterEvent> drainEvents();

 private:
  void enqueueDirtyValue(int address);
  void enqueueBoundary(ParameterEventType type, int address);

  ParameterStore& store_;
  std::vector<ParameterEvent> events_;
  std::array<int, kParameterCount> openGestureCounts_{};
};

}  // namespace braidlight
