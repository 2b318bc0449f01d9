#pragma once

#include <algorithm>
#include <cmath>
#include <numbers>

#include "dsp/simd.h"

namespace braidlight {

/// Returns four frames of y[n] = input[n] + pole * y[n - 1], computed at once as a prefix sum.
/// `previousOutput` holds the four frames before them. Any thread.
inline Float4 applyOnePole(Float4 input, Float4 previousOutput, float pole) {
  const float poleSquared = pole * pole;
  const Float4 polePowers = {pole, poleSquared, pole * poleSquared, poleSquared * poleSquared};
  const Float4 pairSums =
      input + Float4{0.0F, pole, 0.0F, pole} * __builtin_shufflevector(input, input, 0, 0, 2, 2);
  const Float4 sums = pairSums + Float4{0.0F, 0.0F, pole, poleSquared} * pairSums[1];
  return sums + polePowers * previousOutput[kLaneCount - 1];
}

/// Designs the low-pass y[n] = (1 - pole) * x[n] + pole * y[n - 1]. Any thread.
class OnePoleDesigner {
 public:
  explicit OnePoleDesigner(double sampleRate) {
    const double matchHz = std::min(kMatchHz, sampleRate / 4.0);
    const double scale = matchHz / (2.0 * std::sin(std::numbers::pi * matchHz / sampleRate));
    frequencyScaleSquared_ = static_cast<float>(scale * scale);
  }

  /// Returns the pole for a power gain of 1 / (1 + curvature * frequencyHz^2). `curvature` is
  /// 1 / cutoffHz^2, so 0 gives a filter that passes everything.
  [[nodiscard]] float computePole(float curvature) const {
    const float ratio = 2.0F * curvature * frequencyScaleSquared_;
    return ratio / (ratio + 1.0F + std::sqrt(2.0F * ratio + 1.0F));
  }

 private:
  /// The gain is exact here at every sample rate. It is where the ear is most sensitive to treble.
  static constexpr double kMatchHz = 4000.0;

  float frequencyScaleSquared_;
};

}  // namespace braidlight
