#pragma once

#include <array>

#include "plugin/musical_clock.h"
#include "plugin/orbit_modulation.h"
#include "plugin/random_walk.h"

namespace braidlight {

/// Generates the waves of both Orbits, one value per block. Render thread only.
class OrbitGenerator {
 public:
  explicit OrbitGenerator(double sampleRate);

  /// Restarts the phases and the random sequences.
  void reset();

  /// Returns the outputs at the start of the block, 0 for a disabled Orbit, and advances to its
  /// end.
  OrbitOutputs advanceBlock(const ParameterValues& baseValues, const MusicalClock& clock);

 private:
  struct OrbitState {
    RandomWalk randomWalk;
    /// The phase of the Sync and Coupled modes.
    double phaseCycles = 0.0;
  };

  static std::array<OrbitState, kOrbitCount> createInitialStates();

  /// Returns the phase at the start of the block, from 0 to 1.
  float advancePhase(OrbitState& state, const OrbitSettings& settings,
                     const MusicalClock& clock) const;

  double blockDurationSec_;
  std::array<OrbitState, kOrbitCount> states_ = createInitialStates();
};

}  // namespace braidlight
