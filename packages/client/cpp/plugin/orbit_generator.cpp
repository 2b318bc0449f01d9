#include "plugin/orbit_generator.h"

#include <cmath>
#include <numbers>

#include "dsp/audio_block.h"

namespace braidlight {
namespace {

/// The phase offset of a Coupled Orbit when the other Orbit's output is 1. A quarter cycle lets
/// the other Orbit move it from a zero crossing to either peak.
constexpr float kCouplingCycles = 0.25F;

/// The rounding error in a host's beat position depends on its block size. Rounding the phase to
/// about a millionth of a cycle keeps that error out of the output samples.
constexpr double kPhaseStepsPerCycle = 0x1p20;

struct SyncPeriod {
  double beatCount;
  double barCount;
};

/// Indexed by sync division: 1/16, 1/8, 1/4 and 1/2 notes, then 1, 2, 4 and 8 bars.
constexpr std::array<SyncPeriod, 8> kSyncPeriods{
    {{0.25, 0}, {0.5, 0}, {1, 0}, {2, 0}, {0, 1}, {0, 2}, {0, 4}, {0, 8}}};
static_assert(kSyncPeriods.size() == kOrbit1SyncDivisionLabels.size());

float computeSine(float phaseCycles) {
  return std::sin(2.0F * std::numbers::pi_v<float> * phaseCycles);
}

}  // namespace

OrbitGenerator::OrbitGenerator(double sampleRate)
    : blockDurationSec_(kBlockFrameCount / sampleRate) {}

void OrbitGenerator::reset() { states_ = createInitialStates(); }

OrbitOutputs OrbitGenerator::advanceBlock(const ParameterValues& baseValues,
                                          const MusicalClock& clock) {
  OrbitOutputs outputs{};
  std::array<std::optional<float>, kOrbitCount> coupledPhases;
  for (int index = 0; index < kOrbitCount; ++index) {
    const OrbitSettings settings = readOrbitSettings(baseValues, index);
    if (!settings.isEnabled) {
      continue;
    }
    if (settings.mode == OrbitMode::kFree) {
      outputs[index] = states_[index].randomWalk.generateValue(settings.rateHz * blockDurationSec_);
      continue;
    }
    const float phaseCycles = advancePhase(states_[index], settings, clock);
    outputs[index] = computeSine(phaseCycles);
    if (settings.mode == OrbitMode::kCoupled) {
      coupledPhases[index] = phaseCycles;
    }
  }
  // When both are Coupled, Orbit 1 follows Orbit 2's plain sine. Following each other's outputs
  // would form a loop with a gain of (pi / 2)^2, whose output jumps between its stable points.
  for (int index = 0; index < kOrbitCount; ++index) {
    if (const std::optional<float> phaseCycles = coupledPhases[index]) {
      outputs[index] = computeSine(*phaseCycles + kCouplingCycles * outputs[1 - index]);
    }
  }
  return outputs;
}

std::array<OrbitGenerator::OrbitState, kOrbitCount> OrbitGenerator::createInitialStates() {
  // Any two different seeds give independent walks.
  return {{{RandomWalk(101)}, {RandomWalk(202)}}};
}

float OrbitGenerator::advancePhase(OrbitState& state, const OrbitSettings& settings,
                                   const MusicalClock& clock) const {
  double phaseCycles = state.phaseCycles;
  double rateHz = settings.rateHz;
  if (settings.mode == OrbitMode::kSync) {
    const SyncPeriod period = kSyncPeriods[settings.syncDivisionIndex];
    const double beatsPerCycle = period.beatCount + period.barCount * clock.getBeatsPerBar();
    rateHz = clock.getBeatsPerSec() / beatsPerCycle;
    if (const std::optional<double> beatPosition = clock.getBeatPosition()) {
      phaseCycles =
          std::round(kPhaseStepsPerCycle * *beatPosition / beatsPerCycle) / kPhaseStepsPerCycle;
    }
  }
  phaseCycles -= std::floor(phaseCycles);
  state.phaseCycles = phaseCycles + rateHz * blockDurationSec_;
  return static_cast<float>(phaseCycles);
}

}  // namespace braidlight
