#pragma once

#include <array>
#include <atomic>
#include <limits>

#include "plugin/generated/parameter_table.h"

namespace braidlight {

/// Recognizes an echo: the host's parameter tree writing back a value that was published to it.
/// It compares values, so the echo may arrive later or on another thread. Every `address` must be
/// valid. Any thread.
class EchoFilter {
 public:
  EchoFilter() { reset(); }

  /// Expects no echo for any parameter.
  void reset() {
    for (std::atomic<float>& expectedValue : expectedValues_) {
      expectedValue = kNoEcho;
    }
  }

  /// Call before publishing `value`.
  void expectEcho(int address, float value) { expectedValues_[address] = value; }

  /// Call for each write by the host. Only the first one after `expectEcho` can be an echo.
  bool consumeEcho(int address, double value) {
    return expectedValues_[address].exchange(kNoEcho) == value;
  }

 private:
  /// NaN equals no value.
  static constexpr float kNoEcho = std::numeric_limits<float>::quiet_NaN();

  std::array<std::atomic<float>, kParameterCount> expectedValues_{};
};

}  // namespace braidlight
