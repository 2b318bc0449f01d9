#pragma once

#include <algorithm>
#include <cmath>
#include <numbers>

#include "dsp/simd.h"

namespace braidlight {

/// The coefficients of a two-pole Butterworth filter on trapezoidal integrators. It stays stable
/// however fast its cutoff moves. The caller holds the two states, one signal per lane. Any thread.
class StateVariableFilter {
 public:
  struct Outputs {
    Float4 lowPass;
    Float4 highPass;
  };

  static float computeIntegratorGain(float cutoffHz, float sampleRate) {
    return std::tan(std::numbers::pi_v<float> * std::min(cutoffHz / sampleRate, kMaxCutoffRatio));
  }

  StateVariableFilter() = default;
  explicit StateVariableFilter(float integratorGain)
      : integratorGain_(integratorGain),
        highPassGain_(1.0F / (1.0F + integratorGain * (integratorGain + kInverseQ))) {}

  [[nodiscard]] float getIntegratorGain() const { return integratorGain_; }

  Outputs filterFrame(Float4 input, Float4& band, Float4& low) const {
    const Float4 error = (input - low) - (integratorGain_ + kInverseQ) * band;
    const Float4 bandStep = integratorGain_ * highPassGain_ * error;
    const Float4 lowStep = integratorGain_ * (band + bandStep);
    const Outputs outputs = {.lowPass = low + lowStep, .highPass = highPassGain_ * error};
    band += 2.0F * bandStep;
    low += 2.0F * lowStep;
    return outputs;
  }

 private:
  /// Keeps the cutoff below the Nyquist frequency, where the integrator gain is infinite.
  static constexpr float kMaxCutoffRatio = 0.47F;
  static constexpr float kInverseQ = std::numbers::sqrt2_v<float>;

  float integratorGain_ = 0.0F;
  float highPassGain_ = 1.0F;
};

}  // namespace braidlight
