#pragma once

#include <array>
#include <atomic>

#include "plugin/orbit_modulation.h"

namespace braidlight {

/// What the render thread exchanges with other threads, apart from parameter values and MIDI.
struct SharedRenderState {
  // Written by the host.
  std::atomic<bool> isBypassed{false};
  std::atomic<bool> isResetRequested{false};

  // Written by the render thread, for display only.
  std::array<std::atomic<float>, kOrbitCount> orbitOutputs{};
  std::atomic<float> wetLevel{0.0F};
  std::atomic<bool> hasHostTempo{false};
};

}  // namespace braidlight
